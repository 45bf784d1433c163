// Erbs, Klein and Duffie (1982), "Estimation of the diffuse radiation fraction
// for hourly, daily and monthly-average global radiation", Solar Energy 28(4),
// 293–302.

/**
 * Returns diffuse ÷ global irradiance. `clearnessIndex` is global ÷
 * extraterrestrial irradiance, both on the horizontal.
 */
export const computeDiffuseFraction = (clearnessIndex: number): number => {
  const kt = clearnessIndex;
  if (kt <= 0.22) {
    return 1 - 0.09 * kt;
  }
  if (kt <= 0.8) {
    return (
      0.9511 + kt * (-0.1604 + kt * (4.388 + kt * (-16.638 + kt * 12.336)))
    );
  }
  return 0.165;
};

/** The paper separates the seasons at a sunset hour angle of 81.4°. */
const MAX_WINTER_DAY_LENGTH_HOURS = (2 * 81.4) / 15;

/**
 * The same for a whole day. A day of medium clearness mixes sunny and overcast
 * hours, so it has more beam than an hour of the same clearness.
 */
export const computeDailyDiffuseFraction = (
  clearnessIndex: number,
  dayLengthHours: number,
): number => {
  const kt = clearnessIndex;
  if (dayLengthHours <= MAX_WINTER_DAY_LENGTH_HOURS) {
    return kt < 0.715
      ? 1 + kt * (-0.2727 + kt * (2.4495 + kt * (-11.9514 + kt * 9.3879)))
      : 0.143;
  }
  return kt < 0.722
    ? Math.min(1, 1 + kt * (0.2832 + kt * (-2.5557 + kt * 0.8448)))
    : 0.175;
};
