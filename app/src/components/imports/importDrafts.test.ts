import { expect, test } from 'vitest';

import { buildSystem } from '@sonnensoll/test/support/builders';
import { createDailyCsv } from '@sonnensoll/test/support/createDailyCsv';
import {
  createImportEnvironment,
  createPickedFile,
} from '@sonnensoll/test/support/importEnvironment';

import { saveTypedMonths } from '@/tasks/saveTypedMonths';

import type { ImportDraft } from './importDrafts';

const system = buildSystem();

const createFile = (...parameters: Parameters<typeof createDailyCsv>) =>
  createPickedFile('yields.csv', createDailyCsv(...parameters));

const startApp = async () => {
  const environment = await createImportEnvironment(system);
  return {
    ...environment,
    listStatuses: (drafts: ImportDraft[]) =>
      environment.getReviews(drafts).map(({ status }) => status),
  };
};

test('files that fail do not stop the others', async () => {
  const app = await startApp();
  const validFile = createFile('2026-06-01', [30, 20, 25]);
  const drafts = await app.openFiles(
    createPickedFile('invoice.pdf', '%PDF-1.7'),
    { ...validFile, readBytes: () => Promise.reject(new Error('deleted')) },
    { ...validFile, sizeBytes: 61e6 },
    { ...validFile, sizeBytes: 40e6 },
    { ...validFile, sizeBytes: 40e6 },
  );
  expect(drafts.map(({ problem }) => problem?.code)).toEqual([
    'unsupportedFormat',
    'readFailed',
    'fileTooLarge',
    undefined,
    'selectionTooLarge',
  ]);
});

test('an answer applies to the files of the same layout only', async () => {
  const app = await startApp();
  const drafts = await app.openFiles(
    createFile('2026-05-01', [30, 20, 25], 'Ertrag'),
    createFile('2026-06-01', [31, 21, 26], 'Ertrag'),
    createFile('2026-07-01', [32, 22, 27], 'Erzeugung'),
  );
  const answered = await app.editFirstDraft(drafts, {
    choices: { unit: 'kWh' },
  });
  expect(app.listStatuses(answered)).toEqual(['ready', 'ready', 'question']);
});

test('keeping a low last period applies to its own file only', async () => {
  const app = await startApp();
  const drafts = await app.openFiles(
    createFile('2026-05-01', [30, 20, 25, 0]),
    createFile('2026-06-01', [31, 21, 26, 0]),
  );
  const answered = await app.editFirstDraft(drafts, {
    confirmedCode: 'lowLastPeriod',
  });
  expect(app.listStatuses(answered)).toEqual(['ready', 'question']);
});

test('changing the mapping withdraws earlier confirmations', async () => {
  const app = await startApp();
  const confirmed = await app.editFirstDraft(
    await app.openFiles(createFile('2026-05-01', [30, 999, 20, 25])),
    { confirmedCode: 'implausiblyHigh' },
  );
  expect(app.listStatuses(confirmed)).toEqual(['ready']);
  const changed = await app.editFirstDraft(confirmed, {
    choices: { unit: 'MWh' },
  });
  expect(app.listStatuses(changed)).toEqual(['question']);
});

test('a file with an open question is not stored', async () => {
  const app = await startApp();
  const drafts = await app.openFiles(
    createFile('2026-05-01', [30, 999, 20, 25]),
  );
  expect(app.storeDrafts(drafts)).toEqual([]);
});

test('a second copy within one selection is a duplicate', async () => {
  const app = await startApp();
  const file = createFile('2026-05-01', [30, 20, 25]);
  expect(app.listStatuses(await app.openFiles(file, file))).toEqual([
    'ready',
    'duplicate',
  ]);
});

test('the review divides the days by what the import does with them', async () => {
  const app = await startApp();
  app.store.dispatch(saveTypedMonths(system.id, [['2026-05', 800]]));
  app.storeDrafts(await app.openFiles(createFile('2026-06-01', [30, 20, 25])));

  const [review] = app.getReviews(
    await app.openFiles(
      createFile('2026-05-29', [21, 19, 23, 30, 20, 26, 18, 29, 24, 27]),
    ),
  );

  expect(review?.effect).toEqual({
    overlappingDayCount: 3,
    identicalDayCount: 2,
    replacedDayCount: 1,
    newDayCount: 4,
  });
});

const INVERTER_FILES = [
  createFile('2026-05-01', [20, 10, 15]),
  createFile('2026-05-01', [10, 5, 8]),
];

test('files with different yields for the same days need a rule', async () => {
  const app = await startApp();
  expect(app.storeDrafts(await app.openFiles(...INVERTER_FILES))).toEqual([]);
});

test('the files of two inverters are stored as one import of their sum', async () => {
  const app = await startApp();
  const drafts = await app.openFiles(...INVERTER_FILES);
  expect(app.storeDrafts(drafts, 'sum')).toMatchObject([{ kwh: 68 }]);
});

test('a file is not stored before the question about another is answered', async () => {
  const app = await startApp();
  const drafts = await app.openFiles(
    createFile('2026-05-01', [20, 10, 15]),
    createFile('2026-05-01', [10, 5, 8], 'Ertrag'),
  );
  expect(app.storeDrafts(drafts)).toEqual([]);
});
