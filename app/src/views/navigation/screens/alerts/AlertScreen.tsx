import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertDetails } from '@/components/alerts/AlertDetails';
import { CenteredState } from '@/components/layout/CenteredState';
import { Screen } from '@/components/layout/Screen';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useSystem } from '@/hooks/useSystem';
import { listAlerts } from '@/selectors/alerts';
import type { ScreenProps } from '@/types/navigation';

export const AlertScreen: FC<ScreenProps<'Alert'>> = ({
  route: {
    params: { systemId, alertId },
  },
}) => {
  const { t } = useTranslation();
  const system = useSystem(systemId);
  const alert = listAlerts(useSeriesReader(), systemId).find(
    ({ id }) => id === alertId,
  );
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
