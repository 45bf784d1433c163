import { afterEach, expect, test, vi } from 'vitest';

import {
  buildTwoStringSystem,
  getNoonMs,
  startAlertApp,
} from '@sonnensoll/test/support/alertApp';

import { handleWakeUp } from './handleWakeUp';

const BACKGROUND_BUDGET_MS = 25_000;

const createPendingPromise = () => new Promise<never>(() => undefined);

const startAppWithStalledInverter = async () => {
  const app = await startAlertApp({ system: buildTwoStringSystem() });
  app.services.billing = {
    getEntitlement: () =>
      Promise.resolve({
        tier: 'plus',
        trial: false,
        expiresAt: '2030-01-01T00:00:00.000Z',
      }),
    getOffers: vi.fn(),
    purchase: vi.fn(),
    restore: vi.fn(),
  };
  app.services.isInForeground = () => false;
  app.services.homeNetwork.getWifi = createPendingPromise;
  return app;
};

afterEach(() => {
  vi.useRealTimers();
});

test('a wake-up notifies in time although inverter and backend stall', async () => {
  const app = await startAppWithStalledInverter();
  app.storeRatios(0, [1, 1, 1]);
  await app.checkOnDay(3);
  app.storeRatios(0, [0.5, 0.5, 0.5]);
  app.services.backend.expectation.getDays = createPendingPromise;
  vi.useFakeTimers();

  void handleWakeUp(app.services);
  await vi.advanceTimersByTimeAsync(BACKGROUND_BUDGET_MS);

  expect(app.listTitles()).toEqual(['House: Yield clearly too low']);
});

test('a stalled inverter does not delay the weather request', async () => {
  const app = await startAppWithStalledInverter();
  app.services.clock.now = () => getNoonMs(3);
  const getDays = vi.spyOn(app.services.backend.expectation, 'getDays');
  vi.useFakeTimers();

  void handleWakeUp(app.services);
  await vi.advanceTimersByTimeAsync(0);

  expect(getDays).toHaveBeenCalled();
});
