import { expect, test } from 'vitest';

import type { PreviewOptions } from '../previewYieldImport';
import {
  createDailyLines,
  createHourlyLines,
  importKwh,
  previewContent,
} from '../testSupport';

const HEADER = 'Datum;Ertrag (kWh)';
const OPTIONS = { kwp: 6, today: '2025-02-01' };
const JANUARY_TO_AUGUST = [170, 280, 480, 660, 800, 830, 820, 720];

const createMonthlyFile = (values: number[]) => [
  HEADER,
  ...values.map(
    (kwh, index) => `2024-${String(index + 1).padStart(2, '0')};${kwh}`,
  ),
];

const listQuestions = async (lines: string[], options?: PreviewOptions) =>
  (await previewContent(lines, { ...OPTIONS, ...options })).questions;

test('a last month that fits its season may still lack days, and is asked about', async () => {
  expect(
    await listQuestions(createMonthlyFile([...JANUARY_TO_AUGUST, 500])),
  ).toMatchObject([
    {
      code: 'openLastPeriod',
      from: '2024-09-01',
      remainingRange: { to: '2024-08-31' },
    },
  ]);
});

test('a month between two meter readings raises no question', async () => {
  expect(
    await listQuestions([
      'Datum;Zählerstand (kWh)',
      '01.06.2024;1000',
      '01.07.2024;1830',
      '01.08.2024;2650',
    ]),
  ).toEqual([]);
});

test('a last month that is low for its season is asked about', async () => {
  expect(
    await listQuestions(createMonthlyFile([...JANUARY_TO_AUGUST, 380])),
  ).toMatchObject([
    { code: 'lowLastPeriod', from: '2024-09-01', to: '2024-09-30', kwh: 380 },
  ]);
});

test('trailing zeros are asked about with the period before them', async () => {
  expect(
    await listQuestions([HEADER, ...createDailyLines([30, 22, 28, 0, 0])]),
  ).toMatchObject([
    { code: 'lowLastPeriod', from: '2024-06-03', to: '2024-06-05', kwh: 28 },
  ]);
});

test('zero months before the first yield are asked about', async () => {
  expect(
    await listQuestions(createMonthlyFile([0, 0, 200, 660, 800, 830, 820])),
  ).toMatchObject([
    { code: 'openLastPeriod' },
    { code: 'lowFirstPeriod', from: '2024-01-01', to: '2024-03-31', kwh: 200 },
  ]);
});

test('a very low last day within a month is asked about', async () => {
  const lines = createDailyLines([30, 22, 28, 31, 19, 25, 27, 4]);
  expect(await listQuestions([HEADER, ...lines])).toMatchObject([
    { code: 'lowLastPeriod', from: '2024-06-08' },
  ]);
});

test('a dull last day of a whole month raises no question', async () => {
  const values = Array.from({ length: 29 }, (_, index) => 30 - (index % 5));
  const lines = createDailyLines([...values, 4]);
  expect(await listQuestions([HEADER, ...lines])).toEqual([]);
});

test('the current month and its trailing zeros are omitted without a question', async () => {
  const lines = createMonthlyFile([...JANUARY_TO_AUGUST, 100, 0, 0, 0]);
  const kwhByPeriod = await importKwh(lines, { kwp: 6, today: '2024-09-06' });
  expect(Object.values(kwhByPeriod)).toEqual(JANUARY_TO_AUGUST);
});

test('the remaining range answers the question', async () => {
  const lines = createMonthlyFile([...JANUARY_TO_AUGUST, 300, 100]);
  const range = { from: '2024-01-01', to: '2024-09-30' };
  expect(await listQuestions(lines)).toMatchObject([{ remainingRange: range }]);
  expect(await listQuestions(lines, { range })).toEqual([]);
});

test('a closing midnight row raises no question', async () => {
  const lines = createHourlyLines('01.06.2024', hour =>
    Math.max(0, 3000 - 500 * Math.abs(hour - 13)),
  );
  expect(
    await listQuestions([
      'Zeit;PV-Leistung (W)',
      ...lines,
      '02.06.2024 0:00;0',
    ]),
  ).toEqual([]);
});
