import { createElement } from 'react';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { registerBackgroundRefresh } from '@/native/backgroundRefresh';
import { createProductionServices } from '@/native/createProductionServices';
import { registerNotificationHandlers } from '@/native/notificationHandlers';

const services = createProductionServices();

registerBackgroundRefresh(services);
registerNotificationHandlers(services);
registerRootComponent(() => createElement(App, { services }));
