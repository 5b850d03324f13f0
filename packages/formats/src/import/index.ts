export * from './import-steps';
export * from './likeliest-sheet';
export * from './own-columns';
export * from './read-file';
export * from './read-table';
export * from './reading';
