export * from './lock-day';
