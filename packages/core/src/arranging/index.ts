export * from './arrange';
export * from './board';
export * from './cover-set';
export * from './days-needed';
export * from './drop-effects';
export { STRIP_COLOURS, stripColour } from './light';
export * from './plan-text';
export * from './problem';
export { Tally } from './tally';
