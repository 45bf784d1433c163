export * from './parseDecimal';
export * from './parseTypedDate';
