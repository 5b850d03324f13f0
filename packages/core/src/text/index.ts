export * from './search';
export * from './wording';
