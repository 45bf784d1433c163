import { getDayStartMs, getLocalDate } from '../calendar';
import type { Coordinates } from '../location';
import type { Alert } from './alert';
import type { MonitoredString, StringSample } from './inputs';
import { measureStringVoltage } from './rules/bypass';
import { classifyReading } from './rules/stringFail';
import { measureStringPower } from './rules/stringLow';
import type { StringComparison } from './rules/stringReadings';
import {
  getPowerW,
  isAtZero,
  listComparisons,
  toStringDay,
} from './rules/stringReadings';

/**
 * - `failed`, `bypassed`, `low`: the string has an open alert of that type.
 * - `checking`: this reading alone is suspicious. Read again soon.
 * - `idle`: no power, and too little light to tell why.
 * - `unknown`: the reading does not include the string's input.
 */
export type StringStatus =
  'failed' | 'bypassed' | 'low' | 'checking' | 'normal' | 'idle' | 'unknown';

export interface StringStatusInput {
  strings: readonly MonitoredString[];
  /** The latest reading. */
  sample: StringSample;
  /** The system's alerts. */
  alerts: readonly Alert[];
  coordinates: Coordinates;
  timeZone: string;
}

/** In order of precedence. */
const ALERT_STATUSES = [
  { type: 'stringFail', status: 'failed' },
  { type: 'bypass', status: 'bypassed' },
  { type: 'stringLow', status: 'low' },
] as const;

const getReadingStatus = (
  comparison: StringComparison,
  coordinates: Coordinates,
): StringStatus => {
  const reading = classifyReading(comparison, 0, coordinates);
  if (reading === 'inconclusive') {
    return isAtZero(getPowerW(comparison.own, 0)) ? 'idle' : 'unknown';
  }
  const isSuspicious =
    reading !== 'producing' ||
    measureStringPower(comparison)?.state === 'faulty' ||
    measureStringVoltage(comparison)?.state === 'faulty';
  return isSuspicious ? 'checking' : 'normal';
};

/** Returns the status of each string by its id. */
export const getStringStatuses = ({
  strings,
  sample,
  alerts,
  coordinates,
  timeZone,
}: StringStatusInput): Map<string, StringStatus> => {
  const date = getLocalDate(sample.timestampMs, timeZone);
  const dayStartMs = getDayStartMs(date, timeZone);
  const day = toStringDay(
    { date, dayStartMs, isComplete: false, samples: [sample] },
    // An hourly mean says too little about one instant on another face.
    { strings, getFaceHours: () => undefined },
  );

  return new Map(
    listComparisons(day).map(comparison => {
      const stringId = comparison.own.definition.id;
      const openTypes = alerts
        .filter(alert => alert.status === 'open' && alert.stringId === stringId)
        .map(alert => alert.type);
      const status =
        ALERT_STATUSES.find(({ type }) => openTypes.includes(type))?.status ??
        getReadingStatus(comparison, coordinates);
      return [stringId, status];
    }),
  );
};
