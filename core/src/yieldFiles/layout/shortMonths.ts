// "01/23" alone may be a month, a day without its year, or a number with a dot.
import type { IsoMonth } from '../../calendar';
import { addMonths, fromEpochDay, getMonth, getYear } from '../../calendar';
import { parseDate } from '../cells/dates';
import { hasTrait } from '../cells/headings';
import { mapPairs } from '../collections';

/** "1.00" is the number of a month with two decimals, not January 2000. */
const SHORT_MONTH = /^\d\d?(?!\.00)[-./]\d\d$/;
/** Months of the years up to this one also read as days: 01/12, 02/12, 03/12. */
const LAST_AMBIGUOUS_YEAR = 2012;

export const parseShortMonth = (text: string): IsoMonth | undefined => {
  const epochDay = SHORT_MONTH.test(text)
    ? parseDate(`1.${text}`)?.epochDays.dayFirst
    : undefined;
  return epochDay === undefined ? undefined : getMonth(fromEpochDay(epochDay));
};

/** Whether a column is headed "Month", or its rows follow each other as months. */
export const areShortMonths = (texts: string[]): boolean => {
  const shortTexts = [...new Set(texts.filter(text => SHORT_MONTH.test(text)))];
  const months = shortTexts.flatMap(text => parseShortMonth(text) ?? []);
  if (months.length === 0 || texts.some(text => hasTrait(text, 'month'))) {
    return months.length > shortTexts.length / 2;
  }
  const successorCount = mapPairs(
    months,
    (previous, next) =>
      addMonths(previous, 1) === next || addMonths(next, 1) === previous,
  ).filter(Boolean).length;
  return (
    successorCount >= shortTexts.length / 2 &&
    months.some(month => getYear(month) > LAST_AMBIGUOUS_YEAR)
  );
};
