import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';

/** Lists the TypeScript modules in `directoryUrl`, without their extension. */
export const listModuleNames = async (directoryUrl: URL): Promise<string[]> =>
  (await readdir(directoryUrl))
    .filter(fileName => /^[\w-]+\.ts$/.test(fileName))
    .map(fileName => basename(fileName, '.ts'))
    .sort();

export const importDefault = async <Value>(
  directoryUrl: URL,
  moduleName: string,
): Promise<Value> => {
  const moduleUrl = new URL(`${moduleName}.ts`, directoryUrl);
  return ((await import(moduleUrl.href)) as { default: Value }).default;
};
