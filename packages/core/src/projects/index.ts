export { castStatuses } from './cast-statuses';
export {
  castByNumber,
  charactersIn,
  charactersNamed,
  isUnnamedCharacter,
  nextCastNumber,
  partsOf,
  peopleIn,
  sceneDetails,
} from './casting';
export * from './day-out-of-days';
export * from './listed-projects';
export { scenesWithoutLocation } from './master-sets';
export * from './pace';
export * from './project';
export * from './scene-standing';
export * from './scenes-to-pull';
export { sceneAsBlock } from './show-on-day';
export * from './typed-over';
export * from './unavailable';
export * from './unneeded-cast';
export * from './unsigned';
