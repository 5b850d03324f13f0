export * from './booking-actions';
export * from './merge-actions';
