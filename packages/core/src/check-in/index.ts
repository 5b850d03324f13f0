export * from './arrivals';
export * from './booking';
export * from './typed-over';
