import { expect, test } from 'vitest';

import { createFakeServices } from '@sonnensoll/test/fakes/fakeServices';

import { getRuntime } from '@/runtime';
import { getMeterSource } from '@/selectors/meterSource';
import type { Task } from '@/store';

import { deleteMeterReading, saveMeterReading } from './meterReadings';

const SYSTEM_ID = 'house';
const march = { date: '2026-03-01', counterKwh: 100 };
const exchange = {
  date: '2026-03-20',
  counterKwh: 0,
  exchange: { oldCounterKwh: 400 },
};
const april = { date: '2026-04-01', counterKwh: 200 };

/** Returns each span's energy by its first date, after `task` has run. */
const computeSpansAfter = async (task: Task<void>) => {
  const { store, series } = await getRuntime(
    createFakeServices({ now: () => Date.parse('2026-05-10T10:00Z') }),
  );
  for (const reading of [march, exchange, april]) {
    store.dispatch(saveMeterReading(SYSTEM_ID, reading));
  }
  store.dispatch(task);
  const { spans } = getMeterSource(series.getSnapshot(), SYSTEM_ID);
  return Object.fromEntries(spans.map(({ from, kwh }) => [from, kwh]));
};

test('a reading that is moved to another year leaves its old date', async () => {
  const task = saveMeterReading(
    SYSTEM_ID,
    { ...march, date: '2025-12-01' },
    march,
  );

  expect(await computeSpansAfter(task)).toEqual({
    '2025-12-01': 300,
    '2026-03-20': 200,
  });
});

test('an exchange that is moved between its neighbours keeps both spans', async () => {
  const task = saveMeterReading(
    SYSTEM_ID,
    { ...exchange, date: '2026-03-22' },
    exchange,
  );

  expect(await computeSpansAfter(task)).toEqual({
    '2026-03-01': 300,
    '2026-03-22': 200,
  });
});

test('an exchange that is moved past a reading leaves no span across two meters', async () => {
  const task = saveMeterReading(
    SYSTEM_ID,
    { ...exchange, date: '2026-04-20' },
    exchange,
  );

  expect(await computeSpansAfter(task)).not.toHaveProperty(march.date);
});

test('a deleted exchange leaves no span across two meters', async () => {
  expect(
    await computeSpansAfter(deleteMeterReading(SYSTEM_ID, exchange)),
  ).toEqual({});
});
