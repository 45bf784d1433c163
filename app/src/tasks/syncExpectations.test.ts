import { expect, test, vi } from 'vitest';

import { listDates } from '@sonnensoll/core/calendar';
import { createFakeServices } from '@sonnensoll/test/fakes/fakeServices';
import { createMemoryStore } from '@sonnensoll/test/fakes/memoryStorage';
import { buildFace, buildSystem } from '@sonnensoll/test/support/builders';

import { BackendError } from '@/api/backend/BackendError';
import { getRuntime } from '@/runtime';
import { getSystemHistory } from '@/selectors/systemHistory';
import { systemSaved } from '@/slices/systems';
import { meterReadingSeries } from '@/storage/series/meterReadings';

import { syncExpectations } from './syncExpectations';

const system = buildSystem();
const steeperSystem = buildSystem({ faces: [buildFace({ tiltDeg: 45 })] });

const startApp = async (keyValueStore = createMemoryStore()) => {
  let nowMs = Date.parse('2026-05-10T10:00Z');
  const runtime = await getRuntime(
    createFakeServices({ now: () => nowMs }, keyValueStore),
  );
  const getDays = vi.spyOn(runtime.services.backend.expectation, 'getDays');
  runtime.store.dispatch(systemSaved(system));
  runtime.series.write(
    meterReadingSeries,
    system.id,
    ['2025-11-17', '2026-05-01'].map((date, index) => [
      date,
      { date, counterKwh: index * 900 },
    ]),
  );

  /** Returns the requested ranges. */
  const syncAt = async (timestamp: string, { isForced = false } = {}) => {
    nowMs = Date.parse(timestamp);
    getDays.mockClear();
    await runtime.store.dispatch(syncExpectations({ isForced }));
    await runtime.flushState();
    return getDays.mock.calls.map(([{ from, to }]) => `${from}/${to}`);
  };
  return { ...runtime, getDays, syncAt };
};

test('the first sync asks for whole years, newest first', async () => {
  const { syncAt } = await startApp();
  expect(await syncAt('2026-05-10T10:00Z')).toEqual([
    '2026-01-01/2026-12-31',
    '2025-01-01/2025-12-31',
  ]);
});

test.each([
  ['an hour later', '2026-05-10T11:00Z', []],
  ['a day later', '2026-05-11T10:00Z', ['2026-04-01/2026-05-31']],
  ['three months later', '2026-08-10T10:00Z', ['2026-01-01/2026-12-31']],
  [
    'after the clock was set back',
    '2026-05-08T10:00Z',
    ['2026-04-01/2026-05-31'],
  ],
])(
  'a sync %s asks only for what may have changed',
  async (_title, timestamp, expected) => {
    const { syncAt } = await startApp();
    await syncAt('2026-05-10T10:00Z');
    expect(await syncAt(timestamp)).toEqual(expected);
  },
);

test('the previous month is omitted once the tenth of this one is cached', async () => {
  const { syncAt } = await startApp();
  await syncAt('2026-05-14T10:00Z');

  expect(await syncAt('2026-05-15T10:00Z')).toEqual(['2026-05-01/2026-05-31']);
});

test('a forced refresh includes the previous month, whose weather may be late', async () => {
  const { syncAt } = await startApp();
  await syncAt('2026-05-14T10:00Z');

  expect(await syncAt('2026-05-15T10:00Z', { isForced: true })).toEqual([
    '2026-04-01/2026-05-31',
  ]);
});

test('a phone that was offline since the previous month requests it', async () => {
  const { syncAt } = await startApp();
  await syncAt('2026-05-29T10:00Z');

  expect(await syncAt('2026-06-15T10:00Z')).toEqual(['2026-05-01/2026-06-30']);
});

test('the whole year is requested after 21 days, for late corrections', async () => {
  const { syncAt } = await startApp();
  await syncAt('2026-05-10T10:00Z');
  await syncAt('2026-05-30T10:00Z');

  expect(await syncAt('2026-05-31T10:00Z')).toEqual(['2026-01-01/2026-12-31']);
});

test('a year that the backend could not serve yet is asked for again', async () => {
  const { syncAt, getDays } = await startApp();
  getDays.mockResolvedValueOnce({ days: [] });
  await syncAt('2026-05-10T10:00Z');

  expect(await syncAt('2026-05-10T10:10Z')).toEqual(['2026-01-01/2026-12-31']);
});

test('a year whose chunk is damaged is fetched again', async () => {
  const keyValueStore = createMemoryStore();
  await (await startApp(keyValueStore)).syncAt('2026-05-10T10:00Z');
  keyValueStore.set('series/faceDays/49.79,9.93,30,180/2025', '{');
  const { series, syncAt } = await startApp(keyValueStore);
  getSystemHistory(series.getSnapshot(), system).getSystemDay('2025-12-01');

  expect(await syncAt('2026-05-10T10:01Z')).toEqual(['2025-01-01/2025-12-31']);
});

test('an unreachable backend stops the sync and is reported', async () => {
  const { syncAt, getDays, store } = await startApp();
  getDays.mockRejectedValue(new BackendError('unreachable'));

  expect(await syncAt('2026-05-10T10:00Z')).toHaveLength(1);
  expect(store.getState().status.expectationError).toBe('unreachable');
});

test.each([
  [
    'location_over_sea',
    422,
    { expectationError: null, overSeaFaceKeys: ['49.79,9.93,30,180'] },
  ],
  [
    'upstream_unavailable',
    503,
    { expectationError: 'refused', overSeaFaceKeys: [] },
  ],
])(
  'error code %s with status %i is reported as %j',
  async (code, statusCode, expectedStatus) => {
    const { syncAt, getDays, store } = await startApp();
    getDays.mockRejectedValue(new BackendError(code, statusCode));

    await syncAt('2026-05-10T10:00Z');

    expect(store.getState().status).toMatchObject(expectedStatus);
  },
);

test('a new power limit is never applied to days cached without hours', async () => {
  const { syncAt, series } = await startApp();
  await syncAt('2026-05-10T10:00Z');

  const history = getSystemHistory(series.getSnapshot(), {
    ...system,
    powerLimitKw: 0.8,
  });

  expect(history.getSystemDay('2026-04-01')).toBeUndefined();
});

test.each([
  ['without grids is', undefined, true],
  ['with grids is not', 1.02, false],
])('a past year %s requested again', async (_title, gridFactor, expected) => {
  const { syncAt, getDays } = await startApp();
  getDays.mockImplementation(range =>
    Promise.resolve({
      days: listDates(range).map(date => ({
        date,
        irradiationKwhM2: 5,
        longTermMeanKwhM2: 4,
        clearSkyKwhM2: 6,
        typicalKwhPerKwp: 3.2,
        source: 'duett',
        gridFactor,
      })),
    }),
  );
  await syncAt('2026-05-10T10:00Z');

  const ranges = await syncAt('2026-05-10T11:00Z');

  expect(ranges.includes('2025-01-01/2025-12-31')).toBe(expected);
});

test('an offline edit of the roof keeps the previous expectations', async () => {
  const { syncAt, getDays, store, series } = await startApp();
  await syncAt('2026-05-10T10:00Z');
  getDays.mockRejectedValue(new BackendError('unreachable'));

  store.dispatch(systemSaved(steeperSystem));
  await syncAt('2026-05-10T10:01Z');

  const history = getSystemHistory(series.getSnapshot(), system);
  expect(history.getSystemDay('2026-04-01')?.expectedKwh).toBe(24);
});

test('the previous expectations are deleted once an edited roof has its own', async () => {
  const { syncAt, store, series } = await startApp();
  await syncAt('2026-05-10T10:00Z');

  store.dispatch(systemSaved(steeperSystem));
  await syncAt('2026-05-10T10:01Z');

  const history = getSystemHistory(series.getSnapshot(), system);
  expect(history.getSystemDay('2026-04-01')).toBeUndefined();
});
