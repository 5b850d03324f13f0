export * from './day-out-of-days';
export * from './project-schedules';
export * from './write-csv';
