import { expect, test, vi } from 'vitest';

import type { FaultType } from '@sonnensoll/dev/server/inverters/faults';

import { entitlementReceived } from '@/slices/entitlement';
import { checkAlerts } from '@/tasks/alerts/checkAlerts';

import { startSimulatedApp } from '../support/inverterApp';

const FAULT_START = '2026-06-15T12:05:00+02:00';

/** Reads and checks once before the fault starts, and then at each of `times`. */
const listPostedTitles = async (type: FaultType, times: string[]) => {
  const { store, services, simulators, readAt } =
    await startSimulatedApp('fronius-gen24');
  const postNotification = vi.spyOn(services.notifier, 'postNotification');
  store.dispatch(
    entitlementReceived({
      tier: 'premium',
      trial: false,
      expiresAt: '2030-01-01T00:00:00.000Z',
    }),
  );
  simulators.setFaults('fronius-gen24', [{ type, from: FAULT_START }]);
  for (const time of ['15T12:00', ...times]) {
    await readAt(`2026-06-${time}+02:00`);
    await store.dispatch(checkAlerts());
  }
  return postNotification.mock.calls.map(([{ title }]) => title);
};

test('an inverter that stays silent for days is notified once', async () => {
  expect(
    await listPostedTitles('offline', [
      '16T12:00',
      '17T12:00',
      '18T12:00',
      '19T12:00',
    ]),
  ).toEqual(['House: No contact with the inverter']);
});

test('an outage is found from one counter reading a day', async () => {
  expect(
    await listPostedTitles('outage', [
      '16T12:00',
      '17T12:00',
      '18T12:00',
      '19T12:00',
      '20T12:00',
      '21T12:00',
    ]),
  ).toEqual(['House: Yield clearly too low']);
});

test('a battery that feeds the grid for 20 minutes is notified once', async () => {
  expect(
    await listPostedTitles('batteryToGrid', [
      '15T12:10',
      '15T12:15',
      '15T12:20',
      '15T12:25',
      '15T12:30',
    ]),
  ).toEqual(['House: Battery discharges into the grid']);
});
