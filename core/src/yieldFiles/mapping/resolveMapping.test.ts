import { expect, test } from 'vitest';

import { createDailyLines, importKwh, previewContent } from '../testSupport';

const SIMILAR_COLUMN_LINES = createDailyLines(['10;9', '4;4', '8;7']);
const QUARTER_LINES = [
  'Datum;Ertrag (kWh)',
  '31.03.2023;530',
  '30.06.2023;1640',
  '30.09.2023;1505',
];

const listQuestionCodes = async (lines: string[]) =>
  (await previewContent(lines)).questions.map(({ code }) => code);

test.each([
  'Messzeit;Produktion (kWh);Aus PV-Energie (kWh)',
  'Time;Production (kWh);From Solar (kWh)',
])('self-use close to the production is not the yield: %s', async header => {
  expect(await importKwh([header, ...SIMILAR_COLUMN_LINES])).toMatchObject({
    '2024-06-01': 10,
  });
});

test.each([
  'Datum;PV Haus (kWh);Ertrag Garage (kWh)',
  'Datum;Ertrag (kWh);Ertrag 2 (kWh)',
])('two parts of a system raise the column question: %s', async header => {
  expect(await listQuestionCodes([header, ...SIMILAR_COLUMN_LINES])).toEqual([
    'column',
  ]);
});

test('rows three months apart are not taken for months', async () => {
  expect(await listQuestionCodes(QUARTER_LINES)).toEqual(['rowPeriod']);
});

test('a quarterly row covers its calendar quarter', async () => {
  expect(
    await importKwh(QUARTER_LINES, { choices: { rowPeriod: 'quarter' } }),
  ).toEqual({
    '2023-01-01/2023-03-31': 530,
    '2023-04-01/2023-06-30': 1640,
    '2023-07-01/2023-09-30': 1505,
  });
});

test('quarters that are labelled by their last month are not taken for months', async () => {
  const lines = [
    'Datum;Ertrag (kWh)',
    '03.2023;530',
    '06.2023;1640',
    '09.2023;1505',
  ];

  expect(await listQuestionCodes(lines)).toEqual(['rowPeriod']);
});
