import { readFile } from 'node:fs/promises';

import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

interface FilledShape {
  /** As #RRGGBB. */
  color: string;
  /** In the units of the shape's own coordinate system. */
  width: number;
  height: number;
}

export interface PdfContent {
  pageSizesPt: { width: number; height: number }[];
  /** With each run of white space as one space. */
  text: string;
  shapes: FilledShape[];
}

type PathArguments = [
  operators: number[],
  operands: number[],
  bounds: [minX: number, minY: number, maxX: number, maxY: number],
];

const listFilledShapes = async (page: PDFPageProxy): Promise<FilledShape[]> => {
  const { fnArray: operators, argsArray } = await page.getOperatorList();
  const shapes: FilledShape[] = [];
  let color = '#000000';
  operators.forEach((operator, index) => {
    if (operator === OPS.setFillRGBColor) {
      const channels = Buffer.from(argsArray[index] as Uint8Array);
      color = `#${channels.toString('hex').toUpperCase()}`;
    }
    if (operator === OPS.constructPath && operators[index + 1] === OPS.fill) {
      const [, , [minX, minY, maxX, maxY]] = argsArray[index] as PathArguments;
      shapes.push({ color, width: maxX - minX, height: maxY - minY });
    }
  });
  return shapes;
};

const readText = async (page: PDFPageProxy): Promise<string> => {
  const { items } = await page.getTextContent();
  return items
    .map(item => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
    .join('');
};

export const readPdf = async (path: string): Promise<PdfContent> => {
  const document = await getDocument(new Uint8Array(await readFile(path)))
    .promise;
  const pages = await Promise.all(
    Array.from({ length: document.numPages }, (_, index) =>
      document.getPage(index + 1),
    ),
  );
  const texts = await Promise.all(pages.map(readText));
  const shapes = await Promise.all(pages.map(listFilledShapes));
  const pageSizesPt = pages.map(page => page.getViewport({ scale: 1 }));
  await document.destroy();
  return {
    pageSizesPt,
    text: texts.join(' ').replace(/\s+/g, ' '),
    shapes: shapes.flat(),
  };
};
