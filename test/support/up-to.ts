export const upTo = (length: number): number[] => Array.from({ length }, (_, index) => index);
