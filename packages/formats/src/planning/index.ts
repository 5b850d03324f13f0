export * from './day-sheet';
export * from './office-sheets';
export * from './plan-sheet';
export * from './read-edits';
