export * from './answer';
export * from './call-off';
export * from './delivery';
export * from './move-calls';
export * from './send';
export * from './text-actions';
export * from './write-note';
