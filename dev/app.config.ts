import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app/app.json' with { type: 'json' };

const appConfig = JSON.parse(
  JSON.stringify(productionConfig.expo).replaceAll(
    '"./assets/',
    '"../app/assets/',
  ),
) as ExpoConfig;

/** The production configuration, plus the browser as a platform. */
const config: ExpoConfig = {
  ...appConfig,
  name: 'Sonnensoll Dev',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: appConfig.icon },
};

export default config;
