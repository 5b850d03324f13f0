export * from './layout';
export * from './members';
export * from './wrap';
