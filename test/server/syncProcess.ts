// Runs one DWD sync as a process of its own, so that a test can kill it.
import { connectDatabase } from '@sonnensoll/server/database/database';
import { createDwdClient } from '@sonnensoll/server/weather/dwd/dwdClient';
import { syncWeather } from '@sonnensoll/server/weather/syncWeather';

import { silentLogger } from '../support/testDatabase';

const [databaseUrl = '', baseUrl = ''] = process.argv.slice(2);
const { database } = connectDatabase(databaseUrl, silentLogger);
await syncWeather({
  database,
  dwd: createDwdClient({ baseUrl }),
  getNowMs: Date.now,
  logger: silentLogger,
});
await database.destroy();
