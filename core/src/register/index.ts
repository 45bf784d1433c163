export * from './rankRegisterUnits';
export * from './registerApi';
