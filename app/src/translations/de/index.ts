import account from './account.json' with { type: 'json' };
import alerts from './alerts.json' with { type: 'json' };
import articles from './articles.json' with { type: 'json' };
import backup from './backup.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import flow from './flow.json' with { type: 'json' };
import history from './history.json' with { type: 'json' };
import house from './house.json' with { type: 'json' };
import imports from './imports.json' with { type: 'json' };
import inverter from './inverter.json' with { type: 'json' };
import meter from './meter.json' with { type: 'json' };
import overview from './overview.json' with { type: 'json' };
import report from './report.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import strings from './strings.json' with { type: 'json' };
import subscription from './subscription.json' with { type: 'json' };
import systems from './systems.json' with { type: 'json' };
import wizard from './wizard.json' with { type: 'json' };

export const de = {
  account,
  alerts,
  articles,
  backup,
  common,
  flow,
  history,
  house,
  imports,
  inverter,
  meter,
  overview,
  report,
  settings,
  strings,
  subscription,
  systems,
  wizard,
};
