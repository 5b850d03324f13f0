export * from './apply-rescue';
export * from './set-rules';
