export * from './arrivals';
export * from './booking';
