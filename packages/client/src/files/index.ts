export type { Files } from './files';
