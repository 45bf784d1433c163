import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { createInverterClient } from '@/api/inverters/client';
import type { InverterConnection } from '@/api/inverters/device';

import { startFakeInverter } from '../../fakes/fakeInverter';
import { createFakeTimeEnvironment } from '../../fakes/inverterEnvironment';
import type { Recording } from './recording';
import { createReplayHandler, REPLAY_PASSWORD } from './replay';

export const readRecording = async <Result>(
  samplesDirectory: string,
  { make, directory, filePattern = /(?<!_night)\.\w+$/ }: Recording,
  read: (connection: InverterConnection) => Promise<Result>,
): Promise<Result> => {
  const directoryPath = join(samplesDirectory, 'inverters', directory);
  const filePaths = (await readdir(directoryPath))
    .filter(fileName => filePattern.test(fileName))
    .map(fileName => join(directoryPath, fileName));
  const { address, close } = await startFakeInverter(
    createReplayHandler(make, filePaths),
  );
  const client = createInverterClient(createFakeTimeEnvironment('2026-01-01'));
  try {
    return await read(
      client.getConnection({ make, address, password: REPLAY_PASSWORD }),
    );
  } finally {
    await close();
  }
};
