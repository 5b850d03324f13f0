import pLimit, { type LimitFunction } from 'p-limit';

/** Edits and undos run one at a time, so that a fast typist's next change sees the last one. */
export const inTurn: LimitFunction = pLimit(1);
