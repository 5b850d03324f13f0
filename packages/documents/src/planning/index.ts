export * from './day-out-of-days';
export * from './plan-papers';
