import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildSystemDay } from '@sonnensoll/test/support/builders';

import { addDays, countDaysBetween, listDates } from '../calendar';
import { sumBy } from '../math';
import type { YieldSources } from './yieldLedger';
import { createYieldLedger } from './yieldLedger';

const span = { from: '2026-04-01', to: '2026-04-10', kwh: 100 };

const createLedger = (overrides: Partial<YieldSources>) =>
  createYieldLedger({
    getRecordedDay: () => undefined,
    spans: [span],
    getSystemDay: () => buildSystemDay(),
    isActiveOn: () => true,
    ...overrides,
  });

test('a span is spread in proportion to the expectation', () => {
  const getDay = createLedger({
    getSystemDay: date =>
      buildSystemDay({ expectedKwh: date === span.from ? 11 : 1 }),
  });
  expect(getDay(span.from)?.kwh).toBeCloseTo(55);
});

test('a day without weather is weighted by its typical yield', () => {
  const getDay = createLedger({
    getSystemDay: date =>
      date === span.to
        ? undefined
        : buildSystemDay({ expectedKwh: 10, typicalKwh: 30 }),
  });
  expect(getDay(span.to)?.kwh).toBeCloseTo(25, 0);
});

test.each([
  ['2026-04-09', 'spread'],
  ['2026-04-08', 'provisional'],
])('with weather until %s the shares are %s', (lastWeatherDate, expected) => {
  const getDay = createLedger({
    getSystemDay: date =>
      date <= lastWeatherDate ? buildSystemDay() : undefined,
  });
  expect(getDay(span.from)?.quality).toBe(expected);
});

test('a date outside every span is unknown', () => {
  expect(createLedger({})('2026-04-11')).toBeUndefined();
});

test('recorded days inside a span count once', () => {
  const getDay = createLedger({
    getRecordedDay: date =>
      date <= '2026-04-05' ? { kwh: 16, quality: 'measured' } : undefined,
  });
  expect(getDay(span.to)?.kwh).toBeCloseTo(4);
});

test('a span replaces a part day', () => {
  const getDay = createLedger({
    getRecordedDay: () => ({ kwh: 1, quality: 'provisional' }),
  });
  expect(getDay(span.from)?.kwh).toBeCloseTo(10);
});

test('a shorter span inside a longer one counts once', () => {
  const getDay = createLedger({
    spans: [span, { from: '2026-04-01', to: '2026-04-02', kwh: 60 }],
  });
  expect(getDay(span.to)?.kwh).toBeCloseTo(5);
});

test('days before the start date get no energy', () => {
  const getDay = createLedger({ isActiveOn: date => date >= '2026-04-06' });
  expect(getDay(span.to)?.kwh).toBeCloseTo(20);
});

test.each([
  [35, 5],
  [80, 10],
  [120, 12],
])(
  'with 3 of 10 days excused, a span of %i kWh gives the other days %i kWh',
  (kwh, expected) => {
    const getDay = createLedger({
      spans: [{ ...span, kwh }],
      isExcused: date => date <= '2026-04-03',
    });
    expect(getDay(span.to)?.kwh).toBeCloseTo(expected);
  },
);

test('spreading conserves energy for any weather', () => {
  fc.assert(
    fc.property(
      fc.array(fc.option(fc.nat(40)), { minLength: 1, maxLength: 90 }),
      fc.nat(5000),
      (expectedKwhByDay, kwh) => {
        const from = '2025-12-01';
        const range = { from, to: addDays(from, expectedKwhByDay.length - 1) };
        const getDay = createLedger({
          spans: [{ ...range, kwh }],
          getSystemDay: date => {
            const expectedKwh = expectedKwhByDay[countDaysBetween(from, date)];
            return expectedKwh === null
              ? undefined
              : buildSystemDay({ expectedKwh });
          },
        });
        expect(sumBy(listDates(range), date => getDay(date)!.kwh)).toBeCloseTo(
          kwh,
        );
      },
    ),
  );
});
