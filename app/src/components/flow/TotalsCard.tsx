import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/styled/AppText';
import { Footnote } from '@/components/styled/Footnote';
import { TitledCard } from '@/components/styled/TitledCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFlowPalette } from '@/hooks/useFlowPalette';
import { useFormatter } from '@/hooks/useFormatter';
import type { FlowDay } from '@/selectors/flowDay';
import type { LabelledValue } from '@/utils/historyRows';

import { ShareBreakdown } from './ShareBreakdown';

/** Less would be shown as 0 kWh. */
const MIN_NOTED_KWH = 0.05;

type EnergyName =
  'selfUse' | 'feedIn' | 'produced' | 'selfSupplied' | 'purchase' | 'consumed';

/** These depend on the yield of every system at the grid connection. */
const DERIVED_ENERGY_NAMES: EnergyName[] = [
  'selfUse',
  'selfSupplied',
  'consumed',
];

export interface TotalsCardProps {
  day: FlowDay;
}

export const TotalsCard = memo<TotalsCardProps>(
  ({ day: { date, totals, hours, endedHourCount, hasUnmeasuredSystem } }) => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const palette = useFlowPalette();
    const { formatKwh, formatDate } = useFormatter();
    const runningHour = hours[endedHourCount];
    const subtitle = runningHour
      ? t('flow.totals.until', { hour: runningHour.clockHour })
      : formatDate(date);
    if (!totals) {
      return (
        <TitledCard title={t('flow.totals.title')} subtitle={subtitle}>
          <AppText>{t('flow.totals.empty')}</AppText>
        </TitledCard>
      );
    }
    const getEnergy = (name: EnergyName): LabelledValue => ({
      label: t(`flow.totals.${name}`),
      value: formatKwh(totals[`${name}Kwh`]),
      caption:
        hasUnmeasuredSystem && DERIVED_ENERGY_NAMES.includes(name)
          ? t('flow.totals.atLeast')
          : undefined,
    });
    const markLowerBound = (label: string): string =>
      hasUnmeasuredSystem ? `${label} (${t('flow.totals.atLeast')})` : label;
    const storedKwh =
      totals.selfUseKwh + totals.purchaseKwh - totals.consumedKwh;

    return (
      <TitledCard title={t('flow.totals.title')} subtitle={subtitle}>
        <ShareBreakdown
          title={markLowerBound(t('flow.totals.selfUseShare'))}
          share={totals.selfUseShare}
          part={{ ...getEnergy('selfUse'), color: palette.solar }}
          remainder={{ ...getEnergy('feedIn'), color: colors.chartActualMuted }}
          total={getEnergy('produced')}
        />
        <Divider />
        <ShareBreakdown
          title={markLowerBound(t('flow.totals.selfSufficiency'))}
          share={totals.selfSufficiency}
          part={{ ...getEnergy('selfSupplied'), color: palette.solar }}
          remainder={{ ...getEnergy('purchase'), color: palette.grid }}
          total={getEnergy('consumed')}
        />
        {Math.abs(storedKwh) >= MIN_NOTED_KWH && (
          <Footnote>
            {t(storedKwh > 0 ? 'flow.totals.stored' : 'flow.totals.released', {
              energy: formatKwh(Math.abs(storedKwh)),
            })}
          </Footnote>
        )}
        {totals.excessFeedInKwh >= MIN_NOTED_KWH && (
          <Footnote>
            {t('flow.totals.excessFeedIn', {
              energy: formatKwh(totals.excessFeedInKwh),
            })}
          </Footnote>
        )}
        {totals.hourCount < endedHourCount && (
          <Footnote>
            {t('flow.partialDay', {
              known: totals.hourCount,
              total: endedHourCount,
            })}
          </Footnote>
        )}
        {hours.some(hour => hour.isEstimated) && (
          <Footnote>{t('flow.totals.estimated')}</Footnote>
        )}
        {totals.isBatteryInHouse && (
          <Footnote>{t('flow.totals.batteryInHouse')}</Footnote>
        )}
      </TitledCard>
    );
  },
);
