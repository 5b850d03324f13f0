export { cardAndCamera, footageKind } from './cards';
export * from './read-clip';
export * from './write-footage';
