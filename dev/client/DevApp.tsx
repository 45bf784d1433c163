import type { FC } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { App } from '@/App';
import { registerBackgroundRefresh } from '@/native/backgroundRefresh';
import { registerNotificationHandlers } from '@/native/notificationHandlers';

import { NotificationBanners } from './browser/NotificationBanners';
import { pollWakeUps } from './browser/pollWakeUps';
import { createDevServices } from './createDevServices';
import { createDevControls } from './devControls';
import { DevPanel } from './panel/DevPanel';

const services = createDevServices();
const controls = createDevControls(services);

if (Platform.OS === 'web') {
  // Detaches inactive tabs, which is the default only on phones.
  enableScreens();
  pollWakeUps(services);
} else {
  registerBackgroundRefresh(services);
  registerNotificationHandlers(services);
}

// Browser tests use the same controls as the panel.
globalThis.devControls = controls;

export const DevApp: FC = () => (
  <App services={services}>
    <NotificationBanners />
    <DevPanel controls={controls} />
  </App>
);
