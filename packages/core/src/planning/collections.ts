export { contacts, places } from './address-book';
export { projects } from './project';
export { unscheduledScenes } from './unscheduled';
