import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Footnote } from '@/components/history/Footnote';
import { ValueRow } from '@/components/history/ValueRow';
import { AppText } from '@/components/styled/AppText';
import { Fill, Row } from '@/components/styled/primitives';
import { TitledCard } from '@/components/styled/TitledCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFlowPalette } from '@/hooks/useFlowPalette';
import { useFormatter } from '@/hooks/useFormatter';
import type { FlowDay } from '@/selectors/flowDay';

import { EnergyRow } from './EnergyRow';
import { ShareRing } from './ShareRing';

/** Less would be shown as 0 kWh. */
const MIN_NOTED_KWH = 0.05;

export interface TotalsCardProps {
  day: FlowDay;
}

export const TotalsCard = memo<TotalsCardProps>(
  ({ day: { date, totals, hours, endedHourCount } }) => {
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
    const storedKwh =
      totals.selfUseKwh + totals.purchaseKwh - totals.consumedKwh;

    return (
      <TitledCard title={t('flow.totals.title')} subtitle={subtitle}>
        <Row $gap={1.5}>
          <ShareRing
            label={t('flow.totals.selfUseShare')}
            share={totals.selfUseShare}
            color={palette.solar}
            remainderColor={colors.chartActualMuted}
          />
          <Fill>
            <AppText variant="titleSmall" color="primary">
              {t('flow.totals.selfUseShare')}
            </AppText>
            <EnergyRow
              label={t('flow.totals.selfUse')}
              kwh={totals.selfUseKwh}
              color={palette.solar}
            />
            <EnergyRow
              label={t('flow.totals.feedIn')}
              kwh={totals.feedInKwh}
              color={colors.chartActualMuted}
            />
            <ValueRow
              isTotal
              label={t('flow.totals.produced')}
              value={formatKwh(totals.producedKwh)}
            />
          </Fill>
        </Row>
        <Divider />
        <Row $gap={1.5}>
          <ShareRing
            label={t('flow.totals.selfSufficiency')}
            share={totals.selfSufficiency}
            color={palette.solar}
            remainderColor={palette.grid}
          />
          <Fill>
            <AppText variant="titleSmall" color="primary">
              {t('flow.totals.selfSufficiency')}
            </AppText>
            <EnergyRow
              label={t('flow.totals.selfSupplied')}
              kwh={totals.selfSuppliedKwh}
              color={palette.solar}
            />
            <EnergyRow
              label={t('flow.totals.purchase')}
              kwh={totals.purchaseKwh}
              color={palette.grid}
            />
            <ValueRow
              isTotal
              label={t('flow.totals.consumed')}
              value={formatKwh(totals.consumedKwh)}
            />
          </Fill>
        </Row>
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
