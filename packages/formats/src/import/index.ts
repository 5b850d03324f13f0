export * from './import-steps';
export * from './map-columns';
export * from './read-file';
export * from './read-table';
export * from './reading';
