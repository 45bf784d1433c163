import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildReading } from '@sonnensoll/test/support/buildReading';

import { MS_PER_DAY, MS_PER_HOUR } from '../calendar';
import { sumBy, sumValues } from '../math';
import { thinCounterReadings } from './counterReading';
import { listCounterSegments } from './counterSegments';

const KWP = 6;

const listDailyReadings = (totalsKwh: number[]) =>
  totalsKwh.map((totalKwh, index) =>
    buildReading(index * MS_PER_DAY, totalKwh),
  );

const listSegmentKwh = (readings: ReturnType<typeof listDailyReadings>) =>
  listCounterSegments(readings, KWP).map(({ kwh }) => kwh);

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

const increasesArbitrary = fc.array(fc.integer({ min: 0, max: 5 }), {
  minLength: 5,
  maxLength: 60,
});

const listHourlyReadings = (increasesKwh: number[]) =>
  increasesKwh.map((_, index) =>
    buildReading(
      index * MS_PER_HOUR,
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

test('thinning keeps the energy on both sides of a reset', () => {
  fc.assert(
    fc.property(increasesArbitrary, fc.nat(60), (increasesKwh, resetIndex) => {
      const readings = listHourlyReadings(increasesKwh).map((reading, index) =>
        index < resetIndex
          ? reading
          : { ...reading, totalKwh: reading.totalKwh - 8990 },
      );
      const thinned = thinCounterReadings(readings, Infinity, KWP);

      expect(thinned.length).toBeLessThanOrEqual(4);
      expect(sumBy(listCounterSegments(thinned, KWP), ({ kwh }) => kwh)).toBe(
        sumValues(listSegmentKwh(readings)),
      );
    }),
  );
});
