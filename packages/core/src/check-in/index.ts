export * from './arrivals';
export * from './booking';
export * from './duplicates';
export * from './same-person';
export * from './screen-text';
