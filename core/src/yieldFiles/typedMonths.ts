import type { IsoMonth } from '../calendar';
import { getMonthRange, listDates } from '../calendar';
import { sumBy } from '../math';
import { estimateMaxKwhPerKwp } from '../meter';
import { estimateTypicalKwhPerKwp } from '../yields';
import { getMaxKwhPerDay } from './conversion/listConfirmations';

const MAX_DAYS_PER_MONTH = 31;
/** A missing digit gives a tenth of the typical yield. */
const MIN_SHARE_OF_TYPICAL = 0.25;

/** Returns the bound above which a typed month is refused. */
export const getMaxMonthKwh = (kwp: number): number =>
  Math.ceil(MAX_DAYS_PER_MONTH * getMaxKwhPerDay(kwp));

/** Returns why the owner should confirm `kwh`, if at all. */
export const checkTypedMonth = (
  month: IsoMonth,
  kwh: number,
  kwp: number,
): 'high' | 'low' | undefined => {
  const range = getMonthRange(month);
  if (kwh > kwp * estimateMaxKwhPerKwp(range.from, range.to)) {
    return 'high';
  }
  const typicalKwh = kwp * sumBy(listDates(range), estimateTypicalKwhPerKwp);
  return kwh < MIN_SHARE_OF_TYPICAL * typicalKwh ? 'low' : undefined;
};
