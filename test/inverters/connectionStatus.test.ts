import { expect, onTestFinished, test, vi } from 'vitest';

import { BackendError } from '@/api/backend/BackendError';
import { getInverterAlertData } from '@/selectors/inverterAlertData';
import { getPasswordKey } from '@/tasks/inverter/access';
import { readInverter } from '@/tasks/inverter/readInverter';
import { refreshAll } from '@/tasks/refreshAll';
import { deleteSystem } from '@/tasks/systems';
import { listLogLines } from '@/utils/logger';

import { startFakeInverter } from '../fakes/fakeInverter';
import { startInverterApp, startSimulatedApp } from '../support/inverterApp';

const NOON = '2024-03-01T12:00+01:00';
const NEXT_NOON = '2024-03-02T12:00+01:00';
const HOTEL_WIFI = { ssid: 'Hotel', subnet: '127.0.0.0' };
const CLOSED_TARGET = { make: 'kaco', address: '127.0.0.1:1' } as const;

test.each([
  ['12:00', 'unreachable'],
  ['23:00', 'asleep'],
])('an inverter without an answer at %s is %s', async (time, expected) => {
  const app = await startInverterApp(CLOSED_TARGET);

  await app.readAt(`2024-03-01T${time}+01:00`);

  expect(app.getInverterState().status).toBe(expected);
});

test('a denied local network is told apart from an unreachable inverter', async () => {
  const app = await startInverterApp(CLOSED_TARGET);
  app.services.homeNetwork.checkAccess = () => Promise.resolve('denied');

  await app.readAt(NOON);

  expect(app.getInverterState().status).toBe('localNetworkDenied');
});

test('an inverter without a lifetime counter is reported', async () => {
  const app = await startSimulatedApp('fronius-gen24');
  app.simulators.setFaults('fronius-gen24', [{ type: 'counterZero' }]);

  await app.readAt(NOON);

  expect(app.getInverterState().status).toBe('noCounter');
});

test.each([
  [{ ssid: 'Home', subnet: '127.0.0.0' }, 'home', 'unreachable'],
  [{ ssid: null, subnet: '127.0.0.0' }, 'homeSubnet', 'unreachable'],
  [HOTEL_WIFI, 'other', 'away'],
  [null, 'other', 'away'],
])(
  'a vanished web server on %j is a failed attempt on network %s',
  async (wifi, network, status) => {
    const app = await startSimulatedApp('fronius-gen24');
    await app.readAt(NOON);
    app.simulators.setFaults('fronius-gen24', [{ type: 'offline' }]);
    app.services.homeNetwork.getWifi = () => Promise.resolve(wifi);

    await app.readAt(NEXT_NOON);

    expect(app.getInverterState().status).toBe(status);
    expect(
      getInverterAlertData(app.series.getSnapshot(), app.system)
        ?.contactAttempts,
    ).toEqual([
      { timestampMs: Date.parse(NOON), isSuccess: true, network: 'home' },
      { timestampMs: Date.parse(NEXT_NOON), isSuccess: false, network },
    ]);
  },
);

test.each([
  [false, 'away'],
  [true, 'connected'],
])(
  'a login on a foreign Wi-Fi with isOwnerRequest %s ends as %s',
  async (isOwnerRequest, expectedStatus) => {
    const app = await startSimulatedApp('solax');
    await app.readAt(NOON);
    app.services.homeNetwork.getWifi = () => Promise.resolve(HOTEL_WIFI);
    app.clock.setTime(NEXT_NOON);

    await app.store.dispatch(readInverter(app.system.id, { isOwnerRequest }));

    expect(app.getInverterState().status).toBe(expectedStatus);
  },
);

test('the sync sends a refused password only once', async () => {
  const dongle = await startFakeInverter(() => ({ status: 401, body: '' }));
  onTestFinished(dongle.close);
  const app = await startInverterApp({
    ...dongle,
    make: 'solax',
    password: 'wrong',
  });

  await app.readAt(NOON);
  await app.readAt(NEXT_NOON);

  expect(
    dongle.requests.filter(({ body }) => body.includes('wrong')),
  ).toHaveLength(1);
  expect(app.getInverterState().status).toBe('wrongPassword');
});

test('the password is in neither the store nor the log', async () => {
  const app = await startSimulatedApp('sma');
  await app.readAt(NOON);
  app.simulators.setFaults('sma', [{ type: 'offline' }]);
  await app.readAt(NEXT_NOON);
  const password = await app.services.keystore.getItem(
    getPasswordKey(app.system.id),
  );

  expect(password).toBe('Sonne-2024');
  expect(
    [...app.keyValueStore.entries.values(), ...listLogLines()].join(),
  ).not.toContain(password);
});

test('a restored system asks for its password', async () => {
  const app = await startSimulatedApp('sma');
  await app.services.keystore.deleteItem(getPasswordKey(app.system.id));

  await app.readAt(NOON);

  expect(app.getInverterState().status).toBe('passwordRequired');
});

test('deleting a system deletes its password, derived key and device identity', async () => {
  const app = await startSimulatedApp('kostal');
  const { keystore } = app.services;
  const setItem = vi.spyOn(keystore, 'setItem');
  await app.readAt(NOON);
  const keys = [
    getPasswordKey(app.system.id),
    ...setItem.mock.calls.map(([key]) => key),
  ];

  await app.store.dispatch(deleteSystem(app.system.id));

  expect(await Promise.all(keys.map(keystore.getItem))).toEqual([
    null,
    null,
    null,
  ]);
});

test('an unreachable backend does not stop the inverter reading', async () => {
  const app = await startSimulatedApp('kaco');
  app.services.backend.expectation.getDays = () =>
    Promise.reject(new BackendError('unreachable'));

  await app.store.dispatch(refreshAll());

  expect(app.getInverterState().status).toBe('connected');
});

test('a background run tries the inverter first, then the backend', async () => {
  const app = await startInverterApp(CLOSED_TARGET);
  const statusesAtRequest: string[] = [];
  app.services.isInForeground = () => false;
  app.services.backend.expectation.getDays = () => {
    statusesAtRequest.push(app.getInverterState().status);
    return Promise.resolve({ days: [] });
  };

  await app.store.dispatch(refreshAll());

  expect(statusesAtRequest).toEqual(['unreachable']);
});
