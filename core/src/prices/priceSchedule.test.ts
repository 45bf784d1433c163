import { expect, test } from 'vitest';

import {
  applyPrice,
  getMonthPriceEurPerKwh,
  getPriceEurPerKwh,
} from './priceSchedule';

const raisedInApril = applyPrice(
  { initialEurPerKwh: 0.3, changes: [] },
  0.4,
  '2026-04-16',
);

test('a dated price leaves earlier days unchanged', () => {
  expect(getPriceEurPerKwh(raisedInApril, '2026-04-15')).toBe(0.3);
});

test('a dated price applies from its date', () => {
  expect(getPriceEurPerKwh(raisedInApril, '2026-04-16')).toBe(0.4);
});

test('a month with a price change uses the mean over its days', () => {
  expect(getMonthPriceEurPerKwh(raisedInApril, '2026-04')).toBeCloseTo(0.35);
});

test('a dated price replaces later changes', () => {
  const corrected = applyPrice(raisedInApril, 0.32, '2026-01-01');
  expect(getPriceEurPerKwh(corrected, '2026-05-01')).toBe(0.32);
});

test('an undated price replaces the whole schedule', () => {
  expect(applyPrice(raisedInApril, 0.25, undefined)).toEqual({
    initialEurPerKwh: 0.25,
    changes: [],
  });
});
