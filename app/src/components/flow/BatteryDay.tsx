import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/styled/Footnote';
import { Column } from '@/components/styled/primitives';
import { ValueRow } from '@/components/styled/ValueRow';
import { useFlowPalette } from '@/hooks/useFlowPalette';
import { useFormatter } from '@/hooks/useFormatter';
import type { FlowDay } from '@/selectors/flowDay';

import { HourChart } from './HourChart';
import { HourCurve } from './HourCurve';

const SOC_TICKS_PCT = [0, 50, 100];

export interface BatteryDayProps {
  day: FlowDay;
}

/** The state of charge through the day, and the energy in and out. */
export const BatteryDay = memo<BatteryDayProps>(
  ({ day: { hours, batteryTotals, endedHourCount } }) => {
    const { t } = useTranslation();
    const palette = useFlowPalette();
    const { formatKwh, formatPercent } = useFormatter();
    const socValuesPct = hours.flatMap(hour => hour.state.socPct ?? []);
    return (
      <>
        {socValuesPct.length > 0 && (
          <HourChart
            label={t('flow.battery.chart', {
              min: formatPercent(Math.min(...socValuesPct)),
              max: formatPercent(Math.max(...socValuesPct)),
            })}
            hours={hours}
            height={116}
            topPadding={8}
            ticks={SOC_TICKS_PCT}
            formatTick={tick => formatPercent(tick)}
            renderPlot={scale => (
              <HourCurve
                hours={hours}
                getValue={hour => hour.state.socPct}
                hourFraction={1}
                scale={scale}
                color={palette.battery}
              />
            )}
          />
        )}
        {batteryTotals ? (
          <Column $gap={0.5}>
            <ValueRow
              label={t('flow.battery.charged')}
              value={formatKwh(batteryTotals.chargeKwh)}
            />
            <ValueRow
              label={t('flow.battery.discharged')}
              value={formatKwh(batteryTotals.dischargeKwh)}
            />
            {batteryTotals.hourCount < endedHourCount && (
              <Footnote>
                {t('flow.partialDay', {
                  known: batteryTotals.hourCount,
                  total: endedHourCount,
                })}
              </Footnote>
            )}
            {hours.some(hour => hour.isEstimated) && (
              <Footnote>{t('flow.totals.estimated')}</Footnote>
            )}
          </Column>
        ) : (
          <Footnote>{t('flow.battery.empty')}</Footnote>
        )}
      </>
    );
  },
);
