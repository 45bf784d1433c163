import type { CounterReading } from '@sonnensoll/core/inverter';

export const buildReading = (
  timestampMs: number,
  totalKwh: number,
  overrides: Partial<CounterReading> = {},
): CounterReading => ({
  timestampMs,
  counterSetId: 'one',
  counterCount: 1,
  totalKwh,
  isBehindBattery: false,
  socPct: null,
  batteryCapacityKwh: null,
  gridImportKwh: null,
  gridExportKwh: null,
  ...overrides,
});
