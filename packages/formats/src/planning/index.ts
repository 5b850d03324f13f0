export * from './budget-sheet';
export * from './day-sheet';
export * from './day-templates';
export * from './place-frames';
export * from './plan-sheet';
export * from './read-edits';
export * from './workspace-sheets';
