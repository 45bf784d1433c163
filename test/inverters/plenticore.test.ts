import { expect, test, vi } from 'vitest';

import type { DeviceHandler } from '@sonnensoll/dev/server/inverters/deviceServer';
import { NOT_FOUND } from '@sonnensoll/dev/server/inverters/deviceServer';
import { answerProcessData } from '@sonnensoll/dev/server/inverters/protocols/plenticore';
import { requirePlenticoreLogin } from '@sonnensoll/dev/server/inverters/protocols/plenticoreLogin';

import { serveFixedReplies } from '../fakes/fakeInverter';
import { connectFakeInverter } from '../fakes/inverterFixture';

const PASSWORD = 'Süddach 1';
const NOON_SECONDS = Date.parse('2026-06-14T12:00+02:00') / 1000;

const NIGHT_MODULES = {
  'devices:local': { Home_P: 400, Grid_P: 10, Dc_P: 410 },
  'devices:local:ac': { P: 390 },
  'devices:local:pv1': { P: -0.4, U: 2 },
  'devices:local:pv3': { P: 410, U: 310 },
  'devices:local:battery': { P: 410, SoC: 55 },
  'scb:statistic:EnergyFlow': {
    'Statistic:Yield:Total': 900_000,
    'Statistic:EnergyPv1:Total': 1_000_000,
  },
};

const serveModules =
  (modules: Record<string, Record<string, number>>): DeviceHandler =>
  request =>
    request.path === '/api/v1/processdata'
      ? answerProcessData(modules, request)
      : NOT_FOUND;

const connectPlenticore = (
  handler = serveModules(NIGHT_MODULES),
  password = PASSWORD,
) =>
  connectFakeInverter(
    'kostal',
    requirePlenticoreLogin(PASSWORD, handler),
    password,
  );

const readLog = async (lines: string[]) => {
  const { connection } = await connectPlenticore(
    serveFixedReplies({ '/api/v1/logdata/download': lines.join('\r\n') }),
  );
  return (await connection.readHistoryPage({ resolution: 'interval' }))!;
};

test('a yield that keeps rising after sunset with a battery is replaced by the PV counter', async () => {
  const { connection } = await connectPlenticore();
  const { yieldCounters } = await connection.readSnapshot();
  expect(yieldCounters).toMatchObject([{ kind: 'pv', lifetimeKwh: 1000 }]);
});

test('a battery on input 3 is not PV', async () => {
  const { connection } = await connectPlenticore();
  expect(await connection.readSnapshot()).toMatchObject({
    pvW: 0,
    batteryW: 410,
    dcInputs: [{ id: '1:1' }],
  });
});

test('the zeros of a device without meter or battery are unknown', async () => {
  const { connection } = await connectPlenticore(
    serveModules({
      ...NIGHT_MODULES,
      'devices:local': { Home_P: 0, Grid_P: 0 },
      'devices:local:battery': { P: 0, SoC: 0 },
    }),
  );
  expect(await connection.readSnapshot()).toMatchObject({
    gridW: null,
    houseW: null,
    batteryW: null,
    socPct: null,
  });
});

test('502 and then 401 after a power cut are overcome by a new login', async () => {
  const failureStatuses = [502, 401];
  const { connection } = await connectPlenticore(request => {
    const status = failureStatuses.shift();
    return status ? { status, body: '' } : serveModules(NIGHT_MODULES)(request);
  });
  await expect(connection.readSnapshot()).rejects.toMatchObject({
    reason: 'busy',
  });
  expect(await connection.readSnapshot()).toMatchObject({ acW: 390 });
});

test('a request that gets 500 on a G2 loses only the failing module', async () => {
  const { connection } = await connectPlenticore(request =>
    request.body.includes('devices:local:pv1')
      ? { status: 500, body: '' }
      : serveModules(NIGHT_MODULES)(request),
  );
  expect(await connection.readSnapshot()).toMatchObject({
    pvW: null,
    acW: 390,
    socPct: 55,
  });
});

test('reports a wrong password', async () => {
  const { connection } = await connectPlenticore(undefined, 'wrong');
  await expect(connection.readSnapshot()).rejects.toMatchObject({
    reason: 'wrongPassword',
  });
});

test('reports a missing password', async () => {
  const { connection } = await connectPlenticore(undefined, '');
  await expect(connection.readSnapshot()).rejects.toMatchObject({
    reason: 'passwordRequired',
  });
});

test('reports a locked account', async () => {
  const { connection } = await connectFakeInverter(
    'kostal',
    () => ({ status: 403, body: {} }),
    PASSWORD,
  );
  await expect(connection.readSnapshot()).rejects.toMatchObject({
    reason: 'locked',
  });
});

test('derives the key once for two logins', async () => {
  const { connection, environment } = await connectPlenticore();
  const setItem = vi.spyOn(environment.secretStore, 'setItem');
  await connection.readSnapshot();
  await environment.sleep(60_000);
  await connection.readSnapshot();
  expect(setItem).toHaveBeenCalledOnce();
});

test('logs out after a read', async () => {
  const { connection, requests } = await connectPlenticore();
  await connection.readSnapshot();
  expect(requests.at(-1)?.path).toBe('/api/v1/auth/logout');
});

test("log times since commissioning are anchored at the header's time", async () => {
  const { intervals } = await readLog([
    'akt. Zeit:\t 90000',
    'Zeit\tAC1 P',
    ' 86400\t1200',
  ]);
  expect(intervals).toMatchObject([{ endMs: Date.parse('2026-06-15T09:00Z') }]);
});

test('an event row does not shorten the next log interval', async () => {
  const { days } = await readLog([
    'Zeit\tAC1 P\tEreignis',
    `${NOON_SECONDS}\t1200\t`,
    `${NOON_SECONDS + 200}\t\t5014`,
    `${NOON_SECONDS + 300}\t1200\t`,
  ]);
  expect(days[0]?.yieldKwh).toBeCloseTo(0.2);
});

test('a day with a daylight gap in the log is partial', async () => {
  const { days } = await readLog([
    'Zeit\tDC1 P\tAC1 P',
    ...[-86_400, 0, 7200].map(offset => `${NOON_SECONDS + offset}\t1250\t1200`),
  ]);
  expect(days[1]).toMatchObject({ date: '2026-06-14', isPartial: true });
});
