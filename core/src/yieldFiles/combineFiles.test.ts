import { expect, test } from 'vitest';

import { addDays } from '../calendar';
import type { FileYields } from './combineFiles';
import {
  hasConflictingPeriods,
  removeLowerValues,
  sumInverterFiles,
} from './combineFiles';

const createFile = (firstDate: string, dailyKwh: number[]): FileYields => ({
  fileName: 'yields.csv',
  periods: dailyKwh.map((kwh, index) => {
    const date = addDays(firstDate, index);
    return { from: date, to: date, kwh, quality: 'measured' };
  }),
});

const listKwh = ({ periods }: FileYields) => periods.map(({ kwh }) => kwh);

test('files that agree where they overlap do not conflict', () => {
  const files = [
    createFile('2024-06-01', [10, 20]),
    createFile('2024-06-02', [20, 30]),
  ];

  expect(hasConflictingPeriods(files)).toBe(false);
});

test('inverters are added across files of different lengths', () => {
  const files = [
    createFile('2024-06-02', [2]),
    createFile('2024-06-01', [10, 20]),
    createFile('2024-06-01', [1]),
  ];

  expect(listKwh(sumInverterFiles(files))).toEqual([11, 22]);
});

test('a second copy of a file is not added', () => {
  const file = createFile('2024-06-01', [10, 20]);
  const files = [file, createFile('2024-06-01', [1, 2]), file];

  expect(listKwh(sumInverterFiles(files))).toEqual([11, 22]);
});

test('a day that one inverter lacks is omitted and counted', () => {
  const files = [
    createFile('2024-06-01', [10, 20]),
    createFile('2024-06-01', [1]),
  ];

  expect(sumInverterFiles(files)).toMatchObject({
    periods: [{ kwh: 11 }],
    omittedDayCount: 1,
  });
});

test('the higher value stays even if its file comes first', () => {
  const files = [
    createFile('2024-06-02', [20]),
    createFile('2024-06-01', [10, 5]),
  ];

  expect(removeLowerValues(files).map(listKwh)).toEqual([[20], [10]]);
});
