import type { FC } from 'react';

import type { PvSystem } from '@sonnensoll/core/system';

import { Deferred } from '@/components/layout/Deferred';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { listDistinctAlerts } from '@/selectors/activeAlerts';
import { listAlerts } from '@/selectors/alerts';
import { selectTier } from '@/selectors/state';
import { getSystemHistory } from '@/selectors/systemHistory';

import { AlertCard } from './AlertCard';
import { SlowDeclineNotice } from './SlowDeclineNotice';

export interface SystemAlertNoticesProps {
  system: PvSystem;
  showsName: boolean;
}

/** One system's open alerts, or else the hint at a slow decline. */
export const SystemAlertNotices: FC<SystemAlertNoticesProps> = ({
  system,
  showsName,
}) => {
  const readSeries = useSeriesReader();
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
  return (
    <Deferred>
      <SlowDeclineNotice
        history={getSystemHistory(readSeries, system)}
        alerts={listAlerts(readSeries, system.id)}
        showsName={showsName}
      />
    </Deferred>
  );
};
