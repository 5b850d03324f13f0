import type { Subject } from '../services';

export const planning: Subject = {};
