import type { MeterReading } from '@sonnensoll/core/meter';

import type { SeriesDefinition } from '@/storage/Series';

/** A second element marks a meter exchange. */
type Row = [counterKwh: number, oldCounterKwh?: number | null];

/** Owner: a system's id. */
export const meterReadingSeries: SeriesDefinition<MeterReading, Row> = {
  name: 'meterReadings',
  chunkPeriod: 'year',
  encode: ({ counterKwh, exchange }) =>
    exchange ? [counterKwh, exchange.oldCounterKwh] : [counterKwh],
  decode: ([counterKwh, oldCounterKwh], date) =>
    oldCounterKwh === undefined
      ? { date, counterKwh }
      : { date, counterKwh, exchange: { oldCounterKwh } },
};
