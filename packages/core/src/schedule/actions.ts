export * from './carry-over';
export * from './extend';
export * from './plan-blocks';
export * from './plan-shots';
export * from './run-blocks';
export * from './run-shots';
