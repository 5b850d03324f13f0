export * from './location-sheet';
export * from './people-sheets';
export type { ProjectSource } from './project-columns';
export * from './scene-sheet';
export * from './script-revision';
