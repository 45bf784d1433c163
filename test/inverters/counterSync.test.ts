import { expect, onTestFinished, test, vi } from 'vitest';

import { listDates } from '@sonnensoll/core/calendar';
import { sumBy, sumValues } from '@sonnensoll/core/math';
import {
  getHealthyOutputsW,
  STEPS_PER_HOUR,
} from '@sonnensoll/dev/server/inverters/roof';

import { getEnergyHours, getRunningYield } from '@/selectors/inverterHours';
import { getSystemHistory } from '@/selectors/systemHistory';
import { inverterCounterSeries } from '@/storage/series/inverterCounters';
import { meterReadingSeries } from '@/storage/series/meterReadings';

import { startFakeInverter } from '../fakes/fakeInverter';
import { buildReading } from '../support/buildReading';
import { startInverterApp, startSimulatedApp } from '../support/inverterApp';

const getTrueKwh = (date: string) =>
  sumValues(getHealthyOutputsW(date)) / STEPS_PER_HOUR / 1000;

const listMarchDates = (firstDay: string, lastDay: string) =>
  listDates({ from: `2024-03-${firstDay}`, to: `2024-03-${lastDay}` });

test.each(['solax', 'kaco', 'hoymiles', 'sma'])(
  'two evening readings of %s measure the day, without any day counter',
  async simulatorId => {
    const app = await startSimulatedApp(simulatorId);

    await app.readAt('2024-03-01T21:00+01:00');
    await app.readAt('2024-03-02T21:00+01:00');

    expect(app.getDay('2024-03-02')).toEqual({
      kwh: expect.closeTo(getTrueKwh('2024-03-02'), 0),
      quality: 'measured',
    });
  },
);

test("a GEN24's days are corrected for the change in the battery's charge", async () => {
  const app = await startSimulatedApp('fronius-gen24');
  app.simulators.setFaults('fronius-gen24', [
    { type: 'outage', from: '2024-03-21T00:00:00+01:00' },
  ]);

  await app.readAt('2024-03-20T18:30+01:00');
  const startKwh =
    app.getInverterState().snapshot?.yieldCounters[0]?.lifetimeKwh;
  await app.readAt('2024-03-21T18:30+01:00');
  const endKwh = app.getInverterState().snapshot?.yieldCounters[0]?.lifetimeKwh;

  expect(endKwh! - startKwh!).toBeGreaterThan(2);
  expect(app.getDay('2024-03-21')?.kwh).toBeLessThan(0.2);
});

test('one reading a day at any hour gives days for alerts and a verdict', async () => {
  const app = await startSimulatedApp('kaco');
  for (const [index, date] of listMarchDates('01', '12').entries()) {
    await app.readAt(`${date}T${10 + ((index * 5) % 13)}:00+01:00`);
  }

  const qualities = listMarchDates('02', '10').map(
    date => app.getDay(date)?.quality,
  );
  const history = getSystemHistory(app.series.getSnapshot(), app.system);

  expect(['measured', 'estimated']).toEqual(expect.arrayContaining(qualities));
  expect(
    history.getMonthSummary('2024-03', '2024-03-12').comparison,
  ).toBeDefined();
});

test.each(['sma', 'hoymiles', 'fronius-gen24'])(
  'a counter of %s that reads 0 for a while does not become yield',
  async simulatorId => {
    const app = await startSimulatedApp(simulatorId);
    app.simulators.setFaults(simulatorId, [
      {
        type: 'counterZero',
        from: '2024-03-02T02:00:00+01:00',
        until: '2024-03-02T13:00:00+01:00',
      },
    ]);

    for (const time of ['01T21', '02T03', '02T12', '02T14', '02T21']) {
      await app.readAt(`2024-03-${time}:00+01:00`);
    }

    expect(
      app.getDay('2024-03-02')!.kwh / getTrueKwh('2024-03-02'),
    ).toBeCloseTo(1, 1);
  },
);

test('the day of a counter reset counts for neither alerts nor records', async () => {
  const app = await startSimulatedApp('kaco');
  app.simulators.setFaults('kaco', [
    { type: 'counterReset', from: '2024-03-02T12:00:00+01:00' },
  ]);

  for (const time of ['01T21', '02T10', '02T15', '02T21', '03T21']) {
    await app.readAt(`2024-03-${time}:00+01:00`);
  }

  expect(app.getDay('2024-03-02')?.quality).toBe('provisional');
  expect(app.getDay('2024-03-03')?.quality).toBe('measured');
});

test('a counter that a gateway only repeats gives no days of zero yield', async () => {
  const gateway = await startFakeInverter(() => ({
    body: {
      inverters: [
        {
          serial: '1161',
          reachable: false,
          DC: {},
          INV: { 0: { YieldTotal: { v: 900 } } },
        },
      ],
    },
  }));
  onTestFinished(gateway.close);
  const app = await startInverterApp({ ...gateway, make: 'hoymiles' });

  for (const time of ['01T21', '02T12', '02T21', '03T12']) {
    await app.readAt(`2024-03-${time}:00+01:00`);
  }

  expect(app.getDay('2024-03-02')).toBeUndefined();
  expect(app.getInverterState().status).toBe('noData');
});

test('a reading that a suspension interrupts gives no days of zero yield', async () => {
  const app = await startSimulatedApp('fronius-no-meter');
  let resumeTime: string | undefined = undefined;
  app.services.sleep = () => {
    if (resumeTime) {
      app.clock.setTime(resumeTime);
    }
    return Promise.resolve();
  };
  await app.readAt('2024-03-01T12:00+01:00');

  resumeTime = '2024-03-04T12:00+01:00';
  await app.readAt('2024-03-01T12:05+01:00');

  expect(app.getDay('2024-03-02')?.kwh).toBeGreaterThan(1);
});

test('deriving a day loads no more chunks after ten years than after one', async () => {
  const countLoadedChunks = async (from: string) => {
    const app = await startInverterApp({
      make: 'kaco',
      address: '127.0.0.1:1',
    });
    app.series.write(
      inverterCounterSeries,
      app.system.id,
      listDates({ from, to: '2024-03-20' }).map((date, index) => [
        date,
        [buildReading(Date.parse(`${date}T12:00Z`), 10 * index)],
      ]),
    );
    const getString = vi.spyOn(app.keyValueStore, 'getString');
    expect(app.getDay('2024-03-10')?.kwh).toBeCloseTo(10, 0);
    return getString.mock.calls.length;
  };

  expect(await countLoadedChunks('2014-03-01')).toBe(
    await countLoadedChunks('2023-03-01'),
  );
});

test('manual readings within a long counter gap count once', async () => {
  const app = await startSimulatedApp('kaco');
  await app.readAt('2024-03-01T21:00+01:00');
  app.series.write(meterReadingSeries, app.system.id, [
    ['2024-03-05', { date: '2024-03-05', counterKwh: 100 }],
    ['2024-03-15', { date: '2024-03-15', counterKwh: 130 }],
  ]);
  await app.readAt('2024-03-25T21:00+01:00');
  const sumDays = (firstDay: string, lastDay: string) =>
    sumBy(listMarchDates(firstDay, lastDay), date => app.getDay(date)!.kwh);

  expect(sumDays('05', '14')).toBeCloseTo(30);
  expect(sumDays('02', '25')).toBeCloseTo(
    sumBy(listMarchDates('02', '25'), getTrueKwh),
    0,
  );
});

test("on the first day, today's yield says since when it is known", async () => {
  const app = await startSimulatedApp('kaco');

  await app.readAt('2024-03-01T11:00+01:00');
  await app.readAt('2024-03-01T14:00+01:00');

  expect(
    getRunningYield(app.series.getSnapshot(), app.system, '2024-03-01'),
  ).toMatchObject({ sinceMs: Date.parse('2024-03-01T11:00+01:00') });
});

test("compaction keeps a day's yield and its hours", async () => {
  const app = await startSimulatedApp('fronius-gen24');
  const date = '2024-03-02';
  const getNoonHour = () =>
    getEnergyHours(app.series.getSnapshot(), app.system, date)[12]!;
  for (const time of ['01T23', '02T06', '02T11', '02T13', '02T21', '03T06']) {
    await app.readAt(`2024-03-${time}:00+01:00`);
  }
  const dayKwh = app.getDay(date)!.kwh;
  const noonHour = getNoonHour();

  await app.readAt('2024-03-09T12:00+01:00');

  expect(
    app.series.read(inverterCounterSeries, app.system.id).get(date),
  ).toHaveLength(2);
  expect(app.getDay(date)?.kwh).toBeCloseTo(dayKwh);
  expect(getNoonHour()).toMatchObject({
    pvKwh: expect.closeTo(noonHour.pvKwh!, 1),
    socPct: Math.round(noonHour.socPct!),
    isEstimated: true,
  });
});
