export * from './delivery';
export * from './push';
