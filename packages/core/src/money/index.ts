export * from './money';
export * from './parse-money';
