export * from './change-actions';
export * from './plan-actions';
