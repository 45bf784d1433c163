import type { IsoDate } from '../calendar';
import {
  addDays,
  countDaysBetween,
  GERMAN_TIME_ZONE,
  getDayStartMs,
  MS_PER_HOUR,
} from '../calendar';
import type { YieldQuality } from '../yields';
import type { Alert } from './alert';
import { evaluateAlerts } from './evaluateAlerts';
import type {
  AlertInput,
  DayRecord,
  InverterData,
  MonitoredString,
  StringSample,
} from './inputs';
import type { NotificationLog, NotificationStage } from './notifications';
import { planNotifications } from './notifications';

const FIRST_DATE = '2025-05-01';

export const LOCATION = {
  coordinates: { lat: 49.79, lon: 9.95 },
  timeZone: GERMAN_TIME_ZONE,
};

export const getDate = (dayIndex: number): IsoDate =>
  addDays(FIRST_DATE, dayIndex);

export const getTimestampMs = (dayIndex: number, hour: number): number =>
  getDayStartMs(getDate(dayIndex), GERMAN_TIME_ZONE) +
  Math.round(hour * MS_PER_HOUR);

export const listIndexes = (count: number): number[] => [
  ...Array(count).keys(),
];

interface DayOptions {
  isSunny?: boolean;
  expectedKwh?: number;
  quality?: YieldQuality;
  distanceKm?: number;
  isExcused?: boolean;
}

/** By default a sunny day on which a 5 kWp system is expected to give 20 kWh. */
export const createDay = (
  ratio: number,
  {
    isSunny = true,
    expectedKwh = 20,
    quality = 'measured',
    distanceKm = 10,
    isExcused = false,
  }: DayOptions = {},
): DayRecord => ({
  dailyYield: { kwh: ratio * expectedKwh, quality },
  expectation: {
    typicalKwh: 20,
    expectedKwh,
    clippedKwh: 0,
    activeKwp: 5,
    irradiationKwhM2: 5,
    isSunny,
    distanceKm,
  },
  isExcused,
});

export const createDays = (
  ratios: number[],
  options?: DayOptions,
): DayRecord[] => ratios.map(ratio => createDay(ratio, options));

/** A check on the day after `days`. */
export const createYieldInput = (
  days: (DayRecord | undefined)[],
): AlertInput => ({
  ...LOCATION,
  systemId: 'house',
  today: getDate(days.length),
  getDay: date => days[countDaysBetween(FIRST_DATE, date)],
  storedAlerts: [],
});

/** Creates strings of 10 modules with the ids s0, s1 and so on. */
export const createStrings = (roofFaceIds: string[]): MonitoredString[] =>
  roofFaceIds.map((roofFaceId, index) => ({
    id: `s${index}`,
    name: `String ${index}`,
    inputId: `dc${index}`,
    roofFaceId,
    moduleCount: 10,
    nominalVoltageV: 380,
  }));

export const createStringSample = (
  dayIndex: number,
  hour: number,
  powersW: number[],
  voltagesV: number[] = [],
): StringSample => ({
  timestampMs: getTimestampMs(dayIndex, hour),
  inputs: powersW.map((powerW, index) => ({
    inputId: `dc${index}`,
    powerW,
    voltageV: voltagesV[index] ?? null,
  })),
});

/** By default two strings on one face, and 20 kWh on every past day. */
export const createInverterInput = (
  todayIndex: number,
  inverter: Partial<InverterData>,
  days = listIndexes(todayIndex).map(() => createDay(1)),
): AlertInput => ({
  ...createYieldInput(days),
  today: getDate(todayIndex),
  inverter: {
    strings: createStrings(['south', 'south']),
    stringSamples: [],
    batterySamples: [],
    contactAttempts: [],
    getFaceHours: () => undefined,
    ...inverter,
  },
});

/** Runs checks in turn as the app does, and collects what they notify. */
export const runChecks = (
  inputs: AlertInput[],
): { alerts: Alert[]; stages: NotificationStage[] } => {
  const log: NotificationLog = {};
  const stages: NotificationStage[] = [];
  let alerts: Alert[] = [];
  for (const input of inputs) {
    alerts = evaluateAlerts({ ...input, storedAlerts: alerts });
    for (const { id, stage } of planNotifications(alerts, log, input.today)) {
      log[id] = input.today;
      stages.push(stage);
    }
  }
  return { alerts, stages };
};
