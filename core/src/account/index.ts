export * from './backup';
export * from './emailAddress';
export * from './errorCodes';
export * from './pushToken';
export * from './session';
export * from './signIn';
