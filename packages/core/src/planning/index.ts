export * from './address-book';
export * from './day-parts';
export * from './describe-change';
export * from './double-booking';
export * from './history';
export * from './plan-problems';
export * from './totals';
