import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { listDates } from '@sonnensoll/core/calendar';
import { createEnergyHour } from '@sonnensoll/core/inverter';
import type { PvSystem } from '@sonnensoll/core/system';

import { getFlowDay } from '@/selectors/flowDay';
import { selectFlowScope } from '@/selectors/flowScope';
import { inverterStateChanged } from '@/slices/inverters';
import { systemSaved, systemSelected } from '@/slices/systems';
import { inverterHourSeries } from '@/storage/series/inverterHours';
import { backfillLog } from '@/tasks/inverter/backfillLog';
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

const getScope = ({ store, series }: InverterApp) =>
  selectFlowScope(store.getState(), series.getSnapshot())!;

const getDay = (app: InverterApp) =>
  getFlowDay(
    app.series.getSnapshot(),
    getScope(app),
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

/** Stores four days up to `DATE` on which only the purchase is above 0. */
const writeImport = (app: InverterApp, systemId: string, hourKwh: number) => {
  const hour = createEnergyHour(
    channel => (channel === 'gridImportKwh' ? hourKwh : 0),
    false,
  );
  app.series.write(
    inverterHourSeries,
    systemId,
    listDates({ from: '2024-02-27', to: DATE }).map(date => [
      date,
      Array(24).fill(hour),
    ]),
  );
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

test('a system without self-use does not feed the house', async () => {
  const app = await startHouseAndGarage({ selfUseShare: 0 });

  expect(getScope(app).omittedSystems).toMatchObject([{ id: 'garage' }]);
});

test.each([
  { garageImportKwh: 0.5, expectedPurchaseKwh: 12 },
  { garageImportKwh: 1, expectedPurchaseKwh: 36 },
])(
  'meters at one location with 0.5 and $garageImportKwh kWh an hour give $expectedPurchaseKwh kWh a day',
  async ({ garageImportKwh, expectedPurchaseKwh }) => {
    const app = await startHouseAndGarage();
    app.store.dispatch(
      inverterStateChanged({
        systemId: 'garage',
        equipment: { hasMeter: true, hasBattery: false, meterId: 'second' },
      }),
    );
    writeImport(app, 'house', 0.5);
    writeImport(app, 'garage', garageImportKwh);

    expect(getDay(app).totals?.purchaseKwh).toBe(expectedPurchaseKwh);
  },
);

test('an unselected system with manual entry makes the house load unknown in daylight', async () => {
  const app = await startHouseAndGarage({ source: 'manual' });
  app.store.dispatch(systemSelected('house'));
  writeImport(app, 'house', 0.5);
  const { hours } = getDay(app);

  expect([hours[0]!.state.houseW, hours[12]!.state.houseW]).toEqual([
    500,
    null,
  ]);
});

test('a distant system with manual entry leaves the totals exact', async () => {
  const app = await startHouseAndGarage({ source: 'manual', lat: 53 });

  expect(getDay(app).hasUnmeasuredSystem).toBe(false);
});

test("a Plenticore's feed-in is replayed while its battery discharges", async () => {
  const app = await startSimulatedApp('kostal');
  app.simulators.setFaults('kostal', [
    { type: 'batteryToGrid', from: `${DATE}T12:00:00+01:00` },
  ]);
  await app.readAt(`${DATE}T14:00+01:00`);
  app.store.dispatch(
    inverterStateChanged({
      systemId: 'house',
      logPlannedAtMs: Date.parse(DATE),
    }),
  );
  await app.store.dispatch(backfillLog('house'));

  expect(getDay(app).hours[12]!.state.gridExportW).toBeGreaterThan(0);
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
  const scope = getScope(app);
  await app.readAt(`${DATE}T12:00+01:00`);

  expect(getScope(app)).toBe(scope);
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
