export * from './meterReading';
export * from './validateMeterReading';
