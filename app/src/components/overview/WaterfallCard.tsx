import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { countDays, getMonthRange } from '@sonnensoll/core/calendar';
import { roundToDecimals } from '@sonnensoll/core/math';
import type { Verdict, WaterfallStep } from '@sonnensoll/core/verdict';
import { listWaterfallSteps } from '@sonnensoll/core/verdict';

import { RangeBar } from '@/components/charts/RangeBar';
import { Footnote } from '@/components/styled/Footnote';
import { TitledCard } from '@/components/styled/TitledCard';
import { useFormatter } from '@/hooks/useFormatter';
import type { ColorName } from '@/theme/palettes';
import { VERDICT_STYLES } from '@/theme/tones';

export interface WaterfallCardProps {
  verdict: Verdict;
}

export const WaterfallCard: FC<WaterfallCardProps> = ({ verdict }) => {
  const { t } = useTranslation();
  const { formatKwh, formatMonth, formatQuantity } = useFormatter();
  const decimalCount =
    Math.max(verdict.typicalKwh, verdict.expectedKwh, verdict.actualKwh) < 100
      ? 1
      : 0;
  const steps = listWaterfallSteps(verdict, kwh =>
    roundToDecimals(kwh, decimalCount),
  );
  const monthName = formatMonth(verdict.month, 'MMMM');
  const periodName =
    verdict.countedDayCount < countDays(getMonthRange(verdict.month))
      ? t('overview.waterfall.partOfMonth', {
          month: monthName,
          dayCount: verdict.countedDayCount,
        })
      : monthName;
  const axisKwh = Math.max(1, ...steps.map(step => step.endKwh));
  const stepColors: Record<WaterfallStep['kind'], ColorName> = {
    typical: 'chartExpected',
    weather: 'tertiary',
    powerLimit: 'secondary',
    expected: 'chartExpected',
    deviation: VERDICT_STYLES[verdict.state].chartColor,
    actual: 'chartActual',
  };

  return (
    <TitledCard title={t('overview.waterfall.title')}>
      {steps.map(({ kind, isTotal, startKwh, endKwh }) => (
        <RangeBar
          key={kind}
          label={t(`overview.waterfall.${kind}`, {
            month: periodName,
          })}
          value={
            (!isTotal && endKwh > startKwh ? '+' : '') +
            formatKwh(endKwh - startKwh)
          }
          isEmphasized={isTotal}
          color={stepColors[kind]}
          startShare={Math.min(startKwh, endKwh) / axisKwh}
          endShare={Math.max(startKwh, endKwh) / axisKwh}
        />
      ))}
      <Footnote>
        {t('overview.waterfall.countedDays', {
          dayCount: verdict.countedDayCount,
        })}
        {verdict.meanDistanceKm > 0 &&
          ` ${t('overview.waterfall.distance', { distance: formatQuantity(verdict.meanDistanceKm, 'km') })}`}
      </Footnote>
    </TitledCard>
  );
};
