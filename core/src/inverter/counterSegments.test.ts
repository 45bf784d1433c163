import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildReading } from '@sonnensoll/test/support/buildReading';

import { MS_PER_DAY, MS_PER_HOUR } from '../calendar';
import { sumBy, sumValues } from '../math';
import { compactCounterReadings } from './counterReading';
import { listCounterSegments } from './counterSegments';

const SITE = { kwp: 6, lat: 50, lon: 10 };
const JUNE_NOON_MS = Date.parse('2026-06-01T12:00Z');

const listDailyReadings = (totalsKwh: number[]) =>
  totalsKwh.map((totalKwh, index) =>
    buildReading(JUNE_NOON_MS + index * MS_PER_DAY, totalKwh),
  );

const listSegmentKwh = (readings: ReturnType<typeof listDailyReadings>) =>
  listCounterSegments(readings, SITE).map(({ kwh }) => kwh);

test.each([
  ['one low value', [9000, 9020, 3, 9060], [20, 40]],
  ['two low values', [9000, 3, 23, 9060], [60]],
  ['one high value', [9000, 9020, 4e6, 9060], [20, 40]],
  ['a plausible high value', [9000, 9050, 9020, 9030], [20, 10]],
  ['a reset', [9000, 9020, 5, 25], [20, 20]],
  ['a wrap', [6520, 6540, 6.4, 26.4], [20, 20]],
  ['a lasting leap', [9000, 9120, 9140, 9160, 9180], [20, 20, 20]],
])('%s does not become yield', (_name, totalsKwh, expectedKwh) => {
  expect(listSegmentKwh(listDailyReadings(totalsKwh))).toEqual(expectedKwh);
});

test('the counter of a swapped inverter is not compared with the old one', () => {
  const readings = listDailyReadings([9000, 9020, 9021, 9041]).map(
    (reading, index) => ({ ...reading, counterSetId: index < 2 ? 'a' : 'b' }),
  );

  expect(listSegmentKwh(readings)).toEqual([20, 20]);
});

test('readings that lack one inverter are bridged when it returns', () => {
  const readings = listDailyReadings([9000, 4010, 4020, 9060]).map(reading =>
    reading.totalKwh > 5000
      ? { ...reading, counterSetId: 'both', counterCount: 2 }
      : reading,
  );

  expect(listSegmentKwh(readings)).toEqual([60]);
});

test('a battery that only discharges gives no yield', () => {
  const hybrid = { isBehindBattery: true, batteryCapacityKwh: 10 };

  expect(
    listSegmentKwh([
      buildReading(0, 9000, { ...hybrid, socPct: 90 }),
      buildReading(MS_PER_DAY, 9005, { ...hybrid, socPct: 40 }),
    ]),
  ).toEqual([0]);
});

test.each([
  ['overnight', '06-01T22:30+02:00', '06-02T04:30+02:00', 3],
  ['within five minutes', '06-01T12:00+02:00', '06-01T12:05+02:00', 3],
  ['on a December day', '12-15T06:00+01:00', '12-15T20:00+01:00', 40],
])('a leap %s does not become yield', (_name, start, end, leapKwh) => {
  expect(
    listSegmentKwh([
      buildReading(Date.parse(`2026-${start}`), 9000),
      buildReading(Date.parse(`2026-${end}`), 9000 + leapKwh),
    ]),
  ).toEqual([]);
});

test.each([
  ['12-15', 4.8],
  ['03-20', 7.6],
  ['06-21', 8.5],
])('a record day on %s of %f kWh per kWp is yield', (monthDay, kwhPerKwp) => {
  expect(
    listSegmentKwh([
      buildReading(Date.parse(`2026-${monthDay}T00:00Z`), 0),
      buildReading(Date.parse(`2026-${monthDay}T22:00Z`), 6 * kwhPerKwp),
    ]),
  ).toEqual([6 * kwhPerKwp]);
});

test('the night output of a battery that the inverter cannot see is yield', () => {
  const microInverter = { isBehindBattery: null };

  expect(
    listSegmentKwh([
      buildReading(Date.parse('2026-03-01T20:00Z'), 9000, microInverter),
      buildReading(Date.parse('2026-03-02T04:00Z'), 9004, microInverter),
    ]),
  ).toEqual([4]);
});

/** Charges 8 kWh from the grid before dawn, then yields 3 kWh. */
const GRID_CHARGING_DAY = [
  { time: '00:00', totalKwh: 9000, socPct: 10 },
  { time: '06:00', totalKwh: 9000, socPct: 90 },
  { time: '12:00', totalKwh: 9002, socPct: 85 },
  { time: '18:00', totalKwh: 9005, socPct: 70 },
  { time: '23:00', totalKwh: 9008, socPct: 35 },
].map(({ time, totalKwh, socPct }) =>
  buildReading(Date.parse(`2026-12-15T${time}+01:00`), totalKwh, {
    isBehindBattery: true,
    batteryCapacityKwh: 10,
    socPct,
  }),
);

test('charging from the grid at night is not yield', () => {
  expect(sumValues(listSegmentKwh(GRID_CHARGING_DAY))).toBeCloseTo(3);
});

test('compaction keeps charging from the grid out of the day', () => {
  expect(
    listSegmentKwh(compactCounterReadings(GRID_CHARGING_DAY, SITE)),
  ).toEqual([3]);
});

const increasesArbitrary = fc.array(fc.integer({ min: 0, max: 5 }), {
  minLength: 5,
  maxLength: 15,
});

const listHourlyReadings = (increasesKwh: number[]) =>
  increasesKwh.map((_, index) =>
    buildReading(
      JUNE_NOON_MS + (index - 8) * MS_PER_HOUR,
      9000 + sumValues(increasesKwh.slice(1, index + 1)),
    ),
  );

test('no wrong value between two readings adds energy', () => {
  fc.assert(
    fc.property(
      increasesArbitrary,
      fc.nat(),
      fc.oneof(fc.integer({ min: -30, max: 30 }), fc.integer({ min: -9000 })),
      (increasesKwh, seed, errorKwh) => {
        const wrongIndex = 1 + (seed % (increasesKwh.length - 2));
        const readings = listHourlyReadings(increasesKwh).map(
          (reading, index) =>
            index === wrongIndex
              ? { ...reading, totalKwh: reading.totalKwh + errorKwh }
              : reading,
        );

        expect(sumValues(listSegmentKwh(readings))).toBeLessThanOrEqual(
          sumValues(increasesKwh.slice(1)),
        );
      },
    ),
  );
});

test('compaction keeps the energy on both sides of a reset', () => {
  fc.assert(
    fc.property(increasesArbitrary, fc.nat(60), (increasesKwh, resetIndex) => {
      const readings = listHourlyReadings(increasesKwh).map((reading, index) =>
        index < resetIndex
          ? reading
          : { ...reading, totalKwh: reading.totalKwh - 8990 },
      );
      const compacted = compactCounterReadings(readings, SITE);

      expect(compacted.length).toBeLessThanOrEqual(4);
      expect(
        sumBy(listCounterSegments(compacted, SITE), ({ kwh }) => kwh),
      ).toBe(sumValues(listSegmentKwh(readings)));
    }),
  );
});
