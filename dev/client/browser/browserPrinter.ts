import {
  addPageMargins,
  PAGE_HEIGHT_PT,
  PAGE_WIDTH_PT,
} from '@/report/pageFormat';
import type { PdfPrinter } from '@/types/services';

/** A web page cannot print to a file, so the dev backend's Chromium does. */
export const createBrowserPrinter = (apiUrl: string): PdfPrinter => ({
  printToPdf: async html => {
    const response = await fetch(`${apiUrl}/dev/pdf`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        html: addPageMargins(html),
        widthPt: PAGE_WIDTH_PT,
        heightPt: PAGE_HEIGHT_PT,
      }),
    });
    if (!response.ok) {
      throw new Error(
        `POST /dev/pdf returned ${response.status}: ${await response.text()}`,
      );
    }
    return new Uint8Array(await response.arrayBuffer());
  },
});
