export * from './change-actions';
export * from './mail-actions';
export * from './plan-actions';
