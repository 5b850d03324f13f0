export * from './consequence';
export { mealToBreakFor } from './lunch-plans';
export * from './rescue';
export * from './what-if';
