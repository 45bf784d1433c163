import type { IsoMonth } from '../calendar';
import { getMonthIndex } from '../calendar';
import { isAtLeast, sumBy } from '../math';
import type { Tariffs } from '../prices';
import { getMonthPriceEurPerKwh } from '../prices';
import type { MonthComparison } from './monthSummary';

const NORMAL_MIN_RATIO = 0.9;
const WATCH_MIN_RATIO = 0.8;
const MAX_PLAUSIBLE_RATIO = 1.3;
const MAX_PLAUSIBLE_WINTER_RATIO = 1.6;

export type VerdictState = 'normal' | 'watch' | 'conspicuous';

export interface Verdict extends MonthComparison {
  month: IsoMonth;
  state: VerdictState;
  /** Actual ÷ expected. */
  ratio: number;
  shortfallKwh: number;
  shortfallEur: number;
  shortfallAtFeedInEur: number;
}

export interface SystemComparison {
  comparison: MonthComparison;
  tariffs: Tariffs;
}

export const classifyRatio = (ratio: number): VerdictState => {
  if (isAtLeast(ratio, NORMAL_MIN_RATIO)) {
    return 'normal';
  }
  return isAtLeast(ratio, WATCH_MIN_RATIO) ? 'watch' : 'conspicuous';
};

/** Rounds to whole percent without crossing into the next better state. */
export const toDisplayPercent = (ratio: number): number => {
  const percent = Math.round(ratio * 100);
  return classifyRatio(percent / 100) === classifyRatio(ratio)
    ? percent
    : percent - 1;
};

/** November to February, when snow and low sun often explain a low ratio. */
export const isWinterMonth = (month: IsoMonth): boolean =>
  [10, 11, 0, 1].includes(getMonthIndex(month));

/** A ratio this high points to wrong input, which would also hide a fault. */
export const isImplausiblyHigh = ({
  month,
  ratio,
}: Pick<Verdict, 'month' | 'ratio'>): boolean =>
  ratio >
  (isWinterMonth(month) ? MAX_PLAUSIBLE_WINTER_RATIO : MAX_PLAUSIBLE_RATIO);

const getShortfallKwh = ({ comparison }: SystemComparison): number =>
  Math.max(0, comparison.expectedKwh - comparison.actualKwh);

/** Judges one system, or several by their sums. `systems` must not be empty. */
export const computeVerdict = (
  month: IsoMonth,
  systems: readonly SystemComparison[],
): Verdict => {
  const sumField = (field: keyof MonthComparison): number =>
    sumBy(systems, ({ comparison }) => comparison[field]);
  const actualKwh = sumField('actualKwh');
  const expectedKwh = sumField('expectedKwh');
  const shortfallKwh = Math.max(0, expectedKwh - actualKwh);

  // Where prices differ, each system's price counts by its share of the loss.
  const valueShortfall = (kind: keyof Tariffs): number =>
    shortfallKwh === 0
      ? 0
      : (shortfallKwh / sumBy(systems, getShortfallKwh)) *
        sumBy(
          systems,
          system =>
            getShortfallKwh(system) *
            getMonthPriceEurPerKwh(system.tariffs[kind], month),
        );

  return {
    month,
    actualKwh,
    expectedKwh,
    typicalKwh: sumField('typicalKwh'),
    clippedKwh: sumField('clippedKwh'),
    countedDayCount: Math.min(
      ...systems.map(({ comparison }) => comparison.countedDayCount),
    ),
    meanDistanceKm: sumField('meanDistanceKm') / systems.length,
    state: classifyRatio(actualKwh / expectedKwh),
    ratio: actualKwh / expectedKwh,
    shortfallKwh,
    shortfallEur: valueShortfall('electricity'),
    shortfallAtFeedInEur: valueShortfall('feedIn'),
  };
};
