export * from './change-mail';
export * from './overage';
