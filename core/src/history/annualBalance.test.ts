import fc from 'fast-check';
import { assert, expect, test } from 'vitest';

import { sumBy } from '../math';
import { computeVerdict } from '../verdict';
import { computeAnnualBalance, listBalanceSteps } from './annualBalance';

const PRICE = { initialEurPerKwh: 0.4, changes: [] };

const buildMonth = (
  actualKwh: number,
  expectedKwh: number,
  uncomparedKwh = 0,
) => {
  const comparison = {
    actualKwh,
    expectedKwh,
    typicalKwh: expectedKwh,
    clippedKwh: 0,
    countedDayCount: 30,
    meanDistanceKm: 5,
  };
  const tariffs = { electricity: PRICE, feedIn: PRICE };
  return {
    totalKwh: actualKwh + uncomparedKwh,
    verdict: computeVerdict('2025-06', [{ comparison, tariffs }]),
  };
};

test('a year without a verdict has no balance', () => {
  expect(
    computeAnnualBalance([{ totalKwh: 100, verdict: undefined }]),
  ).toBeUndefined();
});

test('a good month does not offset the shortfall of a poor one', () => {
  expect(
    computeAnnualBalance([buildMonth(400, 500), buildMonth(600, 500)]),
  ).toMatchObject({ ratio: 1, shortfallKwh: 100, shortfallEur: 40 });
});

test('energy outside the verdicts counts for the total, but not for the ratio', () => {
  expect(
    computeAnnualBalance([
      buildMonth(400, 500, 30),
      { totalKwh: 70, verdict: undefined },
    ]),
  ).toMatchObject({ totalKwh: 500, ratio: 0.8 });
});

test('the rounded steps add up to the total', () => {
  const kwh = fc.double({ min: 1, max: 2000, noNaN: true });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(kwh, kwh, kwh), { minLength: 1, maxLength: 12 }),
      months => {
        const balance = computeAnnualBalance(
          months.map(values => buildMonth(...values)),
        );
        assert(balance);

        const steps = listBalanceSteps(balance);

        expect(sumBy(steps.slice(0, -1), step => step.kwh)).toBeCloseTo(
          steps.at(-1)?.kwh ?? NaN,
          6,
        );
      },
    ),
  );
});
