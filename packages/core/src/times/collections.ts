export { delays } from './delay';
export { incidents } from './incident';
