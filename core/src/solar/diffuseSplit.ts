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
