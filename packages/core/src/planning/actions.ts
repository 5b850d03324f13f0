export * from './address-book-actions';
export * from './arrange';
export * from './duplicate-day';
export * from './forget-sample';
