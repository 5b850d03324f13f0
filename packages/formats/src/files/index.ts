export * from './delimited';
export * from './limits';
export * from './open-file';
export * from './open-text';
export * from './table';
