export * from './editor-log';
export * from './wrap-mail';
export * from './wrap-report';
