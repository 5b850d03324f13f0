export * from './typed-over';
