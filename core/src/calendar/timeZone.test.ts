import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  countHoursInDay,
  GERMAN_TIME_ZONE,
  getDayStartMs,
  getLocalDate,
} from './timeZone';

const arbitraryTimestampMs = fc.integer({
  min: Date.UTC(1991, 0, 1),
  max: Date.UTC(2099, 0, 1),
});

test('getLocalDate agrees with the time zone database of Intl', () => {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone: GERMAN_TIME_ZONE,
  });
  fc.assert(
    fc.property(arbitraryTimestampMs, timestampMs => {
      expect(getLocalDate(timestampMs, GERMAN_TIME_ZONE)).toBe(
        format.format(timestampMs),
      );
    }),
    { numRuns: 2000 },
  );
});

test('getDayStartMs returns 22:00 UTC of the previous day in summer', () => {
  expect(getDayStartMs('2026-07-01', GERMAN_TIME_ZONE)).toBe(
    Date.parse('2026-06-30T22:00Z'),
  );
});

test.each([
  ['2026-03-29', 23],
  ['2026-10-25', 25],
  ['2026-10-26', 24],
])('%s has %i hours', (date, expectedHourCount) => {
  expect(countHoursInDay(date, GERMAN_TIME_ZONE)).toBe(expectedHourCount);
});

test('an unknown time zone throws', () => {
  expect(() => getLocalDate(0, 'Mars/Olympus')).toThrow('is not loaded');
});
