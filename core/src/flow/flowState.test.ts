import { expect, test } from 'vitest';

import { convertLivePowers } from './flowReading';
import { computeFlowState } from './flowState';
import { buildReading } from './testFixtures';

test("the live house load is the device's own, without the inverter's loss", () => {
  const reading = convertLivePowers(
    {
      pvW: 5000,
      acW: 3850,
      gridW: -3000,
      houseW: 850,
      batteryW: -1000,
      socPct: 40,
    },
    true,
  );

  expect(computeFlowState(reading).linksW).toEqual({
    modulesToInverter: 5000,
    inverterToBattery: 1000,
    inverterToHouse: 850,
    inverterToGrid: 3000,
    gridToHouse: 0,
  });
});

test('charging from the grid reverses the grid link', () => {
  const { linksW } = computeFlowState(
    buildReading({ gridImportW: 2300, batteryChargeW: 2000 }),
  );

  expect(linksW).toMatchObject({
    inverterToGrid: -2000,
    inverterToBattery: 2000,
    gridToHouse: 300,
  });
});

test('a discharge reverses the battery link', () => {
  const { linksW } = computeFlowState(buildReading({ batteryDischargeW: 400 }));

  expect(linksW).toMatchObject({
    inverterToBattery: -400,
    inverterToHouse: 400,
  });
});

test('an unknown battery power leaves the house load unknown', () => {
  const state = computeFlowState(
    buildReading({ pvW: 3000, batteryChargeW: null }),
  );

  expect(state).toMatchObject({
    houseW: null,
    linksW: { modulesToInverter: 3000, inverterToHouse: null },
  });
});

test('more export than yield leaves the house load unknown', () => {
  const state = computeFlowState(
    buildReading({ pvW: 1000, gridExportW: 1600 }),
  );

  expect(state).toMatchObject({
    houseW: null,
    linksW: { inverterToGrid: 1000, gridToHouse: -600 },
  });
});
