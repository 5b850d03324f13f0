export * from './data-uri';
export * from './file-ref';
