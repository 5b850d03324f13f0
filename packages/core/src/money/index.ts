export * from './currencies';
export * from './lines';
export * from './money';
export * from './parse-money';
