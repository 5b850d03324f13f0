export * from './api/api';
export * from './client';
export * from './members/session';
export * from './members/sign-in';
export * from './store/store';
export type { NotApplied, Waiting } from './sync/queue';
export type { Connection } from './sync/sync-loop';
