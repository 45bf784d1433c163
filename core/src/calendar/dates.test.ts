import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDays,
  addMonths,
  countDaysBetween,
  fromEpochDay,
  getMonthRange,
  listDates,
  listMonths,
} from './dates';

const arbitraryDate = fc.integer({ min: 0, max: 40_000 }).map(fromEpochDay);

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(
      arbitraryDate,
      fc.integer({ min: -900, max: 900 }),
      (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      },
    ),
  );
});

test('getMonthRange includes 29 February in a leap year', () => {
  expect(getMonthRange('2028-02')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

test('addMonths crosses a year boundary backwards', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test('addMonths agrees with Date', () => {
  fc.assert(
    fc.property(
      arbitraryDate,
      fc.integer({ min: -900, max: 900 }),
      (date, monthCount) => {
        const expected = new Date(date);
        expected.setUTCMonth(expected.getUTCMonth() + monthCount, 1);
        expect(addMonths(date.slice(0, 7), monthCount)).toBe(
          expected.toISOString().slice(0, 7),
        );
      },
    ),
  );
});

test('listMonths includes partly overlapped months', () => {
  expect(listMonths({ from: '2026-11-30', to: '2027-01-01' })).toEqual([
    '2026-11',
    '2026-12',
    '2027-01',
  ]);
});

test('listDates returns no dates for a reversed range', () => {
  expect(listDates({ from: '2026-05-10', to: '2026-05-01' })).toEqual([]);
});
