export * from './announcements';
export * from './budget';
export * from './callsheet';
export * from './layout';
export * from './members';
export * from './planning';
export * from './releases';
export * from './wrap';
