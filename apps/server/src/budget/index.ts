import type { Subject } from '../services';

export const budget: Subject = {};
