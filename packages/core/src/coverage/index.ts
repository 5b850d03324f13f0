export * from './coverage';
export * from './last-chance';
export * from './reuse-shots';
export * from './scene-now';
export * from './shot-list';
export * from './spread';
export * from './starter-lists';
export * from './workload';
