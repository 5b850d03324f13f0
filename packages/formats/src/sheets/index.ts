export * from './cell-type';
export * from './column';
export { headingCount } from './headings';
export * from './sheets';
