import { expect, test } from 'vitest';

import { toFaceDay } from './faceDay';

const row = {
  date: '2025-04-12',
  irradiationKwhM2: 5.1,
  longTermMeanKwhM2: 3.9,
  clearSkyKwhM2: 6.8,
  typicalKwhPerKwp: 3.2,
};

test('a row of five fields gives typical × measured ÷ mean', () => {
  expect(toFaceDay(row).expectedKwhPerKwp).toBeCloseTo(4.1846, 4);
});

test('planeFactor scales the expectation', () => {
  expect(toFaceDay({ ...row, planeFactor: 0.5 }).expectedKwhPerKwp).toBeCloseTo(
    2.0923,
    4,
  );
});

test.each([
  [4.08, true],
  [4.07, false],
])('%f of 6.8 kWh/m² gives isSunny %s', (irradiationKwhM2, expected) => {
  expect(toFaceDay({ ...row, irradiationKwhM2 }).isSunny).toBe(expected);
});
