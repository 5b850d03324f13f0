export * from './actions';
export { importCheckIn } from './check-import';
export * from './collections';
export * from './run-action';
export * from './views';
