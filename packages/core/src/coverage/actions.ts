export * from './assign';
export * from './keep-shot-lists';
export * from './roster';
