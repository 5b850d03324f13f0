export * from './ask-actions';
export * from './erase-actions';
export * from './record-actions';
export * from './sign-actions';
