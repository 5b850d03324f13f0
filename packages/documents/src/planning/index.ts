export * from './day-out-of-days';
export * from './plan-papers';
export * from './schedule-papers';
export * from './sides';
