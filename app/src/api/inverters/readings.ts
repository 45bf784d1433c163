import type { StringSample } from '@sonnensoll/core/alerts';
import type { IsoDate } from '@sonnensoll/core/calendar';

// In all of these types null means unknown, and 0 is a measured zero.

/** The powers at one instant. */
export interface PowerFlow {
  pvW: number | null;
  /** Inverter output. Negative while a hybrid charges from the grid. */
  acW: number | null;
  /** Import is positive. */
  gridW: number | null;
  /** Negative if a generator that the device cannot see exceeds the load. */
  houseW: number | null;
  /** Discharge is positive. */
  batteryW: number | null;
  socPct: number | null;
}

/** One tracker input, whether or not modules are connected to it. */
export interface DcInput {
  /** Stable, and unique among the inputs behind one address. */
  id: string;
  /** Starts at 1 on each physical inverter. */
  inputNumber: number;
  powerW: number | null;
  voltageV: number | null;
  /** Above 0 if the input has ever produced. */
  lifetimeKwh: number | null;
  /** Set if the values are those of all trackers together. */
  isSum?: boolean;
}

/**
 * Where yield is measured: `pv` before the battery, `ac` at the output of an
 * inverter without battery, and `acWithBattery` at the output of a hybrid,
 * where stored energy counts on the day of its discharge.
 */
export type YieldKind = 'pv' | 'ac' | 'acWithBattery';

/** Two values are comparable only if `deviceId` and `kind` are equal. */
export interface YieldCounter {
  deviceId: string;
  kind: YieldKind;
  /** Never 0: devices report 0 while they restart. */
  lifetimeKwh: number | null;
  /** A gateway repeats the last value of an inverter that it cannot reach. */
  isStale?: boolean;
  /** Set if a battery at the DC inputs would be invisible to the device. */
  mayHaveBattery?: boolean;
}

/** Lifetime counters at the grid connection point. */
export interface GridMeter {
  id: string | null;
  importKwh: number | null;
  exportKwh: number | null;
}

export interface Battery {
  capacityKwh: number | null;
  /** Lifetime counter. */
  chargeKwh: number | null;
  /** Lifetime counter. */
  dischargeKwh: number | null;
}

export interface Snapshot extends PowerFlow {
  dcInputs: DcInput[];
  /** One per physical inverter. A sleeping inverter may be absent. */
  yieldCounters: YieldCounter[];
  /** Null if there is no meter, or the driver does not offer it. */
  meter: GridMeter | null;
  /** Null if there is no battery, or the driver does not offer it. */
  battery: Battery | null;
}

/** The total of all inverters behind the address on one local date. */
export interface LogDay {
  date: IsoDate;
  yieldKwh: number;
  /** The log may not cover the whole day, so `yieldKwh` is a lower bound. */
  isPartial: boolean;
}

/** Energies within one logging interval, typically 5 minutes. */
export interface LogInterval {
  startMs: number;
  endMs: number;
  yieldKwh: number | null;
  gridImportKwh: number | null;
  gridExportKwh: number | null;
  houseKwh: number | null;
  batteryChargeKwh: number | null;
  batteryDischargeKwh: number | null;
  socPct: number | null;
  dcInputs: DcInput[];
}

/** Both lists are in chronological order and omit what the log lacks. */
export interface LogEntries {
  yieldKind: YieldKind;
  days: LogDay[];
  intervals: LogInterval[];
  /** Inputs that the device logs like strings. `intervals` omits them. */
  batteryInputIds?: string[];
}

export const NO_METER_OR_BATTERY = {
  gridW: null,
  houseW: null,
  batteryW: null,
  socPct: null,
  meter: null,
  battery: null,
} satisfies Partial<Snapshot>;

export const getInputId = (inverterKey: string, inputNumber: number): string =>
  `${inverterKey}:${inputNumber}`;

export const createDcInput = (
  inverterKey: string,
  inputNumber: number,
  values: Pick<DcInput, 'powerW' | 'voltageV'> & Partial<DcInput>,
): DcInput => ({
  id: getInputId(inverterKey, inputNumber),
  inputNumber,
  lifetimeKwh: null,
  ...values,
});

/** The inverse of `getInputId`. */
export const splitInputId = (
  id: string,
): { inverterKey: string; inputKey: string } => {
  const separatorIndex = id.lastIndexOf(':');
  return {
    inverterKey: id.slice(0, separatorIndex),
    inputKey: id.slice(separatorIndex + 1),
  };
};

/** Keeps the single inputs whose power is known. */
export const toStringInputs = (
  dcInputs: readonly DcInput[],
): StringSample['inputs'] =>
  dcInputs.flatMap(({ id, powerW, voltageV, isSum }) =>
    powerW === null || isSum ? [] : [{ inputId: id, powerW, voltageV }],
  );

/** The modules' power. Without a battery, the output can stand in for it. */
export const getProductionW = ({
  pvW,
  acW,
  batteryW,
}: PowerFlow): number | null => pvW ?? (batteryW === null ? acW : null);

export const createLogInterval = (
  values: Pick<LogInterval, 'startMs' | 'endMs'> & Partial<LogInterval>,
): LogInterval => ({
  yieldKwh: null,
  gridImportKwh: null,
  gridExportKwh: null,
  houseKwh: null,
  batteryChargeKwh: null,
  batteryDischargeKwh: null,
  socPct: null,
  dcInputs: [],
  ...values,
});
