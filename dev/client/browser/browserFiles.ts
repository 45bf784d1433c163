import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '@/types/services';

/** A download stands in for the share sheet. */
export const browserFiles: FileExchange = {
  shareFile: ({ fileName, mimeType, content }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },
  pickFiles: async ({ allowsMultiple }) => {
    const { assets } = await getDocumentAsync({
      multiple: allowsMultiple,
      base64: false,
    });
    return (assets ?? [])
      .flatMap(({ file }) => file ?? [])
      .map(file => ({
        fileName: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      }));
  },
};
