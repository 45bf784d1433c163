import { describe, expect, it } from 'vitest';

import type { PreviewOptions } from './previewYieldImport';
import { formatYieldQuestion } from './questions';
import { createDailyLines, importKwh, previewContent } from './testSupport';

const HEADER = 'Datum;Ertrag (kWh)';

describe.each<{
  code: string;
  lines: string[];
  answer: PreviewOptions;
  expected: object;
}>([
  {
    code: 'dateOrder',
    lines: [HEADER, '03/04/2024;20', '03/05/2024;10'],
    answer: { choices: { dateOrder: 'monthFirst' } },
    expected: { '2024-03-04': 20, '2024-03-05': 10 },
  },
  {
    code: 'unit',
    lines: ['Datum;Ertrag', '1.6.2024;20000'],
    answer: { choices: { unit: 'Wh' } },
    expected: { '2024-06-01': 20 },
  },
  {
    code: 'onlyFeedIn',
    lines: ['Datum;Bezug kWh;Einspeisung kWh', '1.6.2024;3;20'],
    answer: { choices: { columnIds: [1] } },
    expected: { '2024-06-01': 20 },
  },
  {
    code: 'column',
    lines: ['Datum;PV Haus kWh;PV Garage kWh', '1.6.2024;20;5'],
    answer: { choices: { columnIds: [0, 1] } },
    expected: { '2024-06-01': 25 },
  },
  {
    code: 'decimalMark',
    lines: [HEADER, '2024-06;1.234'],
    answer: { choices: { decimalMark: ',' } },
    expected: { '2024-06-01/2024-06-30': 1234 },
  },
  {
    code: 'kind',
    lines: [HEADER, '2024-05;900', '2024-06;1000'],
    answer: { choices: { kind: 'closingCounter' } },
    expected: { '2024-06-01/2024-06-30': 100 },
  },
  {
    code: 'rowPeriod',
    lines: [HEADER, '3.6.2024;200', '10.6.2024;180'],
    answer: { choices: { rowPeriod: 'sincePreviousRow' } },
    expected: { '2024-06-03/2024-06-09': 180 },
  },
  {
    code: 'unreadableRows',
    lines: [HEADER, '30.6.2024;20', '31.6.2024;10'],
    answer: { confirmedCodes: ['unreadableRows'] },
    expected: { '2024-06-30': 20 },
  },
  {
    code: 'conflictingRows',
    lines: [HEADER, '1.6.2024;20', '1.6.2024;10', '2.6.2024;5'],
    answer: { confirmedCodes: ['conflictingRows'] },
    expected: { '2024-06-02': 5 },
  },
  {
    code: 'implausiblyHigh',
    lines: [HEADER, ...createDailyLines([20, 900, 10])],
    answer: { confirmedCodes: ['implausiblyHigh'] },
    expected: { '2024-06-01': 20, '2024-06-03': 10 },
  },
  {
    code: 'implausiblyLow',
    lines: [HEADER, '2024-06;1,2'],
    answer: { choices: { unit: 'MWh' } },
    expected: { '2024-06-01/2024-06-30': 1200 },
  },
  {
    code: 'erraticCounter',
    lines: [
      'Datum;Zählerstand kWh',
      ...createDailyLines([10000, 30000, 60000]),
    ],
    answer: { choices: { unit: 'Wh' } },
    expected: { '2024-06-01': 20, '2024-06-02': 30 },
  },
])('the question $code', ({ code, lines, answer, expected }) => {
  it('is asked', async () => {
    const { questions } = await previewContent(lines, { kwp: 8 });
    expect(questions.map(question => question.code)).toEqual([code]);
  });

  it('is resolved by its answer', async () => {
    expect(await importKwh(lines, { kwp: 8, ...answer })).toEqual(expected);
  });
});

it('asks whether energy at irregular times is power', async () => {
  const { questions } = await previewContent([
    HEADER,
    '1.6.2024 12:00:07;5,1',
    '1.6.2024 12:05:10;4,2',
    '1.6.2024 12:10:14;5,3',
  ]);
  expect(questions).toEqual([{ code: 'kind', options: ['power', 'energy'] }]);
});

it('names the row and the text of an unreadable value', async () => {
  const { questions } = await previewContent([
    HEADER,
    ...createDailyLines([20, '1o,5']),
  ]);
  expect(formatYieldQuestion(questions[0]!)).toContain('Row 3 has "1o,5"');
});

it('asks which month a yield beside a monthly meter reading belongs to', async () => {
  const { questions } = await previewContent([
    'Datum;Zählerstand;Ertrag (kWh)',
    '1.6.2024;5000;900',
    '1.7.2024;5800;800',
  ]);
  expect(questions).toMatchObject([{ code: 'rowPeriod' }]);
});
