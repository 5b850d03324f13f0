export * from './books';
export * from './day-out-of-days';
export * from './payroll';
export * from './project-schedules';
export * from './write-csv';
