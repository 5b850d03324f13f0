export * from './category-actions';
export * from './expense-actions';
export * from './float-actions';
export * from './line-actions';
