export * from './cards';
export { cardRoute, cardsToApprove, cardsToSend } from './next-steps';
export * from './pay';
export * from './time-card';
export * from './typed-steps';
