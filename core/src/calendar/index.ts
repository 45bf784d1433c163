export * from './dates';
export * from './timeZone';
