import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import type { PvSystem } from '@sonnensoll/core/system';

import { getFlowDay } from '@/selectors/flowDay';
import { selectFlowScope } from '@/selectors/flowScope';
import { systemSaved, systemSelected } from '@/slices/systems';
import { inverterHourSeries } from '@/storage/series/inverterHours';
import { pollPowerFlow } from '@/tasks/inverter/pollPowerFlow';

import type { InverterApp } from '../support/inverterApp';
import { startSimulatedApp } from '../support/inverterApp';

const DATE = '2024-03-01';
const WAIT_OPTIONS = { timeout: 20_000 };

const startConnectedApp = async (simulatorId: string) => {
  const app = await startSimulatedApp(simulatorId);
  await app.readAt(`${DATE}T10:00+01:00`);
  return app;
};

const getDay = ({ store, series }: InverterApp) =>
  getFlowDay(
    series.getSnapshot(),
    selectFlowScope(store.getState())!,
    DATE,
    Date.parse('2024-03-05'),
  );

const startPolling = ({ store, system }: InverterApp) => {
  const onChange = vi.fn();
  onTestFinished(store.dispatch(pollPowerFlow(system, onChange)));
  return onChange;
};

/** The house yields 3 kW and meters 4 kW of export. The garage yields 2 kW and has no meter. */
const startHouseAndGarage = async (garage: Partial<PvSystem> = {}) => {
  const app = await startConnectedApp('fronius-symo');
  const writeHours = (
    systemId: string,
    pvKwh: number,
    gridExportKwh: number | null,
  ) =>
    app.series.write(inverterHourSeries, systemId, [
      [
        DATE,
        Array(24).fill({
          pvKwh,
          gridExportKwh,
          gridImportKwh: gridExportKwh === null ? null : 0,
          batteryChargeKwh: null,
          batteryDischargeKwh: null,
          socPct: null,
          isEstimated: false,
        }),
      ],
    ]);
  app.store.dispatch(
    systemSaved({
      ...app.system,
      id: 'garage',
      inverter: { ...app.system.inverter, make: 'sma' },
      ...garage,
    }),
  );
  app.store.dispatch(systemSelected(null));
  writeHours('house', 3, 4);
  writeHours('garage', 2, null);
  return app;
};

afterEach(() => {
  vi.useRealTimers();
});

test("a garage's yield without a meter raises the house load", async () => {
  const app = await startHouseAndGarage();

  expect(getDay(app).hours[12]).toMatchObject({
    actualW: 5000,
    state: { houseW: 1000, gridExportW: 4000 },
  });
});

test('one selected system shows its own yield and the whole house load', async () => {
  const app = await startHouseAndGarage();
  app.store.dispatch(systemSelected('house'));

  expect(getDay(app).hours[12]).toMatchObject({
    actualW: 3000,
    state: { houseW: 1000 },
  });
});

test('a system is left out before its start date', async () => {
  const app = await startHouseAndGarage({ startDate: '2024-03-02' });

  expect(getDay(app).hours[12]!.actualW).toBe(3000);
});

test('without a log, only the hours between two readings are known, as estimates', async () => {
  const app = await startConnectedApp('fronius-gen24');
  await app.readAt(`${DATE}T12:00+01:00`);

  expect(
    getDay(app).hours.filter(hour => hour.state.houseW !== null),
  ).toMatchObject([
    { clockHour: 10, isEstimated: true },
    { clockHour: 11, isEstimated: true },
  ]);
});

test('a new reading keeps the scope, so that polling does not restart', async () => {
  const app = await startConnectedApp('fronius-gen24');
  const scope = selectFlowScope(app.store.getState());
  await app.readAt(`${DATE}T12:00+01:00`);

  expect(selectFlowScope(app.store.getState())).toBe(scope);
});

test('a failed poll updates the connection status', async () => {
  const app = await startConnectedApp('fronius-gen24');
  app.simulators.setFaults('fronius-gen24', [
    { type: 'offline', from: `${DATE}T00:00:00Z` },
  ]);
  app.clock.setTime(`${DATE}T10:01+01:00`);

  startPolling(app);

  await expect
    .poll(() => app.getInverterState().status, WAIT_OPTIONS)
    .toBe('unreachable');
});

test('an inverter with a password is not polled on another Wi-Fi', async () => {
  const app = await startConnectedApp('kostal');
  app.services.homeNetwork.getWifi = () =>
    Promise.resolve({ ssid: 'Cafe', subnet: null });

  const onChange = startPolling(app);

  await expect
    .poll(() => onChange.mock.calls, WAIT_OPTIONS)
    .toEqual([[undefined]]);
});

test('a reading expires while the next one is overdue', async () => {
  const app = await startConnectedApp('kostal');
  vi.useFakeTimers();
  const onChange = startPolling(app);
  await vi.advanceTimersByTimeAsync(0);
  app.services.homeNetwork.getWifi = () => new Promise(() => undefined);

  await vi.advanceTimersByTimeAsync(16_000);

  expect(onChange.mock.calls).toMatchObject([
    [{ pvW: expect.any(Number) }],
    [undefined],
  ]);
});
