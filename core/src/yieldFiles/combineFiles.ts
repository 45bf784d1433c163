import { listDates } from '../calendar';
import { groupBy } from '../collections';
import { roundToDecimals, sumBy } from '../math';
import type { ImportedPeriod } from './compareImports';
import { getRangeKey, isSameYield } from './compareImports';

export interface FileYields {
  fileName: string;
  /** In ascending order. */
  periods: ImportedPeriod[];
}

/** One inverter's periods, by range key. */
type InverterPeriods = Map<string, ImportedPeriod>;

const MAX_JOINED_NAME_COUNT = 3;

const compareStartDates = (
  first?: ImportedPeriod,
  second?: ImportedPeriod,
): number => ((first?.from ?? '') < (second?.from ?? '') ? -1 : 1);

/** Assigns `files` to as few inverters as their differing values allow. */
const groupByInverter = (files: readonly FileYields[]): InverterPeriods[] => {
  const inverters: InverterPeriods[] = [];
  const periodLists = files
    .map(({ periods }) => periods)
    .sort((first, second) => compareStartDates(first[0], second[0]));

  for (const periods of periodLists) {
    const listShared = (inverter: InverterPeriods): ImportedPeriod[] =>
      periods.filter(period => inverter.has(getRangeKey(period)));
    const compatible = inverters.filter(inverter =>
      listShared(inverter).every(period =>
        isSameYield(period, inverter.get(getRangeKey(period))),
      ),
    );
    const match =
      compatible.find(inverter => listShared(inverter).length > 0) ??
      compatible[0];
    if (match) {
      periods.forEach(period => match.set(getRangeKey(period), period));
    } else {
      inverters.push(
        new Map(periods.map(period => [getRangeKey(period), period])),
      );
    }
  }
  return inverters;
};

/** Whether two of `files` state different yields for one period. */
export const hasConflictingPeriods = (files: readonly FileYields[]): boolean =>
  groupByInverter(files).length > 1;

const joinFileNames = (files: readonly FileYields[]): string => {
  const names = files
    .filter(({ periods }) => periods.length > 0)
    .map(({ fileName }) => fileName);
  const joinedNames = names.slice(0, MAX_JOINED_NAME_COUNT).join(' + ');
  return names.length > MAX_JOINED_NAME_COUNT
    ? `${joinedNames} + …`
    : joinedNames;
};

const countDistinctDays = (periods: ImportedPeriod[]): number =>
  new Set(periods.flatMap(listDates)).size;

/** Adds the files of several inverters. A period that one inverter lacks is omitted. */
export const sumInverterFiles = (
  files: readonly FileYields[],
): FileYields & { omittedDayCount: number } => {
  const inverters = groupByInverter(files);
  const allPeriods = inverters.flatMap(inverter => [...inverter.values()]);
  const periods = [...groupBy(allPeriods, getRangeKey).values()]
    .filter(addends => addends.length === inverters.length)
    .map(addends => ({
      // A sum is measured only if every addend is.
      ...(addends.find(({ quality }) => quality !== 'measured') ?? addends[0]),
      kwh: roundToDecimals(
        sumBy(addends, ({ kwh }) => kwh),
        3,
      ),
    }))
    .sort(compareStartDates);
  return {
    fileName: joinFileNames(files),
    periods,
    omittedDayCount: countDistinctDays(allPeriods) - countDistinctDays(periods),
  };
};

/** For exports of one system, where a lower value was exported before its period ended. */
export const removeLowerValues = (
  files: readonly FileYields[],
): FileYields[] => {
  const periodsByRange = groupBy(
    files.flatMap(({ periods }) => periods),
    getRangeKey,
  );
  return files.map(({ fileName, periods }) => ({
    fileName,
    periods: periods.filter(period =>
      periodsByRange
        .get(getRangeKey(period))
        ?.every(other => other.kwh <= period.kwh),
    ),
  }));
};
