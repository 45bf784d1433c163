import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';

import { createAccountDependencies } from './accounts/accountSettings';
import { createServer } from './createServer';
import { getErrorMessage } from './getErrorMessage';
import { createPvgisClient } from './pvgis/pvgisClient';
import { parseSettings } from './settings';
import { createDwdClient } from './weather/dwd/dwdClient';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const startServer = async (): Promise<void> => {
  const settings = parseSettings(process.env);
  const logger = pino({ level: settings.LOG_LEVEL });
  const server = await createServer({
    ...createAccountDependencies(settings),
    databaseUrl: settings.DATABASE_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    logger,
    getNowMs: Date.now,
    dwd: createDwdClient({ baseUrl: settings.DWD_BASE_URL }),
    pvgis: createPvgisClient({ baseUrl: settings.PVGIS_BASE_URL }),
  });

  await server.app.listen({ host: settings.HOST, port: settings.PORT });
  await server.startJobs();
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger },
    async ({ err: error }) => {
      if (error) {
        logger.fatal({ stack: error.stack }, getErrorMessage(error));
      }
      await server.close();
    },
  );
};

try {
  await startServer();
} catch (error) {
  console.error(getErrorMessage(error));
  process.exit(1);
}
