import { roundToDecimals } from '@sonnensoll/core/math';
import type { DailyYield, YieldQuality } from '@sonnensoll/core/yields';
import { pickBestYield } from '@sonnensoll/core/yields';

import type { SeriesDefinition } from '@/storage/Series';

/** The indexes are stored, so the order must never change. */
const QUALITIES: readonly YieldQuality[] = [
  'measured',
  'estimated',
  'spread',
  'provisional',
];

type Row = [kwh: number, qualityIndex: number];

/** Daily yields from the device's log. Owner: a system's id. */
export const inverterLogDaySeries: SeriesDefinition<DailyYield, Row> = {
  name: 'inverterLogDays',
  chunkPeriod: 'year',
  encode: ({ kwh, quality }) => [
    roundToDecimals(kwh, 3),
    QUALITIES.indexOf(quality),
  ],
  decode: ([kwh, qualityIndex]) => ({
    kwh,
    quality: QUALITIES[qualityIndex] ?? 'provisional',
  }),
  merge: (local, restored) => pickBestYield([local, restored]) ?? local,
};
