import type { IsoDate } from '../calendar';
import type { SystemDay } from '../expectation';
import type { Coordinates } from '../location';
import type { DailyYield } from '../yields';
import type { Alert } from './alert';

/** Each check re-evaluates the yields of this many days, including today. */
export const YIELD_WINDOW_DAY_COUNT = 366;

/** The same for samples and contact attempts. Older ones may be deleted. */
export const SAMPLE_WINDOW_DAY_COUNT = 42;

export interface DayRecord {
  dailyYield: DailyYield | undefined;
  expectation: SystemDay | undefined;
  isExcused: boolean;
}

export interface MonitoredString {
  id: string;
  name: string;
  inputId: string;
  roofFaceId: string;
  moduleCount: number;
  /** MPP voltage of the whole string at 25 °C; null if unknown. */
  nominalVoltageV: number | null;
}

export interface StringSample {
  timestampMs: number;
  inputs: readonly {
    inputId: string;
    powerW: number;
    voltageV: number | null;
  }[];
}

export interface BatterySample {
  timestampMs: number;
  pvW: number;
  /** Positive is import. */
  gridW: number;
  /** Positive is discharge. */
  batteryW: number;
  socPct: number;
}

export interface ContactAttempt {
  timestampMs: number;
  isSuccess: boolean;
  /**
   * `home` is the Wi-Fi on which the inverter last answered. `homeSubnet` has
   * that network's address range, but its name is unknown.
   */
  network: 'home' | 'homeSubnet' | 'other';
}

/** Lists may be empty and in any order. Delete old samples by whole days. */
export interface InverterData {
  strings: readonly MonitoredString[];
  stringSamples: readonly StringSample[];
  batterySamples: readonly BatterySample[];
  contactAttempts: readonly ContactAttempt[];
  /** Returns a face's expected kWh per kWp for each hour from local midnight. */
  getFaceHours: (
    roofFaceId: string,
    date: IsoDate,
  ) => readonly number[] | undefined;
}

export interface AlertInput {
  systemId: string;
  coordinates: Coordinates;
  timeZone: string;
  today: IsoDate;
  getDay: (date: IsoDate) => DayRecord | undefined;
  /** Absent for a system with manual entry. */
  inverter?: InverterData;
  /** The previous result for this system, including withdrawn alerts. */
  storedAlerts: readonly Alert[];
}
