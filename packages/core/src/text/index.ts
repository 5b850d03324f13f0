export * from './screen-text';
export * from './search';
export * from './wording';
