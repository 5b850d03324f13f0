export * from './guest-page';
export * from './html';
export * from './mail';
export * from './paperwork';
export * from './tables';
