export * from './look-ups';
export * from './screen-text';
