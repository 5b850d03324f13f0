export * from './ask-actions';
export * from './record-actions';
export * from './sign-actions';
