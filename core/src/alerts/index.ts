export * from './alert';
export * from './evaluateAlerts';
export * from './inputs';
export * from './notifications';
export type { BatteryExport } from './rules/batteryToGrid';
export { findBatteryExports, isBatteryExporting } from './rules/batteryToGrid';
export * from './slowDecline';
export * from './stringStatus';
