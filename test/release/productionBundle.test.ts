import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { runExpoCli } from '../support/expoCli';

let outputDirectory: string;

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'sonnensoll-export-'));
  // Hermes ships no compiler for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64'
      ? ['--no-bytecode']
      : [];
  await runExpoCli('app', [
    'export',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeFlags,
  ]);
  return () => rm(outputDirectory, { recursive: true });
}, 900_000);

const readOutputJson = async (path: string) =>
  JSON.parse(await readFile(join(outputDirectory, path), 'utf8'));

describe.each(['ios', 'android'])('the %s bundle', platform => {
  test('has source files from app/ and core/ only', async () => {
    const { fileMetadata } = await readOutputJson('metadata.json');
    const { sources }: { sources: string[] } = await readOutputJson(
      `${fileMetadata[platform].bundle}.map`,
    );

    const workspaces = sources
      .filter(path => !path.includes('node_modules'))
      .flatMap(path => /^\/(app|core|server|dev|test)\//.exec(path)?.[1] ?? []);

    expect(new Set(workspaces)).toEqual(new Set(['app', 'core']));
  });
});
