export * from './priceSchedule';
