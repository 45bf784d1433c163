import { describe, expect, it } from 'vitest';

import { evaluateAlerts, listCountedDays } from '..';
import {
  createDay,
  createDays,
  createYieldInput,
  getDate,
} from '../testFixtures';

const evaluateDays = (days: Parameters<typeof createYieldInput>[0]) =>
  evaluateAlerts(createYieldInput(days));

const LOW = createDay(0.5);
const CLOUDY_LOW = createDay(0.5, { isSunny: false, expectedKwh: 6 });
const CLOUDY_NORMAL = createDay(1, { isSunny: false, expectedKwh: 6 });
const CLOUDY_ZERO = createDay(0, { isSunny: false, expectedKwh: 2.5 });
const DARK_ZERO = createDay(0, { isSunny: false, expectedKwh: 2 });

describe('underperformance', () => {
  it.each([
    ['3 low sunny days within 5', [LOW, CLOUDY_LOW, LOW, CLOUDY_LOW, LOW]],
    ['3 low sunny days around 2 good ones', createDays([0.5, 1, 1, 0.5, 0.5])],
    ['3 estimated days', createDays([0.5, 0.5, 0.5], { quality: 'estimated' })],
    ['2 cloudy days without yield', [CLOUDY_ZERO, DARK_ZERO, CLOUDY_ZERO]],
  ])('opens on %s', (_, days) => {
    expect(evaluateDays(days)).toMatchObject([
      {
        type: 'underperform',
        status: 'open',
        openedDate: getDate(days.length - 1),
      },
    ]);
  });

  it.each([
    [
      '3 low sunny days within 6',
      [LOW, CLOUDY_NORMAL, CLOUDY_NORMAL, LOW, CLOUDY_NORMAL, LOW],
    ],
    [
      '5 low days in a row, 2 of them sunny',
      [CLOUDY_LOW, LOW, CLOUDY_LOW, LOW, CLOUDY_LOW],
    ],
    [
      '2 low sunny days among dark ones',
      [LOW, ...Array(3).fill(DARK_ZERO), LOW],
    ],
    ['a ratio of exactly 0.70', createDays([0.7, 0.7, 0.7])],
    ['dark days without yield', [DARK_ZERO, DARK_ZERO, DARK_ZERO]],
    ['single days without yield', [CLOUDY_ZERO, CLOUDY_LOW, CLOUDY_ZERO]],
    ['unknown yields', Array(3).fill({ ...LOW, dailyYield: undefined })],
    ['a distant station', createDays([0, 0, 0], { distanceKm: 51 })],
    ['excused days', createDays([0, 0, 0], { isExcused: true })],
    ['spread yields', createDays([0, 0, 0], { quality: 'spread' })],
    ['provisional yields', createDays([0, 0, 0], { quality: 'provisional' })],
  ])('does not open on %s', (_, days) => {
    expect(evaluateDays(days)).toEqual([]);
  });

  it('lists the days that counted with their ratios', () => {
    const [alert] = evaluateDays(createDays([1, 0.5, 0.8, 0.6, 0.4]));

    expect(listCountedDays(alert!)).toMatchObject([
      { date: getDate(1), ratio: 0.5 },
      { date: getDate(3), ratio: 0.6 },
      { date: getDate(4), ratio: 0.4 },
    ]);
  });

  it('closes after 2 sunny days at 0.90', () => {
    expect(evaluateDays(createDays([0.5, 0.5, 0.5, 0.9, 0.9]))).toMatchObject([
      { status: 'closed', endDate: getDate(4), missingKwh: 30 },
    ]);
  });

  it('stays open when a low day separates the good ones', () => {
    expect(evaluateDays(createDays([0, 0, 1, 0.5, 1]))).toMatchObject([
      { status: 'open' },
    ]);
  });

  it('counts the loss from the first low day, including cloudy days', () => {
    const days = [LOW, ...Array(10).fill(CLOUDY_LOW), LOW, LOW, LOW];

    expect(evaluateDays(days)).toMatchObject([
      { startDate: getDate(0), missingKwh: 4 * 10 + 10 * 3 },
    ]);
  });

  it('does not reuse the days of a closed alert for a new one', () => {
    expect(evaluateDays(createDays([0.5, 0.5, 0.5, 1, 1, 0.5]))).toMatchObject([
      { status: 'closed' },
    ]);
  });
});
