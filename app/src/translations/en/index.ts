import type { de } from '@/translations/de';

import articles from './articles.json';
import common from './common.json';
import flow from './flow.json';
import history from './history.json';
import meter from './meter.json';
import overview from './overview.json';
import settings from './settings.json';
import subscription from './subscription.json';
import systems from './systems.json';
import wizard from './wizard.json';

export const en: typeof de = {
  articles,
  common,
  flow,
  history,
  meter,
  overview,
  settings,
  subscription,
  systems,
  wizard,
};
