export * from './import-steps';
export * from './read-file';
