export { shotLists } from './shot-list';
