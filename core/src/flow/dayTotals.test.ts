import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeBatteryTotals, computeDayTotals } from './dayTotals';
import { buildReading } from './testFixtures';

const anyPowerW = fc.option(fc.nat(10_000), { freq: 20 });
const anyDay = fc.array(
  fc
    .record({
      pvW: anyPowerW,
      gridImportW: anyPowerW,
      gridExportW: anyPowerW,
      batteryChargeW: anyPowerW,
      batteryDischargeW: anyPowerW,
    })
    .map(buildReading),
  { maxLength: 25 },
);
const NOON = buildReading({
  pvW: 10_000,
  gridExportW: 4000,
  batteryChargeW: 4000,
});
const EVENING = buildReading({ gridImportW: 3000, batteryDischargeW: 3000 });

test('stored energy is self-use, and counts for self-sufficiency on discharge', () => {
  expect(computeDayTotals([NOON, EVENING])).toMatchObject({
    selfUseKwh: 6,
    feedInKwh: 4,
    purchaseKwh: 3,
    consumedKwh: 8,
    selfUseShare: 0.6,
    selfSufficiency: 0.625,
  });
});

test('an hour without a grid value is left out of every total', () => {
  const unknownHour = buildReading({ pvW: 5000, gridExportW: null });

  expect(computeDayTotals([NOON, unknownHour])).toEqual(
    computeDayTotals([NOON]),
  );
});

test('a day without a known hour has no totals', () => {
  expect(computeDayTotals([buildReading({ pvW: null })])).toBeUndefined();
});

test('a discharge after an unknown charge is not counted twice', () => {
  expect(
    computeDayTotals([{ ...NOON, batteryChargeW: null }, EVENING]),
  ).toMatchObject({ consumedKwh: 9, isBatteryInHouse: true });
});

test('no total is negative', () => {
  fc.assert(
    fc.property(anyDay, hours => {
      expect(
        Math.min(...Object.values(computeDayTotals(hours) ?? {}).map(Number)),
      ).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('self-use and feed-in add up to the yield', () => {
  fc.assert(
    fc.property(anyDay, hours => {
      const totals = computeDayTotals([NOON, ...hours])!;
      expect(
        totals.selfUseKwh + totals.feedInKwh - totals.excessFeedInKwh,
      ).toBeCloseTo(totals.producedKwh);
    }),
  );
});

test('without a battery, self-use and purchase add up to the consumption', () => {
  fc.assert(
    fc.property(anyDay, hours => {
      const totals = computeDayTotals(
        [NOON, ...hours].map(hour => ({
          ...hour,
          batteryChargeW: 0,
          batteryDischargeW: 0,
        })),
      )!;
      expect(totals.selfUseKwh + totals.purchaseKwh).toBeCloseTo(
        totals.consumedKwh,
      );
    }),
  );
});

test('the battery totals add up charge and discharge', () => {
  expect(computeBatteryTotals([NOON, EVENING])).toEqual({
    hourCount: 2,
    chargeKwh: 4,
    dischargeKwh: 3,
  });
});

test('a log of the AC output has no battery totals', () => {
  expect(
    computeBatteryTotals([buildReading({ isAcOutput: true })]),
  ).toBeUndefined();
});
