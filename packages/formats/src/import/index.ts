export * from './find-parts';
export * from './import-steps';
export * from './own-columns';
export * from './plan-file';
export * from './read-file';
export * from './read-parts';
export * from './read-table';
export * from './reading';
export { wholeOf } from './regions';
