export * from './day-summary';
export * from './editor-log';
export * from './exports';
export * from './held-action';
export * from './lock-request';
export * from './report-list';
export * from './warnings';
export * from './wrap-report';
