export * from './day-summary';
export * from './editor-log';
export * from './exports';
export * from './held-action';
export * from './warnings';
export * from './wrap-report';
