import assert from 'node:assert/strict';

import type { IsoDate } from '@sonnensoll/core/calendar';

import type { LogResolution } from '@/api/inverters/driver';
import type { HistoryPage } from '@/api/inverters/history';
import { sumKnown } from '@/api/inverters/nullableMath';

import { summarizeSnapshot } from '../../inspect/inverterOutput';
import { assertMatches } from '../inverters/assertMatches';
import { readRecording } from '../inverters/readRecording';
import type { Recording } from '../inverters/recording';
import { listStrings } from '../inverters/recording';
import { SNAPSHOT_CASES } from '../inverters/snapshotCases';
import type { ConformanceContext, ConformanceSuite } from '../suite';

const checkSnapshots = async ({
  samplesDirectory,
  runCheck,
}: ConformanceContext): Promise<void> => {
  for (const { expected, ...recording } of SNAPSHOT_CASES) {
    const title = [recording.directory, recording.filePattern].join(' ').trim();
    await runCheck(title, async () => {
      const snapshot = await readRecording(
        samplesDirectory,
        recording,
        connection => connection.readSnapshot(),
      );
      assertMatches(summarizeSnapshot(snapshot), expected);
    });
  }

  await runCheck('sma/tripower-x15 is refused: ennexOS is not supported', () =>
    assert.rejects(
      readRecording(
        samplesDirectory,
        { make: 'sma', directory: 'sma/tripower-x15' },
        connection => connection.readSnapshot(),
      ),
      { reason: 'unsupportedDevice' },
    ),
  );
};

const checkLogs = async ({
  samplesDirectory,
  runCheck,
}: ConformanceContext): Promise<void> => {
  const readPage = async (
    recording: Recording,
    resolution: LogResolution,
    date: IsoDate,
  ): Promise<HistoryPage> => {
    const page = await readRecording(samplesDirectory, recording, connection =>
      connection.readHistoryPage({
        resolution,
        cursor: { date, emptyDayCount: 0 },
      }),
    );
    assert.ok(page, 'The driver found no log');
    return page;
  };
  const archive: Recording = { make: 'fronius', directory: 'fronius/archive' };

  await runCheck('fronius/archive daily sum', async () => {
    const { days } = await readPage(
      { ...archive, filePattern: /dailysum/ },
      'day',
      '2017-08-30',
    );
    assertMatches(days, [{ date: '2017-08-30', yieldKwh: 15.588 }]);
  });

  await runCheck('fronius/archive meter counters', async () => {
    const { intervals } = await readPage(
      { ...archive, filePattern: /detail/ },
      'interval',
      '2017-08-30',
    );
    assert.equal(intervals.length, 288);
    assertMatches(
      sumKnown(intervals.map(({ gridExportKwh }) => gridExportKwh)),
      10.279,
    );
    assertMatches(
      sumKnown(intervals.map(({ gridImportKwh }) => gridImportKwh)),
      0.037,
    );
  });

  await runCheck('fronius/archive strings', async () => {
    const { intervals } = await readPage(
      { ...archive, filePattern: /strings/ },
      'interval',
      '2021-07-29',
    );
    assertMatches(intervals, [
      {
        endMs: Date.parse('2021-07-29T12:05+02:00'),
        yieldKwh: null,
        dcInputs: listStrings([425.6, 5532.8], [408.9, 6509.7]),
      },
    ]);
  });

  await runCheck('sma/logger daily yield', async () => {
    const { days } = await readPage(
      { make: 'sma', directory: 'sma/logger' },
      'day',
      '2021-06-02',
    );
    assertMatches(days, [{ date: '2021-06-01', yieldKwh: 22.606 }]);
  });
};

const runSuite: ConformanceSuite = async context => {
  await checkSnapshots(context);
  await checkLogs(context);
};

export default runSuite;
