import { expect, test } from 'vitest';

import {
  createDays,
  createInverterInput,
  getTimestampMs,
  listIndexes,
  runChecks,
} from './testFixtures';

const REPAIR_DAY_INDEX = 4;

/** Checks daily. The inverter is dead, and delivers its yields only after the repair. */
const listStages = (ratiosAfterRepair: number[]) => {
  const ratios = [0, 0, 0, 0, ...ratiosAfterRepair];
  const inputs = listIndexes(ratios.length + 1).map(todayIndex =>
    createInverterInput(
      todayIndex,
      {
        contactAttempts: listIndexes(todayIndex + 1).map(dayIndex => ({
          timestampMs: getTimestampMs(dayIndex, 12),
          isSuccess: dayIndex >= REPAIR_DAY_INDEX,
          network: 'home',
        })),
      },
      todayIndex < REPAIR_DAY_INDEX
        ? []
        : createDays(ratios.slice(0, todayIndex)),
    ),
  );
  return runChecks(inputs).stages;
};

test('the repair of a dead inverter raises no second alarm', () => {
  expect(listStages([])).toEqual(['opened']);
});

test('a dead inverter gets one "back to normal"', () => {
  expect(listStages([1, 1])).toEqual(['opened', 'closed']);
});

test('an inverter that answers again but yields nothing is notified', () => {
  expect(listStages([0, 0])).toEqual(['opened', 'opened']);
});
