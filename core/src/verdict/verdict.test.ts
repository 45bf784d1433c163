import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  classifyRatio,
  computeVerdict,
  isImplausiblyHigh,
  toDisplayPercent,
} from './verdict';
import { listWaterfallSteps } from './waterfall';

const buildComparison = (
  actualKwh: number,
  expectedKwh: number,
  priceEurPerKwh = 0.3,
) => ({
  comparison: {
    actualKwh,
    expectedKwh,
    typicalKwh: 450,
    clippedKwh: 0,
    countedDayCount: 30,
    meanDistanceKm: 5,
  },
  tariffs: {
    electricity: { initialEurPerKwh: priceEurPerKwh, changes: [] },
    feedIn: { initialEurPerKwh: 0.08, changes: [] },
  },
});

test.each([
  [0.9, 'normal'],
  [0.8999, 'watch'],
  [0.8, 'watch'],
  [0.7999, 'conspicuous'],
])('a ratio of %f is %s', (ratio, expected) => {
  expect(classifyRatio(ratio)).toBe(expected);
});

test('the shortfall is (expected − actual) × price', () => {
  expect(
    computeVerdict('2026-04', [buildComparison(400, 500)]).shortfallEur,
  ).toBeCloseTo(30);
});

test('a surplus gives no negative shortfall', () => {
  expect(
    computeVerdict('2026-04', [buildComparison(600, 500)]).shortfallEur,
  ).toBe(0);
});

test('several systems derive their ratio from the sums', () => {
  const systems = [buildComparison(900, 900), buildComparison(50, 100)];
  expect(computeVerdict('2026-04', systems).ratio).toBe(0.95);
});

test('each system values its shortfall at its own price', () => {
  const systems = [
    buildComparison(400, 500, 0.3),
    buildComparison(50, 100, 0.1),
  ];
  expect(computeVerdict('2026-04', systems).shortfallEur).toBeCloseTo(35);
});

test('the displayed percentage is always in the state of the ratio', () => {
  fc.assert(
    fc.property(fc.integer({ min: 7800, max: 9200 }), basisPoints => {
      const ratio = basisPoints / 10_000;
      expect(classifyRatio(toDisplayPercent(ratio) / 100)).toBe(
        classifyRatio(ratio),
      );
    }),
  );
});

test('the waterfall shows clipping as a step of its own', () => {
  const { comparison } = buildComparison(400, 500);
  const steps = listWaterfallSteps(
    { ...comparison, clippedKwh: 30.2 },
    Math.round,
  );
  expect(steps.map(step => [step.kind, step.endKwh - step.startKwh])).toEqual([
    ['typical', 450],
    ['weather', 80],
    ['powerLimit', -30],
    ['expected', 500],
    ['deviation', -100],
    ['actual', 400],
  ]);
});

test.each([
  ['2026-06', 1.2, false],
  ['2026-06', 1.4, true],
  ['2026-12', 1.4, false],
  ['2026-12', 2, true],
])(
  'isImplausiblyHigh in %s at a ratio of %f is %s',
  (month, ratio, expected) => {
    expect(isImplausiblyHigh({ month, ratio })).toBe(expected);
  },
);
