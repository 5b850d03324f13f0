export * from './day-out-of-days';
export * from './write-csv';
