export * from './attachment';
export * from './screen-text';
export * from './sides';
