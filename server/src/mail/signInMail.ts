import { htmlEscape } from 'escape-goat';

import type { MailLanguage } from '@sonnensoll/core/account';
import { SIGN_IN_LIFETIME_MINUTES } from '@sonnensoll/core/account';

import { INLINE_STYLES, renderHtmlDocument } from './htmlDocument';
import type { MailContent } from './mailer';

const TRANSLATIONS = {
  de: {
    subject: 'Deine Anmeldung bei Sonnensoll',
    codeInstruction: 'Gib diesen Code in der App ein:',
    linkInstruction:
      'Oder öffne diesen Link auf dem Handy, auf dem du die Anmeldung gestartet hast:',
    button: 'Jetzt anmelden',
    expiryNote: `Code und Link sind ${SIGN_IN_LIFETIME_MINUTES} Minuten gültig und funktionieren nur einmal. Gib sie an niemanden weiter.`,
    unrequestedNote:
      'Du wolltest dich gar nicht anmelden? Dann kannst du diese E-Mail einfach löschen.',
  },
  en: {
    subject: 'Sign in to Sonnensoll',
    codeInstruction: 'Enter this code in the app:',
    linkInstruction:
      'Or open this link on the phone where you started signing in:',
    button: 'Sign in now',
    expiryNote: `The code and the link are valid for ${SIGN_IN_LIFETIME_MINUTES} minutes and work only once. Do not share them with anyone.`,
    unrequestedNote:
      'Did not ask to sign in? Then you can simply delete this e-mail.',
  },
};

/** The subject omits `code`, because mail relays log subjects. */
export const renderSignInMail = (
  language: MailLanguage,
  code: string,
  link: string,
): MailContent => {
  const translation = TRANSLATIONS[language];
  const paragraphs = [
    translation.subject,
    translation.codeInstruction,
    code,
    translation.linkInstruction,
    link,
    translation.expiryNote,
    translation.unrequestedNote,
  ];
  const contentHtml = htmlEscape`
    <p>${translation.codeInstruction}</p>
    <p style="${INLINE_STYLES.code}">${code}</p>
    <p>${translation.linkInstruction}</p>
    <p><a href="${link}" style="${INLINE_STYLES.button}">${translation.button}</a></p>
    <p style="${INLINE_STYLES.note}">${translation.expiryNote}</p>
    <p style="${INLINE_STYLES.note}">${translation.unrequestedNote}</p>`;
  return {
    subject: translation.subject,
    text: paragraphs.join('\n\n'),
    html: renderHtmlDocument(language, translation.subject, contentHtml),
  };
};
