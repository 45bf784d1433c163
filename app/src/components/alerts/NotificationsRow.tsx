import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/styled/ListRow';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectHasActiveNotifications } from '@/selectors/activeAlerts';

export const NotificationsRow: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isActive = useStoreSelector(selectHasActiveNotifications);
  const isGranted = useStoreSelector(
    state => state.alertCheck.permission === 'granted',
  );
  const activeText = t(
    isGranted ? 'alerts.settings.on' : 'alerts.settings.notAllowed',
  );
  return (
    <ListRow
      icon="bell"
      title={t('alerts.settings.title')}
      description={isActive ? activeText : t('alerts.settings.off')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
};
