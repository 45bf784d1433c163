import { createElement } from 'react';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createProductionServices } from '@/native/createProductionServices';

const services = createProductionServices();

registerRootComponent(() => createElement(App, { services }));
