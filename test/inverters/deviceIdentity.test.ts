import { expect, onTestFinished, test } from 'vitest';

import type { DeviceHandler } from '@sonnensoll/dev/server/inverters/deviceServer';
import { requireSmaLogin } from '@sonnensoll/dev/server/inverters/protocols/sma';

import type { InverterMake } from '@/api/inverters/registry';
import { readInverter } from '@/tasks/inverter/readInverter';
import { testConnection } from '@/tasks/inverter/testConnection';

import { serveFixedReplies, startFakeInverter } from '../fakes/fakeInverter';
import { startInverterApp } from '../support/inverterApp';

const PASSWORD = 'Geheim123';
const BASIC_CREDENTIALS = btoa(`admin:${PASSWORD}`);
const NOON = '2024-03-01T12:00+01:00';
const AFTERNOON = '2024-03-01T14:00+01:00';
const NEXT_NOON = '2024-03-02T12:00+01:00';

const serveRouterPage: DeviceHandler = () => ({
  status: 401,
  body: '<html>Unauthorized</html>',
});

const serveSma = (deviceId: string, password: string) => {
  const values = { result: { [deviceId]: { '6400_00260100': { val: 9e6 } } } };
  return requireSmaLogin(
    password,
    serveFixedReplies({
      '/dyn/getDashValues.json': values,
      '/dyn/getValues.json': values,
    }),
  );
};

const serveKaco = (serial: string) =>
  serveFixedReplies({
    '/getdev.cgi': { inv: [{ isn: serial }] },
    '/getdevdata.cgi?device=2': { flg: 1, pac: 500, eto: 1000 },
  });

/** `replaceDevice` puts another device at the same address. */
const startApp = async (
  make: InverterMake,
  firstHandler: DeviceHandler,
  password?: string,
) => {
  let handleRequest = firstHandler;
  const { address, requests, close } = await startFakeInverter(request =>
    handleRequest(request),
  );
  onTestFinished(close);
  const app = await startInverterApp({ make, address, password });
  return {
    ...app,
    address,
    requests,
    replaceDevice: (handler: DeviceHandler) => {
      handleRequest = handler;
      requests.length = 0;
    },
    readOnRequest: () =>
      app.store.dispatch(readInverter(app.system.id, { isOwnerRequest: true })),
  };
};

const visitNeighbourSma = async () => {
  const app = await startApp('sma', serveSma('own', PASSWORD), PASSWORD);
  await app.readAt(NOON);
  app.replaceDevice(serveSma('neighbour', 'other'));
  await app.readAt(AFTERNOON);
  return app;
};

const replaceKaco = async () => {
  const app = await startApp('kaco', serveKaco('own'));
  await app.readAt(NOON);
  app.replaceDevice(serveKaco('other'));
  app.clock.setTime(AFTERNOON);
  return app;
};

test.each(['sma', 'solax', 'hoymiles', 'kostal'] as const)(
  'a router at the address of a %s gets no login, even on request',
  async make => {
    const app = await startApp(make, serveRouterPage, PASSWORD);

    await app.readAt(NOON);
    await app.readOnRequest();

    expect(app.getInverterState().status).toBe('otherDevice');
    expect(JSON.stringify(app.requests)).not.toMatch(
      new RegExp(`${PASSWORD}|${BASIC_CREDENTIALS}|auth/start`),
    );
  },
);

test("a neighbour's SMA does not get the password", async () => {
  const app = await visitNeighbourSma();

  expect(app.requests.map(({ path }) => path)).toEqual([
    '/dyn/getDashValues.json',
  ]);
});

test("the sync continues at home after a neighbour's SMA has answered", async () => {
  const app = await visitNeighbourSma();
  app.replaceDevice(serveSma('own', PASSWORD));

  await app.readAt(NEXT_NOON);

  expect(app.getInverterState().status).toBe('connected');
});

test('the identity check keeps to the polling limit', async () => {
  const app = await startApp('sma', serveSma('own', PASSWORD), PASSWORD);
  await app.readAt(NOON);
  const expectedCount = app.requests.length;

  await app.readAt(NOON);

  expect(app.requests).toHaveLength(expectedCount);
});

test('a locked OpenDTU is recognized by its start page', async () => {
  const app = await startApp(
    'hoymiles',
    ({ path }) =>
      path === '/'
        ? { body: '<title>OpenDTU</title>' }
        : { status: 401, body: '' },
    PASSWORD,
  );

  await app.readAt(NOON);

  expect(app.requests.at(-1)?.headers.authorization).toContain(
    BASIC_CREDENTIALS,
  );
});

test('a dongle that drops requests without a password syncs after a connection test', async () => {
  const body = { type: 4, Data: new Array(20).fill(1) };
  const app = await startApp(
    'solax',
    request => (request.body.includes(PASSWORD) ? { body } : null),
    PASSWORD,
  );
  await app.store.dispatch(
    testConnection({
      make: 'solax',
      address: app.address,
      password: PASSWORD,
      passwordOwnerId: null,
    }),
  );

  await app.readAt(AFTERNOON);

  expect(app.getInverterState().status).toBe('connected');
});

test('the reading of an unknown inverter is not stored', async () => {
  const app = await replaceKaco();

  await app.readAt(AFTERNOON);

  expect(app.getInverterState()).toMatchObject({
    status: 'otherDevice',
    snapshot: { timestampMs: Date.parse(NOON) },
  });
});

test('a request of the owner first reports an unknown inverter', async () => {
  const app = await replaceKaco();

  await app.readOnRequest();

  expect(app.getInverterState().status).toBe('otherDevice');
});

test('a replacement inverter syncs once the owner has confirmed it', async () => {
  const app = await replaceKaco();
  await app.readAt(AFTERNOON);
  await app.readOnRequest();

  await app.readAt(NEXT_NOON);

  expect(app.getInverterState().status).toBe('connected');
});
