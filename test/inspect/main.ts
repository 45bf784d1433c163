import {
  importDefault,
  listModuleNames,
} from '@sonnensoll/server/cli/moduleDirectory';

import type { InspectCommand } from './command';

const COMMANDS_URL = new URL('commands/', import.meta.url);

const runCommand = async ([kind = '', ...args]: string[]): Promise<unknown> => {
  const kinds = await listModuleNames(COMMANDS_URL);
  if (!kinds.includes(kind)) {
    throw new Error(`Usage: npm run -s inspect -- ${kinds.join('|')} …`);
  }
  const { parameterNames, inspect } = await importDefault<InspectCommand>(
    COMMANDS_URL,
    kind,
  );
  if (args.length !== parameterNames.length) {
    throw new Error(
      `Usage: npm run -s inspect -- ${kind} ${parameterNames.join(' ')}`,
    );
  }
  return inspect(...args);
};

try {
  console.log(JSON.stringify(await runCommand(process.argv.slice(2)), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
