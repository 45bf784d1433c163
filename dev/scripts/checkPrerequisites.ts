// Runs before `npm run dev` and `npm test`, and imports little, so that an
// outdated Node reaches the version check.
import { engines } from '../../package.json';
import { getChromiumLaunchOptions } from '../server/chromium';
import { assertCanCreateDatabases } from '../server/postgres';

const assertNodeVersion = (): void => {
  const minVersion = engines.node.replace('>=', '');
  const version = process.versions.node;
  if (version.localeCompare(minVersion, 'en', { numeric: true }) < 0) {
    throw new Error(
      `Node ${version} is too old: install ${minVersion} or later.`,
    );
  }
};

/** Prints the error's message and returns false if `assertion` fails. */
const runCheck = async (assertion: () => unknown): Promise<boolean> => {
  try {
    await assertion();
    return true;
  } catch (error) {
    console.error((error as Error).message);
    return false;
  }
};

const hasNode = await runCheck(assertNodeVersion);
const hasPostgres = await runCheck(assertCanCreateDatabases);
const hasChromium = await runCheck(getChromiumLaunchOptions);
// The dev server starts Chromium only to print the PDF report.
const isChromiumOptional = process.argv.includes('--optional-chromium');
process.exit(
  hasNode && hasPostgres && (hasChromium || isChromiumOptional) ? 0 : 1,
);
