import { expect, test } from 'vitest';

import type { ArchiveOptions } from '@sonnensoll/test/support/historyBuilders';
import { buildArchive } from '@sonnensoll/test/support/historyBuilders';

import { compareYears } from './yearComparison';

const compare2026With2025 = (...systems: Partial<ArchiveOptions>[]) =>
  compareYears(
    systems.map(options =>
      buildArchive({ from: '2025-01-01', to: '2026-12-31', ...options }),
    ),
    2026,
    2025,
  );

const selectByYear =
  <Value>(in2025: Value, in2026: Value) =>
  (date: string) =>
    date < '2026' ? in2025 : in2026;

test('a running year is compared with the same days of the other', () => {
  expect(compare2026With2025({ to: '2026-02-10' })).toMatchObject({
    value: { kwh: 410 },
    referenceValue: { kwh: 410 },
    range: { from: '2026-01-01', to: '2026-02-10' },
  });
});

test('a part day is not compared with a whole one', () => {
  const comparison = compare2026With2025({
    getYield: date => (date === '2026-12-31' ? { quality: 'provisional' } : {}),
  });

  expect(comparison?.dayCount).toBe(364);
});

test('two whole years are compared with the leap day', () => {
  const archive = buildArchive({ from: '2024-01-01', to: '2025-12-31' });

  expect(compareYears([archive], 2025, 2024)).toMatchObject({
    value: { kwh: 3650 },
    referenceValue: { kwh: 3660 },
  });
});

test('at constant performance, the whole difference is weather', () => {
  const comparison = compare2026With2025({
    getWeather: selectByYear({ expectedKwh: 10 }, { expectedKwh: 11 }),
    getYield: selectByYear({ kwh: 8 }, { kwh: 8.8 }),
  });

  expect(comparison?.weatherKwh).toBeCloseTo(365 * 0.8);
});

test('an extension is not mistaken for weather', () => {
  const comparison = compare2026With2025({
    getWeather: selectByYear({}, { expectedKwh: 20, activeKwp: 12 }),
    getYield: selectByYear({}, { kwh: 20 }),
  });

  expect(comparison?.weatherKwh).toBeCloseTo(0);
});

test('without weather for one year, the weather’s part is unknown', () => {
  expect(
    compare2026With2025({ getWeather: selectByYear(undefined, {}) })
      ?.weatherKwh,
  ).toBeUndefined();
});

test('a system that has only one of the years is left out and named', () => {
  expect(
    compare2026With2025({}, { from: '2026-01-01', system: { name: 'Garage' } }),
  ).toMatchObject({
    value: { kwh: 3650 },
    omittedSystems: [{ name: 'Garage' }],
  });
});

test('years without a common day are not compared', () => {
  expect(
    compare2026With2025({ from: '2025-10-01', to: '2026-03-31' }),
  ).toBeUndefined();
});
