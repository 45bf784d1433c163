import type { InverterMake } from '@/api/inverters/registry';

export interface Recording {
  make: InverterMake;
  /** Relative to the `inverters` directory of the samples. */
  directory: string;
  /** Selects the files to replay. Defaults to all but the night recordings. */
  filePattern?: RegExp;
}

export interface SnapshotCase extends Recording {
  /** A subset of what `inspect inverter` prints. */
  expected: Record<string, unknown>;
}

export const listStrings = (
  ...values: [voltageV: number | null, powerW: number | null][]
): object[] => values.map(([voltageV, powerW]) => ({ voltageV, powerW }));
