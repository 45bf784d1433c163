import { z } from 'zod';

import type { Timestamped } from '@/api/inverters/channel';
import { INVERTER_ERROR_REASONS } from '@/api/inverters/InverterError';
import type { Snapshot } from '@/api/inverters/readings';

const measurementSchema = z.number().nullable();

const snapshotSchema: z.ZodType<Timestamped<Snapshot>> = z.object({
  timestampMs: z.number(),
  pvW: measurementSchema,
  acW: measurementSchema,
  gridW: measurementSchema,
  houseW: measurementSchema,
  batteryW: measurementSchema,
  socPct: measurementSchema,
  dcInputs: z.array(
    z.object({
      id: z.string(),
      inputNumber: z.number(),
      powerW: measurementSchema,
      voltageV: measurementSchema,
      lifetimeKwh: measurementSchema,
      isSum: z.boolean().optional(),
    }),
  ),
  yieldCounters: z.array(
    z.object({
      deviceId: z.string(),
      kind: z.enum(['pv', 'ac', 'acWithBattery']),
      lifetimeKwh: measurementSchema,
      isStale: z.boolean().optional(),
      mayHaveBattery: z.boolean().optional(),
    }),
  ),
  meter: z
    .object({
      id: z.string().nullable(),
      importKwh: measurementSchema,
      exportKwh: measurementSchema,
    })
    .nullable(),
  battery: z
    .object({
      capacityKwh: measurementSchema,
      chargeKwh: measurementSchema,
      dischargeKwh: measurementSchema,
    })
    .nullable(),
});

const problemSchema = z.enum([
  ...INVERTER_ERROR_REASONS,
  'localNetworkDenied',
  /** The device answers, but its yield counter is null or 0. */
  'noCounter',
]);

/** A failure that the owner is told about, with its remedy. */
export type InverterProblem = z.infer<typeof problemSchema>;

const connectionStatusSchema = z.enum([
  'pending',
  'connected',
  /** No answer under a low sun. */
  'asleep',
  /** No answer outside the home network. */
  'away',
  ...problemSchema.options,
]);

export type ConnectionStatus = z.infer<typeof connectionStatusSchema>;

export const isInverterProblem = (
  status: ConnectionStatus,
): status is InverterProblem => problemSchema.safeParse(status).success;

const knownInputSchema = z.object({
  id: z.string(),
  hasProduced: z.boolean(),
  /** The highest power seen so far. */
  peakPowerW: z.number(),
  /** The voltage at `peakPowerW`; null if the input was never seen under load. */
  voltageV: measurementSchema,
});

export type KnownInput = z.infer<typeof knownInputSchema>;

const logJobSchema = z.object({
  cursor: z.object({ date: z.iso.date(), emptyDayCount: z.number() }),
  /** Unset reads to the end of the log. */
  oldestDate: z.iso.date().optional(),
});

export type LogJob = z.infer<typeof logJobSchema>;

export const inverterStateSchema = z.object({
  /** The outcome of the latest attempt. */
  status: connectionStatusSchema,
  /** The latest successful reading. */
  snapshot: snapshotSchema.nullable(),
  /** Every inverter that has been accepted as the owner's. */
  deviceIds: z.array(z.string()),
  /** Unlike `snapshot`, it does not lose a device that sleeps at night. */
  equipment: z.object({
    hasMeter: z.boolean(),
    hasBattery: z.boolean(),
    meterId: z.string().nullable(),
  }),
  /** The Wi-Fi on which the inverter last answered. */
  homeWifi: z
    .object({ ssid: z.string().nullable(), subnet: z.string().nullable() })
    .nullable(),
  inputs: z.array(knownInputSchema),
  /** Null until the device has been asked for its log. */
  hasLog: z.boolean().nullable(),
  /** The log up to this time is either stored or covered by `logJobs`. */
  logPlannedAtMs: z.number().nullable(),
  /** The ranges of the log that are still to be read, newest first. */
  logJobs: z.array(logJobSchema),
});

/** What this phone knows about one system's inverter. It is not backed up. */
export type InverterState = z.infer<typeof inverterStateSchema>;
