import type { FC } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { registerBackgroundRefresh } from '@/native/backgroundRefresh';

import { createDevServices } from './createDevServices';
import { createDevControls } from './devControls';
import { DevPanel } from './panel/DevPanel';

const services = createDevServices();
const controls = createDevControls(services);

if (Platform.OS !== 'web') {
  registerBackgroundRefresh(services);
}

// Browser tests use the same controls as the panel.
globalThis.devControls = controls;

export const DevApp: FC = () => (
  <App services={services}>
    <DevPanel controls={controls} />
  </App>
);
