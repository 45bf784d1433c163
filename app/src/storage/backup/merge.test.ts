import { expect, test } from 'vitest';

import { DEFAULT_PREFERENCES } from '@/slices/preferences';
import type { SeriesDefinition } from '@/storage/Series';

import { mergeChunk, mergePreferences } from './merge';

test('a series with `merge` combines the dates that both sides have', () => {
  const definition: SeriesDefinition<number, [number]> = {
    name: 'peaks',
    chunkPeriod: 'month',
    encode: value => [value],
    decode: ([value]) => value,
    merge: Math.max,
  };
  const rows = { '-01': [9], '-02': [1], '-03': [5] };

  expect(
    mergeChunk(
      { '-01': [5], '-02': [5], '-03': [5] },
      { definition, systemId: 'house', period: '2026-03', rows },
    ),
  ).toEqual({
    rows: { '-01': [9], '-02': [5], '-03': [5] },
    addedDates: ['2026-03-01'],
    keptDates: ['2026-03-02'],
  });
});

test('each tariff that the owner has set stays, and the other is restored', () => {
  const createSchedule = (initialEurPerKwh: number) => ({
    initialEurPerKwh,
    changes: [],
  });
  const local = {
    ...DEFAULT_PREFERENCES,
    tariffs: { ...DEFAULT_PREFERENCES.tariffs, electricity: createSchedule(1) },
  };
  const tariffs = { electricity: createSchedule(2), feedIn: createSchedule(3) };

  expect(mergePreferences(local, { tariffs }).tariffs).toEqual({
    electricity: createSchedule(1),
    feedIn: createSchedule(3),
  });
});
