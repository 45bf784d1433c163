import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { W_PER_KW } from '@sonnensoll/core/flow';
import { sumBy } from '@sonnensoll/core/math';

import { divideValue } from '@/api/inverters/nullableMath';
import { Legend } from '@/components/charts/Legend';
import { Footnote } from '@/components/styled/Footnote';
import { TitledCard } from '@/components/styled/TitledCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import type { FlowDay } from '@/selectors/flowDay';
import { listAxisTicks } from '@/utils/listAxisTicks';

import { buildCurvePaths } from './curvePaths';
import { HourChart } from './HourChart';
import { HourCurve } from './HourCurve';
import { SkyStrip } from './SkyStrip';

export interface OutputCardProps {
  day: FlowDay;
}

/** The day's actual and expected output, under each hour's sky. */
export const OutputCard = memo<OutputCardProps>(({ day: { hours } }) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber, formatKwh } = useFormatter();
  const peakW = Math.max(
    ...hours.flatMap(hour => [hour.actualW ?? 0, hour.expectedW ?? 0]),
  );
  const expectedKw = hours.map(hour => divideValue(hour.expectedW, W_PER_KW));
  const comparedHours = hours.filter(
    hour => hour.actualW !== null && hour.expectedW !== null,
  );
  const formatSum = (field: 'actualW' | 'expectedW'): string =>
    formatKwh(sumBy(comparedHours, hour => hour[field] ?? 0) / W_PER_KW);
  const summary =
    comparedHours.length > 0
      ? t('flow.output.summary', {
          actual: formatSum('actualW'),
          expected: formatSum('expectedW'),
        })
      : undefined;

  return (
    <TitledCard title={t('flow.output.title')} subtitle={summary}>
      <HourChart
        label={t('flow.output.chart')}
        hours={hours}
        height={180}
        topPadding={32}
        ticks={listAxisTicks(peakW / W_PER_KW)}
        formatTick={tick => formatNumber(tick, 1)}
        renderPlot={scale => (
          <>
            <SkyStrip hours={hours} scale={scale} />
            <Path
              d={buildCurvePaths(expectedKw, scale).line}
              fill="none"
              stroke={colors.chartExpected}
              strokeWidth={6}
              strokeOpacity={0.55}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <HourCurve
              hours={hours}
              getValue={hour => divideValue(hour.actualW, W_PER_KW)}
              scale={scale}
              color={colors.chartActual}
            />
          </>
        )}
      />
      <Legend
        entries={[
          { label: t('flow.output.actual'), color: 'chartActual' },
          { label: t('flow.output.expected'), color: 'chartExpected' },
        ]}
      />
      {hours.every(hour => hour.expectedW === null) && (
        <Footnote>{t('flow.output.noWeather')}</Footnote>
      )}
      {hours.some(hour => hour.isEstimated) && (
        <Footnote>{t('flow.output.estimated')}</Footnote>
      )}
      {hours.some(hour => hour.hasEnded && hour.actualW === null) && (
        <Footnote>{t('flow.output.gaps')}</Footnote>
      )}
      {hours.some(hour => hour.state.isAcOutput) && (
        <Footnote>{t('flow.output.acOutput')}</Footnote>
      )}
    </TitledCard>
  );
});
