import { assert, expect, test } from 'vitest';

import type { ArchiveOptions } from '@sonnensoll/test/support/historyBuilders';
import { buildArchive } from '@sonnensoll/test/support/historyBuilders';

import { getYear } from '../calendar';
import { isWinterMonth } from '../verdict';
import { computeAgeing } from './ageing';

const computeForSystems = (...systems: Partial<ArchiveOptions>[]) =>
  computeAgeing(
    systems.map(options =>
      buildArchive({ from: '2024-01-01', to: '2025-12-31', ...options }),
    ),
  );

const computeTrend = (...systems: Partial<ArchiveOptions>[]) => {
  const ageing = computeForSystems(...systems);
  assert(ageing.status === 'trend');
  return ageing;
};

const getAgeingYield = (date: string) => ({
  kwh: 10 - 0.05 * (getYear(date) - 2016),
});

test('23 months leave one month to wait', () => {
  expect(computeForSystems({ from: '2024-02-01' })).toEqual({
    status: 'pending',
    remainingMonthCount: 1,
    gridlessMonthCount: 0,
  });
});

test('months without a grid do not count towards the 24', () => {
  const getWeather = (date: string) =>
    date >= '2025-11' ? { gridFactor: undefined } : {};

  expect(computeForSystems({ getWeather })).toMatchObject({
    remainingMonthCount: 2,
    gridlessMonthCount: 2,
  });
});

test('the slope is that of the yearly ratio', () => {
  const ageing = computeTrend({ from: '2016-01-01', getYield: getAgeingYield });

  expect(ageing.slopePctPerYear).toBeCloseTo(-0.5);
  expect(ageing.finding).toBe('usualDecline');
});

test('two periods have a range, although they leave no residual', () => {
  const ageing = computeTrend({ getYield: getAgeingYield });

  expect(ageing.marginPctPerYear).toBeCloseTo(3.39);
  expect(ageing.finding).toBe('noDecline');
});

test('scattered years widen the range', () => {
  const from = '2021-01-01';
  const getYield = (date: string) => ({
    kwh: getYear(date) % 2 === 0 ? 9 : 10,
  });

  expect(computeTrend({ from, getYield }).marginPctPerYear).toBeGreaterThan(
    4 * computeTrend({ from }).marginPctPerYear,
  );
});

test.each([
  ['2021-02-01', true],
  ['2021-01-01', false],
])(
  'with yields from %s to the end of 2025, provisional is %s',
  (from, isProvisional) => {
    expect(computeTrend({ from }).isProvisional).toBe(isProvisional);
  },
);

test('only whole periods count, back from the newest month', () => {
  expect(
    computeTrend({ from: '2023-01-01', to: '2025-06-30' }).periods,
  ).toMatchObject([
    { from: '2023-07', to: '2024-06' },
    { from: '2024-07', to: '2025-06' },
  ]);
});

test('a change of weather source is not ageing', () => {
  const getWeather = (date: string) =>
    date >= '2025' ? { expectedKwh: 10.4, gridFactor: 1 / 1.04 } : {};

  expect(computeTrend({ getWeather }).slopePctPerYear).toBeCloseTo(0);
});

test('a missing winter does not improve its period', () => {
  const ageing = computeTrend({
    from: '2023-01-01',
    getYield: date => ({ kwh: isWinterMonth(date) ? 6 : 10 }),
    getWeather: date =>
      /^2025-0[12]/.test(date) ? { gridFactor: undefined } : {},
  });

  expect(ageing.slopePctPerYear).toBeCloseTo(0, 1);
});

test('an excused outage is not ageing', () => {
  const isExcused = (date: string) => date.startsWith('2025-06');
  const ageing = computeTrend({
    from: '2023-01-01',
    isExcused,
    getYield: date => (isExcused(date) ? { kwh: 0 } : {}),
  });

  expect(ageing.slopePctPerYear).toBeCloseTo(0);
});

test('one reading over many years gives no trend', () => {
  const range = { from: '2018-01-01', to: '2025-12-31' };

  expect(
    computeForSystems({ ...range, spans: [{ ...range, kwh: 29_000 }] }).status,
  ).toBe('pending');
});

test('a decline far beyond ageing is called steep', () => {
  const getYield = (date: string) => ({ kwh: date < '2025' ? 10 : 8 });

  expect(computeTrend({ getYield }).finding).toBe('steepDecline');
});

test('a weaker system that joins later is not ageing of all', () => {
  const ageing = computeTrend(
    { from: '2020-01-01' },
    { getYield: () => ({ kwh: 8 }) },
  );

  expect(ageing.slopePctPerYear).toBeCloseTo(0);
});

test('a new system is left out of the common trend, and named', () => {
  const ageing = computeTrend(
    {},
    { from: '2025-06-01', system: { name: 'Garage' } },
  );

  expect(ageing).toMatchObject({
    status: 'trend',
    omittedSystems: [{ name: 'Garage' }],
  });
});
