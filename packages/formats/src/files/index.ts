export * from './delimited';
export * from './limits';
export * from './open-file';
export * from './table';
