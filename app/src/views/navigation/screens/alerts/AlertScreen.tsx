import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertDetails } from '@/components/alerts/AlertDetails';
import { CenteredState } from '@/components/layout/CenteredState';
import { Screen } from '@/components/layout/Screen';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { useSystem } from '@/hooks/useSystem';
import { findAlert } from '@/selectors/activeAlerts';
import { selectTier } from '@/selectors/state';
import type { ScreenProps } from '@/types/navigation';

export const AlertScreen: FC<ScreenProps<'Alert'>> = ({
  route: {
    params: { systemId, alertId },
  },
}) => {
  const { t } = useTranslation();
  const system = useSystem(systemId);
  const readSeries = useSeriesReader();
  const tier = useStoreSelector(selectTier);
  const alert = system && findAlert(readSeries, system, tier, alertId);
  return (
    <Screen
      title={t('alerts.details.title')}
      subtitle={system?.name}
      scrollKey={alertId}
    >
      {system && alert ? (
        <AlertDetails alert={alert} system={system} />
      ) : (
        <CenteredState
          icon="bell"
          title={t('alerts.details.notFoundTitle')}
          message={t('alerts.details.notFoundMessage')}
        />
      )}
    </Screen>
  );
};
