import type { FC } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectIsSignedIn } from '@/selectors/account';
import { selectIsNotificationActive } from '@/selectors/activeAlerts';
import { selectTier } from '@/selectors/state';
import { checkAlerts } from '@/tasks/alerts/checkAlerts';
import { registerPushToken } from '@/tasks/alerts/registerPushToken';
import { syncMeterReminder } from '@/tasks/alerts/syncMeterReminder';
import { watchAlertInputs } from '@/tasks/alerts/watchAlertInputs';

/** Keeps alerts, reminder and push token current while the app is open. */
export const AlertTriggers: FC = () => {
  const dispatch = useStoreDispatch();
  const { language } = useTranslation().i18n;
  const tier = useStoreSelector(selectTier);
  const isSignedIn = useStoreSelector(selectIsSignedIn);
  const permission = useStoreSelector(state => state.alertCheck.permission);
  const settings = useStoreSelector(state => state.preferences.notifications);
  const isReminderActive = useStoreSelector(state =>
    selectIsNotificationActive(state, 'meterReminder'),
  );

  useEffect(() => dispatch(watchAlertInputs()), [dispatch]);

  useEffect(() => {
    void dispatch(checkAlerts());
  }, [dispatch, tier, permission, settings]);

  useEffect(() => {
    void dispatch(syncMeterReminder());
  }, [dispatch, isReminderActive, permission, language]);

  useEffect(() => {
    void dispatch(registerPushToken());
  }, [dispatch, isSignedIn]);

  return null;
};
