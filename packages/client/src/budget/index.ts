export * from './confirmed-budget';
