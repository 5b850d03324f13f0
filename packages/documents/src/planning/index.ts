export * from './plan-papers';
