interface Priced {
  id: string;
  amount: number;
  rate?: number;
}

/** A category's planned figure is the sum of its lines. */
export function withLines<Line extends Priced>(lines: Line[]): { lines: Line[]; planned: number } {
  return { lines, planned: lines.reduce((total, { amount }) => total + amount, 0) };
}

/** `key` tells each figure from all others. */
export function scaleLines<Line extends Priced>(
  lines: readonly Line[],
  scale: (amount: number, key: string) => number,
): { lines: Line[]; planned: number } {
  return withLines(
    lines.map((line) => ({
      ...line,
      amount: scale(line.amount, `amount ${line.id}`),
      ...(line.rate !== undefined && { rate: scale(line.rate, `rate ${line.id}`) }),
    })),
  );
}
