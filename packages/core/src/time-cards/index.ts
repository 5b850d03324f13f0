export * from './delay';
export * from './incident';
export * from './timesheet';
