export * from './character';
export * from './project-location';
export * from './scene';
export * from './scene-line';
export * from './scene-state';
export * from './script';
