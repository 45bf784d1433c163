export * from './errors';
export * from './expectation';
export * from './roundedLocation';
