import { inspect } from 'node:util';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createInverterClient } from '@/api/inverters/client';
import { InverterError } from '@/api/inverters/InverterError';
import { INVERTER_MAKES } from '@/api/inverters/registry';

import { serveFixedReplies } from '../fakes/fakeInverter';
import { connectFakeInverter } from '../fakes/inverterFixture';

const serveKaco = serveFixedReplies({
  '/getdev.cgi': { inv: [{ isn: 'A1' }] },
  '/getdevdata.cgi?device=2': { flg: 1, pac: 500, eto: 1000 },
});

const connectWithWrongPassword = async () => {
  const fixture = await connectFakeInverter(
    'solax',
    () => ({ status: 401, body: '' }),
    'Geheim123',
  );
  const error = await fixture.connection.readSnapshot().catch(error => error);
  return { ...fixture, error };
};

test('concurrent callers share one read, however they spell the address', async () => {
  const { client, connection, address, countRequests } =
    await connectFakeInverter('kaco', serveKaco);
  const secondConnection = client.getConnection({
    make: 'kaco',
    address: `http://${address}/`,
  });
  await Promise.all([
    connection.readSnapshot(),
    secondConnection.readPowerFlow(),
  ]);
  expect(countRequests('/getdev.cgi')).toBe(1);
});

test.each([
  [29_999, 1],
  [30_000, 2],
])(
  'two reads %d ms apart poll a KACO %d times',
  async (delayMs, expectedCount) => {
    const { connection, environment, countRequests } =
      await connectFakeInverter('kaco', serveKaco);
    await connection.readSnapshot();
    await environment.sleep(delayMs);
    await connection.readSnapshot();
    expect(countRequests('/getdev.cgi')).toBe(expectedCount);
  },
);

test('keeps 5 s between the requests to a KACO', async () => {
  const timesMs: number[] = [];
  const { connection, environment } = await connectFakeInverter(
    'kaco',
    request => {
      timesMs.push(environment.now());
      return serveKaco(request);
    },
  );
  await connection.readSnapshot();
  expect(timesMs.map(timeMs => timeMs - timesMs[0]!)).toEqual([
    0, 5000, 10_000,
  ]);
});

test('never sends a wrong password again, even after a restart', async () => {
  const { environment, address, requests } = await connectWithWrongPassword();
  const connection = createInverterClient(environment).getConnection({
    make: 'solax',
    address,
    password: 'Geheim123',
  });
  await expect(connection.readSnapshot()).rejects.toMatchObject({
    reason: 'wrongPassword',
  });
  expect(requests).toHaveLength(1);
});

test('sends a different password after a wrong one', async () => {
  const { client, address, requests } = await connectWithWrongPassword();
  await Promise.allSettled([
    client
      .getConnection({ make: 'solax', address, password: 'other' })
      .readSnapshot(),
  ]);
  expect(requests).toHaveLength(2);
});

test('sends a rejected password again if the owner asks for it', async () => {
  const { connection, requests } = await connectWithWrongPassword();
  await connection.allowPasswordRetry();
  await Promise.allSettled([connection.readSnapshot()]);
  expect(requests).toHaveLength(2);
});

test('keeps the password out of the error, the URL and the stored rejection', async () => {
  const { error, requests, secrets } = await connectWithWrongPassword();
  expect(
    inspect([error, requests[0]!.query, secrets], { depth: null }),
  ).not.toContain('Geheim123');
});

test("deletes a device's secrets", async () => {
  const { connection, secrets } = await connectWithWrongPassword();
  await connection.deleteSecrets();
  expect(secrets.size).toBe(0);
});

test('detects no make on a device that serves a web page for every path', async () => {
  const { client, address } = await connectFakeInverter('sma', () => ({
    body: '<html></html>',
  }));
  expect(await client.detectMake(address)).toBeNull();
});

test('detection fails if nothing answers', async () => {
  const { client, address } = await connectFakeInverter('sma', () => null);
  await expect(client.detectMake(address)).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test.each(INVERTER_MAKES)(
  '%s rejects arbitrary replies with an InverterError',
  async make => {
    let body = '';
    const { connection } = await connectFakeInverter(
      make,
      () => ({ body }),
      'password',
    );
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async text => {
        body = text;
        await expect(connection.readSnapshot()).rejects.toThrow(InverterError);
      }),
      { numRuns: 20 },
    );
  },
);
