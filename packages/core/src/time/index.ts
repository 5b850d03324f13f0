export * from './instants';
export * from './parse-time';
export * from './set-time';
export * from './zones';
