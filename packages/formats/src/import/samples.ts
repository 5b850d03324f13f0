import type { Table } from '../files/table';

/** The first cells of a column that say something of what it holds. */
export function samplesBelow({ rows }: Table, headerRow: number, index: number): string[] {
  return rows
    .slice(headerRow + 1, headerRow + 60)
    .map((cells) => cells[index] ?? '')
    .filter((text) => /[\p{L}\p{N}\p{S}]/u.test(text) && !/^(tb[acd]|#?n\/?a|[a-z]\/[a-z]|off|#.*!)$/i.test(text));
}

export const most = (texts: string[], test: (text: string) => boolean): boolean =>
  texts.filter(test).length * 2 >= texts.length;
