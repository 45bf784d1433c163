// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import type { AppStore } from '@/store';

import { de } from './de';
import { en } from './en';

export type Language = 'de' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof de };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { de: { translation: de }, en: { translation: en } },
  lng: 'de',
  fallbackLng: 'de',
  initAsync: false,
  // There is one namespace, so no key needs to be searched for one.
  nsSeparator: false,
  // Text is drawn by native views, which interpret no markup.
  interpolation: { escapeValue: false },
});

const isLanguage = (code: string): code is Language =>
  code === 'de' || code === 'en';

/** Keeps i18next's language in step with the preference. */
export const bindLanguage = (
  store: AppStore,
  deviceLanguageCodes: string[],
): void => {
  const deviceLanguage = deviceLanguageCodes.find(isLanguage) ?? 'en';
  const applyPreference = (): void => {
    const preference = store.getState().preferences.language;
    const language = preference === 'system' ? deviceLanguage : preference;
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  };
  applyPreference();
  store.subscribe(applyPreference);
};
