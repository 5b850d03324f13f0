export * from './actions';
export * from './collections';
export * from './run-action';
export * from './views';
