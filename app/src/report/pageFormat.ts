/** A4, in points. */
export const PAGE_WIDTH_PT = 595;
export const PAGE_HEIGHT_PT = 842;
export const PAGE_MARGIN_PT = 44;

/** For Chromium, which takes page margins from the document's own CSS. */
export const addPageMargins = (html: string): string =>
  html.replace(
    '</head>',
    `<style>@page { margin: ${PAGE_MARGIN_PT}pt }</style></head>`,
  );
