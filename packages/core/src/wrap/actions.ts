export * from './lock-actions';
export * from './report-actions';
