export { sceneFromPile } from './piles-into-projects';
export * from './upgrade';
export * from './upgrades';
