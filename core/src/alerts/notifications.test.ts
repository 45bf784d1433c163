import { expect, test } from 'vitest';

import {
  createDays,
  createInverterInput,
  getTimestampMs,
  listIndexes,
  runChecks,
} from './testFixtures';

const REPAIR_DAY_INDEX = 4;

/** One check a day. The inverter is dead, and its yields count from `judgedDayIndex` on. */
const listDailyInputs = (
  ratiosAfterRepair: number[],
  judgedDayIndex = REPAIR_DAY_INDEX,
) => {
  const ratios = [0, 0, 0, 0, ...ratiosAfterRepair];
  return listIndexes(ratios.length + 1).map(todayIndex =>
    createInverterInput(
      todayIndex,
      {
        contactAttempts: listIndexes(todayIndex + 1).map(dayIndex => ({
          timestampMs: getTimestampMs(dayIndex, 12),
          isSuccess: dayIndex >= REPAIR_DAY_INDEX,
          network: 'home',
        })),
      },
      todayIndex < judgedDayIndex
        ? []
        : createDays(ratios.slice(0, todayIndex)),
    ),
  );
};

const listStages = (...parameters: Parameters<typeof listDailyInputs>) =>
  runChecks(listDailyInputs(...parameters)).stages;

test('the repair of a dead inverter raises no second alarm', () => {
  expect(listStages([])).toEqual(['opened']);
});

test('a dead inverter gets one "back to normal"', () => {
  expect(listStages([1, 1])).toEqual(['opened', 'closed']);
});

test('an inverter that answers again but yields nothing is notified', () => {
  expect(listStages([0, 0])).toEqual(['opened', 'opened']);
});

test('weather that arrives after the repair brings no second "back to normal"', () => {
  expect(listStages([1, 1], REPAIR_DAY_INDEX + 2)).toEqual([
    'opened',
    'closed',
  ]);
});

test('withdrawing the yield alert brings no second "back to normal"', () => {
  const inputs = listDailyInputs([1, 1]);
  const correctedInput = createInverterInput(
    inputs.length,
    inputs.at(-1)!.inverter!,
  );

  expect(runChecks([...inputs, correctedInput]).stages).toEqual([
    'opened',
    'closed',
  ]);
});
