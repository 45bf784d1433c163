export * from './combineReadings';
export * from './dayTotals';
export * from './flowHours';
export * from './flowReading';
export * from './flowState';
export * from './gridConnections';
export * from './sites';
export * from './sky';
