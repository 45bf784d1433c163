import { max, min } from 'simple-statistics';

import type { DateOrder, ParsedDate } from '../cells/dates';
import { DATE_ORDERS } from '../cells/dates';
import { preferMatching } from '../collections';

/** Swapping day and year stretches a few weeks to decades. */
const MAX_EXTRA_SPAN_DAYS = 2 * 365;

/** A format in the date column's heading, in English or German. */
const FORMAT_PATTERNS: Record<DateOrder, RegExp> = {
  dayFirst: /(dd|tt).mm.(yy|jj)/i,
  monthFirst: /mm.(dd|tt).(yy|jj)/i,
  yearFirst: /(yy|jj).mm.(dd|tt)/i,
};

/** Returns the field orders that fit `dates`. More than one is ambiguous. */
export const listDateOrders = (
  dates: ParsedDate[],
  dateHeading: string,
): DateOrder[] => {
  const candidates = DATE_ORDERS.map(order => {
    const epochDays = dates.flatMap(date => date.epochDays[order] ?? []);
    const spanDays = epochDays.length > 0 ? max(epochDays) - min(epochDays) : 0;
    return { order, epochDays, spanDays };
  });
  // No locale puts the month, or a two-digit year, first in a dotted date.
  const isDotted = dates.every(({ text }) => text.includes('.'));
  const dayFirstCount = candidates[0]?.epochDays.length ?? 0;
  if (
    isDotted &&
    dayFirstCount > dates.length * 0.8 &&
    !FORMAT_PATTERNS.monthFirst.test(dateHeading)
  ) {
    return ['dayFirst'];
  }

  const maxCount = max(candidates.map(({ epochDays }) => epochDays.length));
  const valid = candidates.filter(
    ({ epochDays }) => epochDays.length === maxCount,
  );
  const minSpanDays = min(valid.map(({ spanDays }) => spanDays));
  const compact = valid.filter(
    ({ spanDays }) => spanDays <= minSpanDays + MAX_EXTRA_SPAN_DAYS,
  );
  const stated = preferMatching(compact, ({ order }) =>
    FORMAT_PATTERNS[order].test(dateHeading),
  );
  const results = stated.map(({ epochDays }) => epochDays.join());
  return stated
    .filter(
      ({ epochDays }, index) => results.indexOf(epochDays.join()) === index,
    )
    .map(({ order }) => order);
};
