import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertList } from '@/components/alerts/AlertList';
import { LastCheckRow } from '@/components/alerts/LastCheckRow';
import { NotificationsRow } from '@/components/alerts/NotificationsRow';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { PaywallCard } from '@/components/paywall/PaywallCard';
import { ListSection } from '@/components/styled/ListSection';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { useSystem } from '@/hooks/useSystem';
import { selectVisibleSystems } from '@/selectors/state';
import type { ScreenProps } from '@/types/navigation';
import { joinSystemNames } from '@/utils/joinSystemNames';

export const AlertsScreen: FC<ScreenProps<'Alerts'>> = ({ route }) => {
  const { t } = useTranslation();
  const isUnlocked = useIsUnlocked('outageAlerts');
  const visibleSystems = useStoreSelector(selectVisibleSystems);
  const system = useSystem(route.params?.systemId);
  const systems = system ? [system] : visibleSystems;
  return (
    <Screen title={t('alerts.list.title')} subtitle={joinSystemNames(systems)}>
      {isUnlocked ? (
        <Columns
          start={<AlertList systems={systems} />}
          end={
            <ListSection title={t('alerts.monitoring')}>
              <LastCheckRow systems={systems} />
              <NotificationsRow />
              <FieldMessage hint={t('alerts.list.limits')} />
            </ListSection>
          }
        />
      ) : (
        <PaywallCard feature="outageAlerts" />
      )}
    </Screen>
  );
};
