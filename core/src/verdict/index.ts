export * from './monthSummary';
export * from './verdict';
export * from './waterfall';
