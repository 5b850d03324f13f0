export * from './file-ref';
