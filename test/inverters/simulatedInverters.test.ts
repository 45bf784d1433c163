import fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { MS_PER_DAY } from '@sonnensoll/core/calendar';
import { sumBy } from '@sonnensoll/core/math';
import type { Fault } from '@sonnensoll/dev/server/inverters/faults';
import { INVERTER_MODELS } from '@sonnensoll/dev/server/inverters/models';
import { simulatedInverterRoutes } from '@sonnensoll/dev/server/inverters/routes';
import { startSimulatedInverters } from '@sonnensoll/dev/server/inverters/simulatedInverters';

import { createInverterClient } from '@/api/inverters/client';
import type { HistoryCursor } from '@/api/inverters/history';

import { createFakeTimeEnvironment } from '../fakes/inverterEnvironment';

const NOON = '2024-04-02T12:02:00+02:00';
const IDS = INVERTER_MODELS.map(({ id }) => id);

const connectSimulator = async (
  id: string,
  faults: Fault[] = [],
  time = NOON,
) => {
  const environment = createFakeTimeEnvironment(time);
  const simulators = await startSimulatedInverters({ now: environment.now });
  onTestFinished(simulators.close);
  simulators.setFaults(id, faults);
  const inverter = simulators.inverters.find(inverter => inverter.id === id)!;
  const client = createInverterClient(environment);
  return {
    environment,
    simulators,
    inverter,
    client,
    connection: client.getConnection(inverter),
  };
};

const readSimulator = async (id: string, ...faults: Fault[]) =>
  (await connectSimulator(id, faults)).connection.readSnapshot();

const putSettings = async (id: string, payload: object) => {
  const { simulators } = await connectSimulator('sma');
  const app = fastify().register(simulatedInverterRoutes, { simulators });
  return app.inject({ method: 'PUT', url: `/dev/inverters/${id}`, payload });
};

test.each(IDS)('%s reports the power and yield of the same roof', async id => {
  const reference = await readSimulator('sma');
  const { pvW, yieldCounters } = await readSimulator(id);
  expect(pvW! / reference.pvW!).toBeCloseTo(1, 1);
  expect(
    yieldCounters[0]!.lifetimeKwh! / reference.yieldCounters[0]!.lifetimeKwh!,
  ).toBeCloseTo(1, 1);
});

test.each(IDS.filter(id => id !== 'solax'))(
  'detects the make of %s without a password',
  async id => {
    const { client, inverter } = await connectSimulator(id);
    expect(await client.detectMake(inverter.address)).toBe(inverter.make);
  },
);

test.each([
  ['fronius-symo', 'day'],
  ['fronius-symo', 'interval'],
  ['kostal', 'day'],
  ['sma', 'day'],
] as const)(
  "the log of %s by %s equals the counter's increase on a 23-hour day",
  async (id, resolution) => {
    const { connection, environment } = await connectSimulator(
      id,
      [],
      '2024-03-31T00:00+01:00',
    );
    const readCounter = async () =>
      (await connection.readSnapshot()).yieldCounters[0]!.lifetimeKwh!;
    const startKwh = await readCounter();
    await environment.sleep(MS_PER_DAY);
    const increaseKwh = (await readCounter()) - startKwh;

    const page = await connection.readHistoryPage({
      resolution,
      oldestDate: '2024-03-31',
    });
    expect(page?.days[0]).toEqual({
      date: '2024-03-31',
      yieldKwh: expect.closeTo(increaseKwh, 2),
      isPartial: false,
    });
  },
);

test.each(['fronius-symo', 'kostal', 'sma'])(
  'the intervals of %s cover a page exactly',
  async id => {
    const { connection } = await connectSimulator(id);
    const page = await connection.readHistoryPage({
      resolution: 'interval',
      cursor: { date: '2024-03-31', emptyDayCount: 0 },
      oldestDate: '2024-03-31',
    });
    expect(page?.intervals).toHaveLength(23 * 12);
  },
);

test('the energies in the Plenticore log balance at 98 % efficiency', async () => {
  const { connection } = await connectSimulator('kostal');
  const { intervals } = (await connection.readHistoryPage({
    resolution: 'interval',
  }))!;
  const dcKwh = sumBy(
    intervals,
    row => row.yieldKwh! + row.batteryDischargeKwh! - row.batteryChargeKwh!,
  );
  const acKwh = sumBy(
    intervals,
    row => row.houseKwh! + row.gridExportKwh! - row.gridImportKwh!,
  );
  expect(acKwh / dcKwh).toBeCloseTo(0.98, 2);
});

test('a back-fill ends after 14 months', async () => {
  const { connection } = await connectSimulator('sma', [], '2025-06-01T12:00Z');
  let dayCount = 0;
  let cursor: HistoryCursor | undefined;
  do {
    const page = (await connection.readHistoryPage({
      resolution: 'day',
      cursor,
    }))!;
    dayCount += page.days.length;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(dayCount).toBe(424);
});

test.each([
  ['kaco', 'offline', 'unreachable'],
  ['fronius-gen24', 'apiDisabled', 'apiDisabled'],
  ['sma', 'sessionsFull', 'sessionsFull'],
  ['sma', 'httpsOnly', 'httpsRequired'],
  ['kostal', 'httpsOnly', 'httpsRequired'],
] as const)('%s with the fault %s fails as %s', async (id, type, reason) => {
  await expect(readSimulator(id, { type })).rejects.toMatchObject({ reason });
});

test.each(IDS)('a zero counter of %s is no reading', async id => {
  const { yieldCounters } = await readSimulator(id, { type: 'counterZero' });
  expect(yieldCounters).toMatchObject([{ lifetimeKwh: null }]);
});

test.each([
  ['outage', 0],
  ['halfOutput', 0.5],
  ['deadString', 0.5],
] as const)('the fault %s leaves %d of the PV power', async (type, factor) => {
  const healthy = await readSimulator('kostal');
  const faulty = await readSimulator('kostal', { type });
  expect(faulty.pvW! / healthy.pvW!).toBeCloseTo(factor);
});

test('a reset counter restarts from zero', async () => {
  const { yieldCounters } = await readSimulator('sma', {
    type: 'counterReset',
    from: '2024-04-02T11:00:00+02:00',
  });
  expect(yieldCounters[0]!.lifetimeKwh).toBeLessThan(6);
});

test('a faulty battery discharges while the home exports', async () => {
  const { batteryW, gridW } = await readSimulator('fronius-gen24', {
    type: 'batteryToGrid',
  });
  expect(Math.min(batteryW!, -gridW!)).toBeGreaterThan(100);
});

test('sets the clock and the faults over HTTP', async () => {
  const now = '2024-05-01T10:00:00.000Z';
  const response = await putSettings('kaco', {
    now,
    faults: [{ type: 'outage' }],
  });
  expect(response.json()).toEqual({
    now,
    inverters: expect.arrayContaining([
      expect.objectContaining({ id: 'kaco', activeFaults: ['outage'] }),
    ]),
  });
});

test('rejects an unknown fault over HTTP', async () => {
  const response = await putSettings('kaco', { faults: [{ type: 'hail' }] });
  expect(response.statusCode).toBe(400);
});
