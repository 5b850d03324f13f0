export * from './receipt';
export * from './standing';
