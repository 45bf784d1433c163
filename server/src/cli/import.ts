import { pino } from 'pino';

import { connectDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrateDatabase';
import { getErrorMessage } from '../getErrorMessage';
import type { Importer } from './importer';
import { importDefault, listModuleNames } from './moduleDirectory';

const IMPORTERS_URL = new URL('importers/', import.meta.url);

const [kind = '', ...paths] = process.argv.slice(2);
const kinds = await listModuleNames(IMPORTERS_URL);
if (!kinds.includes(kind) || paths.length === 0) {
  console.error(`Usage: npm run import -- ${kinds.join('|')} PATH…`);
  process.exit(1);
}
const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) {
  console.error('The setting DATABASE_URL is missing.');
  process.exit(1);
}

const importer = await importDefault<Importer>(IMPORTERS_URL, kind);
const connection = connectDatabase(databaseUrl, pino());
try {
  await migrateDatabase(connection.database);
} catch (error) {
  console.error(getErrorMessage(error));
  process.exit(1);
}

for (const path of importer.sortPaths?.(paths) ?? paths) {
  const reportProgress = (message: string): void =>
    console.log(`${path}: ${message}`);
  try {
    reportProgress(
      await importer.importFile(path, { ...connection, reportProgress }),
    );
  } catch (error) {
    console.error(`${path}: ${getErrorMessage(error)}`);
    process.exitCode = 1;
  }
}
await connection.database.destroy();
