export * from './delivery';
export * from './phone-number';
export * from './push';
export * from './text-message';
