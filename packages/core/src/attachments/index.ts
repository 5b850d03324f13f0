export * from './attachment';
export * from './screen-text';
