import type { IsoDate } from '../calendar';
import {
  countHoursInDay,
  GERMAN_TIME_ZONE,
  getDayStartMs,
  getUtcOffsetMs,
  MS_PER_DAY,
  MS_PER_HOUR,
} from '../calendar';
import type { SystemDay } from '../expectation';
import type { EnergyHour } from '../inverter';
import { createEnergyHour, hasKnownValue } from '../inverter';
import type { Coordinates } from '../location';
import type { SystemEquipment } from './combineReadings';
import { combineReadings, sumIfKnown } from './combineReadings';
import { convertEnergyHour, W_PER_KW } from './flowReading';
import type { FlowState } from './flowState';
import { computeFlowState } from './flowState';
import type { Sky } from './sky';
import { computeSky } from './sky';

const UNKNOWN_HOUR = createEnergyHour(() => null, false);

/** One system's data for one day. */
export interface SystemHours extends SystemEquipment {
  /** False for a system that counts only because it shares the site. */
  isSelected: boolean;
  energyHours: readonly EnergyHour[];
  weatherHours: SystemDay['hours'];
}

/** An instant or an hour, as the diagram shows it. */
export interface FlowFrame {
  /** Covers whole sites. */
  state: FlowState;
  sky: Sky;
  /** The yield and the expectation cover only the selected systems. */
  actualW: number | null;
  expectedW: number | null;
}

export interface FlowHour extends FlowFrame {
  /** The local hour at its start, from 0 to 23. */
  clockHour: number;
  /** Set for the second 02:00 on the day on which summer time ends. */
  isRepeated: boolean;
  hasEnded: boolean;
  isEstimated: boolean;
}

interface FlowHoursQuery {
  systemsBySite: readonly SystemHours[][];
  /** Whether a system without hourly values feeds one of the sites. */
  hasUnmeasuredSystem: boolean;
  date: IsoDate;
  /** Of the first selected system, whose weather decides the sky. */
  coordinates: Coordinates;
  nowMs: number;
}

const getClockHour = (timestampMs: number): number =>
  ((timestampMs + getUtcOffsetMs(timestampMs, GERMAN_TIME_ZONE)) % MS_PER_DAY) /
  MS_PER_HOUR;

const computeFlowHour = (
  {
    systemsBySite,
    hasUnmeasuredSystem,
    date,
    coordinates,
    nowMs,
  }: FlowHoursQuery,
  hourIndex: number,
): FlowHour => {
  const startMs =
    getDayStartMs(date, GERMAN_TIME_ZONE) + hourIndex * MS_PER_HOUR;
  const hasEnded = startMs + MS_PER_HOUR <= nowMs;
  const getEnergyHour = (system: SystemHours): EnergyHour =>
    (hasEnded ? system.energyHours[hourIndex] : undefined) ?? UNKNOWN_HOUR;
  // A logged grid value takes precedence over another system's estimate.
  const readingsBySite = systemsBySite.map(systems =>
    [...systems]
      .sort(
        (left, right) =>
          Number(getEnergyHour(left).isEstimated) -
          Number(getEnergyHour(right).isEstimated),
      )
      .map(system => ({
        ...system,
        ...convertEnergyHour(getEnergyHour(system), system.hasBattery),
      })),
  );
  const selected = readingsBySite.flat().filter(system => system.isSelected);
  const expectedKwh = sumIfKnown(
    selected,
    system => system.weatherHours?.expectedKwh[hourIndex] ?? null,
  );
  const clearSkyIndex = hasEnded
    ? selected[0]?.weatherHours?.clearSkyIndex[hourIndex]
    : undefined;
  const sky = computeSky(startMs + MS_PER_HOUR / 2, coordinates, clearSkyIndex);
  return {
    clockHour: getClockHour(startMs),
    isRepeated: getClockHour(startMs) === getClockHour(startMs - MS_PER_HOUR),
    hasEnded,
    isEstimated: systemsBySite
      .flat()
      .map(getEnergyHour)
      .some(hour => hour.isEstimated && hasKnownValue(hour)),
    state: computeFlowState(combineReadings(readingsBySite), {
      hasUnmeasuredYield: hasUnmeasuredSystem && sky.condition !== 'night',
    }),
    sky,
    actualW: sumIfKnown(selected, system => system.pvW),
    expectedW: hasEnded && expectedKwh !== null ? expectedKwh * W_PER_KW : null,
  };
};

/** Returns the 23 to 25 hours of a day. One that has not ended has no values. */
export const computeFlowHours = (query: FlowHoursQuery): FlowHour[] =>
  Array.from(
    { length: countHoursInDay(query.date, GERMAN_TIME_ZONE) },
    (_, hourIndex) => computeFlowHour(query, hourIndex),
  );
