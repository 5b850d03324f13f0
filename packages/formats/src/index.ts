export * from './export';
export * from './files';
export * from './footage';
export * from './import';
export * from './planning';
export * from './projects';
export * from './sheets';
export * from './wrap';
