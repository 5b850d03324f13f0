export * from './data-uri';
export * from './file-ref';
export * from './read-png';
