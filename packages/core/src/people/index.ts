export * from './as-booked';
export * from './identifiers';
export * from './person';
