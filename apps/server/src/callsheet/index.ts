import type { Subject } from '../services';

export const callsheet: Subject = {};
