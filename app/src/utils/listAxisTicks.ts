const MAX_INTERVAL_COUNT = 5;

/** Lists round values from 0 to the first one at or above `maxValue`. */
export const listAxisTicks = (maxValue: number): number[] => {
  const axisValue = Math.max(1, maxValue);
  const minStep = axisValue / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  return Array.from(
    { length: Math.ceil(axisValue / step) + 1 },
    (_, index) => index * step,
  );
};
