export * from './dailyYield';
export * from './seasonalYield';
export * from './spanWeights';
export * from './yieldLedger';
