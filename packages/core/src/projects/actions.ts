export * from './add-days';
export * from './location-actions';
export * from './move-actions';
export * from './person-actions';
export * from './project-actions';
export * from './reset-call';
export * from './scene-actions';
export * from './script-actions';
