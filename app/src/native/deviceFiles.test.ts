import { expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './deviceFiles';

jest.mock('expo-sharing');
jest.mock('expo-document-picker');

test('a shared file is written to the cache under a name without path separators', async () => {
  await deviceFiles.shareFile({
    fileName: 'Haus / Hof.csv',
    mimeType: 'text/csv',
    content: 'a;b',
  });

  const file = new File(Paths.cache, 'Haus-Hof.csv');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'text/csv' });
  expect(await file.text()).toBe('a;b');
});

test('a cancelled picker gives no files', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFiles({ allowsMultiple: true })).toEqual([]);
});
