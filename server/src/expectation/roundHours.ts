import type { ExpectationDay } from '@sonnensoll/core/api';

type ExpectationHours = NonNullable<ExpectationDay['hours']>;

/** One step is 10 Wh/m². Hourly irradiation only selects the weather icon. */
const STEPS_PER_KWH_M2 = 100;
/** One step is 5 Wh per kWp, or 0.5 % of an hour at peak power. */
const STEPS_PER_KWH = 200;

/** Rounds the running total, so that rounding errors do not accumulate. */
const roundYields = (hourlyKwhPerKwp: number[]): number[] => {
  let totalKwhPerKwp = 0;
  let previousStepCount = 0;
  return hourlyKwhPerKwp.map(kwhPerKwp => {
    totalKwhPerKwp += kwhPerKwp;
    const stepCount =
      Math.round(totalKwhPerKwp * STEPS_PER_KWH) - previousStepCount;
    previousStepCount += stepCount;
    return stepCount / STEPS_PER_KWH;
  });
};

const roundIrradiation = (kwhM2: number): number =>
  Math.round(kwhM2 * STEPS_PER_KWH_M2) / STEPS_PER_KWH_M2;

/** Drops digits below the model's accuracy, which halves a gzipped response. */
export const roundHours = (hours: ExpectationHours): ExpectationHours => ({
  irradiationKwhM2: hours.irradiationKwhM2.map(roundIrradiation),
  clearSkyKwhM2: hours.clearSkyKwhM2.map(roundIrradiation),
  expectedKwhPerKwp: roundYields(hours.expectedKwhPerKwp),
});
