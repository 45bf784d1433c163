import { expect, test } from 'vitest';

import {
  GERMAN_TIME_ZONE,
  getDayStartMs,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '@sonnensoll/core/calendar';
import { computeClearSkyHoursKwhM2 } from '@sonnensoll/core/solar';

import { buildStationDays } from './buildStationDays';

const DATE = '2025-06-01';
const COORDINATES = { lat: 49.77, lon: 9.96 };

const createHalfClearHours = (date = DATE) =>
  computeClearSkyHoursKwhM2(date, COORDINATES, GERMAN_TIME_ZONE).map(
    kwhM2 => kwhM2 * 500,
  );

const removeHour = (missingIndex: number) =>
  createHalfClearHours().map((whM2, index) =>
    index === missingIndex ? null : whM2,
  );

const buildDays = (
  values: (number | null)[],
  { date = DATE, intervalMs = MS_PER_HOUR, offsetMs = 0 } = {},
) => {
  const startMs = getDayStartMs(date, GERMAN_TIME_ZONE) + offsetMs;
  const whM2ByTimestamp = new Map(
    values.map((whM2, index) => [startMs + (index + 1) * intervalMs, whM2]),
  );
  return buildStationDays(
    { stationId: 1, product: 'duett', intervalMs, whM2ByTimestamp },
    COORDINATES,
    {
      from: '2024-01-01',
      to: '2025-12-31',
    },
  );
};

test.each([
  ['2025-06-01', 24],
  ['2024-02-29', 24],
  ['2025-03-30', 23],
  ['2025-10-26', 25],
])('%s keeps its %i local hours', (date, hourCount) => {
  const hours = createHalfClearHours(date);

  const [day] = buildDays(hours, { date }).days;

  expect(day?.hourlyWhM2).toHaveLength(hourCount);
  expect(day?.hourlyWhM2).toEqual(hours.map(Math.round));
});

test('fills a gap below 5 % of the clear-sky energy', () => {
  expect(buildDays(removeHour(7))).toEqual(buildDays(createHalfClearHours()));
});

test('rejects a day with a gap above 5 % of the clear-sky energy', () => {
  expect(buildDays(removeHour(8))).toEqual({ days: [], invalidDates: [DATE] });
});

test('a day that the file ends in is neither stored nor invalidated', () => {
  expect(buildDays(createHalfClearHours().slice(0, 13))).toEqual({
    days: [],
    invalidDates: [],
  });
});

test('rejects a day of zeros', () => {
  expect(buildDays(new Array(24).fill(0)).invalidDates).toEqual([DATE]);
});

test('rejects a winter day above the extraterrestrial irradiation', () => {
  const date = '2025-12-15';
  const hours = createHalfClearHours(date).map(whM2 => 4 * whM2);

  expect(buildDays(hours, { date }).invalidDates).toEqual([date]);
});

test('rejects a day on which the sensor reports only noise', () => {
  expect(buildDays(new Array(24).fill(2)).invalidDates).toEqual([DATE]);
});

test('rejects a day on which the sensor is stuck at a daylight value', () => {
  expect(buildDays(new Array(24).fill(300)).invalidDates).toEqual([DATE]);
});

test('ignores a day outside the range', () => {
  expect(
    buildDays(createHalfClearHours(), { date: '2026-06-01' }).days,
  ).toEqual([]);
});

test('sums six 10-minute values into one hour', () => {
  const values = new Array(144).fill(0).fill(50, 72, 78);

  const [day] = buildDays(values, { intervalMs: 10 * MS_PER_MINUTE }).days;

  expect(day?.hourlyWhM2?.slice(11, 14)).toEqual([0, 300, 0]);
});

test('splits a solar-time hour between the clock hours that it overlaps', () => {
  const values = new Array(24).fill(0).fill(600, 12, 13);

  const [day] = buildDays(values, { offsetMs: 20 * MS_PER_MINUTE }).days;

  expect(day?.hourlyWhM2?.slice(11, 15)).toEqual([0, 400, 200, 0]);
});
