import { useSyncExternalStore } from 'react';

import { i18n } from '@/translations/i18n';
import type { Formatter } from '@/utils/getFormatter';
import { getFormatter } from '@/utils/getFormatter';

const subscribeToLanguage = (onChange: () => void): (() => void) => {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
};

const getLanguage = (): string => i18n.language;

/** Avoids `useTranslation`, which copies the i18next instance on every mount. */
export const useFormatter = (): Formatter =>
  getFormatter(useSyncExternalStore(subscribeToLanguage, getLanguage));
