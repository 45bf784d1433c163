import { expect, test } from 'vitest';

import type { DeviceHandler } from '@sonnensoll/dev/server/inverters/deviceServer';
import { requireSmaLogin } from '@sonnensoll/dev/server/inverters/protocols/sma';

import { serveFixedReplies } from '../fakes/fakeInverter';
import { connectFakeInverter } from '../fakes/inverterFixture';

const PASSWORD = 'secret';
const MIDNIGHT_SECONDS = Date.parse('2026-06-01T00:00+02:00') / 1000;

const connectSma = (handler: DeviceHandler) =>
  connectFakeInverter('sma', requireSmaLogin(PASSWORD, handler), PASSWORD);

const serveValues = (values: object) =>
  serveFixedReplies({ '/dyn/getValues.json': { result: { device: values } } });

test.each([
  ['all sessions used up', { err: 503 }, 'sessionsFull'],
  [
    'a null session id from a Tripower with an untrusted certificate',
    { result: { sid: null } },
    'wrongPassword',
  ],
  ['a wrong password', { err: 401 }, 'wrongPassword'],
  ['a device that needs HTTPS', { err: 404 }, 'httpsRequired'],
])('reports %s after one login attempt', async (_, body, reason) => {
  const { connection, requests } = await connectFakeInverter(
    'sma',
    () => ({ body }),
    PASSWORD,
  );
  await expect(connection.readSnapshot()).rejects.toMatchObject({ reason });
  expect(requests).toHaveLength(1);
});

test.each([
  ['succeeds', { body: { result: { device: {} } } }],
  ['gets an error code', { body: { err: 401 } }],
  ['gets invalid JSON', { body: '{' }],
  ['loses the connection', null],
])('logs out of every session when the read %s', async (_, reply) => {
  const { connection, countRequests } = await connectSma(() => reply);
  await Promise.allSettled([connection.readSnapshot()]);
  expect(countRequests('login.json')).toBeGreaterThan(0);
  expect(countRequests('logout.json')).toBe(countRequests('login.json'));
});

test('logs in once more if the device drops the session', async () => {
  const { connection, countRequests } = await connectSma(() => ({
    body: { err: 401 },
  }));
  await expect(connection.readSnapshot()).rejects.toMatchObject({
    reason: 'busy',
  });
  expect(countRequests('login.json')).toBe(2);
});

test('a total of 0 around the weekly restart is no reading', async () => {
  const { connection } = await connectSma(
    serveValues({ '6400_00260100': { val: 0 } }),
  );
  const { yieldCounters } = await connection.readSnapshot();
  expect(yieldCounters).toMatchObject([{ lifetimeKwh: null }]);
});

test('a total of 0 in the log does not put the lifetime yield into one day', async () => {
  const points = [900_000, 0, 940_000, 960_000].map((v, index) => ({
    t: MIDNIGHT_SECONDS + index * 86_400,
    v,
  }));
  const { connection } = await connectSma(
    serveFixedReplies({
      '/dyn/getLogger.json': { result: { device: points } },
    }),
  );
  const page = await connection.readHistoryPage({ resolution: 'day' });
  expect(page?.days).toMatchObject([{ date: '2026-06-03', yieldKwh: 20 }]);
});

test('a hybrid with mixed class keys and a PV counter above the AC one yields the PV counter', async () => {
  const { connection } = await connectSma(
    serveValues({
      '6400_00260100': { 9: [{ val: 800_000 }] },
      '6400_0046C300': { 1: [{ val: 900_000 }] },
      '6100_00295A00': { 9: [{ val: 40 }] },
    }),
  );
  const { yieldCounters } = await connection.readSnapshot();
  expect(yieldCounters).toMatchObject([{ kind: 'pv', lifetimeKwh: 900 }]);
});

test('reads strings from a plain list', async () => {
  const { connection } = await connectSma(
    serveValues({
      '6380_40251E00': [{ str: 1, val: 700 }],
      '6380_40451F00': [{ str: 1, val: 31_050 }],
    }),
  );
  const { dcInputs } = await connection.readSnapshot();
  expect(dcInputs).toMatchObject([{ powerW: 700, voltageV: 310.5 }]);
});
