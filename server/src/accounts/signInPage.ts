import { createHash } from 'node:crypto';

import { htmlEscape } from 'escape-goat';
import type { FastifyPluginCallback } from 'fastify';

import type { MailLanguage } from '@sonnensoll/core/account';
import { mailLanguageSchema } from '@sonnensoll/core/account';

import { INLINE_STYLES, renderHtmlDocument } from '../mail/htmlDocument';

const TRANSLATIONS = {
  de: {
    title: 'Weiter in der App',
    instruction: 'Öffne Sonnensoll, um die Anmeldung abzuschließen.',
    button: 'Sonnensoll öffnen',
    note: 'Der Link funktioniert nur auf dem Handy, auf dem du die Anmeldung gestartet hast. Bist du gerade an einem anderen Gerät? Dann gib in der App den sechsstelligen Code aus der E-Mail ein.',
  },
  en: {
    title: 'Continue in the app',
    instruction: 'Open Sonnensoll to finish signing in.',
    button: 'Open Sonnensoll',
    note: 'The link only works on the phone where you started signing in. On another device? Enter the six-digit code from the e-mail in the app instead.',
  },
};

const REDIRECT_SCRIPT = `
const appLink = document.getElementById('app-link');
appLink.href += location.hash;
location.assign(appLink.href);
`;

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  `script-src 'sha256-${createHash('sha256').update(REDIRECT_SCRIPT).digest('base64')}'`,
  "frame-ancestors 'none'",
].join('; ');

export const getSignInPagePath = (language: MailLanguage): string =>
  `/sign-in/${language}`;

const renderSignInPage = (
  language: MailLanguage,
  appSignInUrl: string,
): string => {
  const { title, instruction, button, note } = TRANSLATIONS[language];
  const contentHtml = htmlEscape`
    <p>${instruction}</p>
    <p><a id="app-link" href="${appSignInUrl}" style="${INLINE_STYLES.button}">${button}</a></p>
    <p style="${INLINE_STYLES.note}">${note}</p>`;
  return renderHtmlDocument(
    language,
    title,
    `${contentHtml}<script>${REDIRECT_SCRIPT}</script>`,
  );
};

/** Serves the static page that forwards the link's fragment to the app. */
export const signInPageRoutes: FastifyPluginCallback<{
  appSignInUrl: string;
}> = (app, { appSignInUrl }, done) => {
  for (const language of mailLanguageSchema.options) {
    const pageHtml = renderSignInPage(language, appSignInUrl);
    app.get(getSignInPagePath(language), (_request, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .header('content-security-policy', CONTENT_SECURITY_POLICY)
        .send(pageHtml),
    );
  }
  done();
};
