import { htmlEscape } from 'escape-goat';

import type { MailLanguage } from '@sonnensoll/core/account';

/** Inline, because many mail clients strip style sheets. */
export const INLINE_STYLES = {
  body: 'margin:0;padding:32px 24px;background:#fff8f0;color:#221a11;font:17px/1.5 Figtree,system-ui,Roboto,Arial,sans-serif',
  column: 'max-width:440px;margin:0 auto',
  brand: 'margin:0;color:#8f4c00;font-weight:700',
  title: 'margin:8px 0 16px;font-size:26px;line-height:1.25',
  button:
    'display:block;padding:14px 24px;border-radius:28px;background:#8f4c00;color:#ffffff;font-weight:600;text-align:center;text-decoration:none',
  code: 'padding:16px;border-radius:16px;background:#faeedf;font:700 32px/1.2 ui-monospace,Menlo,Consolas,monospace;letter-spacing:6px;text-align:center',
  note: 'color:#5a4b3b;font-size:15px',
};

/** The layout of mails and web pages. `contentHtml` must already be escaped. */
export const renderHtmlDocument = (
  language: MailLanguage,
  title: string,
  contentHtml: string,
): string => `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${htmlEscape(title)}</title>
</head>
<body style="${INLINE_STYLES.body}">
  <div role="main" style="${INLINE_STYLES.column}">
    <p style="${INLINE_STYLES.brand}">Sonnensoll</p>
    <h1 style="${INLINE_STYLES.title}">${htmlEscape(title)}</h1>
    ${contentHtml}
  </div>
</body>
</html>
`;
