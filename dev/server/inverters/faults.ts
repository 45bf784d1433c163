import { z } from 'zod';

export const timeSchema = z.iso.datetime({ offset: true });

export const faultSchema = z.strictObject({
  type: z.enum([
    'offline',
    'apiDisabled',
    // Only SMA limits its sessions.
    'sessionsFull',
    'httpsOnly',
    'counterZero',
    // Happens once, at `from`.
    'counterReset',
    'outage',
    'halfOutput',
    // Affects input 2.
    'deadString',
    'batteryToGrid',
  ]),
  /** Defaults to the simulated time at which the fault is set. */
  from: timeSchema.optional(),
  until: timeSchema.optional(),
});

export type Fault = z.infer<typeof faultSchema>;
export type FaultType = Fault['type'];

export interface FaultPeriod {
  type: FaultType;
  startMs: number;
  endMs: number;
}

export const toFaultPeriod = (
  { type, from, until }: Fault,
  nowMs: number,
): FaultPeriod => ({
  type,
  startMs: from ? Date.parse(from) : nowMs,
  endMs: until ? Date.parse(until) : Infinity,
});

export const listActiveFaults = (
  periods: FaultPeriod[],
  timestampMs: number,
): FaultType[] =>
  periods
    .filter(
      ({ startMs, endMs }) => startMs <= timestampMs && timestampMs < endMs,
    )
    .map(({ type }) => type);
