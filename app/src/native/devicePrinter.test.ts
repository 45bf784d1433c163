import { Platform } from 'react-native';

import { beforeEach, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { devicePrinter } from './devicePrinter';

jest.mock('expo-print');

const HTML = '<html><head></head><body>Report</body></html>';
const PDF_BYTES = [37, 80, 68, 70];
const printedFile = new File(Paths.cache, 'printed.pdf');

beforeEach(() => {
  printedFile.create({ overwrite: true });
  printedFile.write(new Uint8Array(PDF_BYTES));
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
});

test('the page is A4, with margins set in the one way that the platform reads', async () => {
  await devicePrinter.printToPdf(HTML);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: {
        html: HTML,
        margins: { top: 44, right: 44, bottom: 44, left: 44 },
      },
      android: {
        html: expect.stringContaining('@page { margin: 44pt }'),
        textZoom: 100,
      },
    }),
  });
});

test('the printed file’s bytes are returned', async () => {
  expect([...(await devicePrinter.printToPdf(HTML))]).toEqual(PDF_BYTES);
});

test('the temporary file is deleted', async () => {
  await devicePrinter.printToPdf(HTML);

  expect(printedFile.exists).toBe(false);
});
