import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@sonnensoll/core/alerts';
import { countDaysBetween } from '@sonnensoll/core/calendar';
import type { PvSystem } from '@sonnensoll/core/system';

import { CenteredState } from '@/components/layout/CenteredState';
import { ListSection } from '@/components/styled/ListSection';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { listDistinctAlerts } from '@/selectors/activeAlerts';
import { selectTier } from '@/selectors/state';

import { AlertRow } from './AlertRow';

export interface AlertListProps {
  systems: PvSystem[];
}

/** Open alerts, then past ones, newest first. */
export const AlertList: FC<AlertListProps> = ({ systems }) => {
  const { t } = useTranslation();
  const readSeries = useSeriesReader();
  const tier = useStoreSelector(selectTier);
  const entries = systems
    .flatMap(system =>
      listDistinctAlerts(readSeries, system, tier).map(alert => ({
        alert,
        system,
      })),
    )
    .filter(({ alert }) => alert.status !== 'withdrawn')
    .sort((left, right) =>
      countDaysBetween(left.alert.startDate, right.alert.startDate),
    );

  if (entries.length === 0) {
    return (
      <CenteredState
        icon="check-circle"
        title={t('alerts.list.emptyTitle')}
        message={t('alerts.list.emptyMessage')}
      />
    );
  }
  const renderSection = (status: Alert['status'], title: string): ReactNode => {
    const rows = entries
      .filter(({ alert }) => alert.status === status)
      .map(({ alert, system }) => (
        <AlertRow
          key={alert.id}
          alert={alert}
          system={system}
          showsName={systems.length > 1}
        />
      ));
    return rows.length > 0 && <ListSection title={title}>{rows}</ListSection>;
  };
  return (
    <>
      {renderSection('open', t('alerts.list.open'))}
      {renderSection('closed', t('alerts.list.past'))}
    </>
  );
};
