export * from './kinds';
export * from './notice';
export * from './notice-message';
export { pushNoticesJob } from './push-notices';
