import fc from 'fast-check';
import { assert, expect, test, vi } from 'vitest';

import { addDays, listDates, listMonths } from '@sonnensoll/core/calendar';
import { createMemoryStore } from '@sonnensoll/test/fakes/memoryStorage';
import { buildSystem } from '@sonnensoll/test/support/builders';
import { createDailyCsv } from '@sonnensoll/test/support/createDailyCsv';
import {
  createImportEnvironment,
  createPickedFile,
  IMPORT_DATE,
} from '@sonnensoll/test/support/importEnvironment';

import { getSystemHistory } from '@/selectors/systemHistory';
import { importedPeriodSeries } from '@/storage/series/yieldImports';

import { saveTypedMonths } from './saveTypedMonths';
import { undoYieldImport } from './yieldImports';

const system = buildSystem();
const NEW_YEAR_DATES = listDates({ from: '2025-12-30', to: '2026-01-02' });
const NEW_YEAR_CSV = createDailyCsv('2025-12-30', [5, 3, 6, 4]);

const startApp = async (keyValueStore = createMemoryStore()) => {
  const environment = await createImportEnvironment(system, keyValueStore);
  const getHistory = () =>
    getSystemHistory(environment.series.getSnapshot(), system);
  return {
    dispatch: environment.store.dispatch,
    keyValueStore,
    importCsv: async (csv: string) => {
      const drafts = await environment.editFirstDraft(
        await environment.openFiles(createPickedFile('yields.csv', csv)),
        { choices: { kind: csv.includes('Zähler') ? 'counter' : 'energy' } },
      );
      return environment.storeDrafts(
        await environment.editFirstDraft(drafts, {
          confirmedCode: 'openLastPeriod',
        }),
      );
    },
    listNewYearKwh: () =>
      NEW_YEAR_DATES.map(date => getHistory().getDailyYield(date)?.kwh),
    getMonthKwh: (month: string) =>
      getHistory().getMonthSummary(month, IMPORT_DATE).totalKwh,
    listImportEntries: () =>
      [...keyValueStore.entries].filter(([key]) => /import/i.test(key)),
  };
};

/** Fails every write to the import series after `writeCount` of them. */
const createFailingStore = (writeCount: number) => {
  const keyValueStore = createMemoryStore();
  const { set } = keyValueStore;
  let remainingCount = writeCount;
  keyValueStore.set = (key, value) => {
    remainingCount -= Number(/import/i.test(key));
    keyValueStore.isFull = remainingCount < 0;
    set(key, value);
  };
  return keyValueStore;
};

test('imported days survive a restart', async () => {
  const app = await startApp();
  await app.importCsv(NEW_YEAR_CSV);
  const restarted = await startApp(app.keyValueStore);
  expect(restarted.listNewYearKwh()).toEqual([5, 3, 6, 4]);
});

test('importing a file twice stores nothing', async () => {
  const app = await startApp();
  await app.importCsv(NEW_YEAR_CSV);
  const expected = app.listImportEntries();
  expect(await app.importCsv(NEW_YEAR_CSV)).toEqual([]);
  expect(app.listImportEntries()).toEqual(expected);
});

test('a corrected month replaces the older import', async () => {
  const app = await startApp();
  await app.importCsv('Monat;Ertrag (kWh)\n2026-06;900');
  await app.importCsv('Monat;Ertrag (kWh)\n2026-06;850');
  expect(app.getMonthKwh('2026-06')).toBeCloseTo(850);
});

test('a typed month replaces an imported month', async () => {
  const app = await startApp();
  await app.importCsv('Monat;Ertrag (kWh)\n2026-06;900');
  app.dispatch(saveTypedMonths(system.id, [['2026-06', 700]]));
  expect(app.getMonthKwh('2026-06')).toBeCloseTo(700);
});

test('imported days within a typed month count once', async () => {
  const app = await startApp();
  app.dispatch(saveTypedMonths(system.id, [['2025-12', 140]]));
  await app.importCsv(NEW_YEAR_CSV);
  expect(app.listNewYearKwh()).toEqual([5, 3, 6, 4]);
  expect(app.getMonthKwh('2025-12')).toBeCloseTo(140);
});

test('a span across New Year counts once', async () => {
  const app = await startApp();
  await app.importCsv(
    'Datum;Zählerstand (kWh)\n01.12.2025;100\n01.02.2026;500',
  );
  expect(app.getMonthKwh('2026-01') + app.getMonthKwh('2025-12')).toBeCloseTo(
    400,
  );
});

test('undoing imports in any order leaves the newest remaining values', async () => {
  const fileArbitrary = fc.record({
    firstIndex: fc.nat(2),
    undoPriority: fc.nat(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(fileArbitrary, { maxLength: 4 }), async files => {
      const app = await startApp();
      const imports = [];
      for (const [index, { firstIndex, undoPriority }] of files.entries()) {
        const kwh = index + 1;
        const [record] = await app.importCsv(
          createDailyCsv(addDays('2025-12-30', firstIndex), [kwh, kwh]),
        );
        assert(record);
        imports.unshift({ ...record, dayKwh: kwh, undoPriority });
      }
      const remaining = new Set(imports);
      for (const record of imports.sort(
        (a, b) => a.undoPriority - b.undoPriority,
      )) {
        app.dispatch(undoYieldImport(system.id, record));
        remaining.delete(record);
        expect(app.listNewYearKwh()).toEqual(
          NEW_YEAR_DATES.map(
            date =>
              [...remaining].find(({ from, to }) => from <= date && date <= to)
                ?.dayKwh,
          ),
        );
      }
      expect(app.listImportEntries()).toEqual([]);
    }),
    { numRuns: 15 },
  );
});

test.each([0, 1, 2])(
  'storage that is full after %d writes keeps nothing of the import',
  async writeCount => {
    const app = await startApp(createFailingStore(writeCount));
    await expect(app.importCsv(NEW_YEAR_CSV)).rejects.toThrow('no space left');
    expect(app.listImportEntries()).toEqual([]);
  },
);

test('the periods of a killed import never become visible', async () => {
  const killedStore = { ...createFailingStore(2), remove: () => undefined };
  const killed = await startApp(killedStore);
  await expect(killed.importCsv(NEW_YEAR_CSV)).rejects.toThrow();
  const app = await startApp(createMemoryStore(killedStore.entries));
  expect(app.listImportEntries()).toHaveLength(2);
  expect(app.listNewYearKwh().filter(Boolean)).toEqual([]);

  await app.importCsv(createDailyCsv('2026-01-01', [2, 1]));

  expect(app.listNewYearKwh()).toEqual([undefined, undefined, 2, 1]);
});

test('a month of a twenty-year import loads only the chunk of its year', async () => {
  const { keyValueStore, importCsv } = await startApp();
  const months = listMonths({ from: '2006-01-01', to: '2025-12-31' });
  await importCsv(
    ['Monat;Ertrag (kWh)', ...months.map(month => `${month};500`)].join('\n'),
  );
  const restartedStore = createMemoryStore(keyValueStore.entries);
  const getString = vi.spyOn(restartedStore, 'getString');

  const app = await startApp(restartedStore);

  expect(app.getMonthKwh('2025-06')).toBeCloseTo(500);
  expect(
    getString.mock.calls.flat().filter(key => key.includes('importedPeriods')),
  ).toEqual([`series/importedPeriods/${system.id}/2025`]);
});

test('a restored date keeps the imports of both phone and backup', () => {
  const createPeriods = (...importIds: number[]) =>
    importedPeriodSeries.decode(
      importIds.map(importId => [importId, 20, 0]),
      '2026-06-01',
    );
  expect(
    importedPeriodSeries.merge?.(createPeriods(1, 3), createPeriods(1, 2)),
  ).toEqual(createPeriods(1, 3, 2));
});
