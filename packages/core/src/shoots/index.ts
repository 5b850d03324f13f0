export * from './carried-from';
export * from './day-time';
export * from './going-live';
export * from './location';
export * from './new-day';
export * from './next-day';
export * from './shoot';
export * from './shoot-list';
