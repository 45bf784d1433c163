export const MAX_DAYS_PER_PAGE = 7;
const MIN_TARGET_WIDTH = 44;
/** Fits axis labels of three characters. */
const AXIS_WIDTH = 28;

/** Returns how many days fit `chartWidth` with a full-size touch target each. */
export const countDaysPerPage = (chartWidth: number): number => {
  const targetCount = Math.floor((chartWidth - AXIS_WIDTH) / MIN_TARGET_WIDTH);
  return Math.max(1, Math.min(MAX_DAYS_PER_PAGE, targetCount));
};
