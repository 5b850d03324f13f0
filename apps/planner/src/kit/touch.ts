/** The main pointer is a finger. */
export const BY_TOUCH = matchMedia('(pointer: coarse)').matches;
