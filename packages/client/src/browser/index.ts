export * from './browser-platform';
export * from './indexed-db-store';
export * from './save-file';
