export * from './assign';
export * from './invite-shooter';
export * from './keep-shot-lists';
export * from './roster';
