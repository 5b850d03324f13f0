export * from './card-page';
export * from './time-cards';
