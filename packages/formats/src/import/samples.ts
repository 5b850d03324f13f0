import type { Table } from '../files/table';
import { isFigure } from '../sheets/text-cells';
import { isTickBox } from '../sheets/words';

/** Not a blank, a dash or "TBC". */
export const isTelling = (text: string): boolean =>
  /[\p{L}\p{N}\p{S}]/u.test(text) && !/^(tb[acd]|#?n\/?a|[a-z]\/[a-z]|off|#.*!)$/i.test(text);

/** Words, and more than a yes or a no. */
export const saysSomething = (text: string): boolean => text.length > 3 && !isFigure(text) && !isTickBox(text);

/** The first cells of a column that say something of what it holds. */
export function samplesBelow({ rows }: Table, headerRow: number, index: number): string[] {
  const first = rows.findIndex((cells, row) => row > headerRow && cells.some(Boolean));
  const sample = first < 0 ? [] : rows.slice(first, first + 60);
  // Among well-filled rows, a lone text is a title.
  const widths = sample.map((cells) => cells.filter(Boolean).length);
  const hasTitles =
    widths.filter((width) => width > 3).length > 1 ||
    widths.filter((width) => width > 2).length >= widths.filter((width) => width === 1).length;
  return sample
    .filter((_, at) => !hasTitles || widths[at] !== 1)
    .map((cells) => cells[index] ?? '')
    .filter((text) => isTelling(text) && text !== rows[headerRow]?.[index]);
}

export const most = (texts: string[], test: (text: string) => boolean): boolean =>
  texts.filter(test).length * 2 >= texts.length;

/** The columns in which these rows mostly hold figures. */
export function figureColumns(rows: string[][]): number[] {
  const width = Math.max(0, ...rows.map(({ length }) => length));
  return [...Array(width).keys()].filter((index) => {
    const texts = samplesBelow({ rows }, -1, index);
    return texts.length > 0 && most(texts, isFigure);
  });
}

/** A, B, C: they only label the rows or the sections. */
export const areLettered = (texts: readonly string[]): boolean =>
  texts.length > 1 && texts[0] === 'A' && texts.every((text, at) => text.length === 1 && text > (texts[at - 1] ?? ''));
