export * from './held-steps';
export * from './on-site-contact';
export * from './personal-record';
export * from './redact-trace';
export * from './subjects';
