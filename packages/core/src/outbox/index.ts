export * from './notice';
export * from './readers';
