import type { DateRange } from '../../calendar';
import { addDays, getMonth, getMonthRange, listDates } from '../../calendar';
import { roundToDecimals, sumBy } from '../../math';
import { estimateTypicalKwhPerKwp } from '../../yields';
import type { YieldMapping } from '../mapping/yieldMapping';
import type { BoundaryQuestion } from '../questions';
import { isPossible } from './listConfirmations';
import type { Period } from './period';
import { selectPeriodsInRange } from './period';

/** A month that lacks its last five days falls below this share. */
const MIN_SPAN_SHARE = 0.85;
/** Days vary far more with the weather than months do. */
const MIN_DAY_SHARE = 0.4;
const MIN_REFERENCE_COUNT = 7;
const MAX_REFERENCE_COUNT = 36;

/** Returns the system power that would typically yield the energy of `periods`. */
const getEquivalentKwp = (periods: Period[]): number =>
  sumBy(periods, ({ kwh }) => kwh) /
  sumBy(periods.flatMap(listDates), estimateTypicalKwhPerKwp);

const isMonthBoundary = ({ from: date }: Period): boolean => {
  const { from, to } = getMonthRange(getMonth(date));
  return date === from || date === to;
};

/** Such as the midnight row that closes a file. It says nothing about the day before. */
const isNightFragment = ({ from, to, kwh, isComplete }: Period): boolean =>
  from === to && kwh === 0 && !isComplete;

const isLowForSeason = (
  period: Period,
  neighbours: Period[],
  kwp: number,
): boolean => {
  const references = neighbours
    .filter(other => other.isComplete && other.kwh > 0)
    .slice(0, MAX_REFERENCE_COUNT);
  const hasReferences = references.length >= MIN_REFERENCE_COUNT;
  const share =
    getEquivalentKwp([period]) /
    (hasReferences ? getEquivalentKwp(references) : kwp);
  if (period.from !== period.to) {
    return share < MIN_SPAN_SHARE;
  }
  // A file that ends with its month was cut by the calendar, not by the export.
  return hasReferences && !isMonthBoundary(period) && share < MIN_DAY_SHARE;
};

/** `periods` starts at the boundary to be checked. */
const listDoubtfulPeriods = (periods: Period[], kwp: number): Period[] => {
  const zeroCount = periods.findIndex(({ kwh }) => kwh > 0);
  const outermostProducing = periods[zeroCount];
  if (!outermostProducing) {
    return periods;
  }
  return zeroCount > 0 ||
    isLowForSeason(outermostProducing, periods.slice(1), kwp)
    ? periods.slice(0, zeroCount + 1)
    : [];
};

/** Such a row looks the same whether or not its period had ended at the export. */
const hasPeriodTotals = ({ kind, rowPeriod }: YieldMapping): boolean =>
  kind !== 'counter' && ['month', 'quarter', 'year'].includes(rowPeriod);

/**
 * Portals write a partial total for the period in which the system started or
 * the file was exported, and zeros beyond it. Both would look like a fault.
 * `periods` is the whole file in ascending order.
 */
export const listBoundaryQuestions = (
  periods: Period[],
  kwp: number,
  range: DateRange,
  mapping: YieldMapping,
): BoundaryQuestion[] => {
  const createQuestion = (
    code: BoundaryQuestion['code'],
    doubtfulPeriods: Period[],
  ): BoundaryQuestion | undefined => {
    const imported = selectPeriodsInRange(doubtfulPeriods, range).filter(
      ({ isComplete }) => isComplete,
    );
    const [first, last] = [imported[0], imported.at(-1)];
    if (!first || !last) {
      return undefined;
    }
    const kwh = roundToDecimals(
      sumBy(imported, period => period.kwh),
      3,
    );
    const remainingRange =
      code === 'lowFirstPeriod'
        ? { ...range, from: addDays(last.to, 1) }
        : { ...range, to: addDays(first.from, -1) };
    return { code, from: first.from, to: last.to, kwh, remainingRange };
  };
  const ascending = periods.filter(
    period => isPossible(period, kwp) && !isNightFragment(period),
  );
  const descending = [...ascending].reverse();
  const lastQuestion =
    createQuestion(
      'lowLastPeriod',
      listDoubtfulPeriods(descending, kwp).reverse(),
    ) ??
    createQuestion(
      'openLastPeriod',
      hasPeriodTotals(mapping) ? ascending.slice(-1) : [],
    );
  const firstQuestion = createQuestion(
    'lowFirstPeriod',
    listDoubtfulPeriods(ascending, kwp).filter(
      ({ to }) => !lastQuestion || to < lastQuestion.from,
    ),
  );
  return [lastQuestion, firstQuestion].filter(
    question => question !== undefined,
  );
};
