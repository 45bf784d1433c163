import { expect, test, vi } from 'vitest';

import { listDates } from '@sonnensoll/core/calendar';

import type { AppRuntime } from '@/runtime';
import { getEnergyHours } from '@/selectors/inverterHours';
import { getSystemHistory } from '@/selectors/systemHistory';
import { backupChanged } from '@/slices/backup';
import { createBackupBlob } from '@/tasks/backup/createBackupBlob';
import { getOrCreateRecoveryCode } from '@/tasks/backup/recoveryCode';
import { openBackup, restoreBackup } from '@/tasks/backup/restore';
import {
  getInverterConnection,
  saveInverterAccess,
} from '@/tasks/inverter/access';
import { backfillLog } from '@/tasks/inverter/backfillLog';
import { refreshAll } from '@/tasks/refreshAll';
import { importYields, undoYieldImport } from '@/tasks/yieldImports';

import { startPhone } from '../support/backupPhone';
import type { InverterApp } from '../support/inverterApp';
import { startSimulatedApp } from '../support/inverterApp';

const moveToNewPhone = async ({ store, clock, system }: InverterApp) => {
  const recoveryCode = await store.dispatch(getOrCreateRecoveryCode());
  store.dispatch(backupChanged({ recoveryCodeState: 'confirmed' }));
  const blob = await store.dispatch(createBackupBlob());
  const phone = await startPhone({ clock });
  const backup = await phone.store.dispatch(
    openBackup({ blob, metadata: null }, recoveryCode),
  );
  await phone.store.dispatch(restoreBackup(backup, { isEnabled: false }));
  await phone.store.dispatch(refreshAll());
  return {
    ...phone,
    getDay: (date: string) =>
      getSystemHistory(phone.series.getSnapshot(), system).getDailyYield(date),
  };
};

const syncLog = async ({ store }: AppRuntime) => {
  await store.dispatch(refreshAll());
  await store.dispatch(backfillLog('house'));
};

/** The old phone has read the log up to 20 February. The move is on the 23rd. */
const moveSma = async () => {
  const app = await startSimulatedApp('sma');
  app.clock.setTime('2024-02-20T12:00+01:00');
  await syncLog(app);
  app.clock.setTime('2024-02-23T12:00+01:00');
  const phone = await moveToNewPhone(app);
  await phone.store.dispatch(saveInverterAccess(app.system, 'Sonne-2024'));
  return { app, phone };
};

const moveWithImport = async () => {
  const app = await startSimulatedApp('kaco');
  const date = '2023-06-01';
  const [record] = app.store.dispatch(
    importYields(app.system, [
      {
        fileName: 'yields.csv',
        periods: [{ from: date, to: date, kwh: 31, quality: 'measured' }],
      },
    ]),
  );
  return { phone: await moveToNewPhone(app), record: record!, date };
};

test('logged hours are the same on the new phone', async () => {
  const { app, phone } = await moveSma();
  const listHours = ({ series }: AppRuntime) =>
    getEnergyHours(series.getSnapshot(), app.system, '2024-02-10');

  expect(listHours(phone)[12]?.pvKwh).toBeGreaterThan(0);
  expect(listHours(phone)).toEqual(listHours(app));
});

test('the days since the backup arrive once the password is entered', async () => {
  const { phone } = await moveSma();

  await syncLog(phone);

  expect(
    listDates({ from: '2024-02-20', to: '2024-02-22' }).map(
      date => phone.getDay(date)?.quality,
    ),
  ).toEqual(['measured', 'measured', 'measured']);
});

test('the new phone does not read the restored part of the log again', async () => {
  const { app, phone } = await moveSma();
  const readPage = vi.spyOn(
    await phone.store.dispatch(getInverterConnection(app.system)),
    'readHistoryPage',
  );

  await syncLog(phone);

  const cursorDates = readPage.mock.calls.map(([query]) => query.cursor!.date);
  expect(cursorDates.filter(date => date > '2024-01-05')).toEqual([
    '2024-02-23',
  ]);
});

test("the new phone continues the old phone's counter", async () => {
  const app = await startSimulatedApp('kaco');
  await app.readAt('2024-03-01T21:00+01:00');
  app.clock.setTime('2024-03-02T21:00+01:00');

  const phone = await moveToNewPhone(app);

  expect(phone.getDay('2024-03-02')?.quality).toBe('measured');
});

test('an import is restored', async () => {
  const { phone, date } = await moveWithImport();

  expect(phone.getDay(date)?.kwh).toBe(31);
});

test('a restored import can be undone', async () => {
  const { phone, record, date } = await moveWithImport();

  phone.store.dispatch(undoYieldImport('house', record));

  expect(phone.getDay(date)).toBeUndefined();
});
