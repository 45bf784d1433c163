import type { TFunction } from 'i18next';

import type {
  AgeingTrend,
  PendingAgeing,
  YearFigures,
} from '@sonnensoll/core/history';
import { getSelfUseShare } from '@sonnensoll/core/history';
import type { PvSystem } from '@sonnensoll/core/system';

import type { Formatter } from './getFormatter';
import { joinSystemNames } from './joinSystemNames';

// Wording that the History tab and the PDF report share.

/** Puts a plus sign before a formatted number that is above zero. */
export const addPlusSign = (text: string): string =>
  /[1-9]/.test(text) && !text.includes('−') ? `+${text}` : text;

export const formatMass = (
  { formatQuantity }: Formatter,
  kg: number,
): string =>
  Math.abs(kg) < 10_000
    ? formatQuantity(kg, 'kg')
    : formatQuantity(kg / 1000, 't', 1);

/** Says what an incomplete year lacks. Returns undefined for a complete one. */
export const describeCoverage = (
  t: TFunction,
  figures: YearFigures,
): string | undefined => {
  const { recordedDayCount, calendarDayCount, incompleteSystems } = figures;
  const sentences = [
    recordedDayCount < calendarDayCount &&
      t('history.coverage.days', { recordedDayCount, calendarDayCount }),
    incompleteSystems.length > 0 &&
      t('history.coverage.systems', {
        names: joinSystemNames(incompleteSystems),
      }),
  ];
  return figures.isComplete ? undefined : sentences.filter(Boolean).join(' ');
};

export const describeFeedInBasis = (
  t: TFunction,
  { formatPercent }: Formatter,
  { feedInBasis }: YearFigures,
  systems: readonly PvSystem[],
): string =>
  t(`history.value.basis.${feedInBasis}`, {
    share: [...new Set(systems.map(getSelfUseShare))]
      .map(share => formatPercent(100 * share, 1))
      .join(' / '),
  });

export const describeAgeingRequirement = (
  t: TFunction,
  { gridlessMonthCount: count }: PendingAgeing,
): string =>
  count > 0
    ? `${t('history.ageing.requirement')} ${t('history.ageing.withoutGrid', { count })}`
    : t('history.ageing.requirement');

export const describeAgeing = (
  t: TFunction,
  { formatPercent }: Formatter,
  { slopePctPerYear, marginPctPerYear, periods }: AgeingTrend,
): { slope: string; range: string } => {
  const formatChange = (percent: number): string =>
    addPlusSign(formatPercent(percent, 1));
  return {
    slope: t('history.ageing.slope', { slope: formatChange(slopePctPerYear) }),
    range: t('history.ageing.range', {
      min: formatChange(slopePctPerYear - marginPctPerYear),
      max: formatChange(slopePctPerYear + marginPctPerYear),
      periodCount: periods.length,
    }),
  };
};
