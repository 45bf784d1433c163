import { MS_PER_MINUTE } from '../../calendar';
import type { DateOrder } from '../cells/dates';
import { hasTrait } from '../cells/headings';
import type { DecimalMark } from '../cells/numbers';
import type { YieldUnit } from '../cells/units';
import { isPowerUnit } from '../cells/units';
import { mapPairs, selectProbes } from '../collections';
import type { Series } from '../layout/listSeries';
import { isIntraday } from './detectRowPeriod';
import { readValue } from './readValue';
import type { RowPeriod, ValueKind } from './yieldMapping';

interface KnownMapping {
  dateOrder: DateOrder;
  unit: YieldUnit;
  decimalMark: DecimalMark;
  rowPeriod: RowPeriod | undefined;
}

interface Change {
  epochDay: number;
  clockMs: number;
  kwh: number;
}

const MAX_CHANGE_COUNT = 2000;
const MIN_COUNTER_RISES_PER_FALL = 10;
const MAX_USUAL_DAY_KWH = 100;

const countTrends = (
  values: number[],
): { riseCount: number; fallCount: number } => {
  const steps = mapPairs(values, (previous, next) => next - previous);
  return {
    riseCount: steps.filter(step => step > 0).length,
    fallCount: steps.filter(step => step < 0).length,
  };
};

export const isMostlyRising = (values: number[]): boolean => {
  const { riseCount, fallCount } = countTrends(values);
  return riseCount >= MIN_COUNTER_RISES_PER_FALL * Math.max(1, fallCount);
};

/** Lists the first rows that differ from their predecessor, oldest first. */
const listChanges = (series: Series, mapping: KnownMapping): Change[] => {
  const changes: Change[] = [];
  for (const { cells, date, time } of series.rows) {
    const epochDay = date.epochDays[mapping.dateOrder];
    const kwh = readValue(cells, series, mapping);
    if (
      kwh !== undefined &&
      epochDay !== undefined &&
      kwh !== changes.at(-1)?.kwh
    ) {
      changes.push({ epochDay, clockMs: time?.clockMs ?? 0, kwh });
    }
    if (changes.length === MAX_CHANGE_COUNT) {
      break;
    }
  }
  return changes.sort(
    (a, b) => a.epochDay - b.epochDay || a.clockMs - b.clockMs,
  );
};

const listIntradayKinds = (series: Series, changes: Change[]): ValueKind[] => {
  const values = changes.map(({ kwh }) => kwh);
  const { riseCount, fallCount } = countTrends(values);
  const isNamedCounter = hasTrait(series.heading, 'counter');
  if (isNamedCounter || riseCount >= 4 * Math.max(1, fallCount)) {
    const dayCount = new Set(changes.map(({ epochDay }) => epochDay)).size;
    // After a dropout, unlike a restart, the counter returns to its old value.
    const restartCount = values.filter(
      (kwh, index) =>
        Math.max(kwh, values[index + 1] ?? 0) < (values[index - 1] ?? 0),
    ).length;
    const restartsDaily =
      restartCount > 0 &&
      restartCount >= (dayCount - 1) / 2 &&
      Math.max(...values) < 1000;
    return [
      restartsDaily || hasTrait(series.heading, 'perDay')
        ? 'dayCounter'
        : 'counter',
    ];
  }
  // Energy is logged per clock-aligned interval; power is sampled at any second.
  const probes = selectProbes(series.rows);
  const secondCount = new Set(
    probes.map(({ time }) => (time?.clockMs ?? 0) % MS_PER_MINUTE),
  ).size;
  return secondCount > 2 && values.some(kwh => kwh > 0)
    ? ['power', 'energy']
    : ['energy'];
};

/** Returns the kinds that fit the values. More than one is ambiguous. */
export const listValueKinds = (
  series: Series,
  mapping: KnownMapping,
): ValueKind[] => {
  if (isPowerUnit(mapping.unit)) {
    return ['power'];
  }
  const changes = listChanges(series, mapping);
  if (isIntraday(series)) {
    return listIntradayKinds(series, changes);
  }

  const { heading, rows } = series;
  const values = changes.map(({ kwh }) => kwh);
  const counterKinds: ValueKind[] =
    rows[0]?.date.precision === 'month'
      ? ['counter', 'closingCounter']
      : ['counter'];
  const isDaily = mapping.rowPeriod === 'day';
  const fitsOneDay = isDaily && values.every(kwh => kwh <= MAX_USUAL_DAY_KWH);
  if (hasTrait(heading, 'counter')) {
    return counterKinds;
  }
  if (isDaily && hasTrait(heading, 'perDay')) {
    return ['energy'];
  }
  if (isMostlyRising(values)) {
    return fitsOneDay ? ['counter', 'energy'] : counterKinds;
  }
  const { riseCount, fallCount } = countTrends(values);
  const isEnergy =
    fallCount >= riseCount / 3 ||
    (fitsOneDay && !hasTrait(heading, 'total')) ||
    (mapping.rowPeriod === 'month' &&
      (hasTrait(heading, 'perMonth') ||
        (fallCount > 0 && !hasTrait(heading, 'total'))));
  return isEnergy ? ['energy'] : ['energy', ...counterKinds];
};
