export * from './access';
export * from './invitation';
export * from './member';
export * from './roles';
export * from './screen-text';
export * from './sign-in';
export * from './workspace';
