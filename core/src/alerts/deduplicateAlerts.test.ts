import { expect, test } from 'vitest';

import { sumBy } from '../math';
import { deduplicateAlerts } from './deduplicateAlerts';
import { evaluateAlerts } from './evaluateAlerts';
import type { StringSample } from './inputs';
import {
  createDays,
  createInverterInput,
  createStrings,
  createStringSample,
} from './testFixtures';

/** Readings of the first string, beside one at 2 kW and 380 V. */
const createSamples = (
  dayIndexes: number[],
  powerW: number,
  voltageV?: number,
) =>
  dayIndexes.flatMap(dayIndex =>
    [10, 14].map(hour =>
      createStringSample(
        dayIndex,
        hour,
        [powerW, 2000],
        voltageV ? [voltageV, 380] : [],
      ),
    ),
  );

const listFaults = (ratios: number[], stringSamples: StringSample[]) =>
  deduplicateAlerts(
    evaluateAlerts(
      createInverterInput(ratios.length, { stringSamples }, createDays(ratios)),
    ),
    createStrings(['south', 'south']),
    {},
  );

const REPAIRED_STRING = [
  ...createSamples([0, 1, 2], 0),
  ...createSamples([3], 2000),
];

test('a past string failure that halved the yield is one fault', () => {
  expect(listFaults([0.5, 0.5, 0.5, 1, 1], REPAIRED_STRING)).toMatchObject([
    { type: 'stringFail', missingKwh: 30 },
  ]);
});

test('a repaired string leaves no open yield alert', () => {
  expect(listFaults([0.5, 0.5, 0.5, 1], REPAIRED_STRING)).toMatchObject([
    { type: 'stringFail', status: 'closed' },
  ]);
});

test('a day without a voltage does not add a low string to a bypassed one', () => {
  const samples = [
    ...createSamples([0, 1, 2], 1200, 228),
    ...createSamples([3], 1200),
  ];

  expect(listFaults([0.8, 0.8, 0.8, 0.8], samples)).toMatchObject([
    { type: 'bypass' },
  ]);
});

test('the losses of a dead string and a later total outage add up to the shortfall', () => {
  const faults = listFaults([0.5, 0.5, 0.5, 0, 0], createSamples([0, 1, 2], 0));

  expect(faults).toMatchObject([
    { type: 'underperform', missingKwh: 40 },
    { type: 'stringFail', missingKwh: 30 },
  ]);
});

test('a low string that then fails loses its energy once', () => {
  const samples = [...createSamples([0, 1, 2], 1200), ...createSamples([3], 0)];
  const faults = listFaults([0.8, 0.8, 0.8, 0.5, 0.5], samples);

  expect(sumBy(faults, fault => fault.missingKwh)).toBeCloseTo(3 * 4 + 2 * 10);
});
