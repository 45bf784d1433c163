import { expect, test } from 'vitest';

import type { EnergyHour } from '../inverter';
import type { SystemHours } from './flowHours';
import { computeFlowHours } from './flowHours';

const LOGGED_HOUR: EnergyHour = {
  pvKwh: 2,
  gridImportKwh: 0,
  gridExportKwh: 1.5,
  batteryChargeKwh: null,
  batteryDischargeKwh: null,
  socPct: null,
  isEstimated: false,
};

const buildWeather = (clearSkyIndex: number) => ({
  expectedKwh: Array(25).fill(2.5),
  clearSkyIndex: Array(25).fill(clearSkyIndex),
});

const computeHours = ({
  date = '2025-06-15',
  now = '2026-01-01',
  ...system
}: Partial<SystemHours> & { date?: string; now?: string }) =>
  computeFlowHours({
    systemsBySite: [
      [
        {
          isSelected: true,
          hasBattery: false,
          batteryCapacityKwh: null,
          energyHours: Array(25).fill(LOGGED_HOUR),
          weatherHours: buildWeather(0.9),
          ...system,
        },
      ],
    ],
    hasUnmeasuredSystem: false,
    coordinates: { lat: 49.79, lon: 9.93 },
    date,
    nowMs: Date.parse(now),
  });

test('an hour has its mean powers and its expectation', () => {
  expect(computeHours({})[12]).toMatchObject({
    actualW: 2000,
    expectedW: 2500,
    state: { houseW: 500 },
  });
});

test('the day on which summer time starts has no 02:00', () => {
  const clockHours = computeHours({ date: '2025-03-30' }).map(
    hour => hour.clockHour,
  );

  expect(clockHours).toHaveLength(23);
  expect(clockHours.slice(0, 4)).toEqual([0, 1, 3, 4]);
});

test('the day on which summer time ends repeats 02:00', () => {
  const hours = computeHours({ date: '2025-10-26' });

  expect(hours).toHaveLength(25);
  expect(hours.slice(2, 5)).toMatchObject([
    { clockHour: 2, isRepeated: false },
    { clockHour: 2, isRepeated: true },
    { clockHour: 3, isRepeated: false },
  ]);
});

test.each([
  [0.6, 'sunny'],
  [0.59, 'partlyCloudy'],
  [0.34, 'cloudy'],
])('a clear-sky index of %s at noon is %s', (clearSkyIndex, expected) => {
  expect(
    computeHours({ weatherHours: buildWeather(clearSkyIndex) })[12]!.sky
      .condition,
  ).toBe(expected);
});

test('a daylight hour without weather has no sky and no expectation', () => {
  expect(computeHours({ weatherHours: undefined })[12]).toMatchObject({
    expectedW: null,
    sky: { condition: 'pending' },
  });
});

test('night needs no weather', () => {
  expect(computeHours({ weatherHours: undefined })[1]!.sky.condition).toBe(
    'night',
  );
});

test('an hour that has not ended has no values, even if weather was served', () => {
  expect(computeHours({ now: '2025-06-15T12:59+02:00' })[12]).toMatchObject({
    actualW: null,
    expectedW: null,
    sky: { condition: 'pending' },
  });
});

test("a hybrid's log without battery values is not shown as module power", () => {
  expect(computeHours({ hasBattery: true })[22]!.state).toMatchObject({
    houseW: 500,
    linksW: { modulesToInverter: null, inverterToBattery: null },
  });
});
