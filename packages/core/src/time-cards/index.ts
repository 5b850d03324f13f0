export * from './delay';
export * from './incident';
export * from './screen-text';
export * from './timesheet';
export * from './typed-breaks';
