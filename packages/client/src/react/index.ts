export * from './account';
export * from './hooks';
export * from './platform';
export * from './use-sign-in';
export * from './use-task';
