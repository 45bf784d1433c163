import { expect, test } from 'vitest';

import { connectFakeInverter } from '../fakes/inverterFixture';

const createInverter = ({
  serial = 'A',
  reachable = true,
  powerW = 300,
  dayWh = 900,
  totalKwh = 500,
}) => ({
  serial,
  reachable,
  AC: { 0: { Power: { v: powerW } } },
  DC: { 0: { Power: { v: powerW }, YieldTotal: { v: totalKwh } } },
  INV: { 0: { YieldDay: { v: dayWh }, YieldTotal: { v: totalKwh } } },
});

const readOpenDtu = async (...inverters: object[]) => {
  const { connection } = await connectFakeInverter('hoymiles', () => ({
    body: { inverters: inverters.map(createInverter) },
  }));
  return connection.readSnapshot();
};

test("a restart at dusk that wipes the day's yield changes nothing", async () => {
  expect(await readOpenDtu({ dayWh: 0 })).toEqual(
    await readOpenDtu({ dayWh: 2400 }),
  );
});

test('a battery-fed day counter that does not clear at midnight is ignored', async () => {
  const { yieldCounters } = await readOpenDtu({ dayWh: 48_000, totalKwh: 502 });
  expect(yieldCounters).toMatchObject([{ lifetimeKwh: 502 }]);
});

test('a lifetime total of 0 after a restart at night is no reading', async () => {
  const { yieldCounters } = await readOpenDtu(
    { serial: 'A', reachable: false, totalKwh: 0 },
    { serial: 'B' },
  );
  expect(yieldCounters).toMatchObject([
    { deviceId: 'A', lifetimeKwh: null },
    { deviceId: 'B', lifetimeKwh: 500 },
  ]);
});

test('the repeated power of an unreachable inverter is not counted', async () => {
  const snapshot = await readOpenDtu(
    { serial: 'A', reachable: false },
    { serial: 'B', powerW: 200 },
  );
  expect(snapshot).toMatchObject({
    acW: 200,
    dcInputs: [{ powerW: null }, { powerW: 200 }],
  });
});

test('sends the password as Basic authentication for admin', async () => {
  const { connection, requests } = await connectFakeInverter(
    'hoymiles',
    () => ({ body: { inverters: [createInverter({})] } }),
    'secret',
  );
  await connection.readSnapshot();
  expect(requests[0]?.headers.authorization).toBe(
    `Basic ${btoa('admin:secret')}`,
  );
});
