import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '@/types/services';

// File names include text that the owner typed, such as a system's name.
const UNSAFE_FILE_NAME_CHARACTERS = /[^\wäöüÄÖÜß.-]+/g;

const SHARE_DIRECTORY_NAME = 'shared';

export const deviceFiles: FileExchange = {
  shareFile: async ({ fileName, mimeType, content }) => {
    const file = new File(
      Paths.cache,
      SHARE_DIRECTORY_NAME,
      fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'),
    );
    file.create({ overwrite: true, intermediates: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles: () => {
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  },
  pickFiles: async ({ allowsMultiple }) => {
    const { assets } = await getDocumentAsync({
      multiple: allowsMultiple,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return {
        fileName: name,
        sizeBytes: file.size,
        // The picker's copy is not encrypted, so it must not stay in the cache.
        readBytes: () => file.bytes().finally(() => file.delete()),
      };
    });
  },
};
