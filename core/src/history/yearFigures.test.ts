import { assert, describe, expect, test } from 'vitest';

import type { ArchiveOptions } from '@sonnensoll/test/support/historyBuilders';
import { buildArchive } from '@sonnensoll/test/support/historyBuilders';

import { getYearRange } from '../calendar';
import type { DailyYield } from '../yields';
import { computeYearFigures } from './yearFigures';

const computeFigures = (...systems: Partial<ArchiveOptions>[]) => {
  const figures = computeYearFigures(
    2025,
    systems.flatMap(
      options => buildArchive({ ...getYearRange(2025), ...options }).years,
    ),
  );
  assert(figures);
  return figures;
};

const overrideDay =
  (overriddenDate: string, overrides: Partial<DailyYield>) => (date: string) =>
    date === overriddenDate ? overrides : {};

describe('valuation', () => {
  test('the self-use share is valued at the price and the rest at the tariff', () => {
    const { value } = computeFigures({ system: { selfUseShare: 0.5 } });

    expect(value.eur).toBeCloseTo(1825 * 0.4 + 1825 * 0.1);
  });

  test('a share of zero is not replaced by the default', () => {
    expect(
      computeFigures({ system: { selfUseShare: 0 } }).value.eur,
    ).toBeCloseTo(365);
  });

  test('a new price applies from its date only', () => {
    const changes = [{ fromDate: '2025-12-22', eurPerKwh: 0.5 }];
    const { value } = computeFigures({
      system: { selfUseShare: 1 },
      tariffs: { electricity: { initialEurPerKwh: 0.4, changes } },
    });

    expect(value.eur).toBeCloseTo(3550 * 0.4 + 100 * 0.5);
  });

  test('the meter replaces the share on the days that it covers', () => {
    const figures = computeFigures({
      getFeedInKwh: date => (date >= '2025-12-22' ? 2 : undefined),
    });

    expect(figures.value.feedInKwh).toBeCloseTo(355 * 7 + 10 * 2);
    expect(figures.feedInBasis).toBe('mixed');
  });

  test('metered feed-in never exceeds the yield', () => {
    expect(computeFigures({ getFeedInKwh: () => 25 }).value.feedInKwh).toBe(
      3650,
    );
  });
});

describe('coverage', () => {
  test('a year without yields has no figures', () => {
    const { years } = buildArchive({
      ...getYearRange(2025),
      getYield: () => undefined,
    });

    expect(computeYearFigures(2025, years)).toBeUndefined();
  });

  test('a part day counts for the total, but leaves the year incomplete', () => {
    expect(
      computeFigures({
        getYield: overrideDay('2025-12-31', { kwh: 1, quality: 'provisional' }),
      }),
    ).toMatchObject({
      value: { kwh: 3641 },
      isComplete: false,
      recordedDayCount: 364,
    });
  });

  test('a system that lacks days is named', () => {
    const figures = computeFigures(
      {},
      { system: { name: 'Garage' }, from: '2025-07-01' },
    );

    expect(figures).toMatchObject({
      isComplete: false,
      incompleteSystems: [{ name: 'Garage' }],
    });
  });

  test('days before a second system’s start are not missing', () => {
    const figures = computeFigures(
      {},
      { system: { startDate: '2025-07-01' }, from: '2025-07-01' },
    );

    expect(figures.isComplete).toBe(true);
  });

  test('kWh per kWp is not diluted by a system without yields', () => {
    expect(computeFigures({}, { from: '2025-07-01' }).kwhPerKwp).toBeCloseTo(
      3650 / 6,
    );
  });
});

describe('records', () => {
  test('measured days give the best day, month and year', () => {
    const { records } = computeFigures({
      getYield: overrideDay('2025-06-10', { kwh: 40 }),
    });

    expect(records).toEqual({
      day: { date: '2025-06-10', kwh: 40 },
      month: { month: '2025-06', kwh: 330 },
      year: { year: 2025, kwh: 3680 },
    });
  });

  test('an estimated day is no record', () => {
    const { records } = computeFigures({
      getYield: overrideDay('2025-06-10', { kwh: 40, quality: 'estimated' }),
    });

    expect(records.day?.kwh).toBe(10);
  });

  test('an impossible day sets no record for its day, month or year', () => {
    const { records } = computeFigures({
      getYield: overrideDay('2025-12-10', { kwh: 50 }),
    });

    expect(records).toMatchObject({
      day: { kwh: 10 },
      month: { kwh: 310 },
      year: undefined,
    });
  });

  test.each(['estimated', 'spread'] as const)(
    'a counter gap of %s days across the end of a month excludes both months',
    quality => {
      const { records } = computeFigures({
        getYield: date =>
          ['2025-06-30', '2025-07-01'].includes(date)
            ? { kwh: 40, quality }
            : {},
      });

      expect(records.month?.kwh).toBe(310);
    },
  );

  test('a month that is cut out of a longer span is no record', () => {
    const { records } = computeFigures({
      spans: [
        { from: '2025-03-01', to: '2025-03-31', kwh: 400 },
        { from: '2025-05-20', to: '2025-07-10', kwh: 1500 },
      ],
    });

    expect(records.month?.month).toBe('2025-03');
  });

  test('one span over the calendar year gives a year record only', () => {
    const { records } = computeFigures({
      spans: [{ ...getYearRange(2025), kwh: 5000 }],
    });

    expect(records).toMatchObject({
      day: undefined,
      month: undefined,
      year: { year: 2025 },
    });
  });

  test('the best day of several systems is the best of their daily sums', () => {
    const { records } = computeFigures(
      { getYield: overrideDay('2025-06-10', { kwh: 40 }) },
      { getYield: overrideDay('2025-06-11', { kwh: 30 }) },
    );

    expect(records.day).toEqual({ date: '2025-06-10', kwh: 50 });
  });
});
