export * from './wrap-mail';
export * from './wrap-report';
