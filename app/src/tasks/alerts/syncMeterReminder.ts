import { selectIsNotificationActive } from '@/selectors/activeAlerts';
import type { Task } from '@/store';
import { i18n } from '@/translations/i18n';
import { logger } from '@/utils/logger';

const REMINDER_ID = 'meterReminder';

/** Schedules or cancels the monthly reminder. Idempotent, and never rejects. */
export const syncMeterReminder =
  (): Task =>
  (_dispatch, getState, { services: { notifier }, runExclusive }) =>
    runExclusive(REMINDER_ID, async () => {
      const state = getState();
      if (!selectIsNotificationActive(state, 'meterReminder')) {
        await notifier.cancelReminder(REMINDER_ID);
      } else if (state.alertCheck.permission === 'granted') {
        await notifier.scheduleMonthlyReminder({
          id: REMINDER_ID,
          title: i18n.t('alerts.meterReminder.title'),
          body: i18n.t('alerts.meterReminder.body'),
          target: { type: 'meterEntry' },
        });
      }
    }).catch((error: unknown) =>
      logger.warn('could not update the meter reminder', error),
    );
