import { registerRootComponent } from 'expo';

import { DevApp } from './client/DevApp';

registerRootComponent(DevApp);
