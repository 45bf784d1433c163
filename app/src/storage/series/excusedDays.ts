import type { SeriesDefinition } from '@/storage/Series';

export type ExcuseReason = 'snow' | 'roofWork' | 'gridOperator' | 'other';

/** Days that count for totals but not for verdicts. Owner: a system's id. */
export const excusedDaySeries: SeriesDefinition<ExcuseReason, [ExcuseReason]> =
  {
    name: 'excusedDays',
    chunkPeriod: 'year',
    encode: reason => [reason],
    decode: ([reason]) => reason,
  };
