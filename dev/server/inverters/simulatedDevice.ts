import {
  GERMAN_TIME_ZONE,
  getLocalDate,
  MS_PER_DAY,
} from '@sonnensoll/core/calendar';

import type { Fault, FaultPeriod, FaultType } from './faults';
import { listActiveFaults, toFaultPeriod } from './faults';
import type { HomeState } from './timeline';
import { createTimeline, ZERO_COUNTERS } from './timeline';

const LOG_RETENTION_MS = 425 * MS_PER_DAY;

/** One inverter on the simulated home, independent of any protocol. */
export interface SimulatedDevice {
  now: () => number;
  setFaults: (faults: Fault[]) => void;
  getActiveFaults: () => FaultType[];
  hasFault: (type: FaultType) => boolean;
  getState: () => HomeState;
  /** Returns the log's records from `startMs` to `endMs`, both inclusive. */
  listRecords: (startMs: number, endMs: number) => HomeState[];
}

export const createSimulatedDevice = (
  hasBattery: boolean,
  now: () => number,
): SimulatedDevice => {
  let faultPeriods: FaultPeriod[] = [];
  let timeline = createTimeline(hasBattery, faultPeriods);
  const getActiveFaults = (): FaultType[] =>
    listActiveFaults(faultPeriods, now());
  const hasFault = (type: FaultType): boolean =>
    getActiveFaults().includes(type);

  return {
    now,
    getActiveFaults,
    hasFault,
    setFaults: faults => {
      faultPeriods = faults.map(fault => toFaultPeriod(fault, now()));
      timeline = createTimeline(hasBattery, faultPeriods);
    },
    getState: () => {
      const state = timeline.getState(now());
      return hasFault('counterZero')
        ? { ...state, counters: ZERO_COUNTERS }
        : state;
    },
    listRecords: (startMs, endMs) => {
      const firstMs = Math.max(startMs, now() - LOG_RETENTION_MS);
      const lastMs = Math.min(endMs, now());
      return timeline
        .listRecords({
          from: getLocalDate(firstMs - 1, GERMAN_TIME_ZONE),
          to: getLocalDate(lastMs, GERMAN_TIME_ZONE),
        })
        .filter(
          ({ timestampMs }) => timestampMs >= firstMs && timestampMs <= lastMs,
        );
    },
  };
};
