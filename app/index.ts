import { createElement } from 'react';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { registerBackgroundRefresh } from '@/native/backgroundRefresh';
import { createProductionServices } from '@/native/createProductionServices';

const services = createProductionServices();

registerBackgroundRefresh(services);
registerRootComponent(() => createElement(App, { services }));
