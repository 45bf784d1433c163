import type { DateRange } from '@sonnensoll/core/calendar';

import type { RateLimit } from './channel';
import type { SendRequest } from './http';
import type { LogEntries, PowerFlow, Snapshot } from './readings';

export interface SecretStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface InverterEnvironment {
  /** Returns the Unix time in milliseconds. */
  now: () => number;
  sleep: (durationMs: number) => Promise<void>;
  /** Must be cryptographically secure. */
  getRandomBytes: (byteCount: number) => Uint8Array;
  secretStore: SecretStore;
}

export interface DriverContext extends InverterEnvironment {
  sendRequest: SendRequest;
  /** Subject to `logRateLimit`, if the driver has one. */
  sendLogRequest: SendRequest;
  password: string | null;
  /** The one key of `secretStore` that the driver may use for this device. */
  secretKey: string;
}

export type LogResolution = 'day' | 'interval';

export interface LogReader {
  /** The number of days that one history page covers. */
  pageDayCount: Record<LogResolution, number>;
  /** `range` is the page plus the day before. Surplus entries are dropped. */
  readRange: (
    range: DateRange,
    resolution: LogResolution,
  ) => Promise<LogEntries>;
}

/** What a driver can read from one address. */
export interface DeviceReader {
  readSnapshot: () => Promise<Snapshot>;
  /** Only for devices on which it is cheaper than `readSnapshot`. */
  readPowerFlow?: () => Promise<PowerFlow>;
  /** Resolves to null if this model has no readable log. */
  findLogReader?: () => Promise<LogReader | null>;
}

export type Capability =
  'yieldCounter' | 'strings' | 'meter' | 'battery' | 'history';

/** The facts about a make that screens need. */
export interface DriverDescriptor {
  displayName: string;
  /** `optional`: only some models, settings or capabilities need one. */
  password: 'none' | 'optional' | 'required';
  defaultPort: number;
  /** A reading younger than this is reused instead of asking the device. */
  pollIntervalMs: number;
  /** What the make offers at best. A snapshot tells what one device has. */
  capabilities: readonly Capability[];
  /** A TCP service of this type with a matching name is worth a probe. */
  mdnsHint: { serviceType: string; namePattern: RegExp } | null;
  rateLimit: RateLimit;
  /** Set if the log has its own limit and may be read beside live values. */
  logRateLimit?: RateLimit;
}

export interface InverterDriver {
  descriptor: DriverDescriptor;
  /** Tells without a password whether the device is of this make. */
  probeDevice: (sendRequest: SendRequest) => Promise<boolean>;
  /**
   * Returns what distinguishes the device without a password, or null for
   * another make. Every make that takes a password must have it.
   */
  readIdentity?: (sendRequest: SendRequest) => Promise<string | null>;
  createReader: (context: DriverContext) => DeviceReader;
}
