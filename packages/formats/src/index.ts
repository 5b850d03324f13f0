export * from './export';
export * from './import';
export * from './wrap';
