import type { Notifier } from '@/types/notifications';

import {
  getNotificationCenter,
  omitNotification,
  subscribeToNotificationCenter,
  updateNotificationCenter,
} from './notificationCenter';

/** `NotificationBanners` shows what it posts. */
export const browserNotifier: Notifier = {
  getPermission: () => Promise.resolve(getNotificationCenter().permission),

  requestPermission: () => {
    if (getNotificationCenter().permission === 'undetermined') {
      const isAllowed = confirm('Allow Sonnensoll to send notifications?');
      updateNotificationCenter({
        permission: isAllowed ? 'granted' : 'denied',
      });
    }
    return browserNotifier.getPermission();
  },

  openSettings: () => {
    updateNotificationCenter({ permission: 'granted' });
    // On a phone, the app then returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
    return Promise.resolve();
  },

  postNotification: notification => {
    const others = omitNotification(
      getNotificationCenter().posted,
      notification.id,
    );
    updateNotificationCenter({ posted: [notification, ...others] });
    return Promise.resolve();
  },

  scheduleMonthlyReminder: notification => {
    const others = omitNotification(
      getNotificationCenter().reminders,
      notification.id,
    );
    updateNotificationCenter({ reminders: [notification, ...others] });
    return Promise.resolve();
  },

  cancelReminder: id => {
    updateNotificationCenter({
      reminders: omitNotification(getNotificationCenter().reminders, id),
    });
    return Promise.resolve();
  },

  getPushToken: () => {
    const pushToken =
      getNotificationCenter().pushToken ??
      `ExponentPushToken[${crypto.randomUUID()}]`;
    updateNotificationCenter({ pushToken });
    return Promise.resolve(pushToken);
  },

  subscribeToTaps: listener => {
    const deliverTap = (): void => {
      const { tappedTarget } = getNotificationCenter();
      if (tappedTarget) {
        updateNotificationCenter({ tappedTarget: null });
        listener(tappedTarget);
      }
    };
    deliverTap();
    return subscribeToNotificationCenter(deliverTap);
  },
};
