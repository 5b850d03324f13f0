export * from './address-book-actions';
export * from './arrange';
export * from './duplicate-day';
export * from './forget-sample';
export * from './move-scenes';
export * from './project-actions';
