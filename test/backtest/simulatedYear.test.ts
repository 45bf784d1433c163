import { describe, expect, it } from 'vitest';

import type { StringSample } from '@sonnensoll/core/alerts';
import { GERMAN_TIME_ZONE, getYearRange } from '@sonnensoll/core/calendar';
import { computeSystemDay } from '@sonnensoll/core/expectation';
import { sumBy } from '@sonnensoll/core/math';

import { createFaceDayLookup } from './comparedDays';
import type { FieldSystem } from './fieldSystem';
import { replayAlerts } from './replayAlerts';
import { listSimulatedStrings, simulateYear } from './simulatedYear';
import { drawSparseSamples, injectFault } from './stringAlerts';

const DRAW_COUNT = 10;

const createSystem = (
  faces: [tiltDeg: number, azimuthDeg: number, kwpShare: number][],
  powerLimitKw?: number,
): FieldSystem => ({
  lat: 49.8,
  lon: 9.95,
  timeZone: GERMAN_TIME_ZONE,
  kwp: sumBy(faces, ([, , kwpShare]) => kwpShare),
  powerLimitKw,
  faces: faces.map(([tiltDeg, azimuthDeg, kwpShare], index) => ({
    id: `face-${index}`,
    tiltDeg,
    azimuthDeg,
    kwpShare,
    detected: false,
  })),
});

const createSimulation = (system: FieldSystem, summerC: number) => {
  const days = simulateYear(system, summerC, 1);
  const kwhByDate = new Map(days.map(day => [day.weather.date, day.yieldKwh]));
  const getFaceDay = createFaceDayLookup(
    system,
    days.map(day => day.weather),
  );

  const listAlertIds = (stringSamples: StringSample[]) =>
    replayAlerts(
      system,
      {
        getDay: date => ({
          dailyYield: { kwh: kwhByDate.get(date) ?? 0, quality: 'measured' },
          expectation: computeSystemDay(system, date, face =>
            getFaceDay(face.id, date),
          ),
          isExcused: false,
        }),
        inverter: {
          strings: listSimulatedStrings(system),
          stringSamples,
          batterySamples: [],
          contactAttempts: [],
          getFaceHours: (faceId, date) =>
            getFaceDay(faceId, date)?.hours?.expectedKwhPerKwp,
        },
      },
      getYearRange(2025),
    ).map(alert => alert.id);

  return { days, listAlertIds };
};

describe.each([
  {
    name: 'east/west roof',
    system: createSystem([
      [40, 90, 4],
      [40, 270, 4.8],
    ]),
    summerC: 24,
  },
  { name: 'north roof', system: createSystem([[30, 0, 4]]), summerC: 24 },
  {
    name: 'north/south roof',
    system: createSystem([
      [35, 0, 4],
      [35, 180, 4],
    ]),
    summerC: 24,
  },
  {
    name: 'roof in a hot summer',
    system: createSystem([[30, 180, 8]]),
    summerC: 40,
  },
  {
    name: '800 W balcony system',
    system: createSystem(Array(5).fill([30, 180, 0.4]), 0.8),
    summerC: 24,
  },
])('a healthy $name', ({ system, summerC }) => {
  const { days, listAlertIds } = createSimulation(system, summerC);

  it('raises nothing in a year of 10-minute readings', () => {
    expect(listAlertIds(days.flatMap(day => day.samples))).toEqual([]);
  });

  it('raises nothing with two random readings a day', () => {
    const samplesByDay = days.map(day => day.samples);
    const alertIds = [...Array(DRAW_COUNT).keys()].flatMap(seed =>
      listAlertIds(drawSparseSamples(samplesByDay, seed)),
    );

    expect(alertIds).toEqual([]);
  });
});

describe('an east/west roof that is read twice a day', () => {
  const system = createSystem([
    [40, 90, 4],
    [40, 270, 4],
  ]);
  const { days, listAlertIds } = createSimulation(system, 24);
  const samples = drawSparseSamples(
    days.slice(120, 150).map(day => day.samples),
    1,
  );

  it.each([
    { type: 'stringFail', powerFactor: 0, voltageFactor: 0 },
    { type: 'stringLow', powerFactor: 0.6, voltageFactor: 1 },
    { type: 'bypass', powerFactor: 0.8, voltageFactor: 0.8 },
  ])('finds a fault of type $type within a month', fault => {
    expect(listAlertIds(injectFault(samples, 'face-0', fault))).toEqual([
      expect.stringContaining(`${fault.type}:face-0`),
    ]);
  });
});
