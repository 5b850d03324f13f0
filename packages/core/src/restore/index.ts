export * from './sent-back';
