export * from './held-steps';
export * from './personal-record';
export * from './redact-trace';
export * from './subjects';
