export * from './agreement';
export * from './category';
export * from './change';
export * from './totals';
