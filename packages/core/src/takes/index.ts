export * from './on-set';
export * from './slate';
export * from './take';
