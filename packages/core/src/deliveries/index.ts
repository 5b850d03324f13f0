export * from './delivery';
export * from './phone-number';
export * from './push';
