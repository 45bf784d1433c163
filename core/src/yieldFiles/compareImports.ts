import type { DateRange } from '../calendar';
import { listDates } from '../calendar';
import type {
  DailyYield,
  GetDailyYield,
  YieldQuality,
  YieldSpan,
} from '../yields';
import { pickBestYield } from '../yields';
import type { ImportedYields } from './conversion/summarizeYields';

/** A day if `from` equals `to`, otherwise a span. */
export interface ImportedPeriod extends YieldSpan {
  quality: YieldQuality;
}

/** Divides a file's days by what the import does with them. */
export interface ImportEffect {
  newDayCount: number;
  /** An earlier file has another value for the same period, which is replaced. */
  replacedDayCount: number;
  /** Other yields cover them too. They count once. */
  overlappingDayCount: number;
  identicalDayCount: number;
}

export interface KnownYields {
  /** Over all sources. */
  getDailyYield: GetDailyYield;
  /** Returns the value that earlier imports give for exactly this range. */
  findImported: (range: DateRange) => DailyYield | undefined;
}

/** Imports and exports are rounded to 1 Wh. */
const TOLERANCE_KWH = 0.00051;

export const isSameYield = (
  period: ImportedPeriod,
  known: DailyYield | undefined,
): boolean =>
  known?.quality === period.quality &&
  Math.abs(known.kwh - period.kwh) < TOLERANCE_KWH;

export const getRangeKey = ({ from, to }: DateRange): string => `${from}/${to}`;

/** Returns days and spans in ascending order. */
export const listImportedPeriods = ({
  days,
  spans,
}: ImportedYields): ImportedPeriod[] =>
  [
    ...days.map(({ date, kwh, quality }) => ({
      from: date,
      to: date,
      kwh,
      quality,
    })),
    ...spans.map(span => ({ ...span, quality: 'measured' as const })),
  ].sort((first, second) => (first.from < second.from ? -1 : 1));

export const hasChanges = (effect: ImportEffect): boolean =>
  effect.newDayCount + effect.replacedDayCount + effect.overlappingDayCount > 0;

/** Compares each file with `known` and with the files before it. */
export const compareImports = <File extends { periods: ImportedPeriod[] }>(
  files: readonly File[],
  known: KnownYields,
): (File & { effect: ImportEffect })[] => {
  const pendingPeriods = new Map<string, ImportedPeriod>();
  const pendingDates = new Set<string>();

  const addPeriod = (effect: ImportEffect, period: ImportedPeriod): void => {
    const isDay = period.from === period.to;
    const dates = isDay ? [period.from] : listDates(period);
    const earlier =
      pendingPeriods.get(getRangeKey(period)) ?? known.findImported(period);
    const current =
      earlier ?? (isDay ? known.getDailyYield(period.from) : undefined);
    if (isSameYield(period, current)) {
      effect.identicalDayCount += dates.length;
    } else if (earlier && pickBestYield([period, earlier]) === period) {
      effect.replacedDayCount += dates.length;
    } else {
      const overlapCount = dates.filter(
        date => pendingDates.has(date) || known.getDailyYield(date),
      ).length;
      effect.overlappingDayCount += overlapCount;
      effect.newDayCount += dates.length - overlapCount;
    }
    pendingPeriods.set(getRangeKey(period), period);
    dates.forEach(date => pendingDates.add(date));
  };

  return files.map(file => {
    const effect = {
      newDayCount: 0,
      replacedDayCount: 0,
      overlappingDayCount: 0,
      identicalDayCount: 0,
    };
    file.periods.forEach(period => addPeriod(effect, period));
    return { ...file, effect };
  });
};
