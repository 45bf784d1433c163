import { describe, expect, it } from 'vitest';

import type { BatterySample } from '..';
import { evaluateAlerts } from '..';
import { createInverterInput, getTimestampMs } from '../testFixtures';

const createSamples = (
  minutes: number[],
  overrides: Partial<BatterySample> = {},
  dayIndex = 0,
) =>
  minutes.map(minute => ({
    timestampMs: getTimestampMs(dayIndex, 12 + minute / 60),
    pvW: 3000,
    gridW: -4500,
    batteryW: 2000,
    socPct: 80 - minute / 5,
    ...overrides,
  }));

const evaluateSamples = (batterySamples: BatterySample[], todayIndex = 0) =>
  evaluateAlerts(createInverterInput(todayIndex, { batterySamples }));

describe('battery to grid', () => {
  const MINUTES = [0, 5, 10, 15];

  it('opens after 15 minutes with the exported energy', () => {
    expect(evaluateSamples(createSamples(MINUTES))).toMatchObject([
      {
        type: 'batteryToGrid',
        status: 'open',
        missingKwh: expect.closeTo(0.5),
      },
    ]);
  });

  it.each([
    ['10 minutes', createSamples([0, 5, 10])],
    ['weak sun', createSamples(MINUTES, { pvW: 500 })],
    ['a small export', createSamples(MINUTES, { gridW: -100 })],
    ['a small discharge', createSamples(MINUTES, { batteryW: 100 })],
    ['a constant charge', createSamples(MINUTES, { socPct: 80 })],
    ['two readings an hour apart', createSamples([0, 60])],
    [
      'an interrupted export',
      [...createSamples(MINUTES), ...createSamples([7], { gridW: 0 })],
    ],
  ])('does not open on %s', (_, samples) => {
    expect(evaluateSamples(samples)).toEqual([]);
  });

  it('closes after 2 days with sun and without export', () => {
    const normalSamples = [1, 2].flatMap(dayIndex =>
      createSamples(MINUTES, { batteryW: -500 }, dayIndex),
    );

    expect(
      evaluateSamples([...createSamples(MINUTES), ...normalSamples], 3),
    ).toMatchObject([{ status: 'closed' }]);
  });
});
