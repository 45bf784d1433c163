import { sumBy } from '../math';
import { estimateCloudlessKwhPerKwp } from '../yields';
import type { HistoryDay } from './historyDay';

/** Allows for cold, clear days and for modules above their rating. */
const MAX_CLOUDLESS_RATIO = 1.15;

const isPossibleTotal = (days: readonly HistoryDay[]): boolean =>
  sumBy(days, day => day.value.kwh) <=
  MAX_CLOUDLESS_RATIO *
    sumBy(days, day => day.kwp * estimateCloudlessKwhPerKwp(day.date));

/** Checks each recorded day, and shares of a span by their sum only. */
export const arePossibleDays = (days: readonly HistoryDay[]): boolean =>
  isPossibleTotal(days.filter(day => day.quality !== 'measured')) &&
  days.every(day => day.quality !== 'measured' || isPossibleTotal([day]));
