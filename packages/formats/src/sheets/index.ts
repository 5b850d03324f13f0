export * from './cell-type';
export * from './column';
export * from './sheets';
