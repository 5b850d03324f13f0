export * from './camera-actions';
export * from './clip-actions';
