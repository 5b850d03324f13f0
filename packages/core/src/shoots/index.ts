export * from './day-time';
export * from './going-live';
export * from './location';
export * from './next-day';
export * from './shoot';
export * from './shoot-list';
