export * from './coordinates';
export * from './germany';
