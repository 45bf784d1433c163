import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertType } from '@sonnensoll/core/alerts';

import { NotificationSwitch } from '@/components/alerts/NotificationSwitch';
import { PermissionNotice } from '@/components/alerts/PermissionNotice';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { Screen } from '@/components/layout/Screen';
import { ListSection } from '@/components/styled/ListSection';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectIsSignedIn } from '@/selectors/account';
import type { ScreenProps } from '@/types/navigation';

/** Ordered by tier. */
const ALERT_KINDS: readonly AlertType[] = [
  'underperform',
  'noContact',
  'stringFail',
  'stringLow',
  'bypass',
  'batteryToGrid',
];

export const NotificationSettingsScreen: FC<
  ScreenProps<'NotificationSettings'>
> = ({ navigation }) => {
  const { t } = useTranslation();
  const hasAlerts = useIsUnlocked('outageAlerts');
  const isSignedIn = useStoreSelector(selectIsSignedIn);
  return (
    <Screen isNarrow title={t('alerts.settings.title')}>
      <PermissionNotice />
      {hasAlerts && !isSignedIn && (
        <NoticeCard
          tone="info"
          icon="account"
          title={t('alerts.settings.signInTitle')}
          message={t('alerts.settings.signInMessage')}
          onPress={() => navigation.navigate('SignIn', { reason: 'general' })}
        />
      )}
      <ListSection title={t('alerts.channels.reminders')}>
        <NotificationSwitch kind="meterReminder" />
      </ListSection>
      <ListSection title={t('alerts.channels.alerts')}>
        {ALERT_KINDS.map(kind => (
          <NotificationSwitch key={kind} kind={kind} />
        ))}
        <FieldMessage hint={t('alerts.settings.rhythm')} />
        <FieldMessage hint={t('alerts.list.limits')} />
      </ListSection>
    </Screen>
  );
};
