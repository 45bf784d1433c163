import type { DateRange } from '@sonnensoll/core/calendar';

/** Returns the smallest range that contains all of `ranges`. */
export const mergeRanges = (
  ranges: readonly (DateRange | undefined)[],
): DateRange | undefined => {
  const dates = ranges
    .flatMap(range => (range ? [range.from, range.to] : []))
    .sort();
  const [from] = dates;
  const to = dates.at(-1);
  return from && to ? { from, to } : undefined;
};
