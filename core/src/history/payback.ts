import type { IsoDate, IsoMonth } from '../calendar';
import { addDays, addMonths, getMonthIndex, getYear } from '../calendar';
import { sumBy, sumValues } from '../math';
import type { PvSystem } from '../system';
import { hasStarted } from './historyDay';
import type { SystemArchive } from './systemYear';
import {
  getRecordedRange,
  hasYieldGaps,
  listArchiveMonths,
} from './systemYear';
import { valueEnergy } from './valuation';

/** Beyond a system's service life, a date would mean nothing. */
const MAX_FORECAST_YEARS = 30;

type PaybackOutlook =
  | { status: 'paidBack'; month: IsoMonth }
  | { status: 'forecast'; year: number }
  | { status: 'needsFullYear' | 'notForeseeable' };

export interface Payback {
  purchasePriceEur: number;
  earnedEur: number;
  outlook: PaybackOutlook;
  /** Systems that may have produced before their first recorded day. */
  lateRecordings: { system: PvSystem; firstDate: IsoDate }[];
  hasGaps: boolean;
  /** Systems without a purchase price. Their earnings do not count. */
  omittedSystems: PvSystem[];
}

/** Values the latest complete January, February and so on at today's prices. */
const estimateYearlyEur = (
  { years, tariffs }: SystemArchive,
  today: IsoDate,
): number | undefined => {
  const eurByMonthIndex = new Map(
    years
      .flatMap(({ months }) => months)
      .filter(({ isComplete }) => isComplete)
      .map(({ month, value }) => [
        getMonthIndex(month),
        valueEnergy(value, tariffs, today).eur,
      ]),
  );
  return eurByMonthIndex.size === 12
    ? sumValues([...eurByMonthIndex.values()])
    : undefined;
};

const computeOutlook = (
  archives: readonly SystemArchive[],
  purchasePriceEur: number,
  today: IsoDate,
): PaybackOutlook => {
  const months = archives
    .flatMap(listArchiveMonths)
    .filter(({ days }) => days.length > 0)
    .sort(
      (first, second) => Date.parse(first.month) - Date.parse(second.month),
    );
  let remainingEur = purchasePriceEur;
  for (const { month, value } of months) {
    remainingEur -= value.eur;
    if (remainingEur <= 0) {
      return { status: 'paidBack', month };
    }
  }

  const lastMonth = months.at(-1)?.month;
  const yearlyEurs = archives.flatMap(
    archive => estimateYearlyEur(archive, today) ?? [],
  );
  if (!lastMonth || yearlyEurs.length < archives.length) {
    return { status: 'needsFullYear' };
  }
  const remainingYears = remainingEur / sumValues(yearlyEurs);
  return remainingYears > MAX_FORECAST_YEARS
    ? { status: 'notForeseeable' }
    : {
        status: 'forecast',
        year: getYear(addMonths(lastMonth, Math.ceil(12 * remainingYears))),
      };
};

/** Returns undefined if no system has a purchase price. */
export const computePayback = (
  archives: readonly SystemArchive[],
  today: IsoDate,
): Payback | undefined => {
  const priced = archives.filter(({ system }) => system.purchasePriceEur);
  if (priced.length === 0) {
    return undefined;
  }
  const purchasePriceEur = sumBy(
    priced,
    ({ system }) => system.purchasePriceEur ?? 0,
  );
  return {
    purchasePriceEur,
    earnedEur: sumBy(
      priced.flatMap(listArchiveMonths),
      month => month.value.eur,
    ),
    outlook: computeOutlook(priced, purchasePriceEur, today),
    lateRecordings: priced.flatMap(archive => {
      const firstDate = getRecordedRange(archive)?.from;
      return firstDate && hasStarted(archive.system, addDays(firstDate, -1))
        ? { system: archive.system, firstDate }
        : [];
    }),
    hasGaps: priced.some(hasYieldGaps),
    omittedSystems: archives
      .filter(archive => !priced.includes(archive))
      .map(({ system }) => system),
  };
};
