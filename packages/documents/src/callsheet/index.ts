export * from './calendar-file';
export * from './call-mail';
export * from './call-page';
export * from './callsheet';
export type { PersonalCall } from './personal-call';
