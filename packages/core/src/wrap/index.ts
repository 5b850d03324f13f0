export * from './day-summary';
export * from './held-action';
export * from './warnings';
export * from './wrap-report';
