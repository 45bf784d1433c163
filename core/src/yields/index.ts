export * from './dailyYield';
