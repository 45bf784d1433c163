import { roundToDecimals, sumBy } from '../math';
import type { Verdict, VerdictState } from '../verdict';
import { classifyRatio } from '../verdict';
import { removeFloatError } from './valuation';

/** Less than this is floating-point error, or would be displayed as zero. */
const MIN_UNCOMPARED_KWH = 0.05;

interface BalanceMonth {
  totalKwh: number | undefined;
  verdict: Verdict | undefined;
}

export interface AnnualBalance {
  totalKwh: number;
  /** The part of `totalKwh` that the monthly verdicts rest on. */
  actualKwh: number;
  expectedKwh: number;
  /** `actualKwh` ÷ `expectedKwh`. */
  ratio: number;
  state: VerdictState;
  /** Sums of the monthly shortfalls: a good month does not offset a poor one. */
  shortfallKwh: number;
  shortfallEur: number;
  shortfallAtFeedInEur: number;
}

export interface BalanceStep {
  kind: 'expected' | 'shortfall' | 'surplus' | 'uncompared' | 'total';
  isTotal: boolean;
  kwh: number;
}

/** Returns the energy that counts for totals but is left out of the verdict. */
export const getUncomparedKwh = ({
  totalKwh = 0,
  verdict,
}: BalanceMonth): number => {
  const kwh = totalKwh - (verdict?.actualKwh ?? 0);
  return kwh < MIN_UNCOMPARED_KWH ? 0 : kwh;
};

/** Returns undefined if none of `months` has a verdict. */
export const computeAnnualBalance = (
  months: readonly BalanceMonth[],
): AnnualBalance | undefined => {
  const verdicts = months.flatMap(({ verdict }) => verdict ?? []);
  if (verdicts.length === 0) {
    return undefined;
  }
  const actualKwh = sumBy(verdicts, verdict => verdict.actualKwh);
  const expectedKwh = sumBy(verdicts, verdict => verdict.expectedKwh);
  return {
    totalKwh: actualKwh + sumBy(months, getUncomparedKwh),
    actualKwh,
    expectedKwh,
    ratio: actualKwh / expectedKwh,
    state: classifyRatio(actualKwh / expectedKwh),
    shortfallKwh: sumBy(verdicts, verdict => verdict.shortfallKwh),
    // Whole cents, so that a column of monthly amounts adds up to the total.
    shortfallEur: sumBy(verdicts, verdict =>
      roundToDecimals(verdict.shortfallEur, 2),
    ),
    shortfallAtFeedInEur: sumBy(
      verdicts,
      verdict => verdict.shortfallAtFeedInEur,
    ),
  };
};

/**
 * Lists the steps from the expectation to the total, without those of zero.
 * The levels between them are rounded first, so that the numbers add up.
 */
export const listBalanceSteps = (balance: AnnualBalance): BalanceStep[] => {
  const roundKwh = (kwh: number): number =>
    roundToDecimals(removeFloatError(kwh), balance.totalKwh < 100 ? 1 : 0);
  const expectedKwh = roundKwh(balance.expectedKwh);
  const reducedKwh = roundKwh(balance.expectedKwh - balance.shortfallKwh);
  const actualKwh = roundKwh(balance.actualKwh);
  const totalKwh = roundKwh(balance.totalKwh);
  const steps: BalanceStep[] = [
    { kind: 'expected', isTotal: true, kwh: expectedKwh },
    { kind: 'shortfall', isTotal: false, kwh: reducedKwh - expectedKwh },
    { kind: 'surplus', isTotal: false, kwh: actualKwh - reducedKwh },
    { kind: 'uncompared', isTotal: false, kwh: totalKwh - actualKwh },
    { kind: 'total', isTotal: true, kwh: totalKwh },
  ];
  return steps.filter(step => step.isTotal || step.kwh !== 0);
};
