export * from './held-steps';
export * from './identifiers';
export * from './personal-record';
export * from './redact-trace';
export * from './subjects';
