import { Platform } from 'react-native';

import { File } from 'expo-file-system';
import type { FilePrintOptions } from 'expo-print';
import { printToFileAsync } from 'expo-print';

import {
  addPageMargins,
  PAGE_HEIGHT_PT,
  PAGE_MARGIN_PT,
  PAGE_WIDTH_PT,
} from '@/report/pageFormat';
import type { PdfPrinter } from '@/types/services';

/** iOS takes margins as an option, and Android only from the document's CSS. */
const getPlatformOptions = (html: string): FilePrintOptions =>
  Platform.OS === 'ios'
    ? {
        html,
        margins: {
          top: PAGE_MARGIN_PT,
          right: PAGE_MARGIN_PT,
          bottom: PAGE_MARGIN_PT,
          left: PAGE_MARGIN_PT,
        },
      }
    : // Without `textZoom`, the system's font scale would change the layout.
      { html: addPageMargins(html), textZoom: 100 };

export const devicePrinter: PdfPrinter = {
  printToPdf: async html => {
    const { uri } = await printToFileAsync({
      ...getPlatformOptions(html),
      width: PAGE_WIDTH_PT,
      height: PAGE_HEIGHT_PT,
    });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
