export * from './currencies';
export * from './money';
export * from './parse-money';
