export * from './costs';
export * from './day-cost';
export * from './expense';
export * from './expense-list';
export * from './float';
export * from './screen-text';
export * from './typed-expense';
