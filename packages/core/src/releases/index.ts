export * from './personal-data';
export * from './release';
export * from './search';
export * from './signature';
export * from './signer';
export * from './standing';
export * from './starting-terms';
export * from './terms';
