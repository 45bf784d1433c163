import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { PvSystem } from '@sonnensoll/core/system';

import { NoticeCard } from '@/components/styled/NoticeCard';
import { useFormatter } from '@/hooks/useFormatter';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { useToday } from '@/hooks/useToday';
import { getSlowDecline, listDistinctAlerts } from '@/selectors/activeAlerts';
import { listAlerts } from '@/selectors/alerts';
import { selectTier } from '@/selectors/state';
import { getSystemHistory } from '@/selectors/systemHistory';

import { AlertCard } from './AlertCard';

export interface SystemAlertNoticesProps {
  system: PvSystem;
  showsName: boolean;
}

/** One system's open alerts, or else the hint at a slow decline. */
export const SystemAlertNotices: FC<SystemAlertNoticesProps> = ({
  system,
  showsName,
}) => {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatter();
  const readSeries = useSeriesReader();
  const today = useToday();
  const tier = useStoreSelector(selectTier);

  const openAlerts = listDistinctAlerts(readSeries, system, tier).filter(
    ({ status }) => status === 'open',
  );
  if (openAlerts.length > 0) {
    return openAlerts.map(alert => (
      <AlertCard
        key={alert.id}
        alert={alert}
        system={system}
        showsName={showsName}
      />
    ));
  }
  const decline = getSlowDecline(
    getSystemHistory(readSeries, system),
    listAlerts(readSeries, system.id),
    today,
  );
  const namePrefix = showsName ? `${system.name}: ` : '';
  return (
    decline && (
      <NoticeCard
        tone="info"
        icon="leaf"
        title={namePrefix + t('alerts.slowDecline.title')}
        message={t('alerts.slowDecline.message', {
          date: formatDate(decline.from),
          recent: formatPercent(100 * decline.recentRatio),
          baseline: formatPercent(100 * decline.baselineRatio),
        })}
      />
    )
  );
};
