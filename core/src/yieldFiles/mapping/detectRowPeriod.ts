import { median } from 'simple-statistics';

import { fromEpochDay, getMonth, getYear } from '../../calendar';
import type { DateOrder, ParsedDate } from '../cells/dates';
import { hasTrait } from '../cells/headings';
import { mapPairs } from '../collections';
import type { Series } from '../layout/listSeries';
import type { RowPeriod } from './yieldMapping';

const INTRADAY_PROBE_COUNT = 500;
const MAX_DAILY_GAP_DAYS = 3;
const MIN_MONTHLY_GAP_DAYS = 28;
const MAX_MONTHLY_GAP_DAYS = 31;
const MIN_QUARTERLY_GAP_DAYS = 89;
const MIN_YEARLY_GAP_DAYS = 365;

/** Whether most rows have another time of the same day beside them. */
export const isIntraday = ({ rows }: Series): boolean => {
  const probes = rows.slice(0, INTRADAY_PROBE_COUNT);
  const dateCount = new Set(probes.map(({ date }) => date.text)).size;
  const timestampCount = new Set(
    probes.map(({ date, time }) => `${date.text} ${time?.clockMs ?? 0}`),
  ).size;
  return timestampCount > dateCount * 1.5;
};

export const detectRowPeriod = (
  series: Series,
  dates: ParsedDate[],
  dateOrder: DateOrder,
  hasCounterColumn: boolean,
): RowPeriod | undefined => {
  if (isIntraday(series)) {
    return 'intraday';
  }
  const epochDays = [
    ...new Set(dates.flatMap(date => date.epochDays[dateOrder] ?? [])),
  ].sort((a, b) => a - b);
  const gaps = mapPairs(epochDays, (previous, next) => next - previous);
  const statesMonths =
    dates.every(({ precision }) => precision === 'month') ||
    (hasTrait(series.heading, 'perMonth') && !hasCounterColumn);
  if (gaps.length === 0) {
    return statesMonths ? 'month' : 'day';
  }

  const gapDays = median(gaps);
  if (
    gapDays <= MAX_DAILY_GAP_DAYS ||
    (!statesMonths && hasTrait(series.heading, 'perDay'))
  ) {
    return 'day';
  }
  // Beside a meter reading of 1 June, the yield is usually that of May.
  if (hasCounterColumn && !statesMonths) {
    return undefined;
  }
  const areOnBoundaries = (getPeriod: (date: string) => unknown): boolean =>
    [-1, 1].some(direction =>
      epochDays.every(
        day =>
          getPeriod(fromEpochDay(day)) !==
          getPeriod(fromEpochDay(day + direction)),
      ),
    );
  if (gapDays >= MIN_YEARLY_GAP_DAYS) {
    return !statesMonths && areOnBoundaries(getYear) ? 'year' : undefined;
  }
  if (gapDays >= MIN_QUARTERLY_GAP_DAYS) {
    return undefined;
  }
  const isMonthly =
    statesMonths ||
    (gapDays >= MIN_MONTHLY_GAP_DAYS &&
      gapDays <= MAX_MONTHLY_GAP_DAYS &&
      areOnBoundaries(getMonth));
  return isMonthly ? 'month' : undefined;
};
