export * from './header';
export * from './import-steps';
export * from './read-file';
export * from './read-table';
export * from './reading';
