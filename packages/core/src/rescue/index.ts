export * from './consequence';
export { mealToBreakFor } from './lunch-plans';
export * from './rescue';
export * from './scene-move';
export * from './what-if';
