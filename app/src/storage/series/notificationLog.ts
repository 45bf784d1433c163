import type { SeriesDefinition } from '@/storage/Series';

/** The ids of the notifications posted on each date. Owner: a system's id. */
export const notificationLogSeries: SeriesDefinition<string[], string[]> = {
  name: 'notificationLog',
  chunkPeriod: 'year',
  encode: ids => ids,
  decode: ids => ids,
  merge: (local, restored) => [...new Set([...local, ...restored])],
};
