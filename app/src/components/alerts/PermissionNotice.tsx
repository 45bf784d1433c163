import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '@/components/styled/NoticeCard';
import { useRuntime } from '@/hooks/useRuntime';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectHasActiveNotifications } from '@/selectors/activeAlerts';
import { requestNotificationPermission } from '@/tasks/alerts/permission';

/** Asks for the permission, or explains a refusal, while any notification needs it. */
export const PermissionNotice: FC = () => {
  const { t } = useTranslation();
  const { store, services } = useRuntime();
  const permission = useStoreSelector(state => state.alertCheck.permission);
  const isNeeded = useStoreSelector(selectHasActiveNotifications);
  if (!isNeeded || permission === null || permission === 'granted') {
    return null;
  }
  const isDenied = permission === 'denied';
  return (
    <NoticeCard
      tone={isDenied ? 'warning' : 'accent'}
      icon="bell"
      title={t(`alerts.permission.${permission}.title`)}
      message={t(`alerts.permission.${permission}.message`)}
      onPress={() =>
        isDenied
          ? services.notifier.openSettings()
          : store.dispatch(requestNotificationPermission())
      }
    />
  );
};
