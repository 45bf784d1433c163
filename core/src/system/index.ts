export * from './pvSystem';
