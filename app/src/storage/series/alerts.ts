import type { Alert, AlertDay } from '@sonnensoll/core/alerts';
import type { IsoDate } from '@sonnensoll/core/calendar';
import { roundToDecimals } from '@sonnensoll/core/math';

import type { SeriesDefinition } from '@/storage/Series';

type DayRow = [
  date: IsoDate,
  state: AlertDay['state'],
  ratio: number | null,
  missingKwh: number,
];

interface AlertRow extends Omit<Alert, 'days'> {
  days: DayRow[];
}

const encodeDay = ({ date, state, ratio, missingKwh }: AlertDay): DayRow => [
  date,
  state,
  ratio === null ? null : roundToDecimals(ratio, 4),
  roundToDecimals(missingKwh, 3),
];

const decodeDay = ([date, state, ratio, missingKwh]: DayRow): AlertDay => ({
  date,
  state,
  ratio,
  missingKwh,
});

/**
 * Owner: a system's id. An alert stays under its first `startDate`, so that it
 * never moves between chunks and each update of it is a single write.
 */
export const alertSeries: SeriesDefinition<Alert[], AlertRow[]> = {
  name: 'alerts',
  chunkPeriod: 'year',
  encode: alerts =>
    alerts.map(alert => ({ ...alert, days: alert.days.map(encodeDay) })),
  decode: rows => rows.map(row => ({ ...row, days: row.days.map(decodeDay) })),
  merge: (local, restored) => [
    ...local,
    ...restored.filter(({ id }) => local.every(alert => alert.id !== id)),
  ],
};
