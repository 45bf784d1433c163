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

  const file = new File(Paths.cache, 'shared', 'Haus-Hof.csv');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'text/csv' });
  expect(await file.text()).toBe('a;b');
});

test('deleteSharedFiles removes what was shared', async () => {
  await deviceFiles.shareFile({
    fileName: 'code.txt',
    mimeType: 'text/plain',
    content: 'secret',
  });

  deviceFiles.deleteSharedFiles!();

  expect(new File(Paths.cache, 'shared', 'code.txt').exists).toBe(false);
});

test('a cancelled picker gives no files', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFiles({ allowsMultiple: true })).toEqual([]);
});

test("reading a picked file deletes the picker's copy", async () => {
  const copy = new File(Paths.cache, 'yields.csv');
  copy.write('a;b');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'yields.csv', uri: copy.uri, lastModified: 0 }],
  });

  const [picked] = await deviceFiles.pickFiles({ allowsMultiple: false });

  expect(await picked!.readBytes()).toHaveLength(3);
  expect(copy.exists).toBe(false);
});
