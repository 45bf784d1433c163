import { expect, test } from 'vitest';

import {
  applyPrice,
  getMonthPriceEurPerKwh,
  getPriceEurPerKwh,
  removePriceChange,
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

test('a price for an earlier date keeps the later changes', () => {
  expect(applyPrice(raisedInApril, 0.32, '2024-01-01').changes).toEqual([
    { fromDate: '2024-01-01', eurPerKwh: 0.32 },
    { fromDate: '2026-04-16', eurPerKwh: 0.4 },
  ]);
});

test('a price for the same date replaces that change', () => {
  expect(applyPrice(raisedInApril, 0.32, '2026-04-16').changes).toEqual([
    { fromDate: '2026-04-16', eurPerKwh: 0.32 },
  ]);
});

test('removing a change extends the price before it', () => {
  const schedule = removePriceChange(raisedInApril, '2026-04-16');
  expect(getPriceEurPerKwh(schedule, '2026-05-01')).toBe(0.3);
});

test('an undated price replaces the whole schedule', () => {
  expect(applyPrice(raisedInApril, 0.25, undefined)).toEqual({
    initialEurPerKwh: 0.25,
    changes: [],
  });
});
