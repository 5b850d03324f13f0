export * from './answer';
export * from './move-calls';
export * from './send';
export * from './write-note';
