import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { runExpoCli } from '../support/expoCli';

const EXPORT_TIMEOUT_MS = 900_000;
const PLAIN_JAVASCRIPT_FLAGS = ['--no-bytecode', '--no-minify'];
const hasHermesCompiler =
  process.platform !== 'linux' || process.arch !== 'arm64';

// Compiling takes a minute, and both platforms share nearly all their code.
test.each([
  ['ios', hasHermesCompiler ? [] : PLAIN_JAVASCRIPT_FLAGS],
  ['android', PLAIN_JAVASCRIPT_FLAGS],
])(
  'the %s bundle has source files from app/ and core/ only',
  async (platform, flags) => {
    const outputDirectory = await mkdtemp(join(tmpdir(), 'sonnensoll-export-'));
    onTestFinished(() => rm(outputDirectory, { recursive: true }));
    const readOutputJson = async (path: string) =>
      JSON.parse(await readFile(join(outputDirectory, path), 'utf8'));

    await runExpoCli('app', [
      'export',
      '--source-maps',
      `--platform=${platform}`,
      `--output-dir=${outputDirectory}`,
      ...flags,
    ]);

    const { fileMetadata } = await readOutputJson('metadata.json');
    const { sources }: { sources: string[] } = await readOutputJson(
      `${fileMetadata[platform].bundle}.map`,
    );
    const workspaces = sources
      .filter(path => !path.includes('node_modules'))
      .flatMap(path => /^\/(app|core|server|dev|test)\//.exec(path)?.[1] ?? []);
    expect(new Set(workspaces)).toEqual(new Set(['app', 'core']));
  },
  EXPORT_TIMEOUT_MS,
);
