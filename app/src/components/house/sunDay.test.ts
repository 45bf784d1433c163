import { expect, test } from 'vitest';

import { getInitialMinute, toTimestampMs } from './sunDay';

const LOCATION = { lat: 49.79, lon: 9.95 };

test.each([
  ['2026-03-28', '2026-03-28T11:00Z'],
  ['2026-03-29', '2026-03-29T10:00Z'],
  ['2026-10-25', '2026-10-25T11:00Z'],
])('12:00 on %s follows the clock change', (date, expectedTime) => {
  expect(toTimestampMs(date, 12 * 60)).toBe(Date.parse(expectedTime));
});

test('the initial time is the current one in daylight', () => {
  expect(
    getInitialMinute('2026-06-21', Date.parse('2026-06-21T07:31Z'), LOCATION),
  ).toBe(9 * 60 + 30);
});

test('the initial time is noon at night', () => {
  expect(
    getInitialMinute('2026-12-21', Date.parse('2026-12-21T19:00Z'), LOCATION),
  ).toBe(12 * 60);
});
