import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { sumBy } from '@sonnensoll/core/math';

import { NoticeCard } from '@/components/styled/NoticeCard';
import { useFormatter } from '@/hooks/useFormatter';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listAlerts } from '@/selectors/alerts';
import type { FlowDay } from '@/selectors/flowDay';
import type { FlowScope } from '@/selectors/flowScope';

export interface BatteryWarningProps {
  scope: FlowScope;
  day: FlowDay;
  isExportingNow: boolean;
}

/** A single live reading is only a hint. The warning needs the rule's 15 minutes. */
export const BatteryWarning = memo<BatteryWarningProps>(
  ({ scope, day: { batteryExports }, isExportingNow }) => {
    const { t } = useTranslation();
    const navigation = useStackNavigation();
    const readSeries = useSeriesReader();
    const { formatKwh, formatTime, formatDate } = useFormatter();
    const alert = scope.members
      .flatMap(({ system }) => listAlerts(readSeries, system.id))
      .find(
        ({ type, status }) => type === 'batteryToGrid' && status === 'open',
      );

    const getWarningText = (): string | undefined => {
      if (batteryExports.length === 0) {
        return (
          alert &&
          t('flow.battery.openAlert', { date: formatDate(alert.startDate) })
        );
      }
      return t('flow.battery.warning', {
        start: formatTime(
          Math.min(...batteryExports.map(({ first }) => first.timestampMs)),
        ),
        end: formatTime(
          Math.max(...batteryExports.map(({ last }) => last.timestampMs)),
        ),
        energy: formatKwh(sumBy(batteryExports, period => period.energyKwh)),
      });
    };

    const warningText = getWarningText();
    if (warningText === undefined) {
      return (
        isExportingNow && (
          <NoticeCard
            tone="info"
            icon="battery"
            message={t('flow.battery.exportingNow')}
          />
        )
      );
    }
    return (
      <NoticeCard
        tone="warning"
        icon="alert-triangle"
        title={t('flow.battery.warningTitle')}
        message={warningText}
        onPress={
          alert &&
          (() =>
            navigation.navigate('Alert', {
              systemId: alert.systemId,
              alertId: alert.id,
            }))
        }
      />
    );
  },
);
