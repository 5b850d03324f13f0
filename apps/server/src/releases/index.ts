import type { Subject } from '../services';

export const releases: Subject = {};
