// Mean-preserving interpolation after Killworth (1996), "Time interpolation of
// forcing fields in ocean models", Journal of Physical Oceanography 26(1),
// 136–143. The corrections here are multiplicative, so no value turns negative.

const ITERATION_COUNT = 20;

/** `monthFraction` runs from 0 at the month's start to 1 at its end. */
type MonthlyCurve = (monthIndex: number, monthFraction: number) => number;

const getKnot = (knots: readonly number[], monthIndex: number): number =>
  knots[(monthIndex + knots.length) % knots.length] ?? 0;

const computeMonthMean = (
  knots: readonly number[],
  monthIndex: number,
): number =>
  (getKnot(knots, monthIndex - 1) +
    6 * getKnot(knots, monthIndex) +
    getKnot(knots, monthIndex + 1)) /
  8;

/**
 * Fits a periodic, piecewise linear curve with a knot in the middle of each
 * month, such that its mean over each month is that of `monthlyMeans`.
 */
export const fitMonthlyCurve = (
  monthlyMeans: readonly number[],
): MonthlyCurve => {
  let knots = monthlyMeans;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const previousKnots = knots;
    knots = monthlyMeans.map((mean, monthIndex) =>
      mean > 0
        ? (getKnot(previousKnots, monthIndex) * mean) /
          computeMonthMean(previousKnots, monthIndex)
        : 0,
    );
  }

  return (monthIndex, monthFraction) => {
    const offset = monthFraction - 0.5;
    const knot = getKnot(knots, monthIndex);
    const neighbourKnot = getKnot(knots, monthIndex + Math.sign(offset));
    return knot + Math.abs(offset) * (neighbourKnot - knot);
  };
};
