import { expect, test } from 'vitest';

import type { LogResolution } from '@/api/inverters/driver';
import { selectSystem } from '@/selectors/state';
import { systemSaved } from '@/slices/systems';
import { backfillLog } from '@/tasks/inverter/backfillLog';

import { serveFixedReplies } from '../fakes/fakeInverter';
import { connectFakeInverter } from '../fakes/inverterFixture';
import { buildTwoStringSystem } from '../support/alertApp';
import { startInverterApp } from '../support/inverterApp';

const POWER_FLOW_PATH = '/solar_api/v1/GetPowerFlowRealtimeData.fcgi';
const ARCHIVE_PATH = '/solar_api/v1/GetArchiveData.cgi';

const wrapData = (Data: object) => ({
  Body: { Data },
  Head: { Status: { Code: 0 } },
});

const serveGen24 = (inverter = {}, site = {}, otherReplies = {}) =>
  serveFixedReplies({
    ...otherReplies,
    [POWER_FLOW_PATH]: wrapData({
      Inverters: { 1: { DT: 1, P: 900, E_Total: 5_000_000, ...inverter } },
      Site: { P_PV: 950, ...site },
    }),
  });

const readGen24 = async (inverter = {}, site = {}) => {
  const { connection } = await connectFakeInverter(
    'fronius',
    serveGen24(inverter, site),
  );
  return connection.readSnapshot();
};

const connectWithApiOff = () =>
  connectFakeInverter('fronius', () => ({
    status: 404,
    body: 'SolarAPI disabled by customer config',
  }));

test('a GEN24 without daily or yearly energy still has its lifetime counter', async () => {
  const { yieldCounters } = await readGen24({ E_Day: null, E_Year: null });
  expect(yieldCounters).toMatchObject([{ kind: 'ac', lifetimeKwh: 5000 }]);
});

test('a GEN24 total that rises from the battery alone is marked as including it', async () => {
  const snapshot = await readGen24({ SOC: 60 }, { P_PV: null, P_Akku: 950 });
  expect(snapshot).toMatchObject({
    pvW: 0,
    yieldCounters: [{ kind: 'acWithBattery' }],
  });
});

test.each(['/api/components/readable', '/components/readable'])(
  'a GEN24 with a battery yields the tracker counters from %s',
  async path => {
    const channels = {
      PV_ENERGYACTIVE_ACTIVE_SUM_01_U64: 3000 * 3_600_000,
      PV_ENERGYACTIVE_ACTIVE_SUM_02_U64: 1500 * 3_600_000,
      BAT_ENERGYACTIVE_ACTIVECHARGE_SUM_01_U64: 900 * 3_600_000,
    };
    const components = wrapData({ 0: { channels: {} }, 393216: { channels } });
    const { connection } = await connectFakeInverter(
      'fronius',
      serveGen24({ SOC: 60 }, {}, { [path]: components }),
    );

    const { yieldCounters } = await connection.readSnapshot();

    expect(yieldCounters).toMatchObject([{ kind: 'pv', lifetimeKwh: 4500 }]);
  },
);

test('a new GEN24 with the API off is reported as such', async () => {
  const { connection } = await connectWithApiOff();
  await expect(connection.readSnapshot()).rejects.toMatchObject({
    reason: 'apiDisabled',
  });
});

test('a new GEN24 with the API off is still detected', async () => {
  const { client, address } = await connectWithApiOff();
  expect(await client.detectMake(address)).toBe('fronius');
});

test('a GEN24 whose web server vanishes is unreachable until it returns', async () => {
  let isServerUp = false;
  const { connection } = await connectFakeInverter('fronius', request =>
    isServerUp ? serveGen24()(request) : null,
  );
  await expect(connection.readSnapshot()).rejects.toMatchObject({
    reason: 'unreachable',
  });
  isServerUp = true;
  expect(await connection.readSnapshot()).toMatchObject({ pvW: 950 });
});

test('a GEN24 whose API leaks memory gets one power flow request per 4 s', async () => {
  const { connection, environment, requests } = await connectFakeInverter(
    'fronius',
    serveGen24(),
  );
  for (let second = 0; second < 12; second += 1) {
    await connection.readPowerFlow();
    await environment.sleep(1000);
  }
  expect(requests).toHaveLength(3);
});

test('the null lifetime counter of GEN24 firmware 1.12 stays unknown', async () => {
  const { yieldCounters } = await readGen24({ E_Total: null });
  expect(yieldCounters).toMatchObject([{ lifetimeKwh: null }]);
});

test('a GEN24 has no history', async () => {
  const { connection } = await connectFakeInverter('fronius', serveGen24());
  expect(await connection.readHistoryPage({ resolution: 'day' })).toBeNull();
});

test('concurrent archive calls are 120 s apart', async () => {
  const { connection, environment } = await connectFakeInverter(
    'fronius',
    serveFixedReplies({ [ARCHIVE_PATH]: wrapData({}) }),
  );
  const startMs = environment.now();
  await Promise.all([
    connection.readHistoryPage({ resolution: 'day' }),
    connection.readHistoryPage({ resolution: 'day' }),
  ]);
  expect(environment.now() - startMs).toBeGreaterThanOrEqual(120_000);
});

test('daily sums keep their dates across the clock change in October', async () => {
  const Values = { 0: 4000, 86_400: 5000 };
  const { connection } = await connectFakeInverter(
    'fronius',
    serveFixedReplies({
      [ARCHIVE_PATH]: wrapData({
        'inverter/1': {
          Start: '2025-10-26T00:00:00+02:00',
          Data: { EnergyReal_WAC_Sum_Produced: { Values } },
        },
      }),
    }),
  );
  const page = await connection.readHistoryPage({
    resolution: 'day',
    cursor: { date: '2025-10-27', emptyDayCount: 0 },
  });
  expect(page?.days).toMatchObject([
    { date: '2025-10-26', yieldKwh: 4 },
    { date: '2025-10-27', yieldKwh: 5 },
  ]);
});

test.each([
  ['at the grid point', 0, 0.1],
  ['in the load path', 1, null],
])(
  'a meter %s (location %d) logs an import of %s kWh',
  async (_, location, expectedKwh) => {
    const Start = '2026-06-14T12:00:00+02:00';
    const { connection } = await connectFakeInverter(
      'fronius',
      serveFixedReplies({
        '/solar_api/v1/GetMeterRealtimeData.cgi': wrapData({
          0: { Details: { Serial: '77' }, Meter_Location_Current: location },
        }),
        [ARCHIVE_PATH]: wrapData({
          'inverter/1': {
            Start,
            Data: { EnergyReal_WAC_Sum_Produced: { Values: { 300: 50 } } },
          },
          'meter:77': {
            Start,
            Data: {
              EnergyReal_WAC_Plus_Absolute: { Values: { 0: 1000, 300: 1100 } },
            },
          },
        }),
      }),
    );
    const page = await connection.readHistoryPage({ resolution: 'interval' });
    expect(page?.intervals.at(-1)?.gridImportKwh).toBe(expectedKwh);
  },
);

/** One record every 30 minutes of two days, except in the gap on the second. */
const createArchiveNode = (
  valueByChannel: Record<string, number>,
  gapStartHour = 0,
  gapEndHour = 0,
) => {
  const hours = Array.from(
    { length: 96 },
    (_, index) => (index + 1) / 2,
  ).filter(hour => hour <= 24 + gapStartHour || hour >= 24 + gapEndHour);
  const channels = Object.entries(valueByChannel).map(
    ([channel, value]) =>
      [
        channel,
        { Values: Object.fromEntries(hours.map(hour => [hour * 3600, value])) },
      ] as const,
  );
  return {
    Start: '2026-06-13T00:00:00+02:00',
    Data: Object.fromEntries(channels),
  };
};

const serveArchive = (nodes: object, inverter: object) =>
  serveFixedReplies({
    [POWER_FLOW_PATH]: wrapData({ Site: {}, Inverters: { 1: inverter } }),
    [ARCHIVE_PATH]: wrapData(nodes),
  });

const readArchive = async (
  nodes: object,
  inverter = {},
  resolution: LogResolution = 'interval',
) => {
  const { connection } = await connectFakeInverter(
    'fronius',
    serveArchive(nodes, inverter),
  );
  return (await connection.readHistoryPage({ resolution }))!;
};

test.each([
  [11, 14, true],
  [3, 23, true],
  [0, 6, false],
])(
  'a day without records from %i to %i h has isPartial %s',
  async (startHour, endHour, isPartial) => {
    const { days } = await readArchive({
      'inverter/1': createArchiveNode(
        { EnergyReal_WAC_Sum_Produced: 500 },
        startHour,
        endHour,
      ),
    });
    expect(days[1]).toMatchObject({ date: '2026-06-14', isPartial });
  },
);

test.each([
  [10.5, 2, false],
  [10.5, 200, true],
  [21, 2, true],
])(
  'a day whose log starts at %d h with %i Wh has isPartial %s',
  async (startHour, yieldWh, isPartial) => {
    const { days } = await readArchive({
      'inverter/1': createArchiveNode(
        { EnergyReal_WAC_Sum_Produced: yieldWh },
        0,
        startHour,
      ),
    });
    expect(days[1]).toMatchObject({ date: '2026-06-14', isPartial });
  },
);

test('an outage during which the meter is still logged leaves the day complete', async () => {
  const { days } = await readArchive({
    'inverter/1': createArchiveNode(
      { EnergyReal_WAC_Sum_Produced: 500 },
      9,
      18,
    ),
    'meter:77': createArchiveNode({ EnergyReal_WAC_Plus_Absolute: 1000 }),
  });
  expect(days[1]?.isPartial).toBe(false);
});

test('a record before `Start` is read', async () => {
  const { days } = await readArchive({
    'inverter/1': {
      Start: '2026-06-14T00:00:00+02:00',
      Data: { EnergyReal_WAC_Sum_Produced: { Values: { '-7200': 50 } } },
    },
  });
  expect(days).toMatchObject([{ date: '2026-06-13', yieldKwh: 0.05 }]);
});

const SYMO_HYBRID_ARCHIVE = {
  'inverter/1': createArchiveNode({
    EnergyReal_WAC_Sum_Produced: 250,
    Voltage_DC_String_1: 400,
    Current_DC_String_1: 0.5,
    Voltage_DC_String_2: 150,
    Current_DC_String_2: 2,
  }),
};

test.each(['interval', 'day'] as const)(
  "a Symo Hybrid's yield at resolution %s is that of its modules",
  async resolution => {
    const page = await readArchive(
      SYMO_HYBRID_ARCHIVE,
      { SOC: 60 },
      resolution,
    );
    expect(page.yieldKind).toBe('pv');
    expect(page.days[1]?.yieldKwh).toBeCloseTo(4.8);
  },
);

test("a Symo Hybrid's battery is not a string", async () => {
  const { intervals } = await readArchive(SYMO_HYBRID_ARCHIVE, { SOC: 60 });
  expect(intervals[0]?.dcInputs).toMatchObject([{ id: '1:1' }]);
});

test('a Symo Hybrid is recognized while it reports no battery', async () => {
  const { intervals } = await readArchive(SYMO_HYBRID_ARCHIVE, { DT: 99 });
  expect(intervals[0]?.dcInputs).toMatchObject([{ id: '1:1' }]);
});

test("a string that is configured on a Symo Hybrid's battery is removed", async () => {
  const { address } = await connectFakeInverter(
    'fronius',
    serveArchive(SYMO_HYBRID_ARCHIVE, { SOC: 60 }),
  );
  const { store, system } = await startInverterApp({
    make: 'fronius',
    address,
  });
  const { strings } = buildTwoStringSystem().inverter!;
  store.dispatch(
    systemSaved({ ...system, inverter: { ...system.inverter, strings } }),
  );

  await store.dispatch(backfillLog(system.id));

  expect(
    selectSystem(store.getState(), system.id)?.inverter?.strings,
  ).toMatchObject([{ inputId: '1:1' }]);
});
