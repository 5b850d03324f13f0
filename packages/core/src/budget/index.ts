export * from './agreement';
export * from './category';
export * from './change';
export * from './overage';
export * from './overage-drafts';
export * from './screen-text';
export * from './totals';
export * from './typed-change';
