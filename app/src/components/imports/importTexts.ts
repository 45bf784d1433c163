import type { DateRange } from '@sonnensoll/core/calendar';
import { getMonth, getMonthRange } from '@sonnensoll/core/calendar';
import { sumBy } from '@sonnensoll/core/math';
import type { YieldColumn } from '@sonnensoll/core/yieldFiles';
import type { YieldSpan } from '@sonnensoll/core/yields';

import { i18n } from '@/translations/i18n';
import type { Formatter } from '@/utils/getFormatter';
import { mergeRanges } from '@/utils/mergeRanges';

import type { ImportDraft } from './importDrafts';

/** Names whole months as months, and any other range by its dates. */
export const describeRange = (
  { from, to }: DateRange,
  { formatDate, formatMonth }: Formatter,
): string => {
  if (from > to) {
    return i18n.t('imports.range.empty');
  }
  const isWholeMonths =
    from === getMonthRange(getMonth(from)).from &&
    to === getMonthRange(getMonth(to)).to;
  const bounds = [from, to].map(date =>
    isWholeMonths ? formatMonth(getMonth(date)) : formatDate(date),
  );
  return [...new Set(bounds)].join(' – ');
};

export const describeColumn = ({ id, label }: YieldColumn): string =>
  label || i18n.t('imports.mapping.unnamedColumn', { number: id + 1 });

export const describeFileProblem = (
  { code, ...parameters }: NonNullable<ImportDraft['problem']>,
  { formatNumber }: Formatter,
): string => {
  // A problem has at most one parameter: a limit or a row number.
  const [number = 0] = Object.values<number>(parameters);
  return i18n.t(`imports.problems.${code}`, { number: formatNumber(number) });
};

/** Returns the whole period and the total, such as "June 2024 · 812 kWh". */
export const describeSpans = (
  spans: readonly YieldSpan[],
  formatter: Formatter,
): string => {
  const range = mergeRanges(spans);
  const total = formatter.formatKwh(sumBy(spans, ({ kwh }) => kwh));
  return range ? `${describeRange(range, formatter)} · ${total}` : total;
};
