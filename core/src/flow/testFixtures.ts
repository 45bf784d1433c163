import type { FlowReading } from './flowReading';

export const buildReading = (overrides: Partial<FlowReading>): FlowReading => ({
  pvW: 0,
  gridImportW: 0,
  gridExportW: 0,
  batteryChargeW: 0,
  batteryDischargeW: 0,
  lossW: 0,
  socPct: null,
  isAcOutput: false,
  ...overrides,
});
