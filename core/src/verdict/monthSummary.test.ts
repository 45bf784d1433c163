import { expect, test } from 'vitest';

import { buildSystemDay } from '@sonnensoll/test/support/builders';

import type { SystemTimeline } from './monthSummary';
import { summarizeMonth } from './monthSummary';

const measuredDay = { kwh: 9, quality: 'measured' } as const;
const meterDay = { kwh: 9, quality: 'spread', isSpanShare: true } as const;

const summarizeApril = (
  overrides: Partial<SystemTimeline>,
  today = '2026-06-01',
) =>
  summarizeMonth(
    {
      getDailyYield: () => measuredDay,
      getSystemDay: () => buildSystemDay(),
      isActiveOn: () => true,
      isExcused: () => false,
      ...overrides,
    },
    '2026-04',
    today,
  );

const limitUntil =
  <Value>(lastDate: string, value: Value) =>
  (date: string) =>
    date <= lastDate ? value : undefined;

test('days without yield are left out of both sums', () => {
  const { comparison } = summarizeApril({
    getDailyYield: limitUntil('2026-04-24', measuredDay),
  });
  expect(comparison).toMatchObject({ actualKwh: 216, expectedKwh: 240 });
});

test('days without weather are left out of both sums', () => {
  const { comparison } = summarizeApril({
    getSystemDay: limitUntil('2026-04-24', buildSystemDay()),
  });
  expect(comparison).toMatchObject({ actualKwh: 216, expectedKwh: 240 });
});

test('a past month with under 80 % of its yields has no verdict', () => {
  const summary = summarizeApril({
    getDailyYield: limitUntil('2026-04-23', measuredDay),
  });
  expect(summary.noVerdictReason).toBe('incompleteYield');
});

test('a past month with under 80 % of its weather has no verdict', () => {
  const summary = summarizeApril({
    getSystemDay: limitUntil('2026-04-23', buildSystemDay()),
  });
  expect(summary.noVerdictReason).toBe('missingWeather');
});

test('a month of partial days is not waiting for weather that has arrived', () => {
  const summary = summarizeApril({
    getDailyYield: () => ({ kwh: 9, quality: 'provisional' }),
  });
  expect(summary.noVerdictReason).toBe('incompleteYield');
});

test.each([
  ['2026-04-07', true],
  ['2026-04-06', false],
])(
  'the current month with yields until %s has a verdict: %s',
  (lastDate, expected) => {
    const summary = summarizeApril(
      { getDailyYield: limitUntil(lastDate, measuredDay) },
      '2026-04-09',
    );
    expect(summary.comparison !== undefined).toBe(expected);
  },
);

test('meter readings must span the whole month', () => {
  const summary = summarizeApril({
    getDailyYield: limitUntil('2026-04-29', meterDay),
  });
  expect(summary.noVerdictReason).toBe('incompleteYield');
});

test('a metered month has a verdict despite a day without weather', () => {
  const { comparison } = summarizeApril({
    getDailyYield: () => meterDay,
    getSystemDay: limitUntil('2026-04-29', buildSystemDay()),
  });
  expect(comparison?.countedDayCount).toBe(29);
});

test('excused days count for the total but not for the verdict', () => {
  const summary = summarizeApril({ isExcused: date => date <= '2026-04-10' });
  expect(summary).toMatchObject({
    totalKwh: 270,
    comparison: { actualKwh: 180 },
  });
});
