import { ADDRESS, isFigure, isShouted } from '../sheets/text-cells';
import { CREW_ROLE, isParticular } from '../sheets/trade-words';
import { oneOf, startsInLowerCase } from '../sheets/words';
import type { Piece, Wrap } from './pdf-cells';
import type { Span } from './pdf-columns';
import type { CellDoubt } from './table';

export type Row = ((Piece & { doubt?: CellDoubt }) | undefined)[];

// As shares of the type's size.
const PADDING = 1;
const WIDE_LETTER = 0.75;

const SPARE_LETTERS = 20;

const isBullet = oneOf('•, ◦, ▪, *, -');
const isAddress = (text: string): boolean => text.match(ADDRESS)?.[0] === text;

/** How far right a column's text may reach. Only a neighbour that is set to the left shows where its own cells start. */
function edgeOf(rows: readonly Row[], columns: readonly Span[], index: number): number {
  const { right = 0 } = columns[index] ?? {};
  const [first, ...others] = rows.flatMap((row) => row[index + 1] ?? []);
  const isSetLeft = first && others.length > 0 && others.every(({ left }) => Math.abs(left - first.left) < 1);
  return isSetLeft ? Math.max(right, first.left - first.size * PADDING) : right;
}

/** A line that had room for the next word was ended by its writer. One that a single word fills may have cut that word. */
function settleWraps(cell: Piece, edge: number): NonNullable<Row[number]> {
  const { text, size, wraps = [] } = cell;
  const lines = [-1, ...wraps.map(({ at }) => at)].map((at, index) => text.slice(at + 1, wraps[index]?.at));
  const rejoined = (separator: (wrap: Wrap, above: string, below: string) => string): string =>
    wraps.reduce((all, wrap, index) => {
      const [above = '', below = ''] = lines.slice(index);
      return all + separator(wrap, above, below) + below;
    }, lines[0] ?? '');
  const isFilled = ({ right }: Wrap, line: string): boolean => !line.includes(' ') && edge - right < size * WIDE_LETTER;
  const isCapital = (letter = ''): boolean => letter !== letter.toLowerCase();

  const closedUp = rejoined((wrap, above) => (isFilled(wrap, above) ? '' : ' '));
  if (isAddress(closedUp) && !lines.slice(1).some(isAddress)) return { ...cell, text: closedUp };
  const asWritten = (wrap: Wrap, above: string, below: string): string => {
    const [word = ''] = below.split(' ');
    // An email has no spaces, so a narrow cell breaks it anywhere.
    const start = above.slice(above.lastIndexOf(' ') + 1);
    const isCut = start.includes('@') && startsInLowerCase(word.replace('.', '')) && isAddress(start + word);
    if (isCut && (!isAddress(start) || word.length < 2 || word.startsWith('.'))) return '';
    // A sentence that goes on in lower case takes more to show that.
    const letters = word.length + (startsInLowerCase(word) ? SPARE_LETTERS : 1);
    const hadRoom = wrap.right + letters * size * WIDE_LETTER < edge;
    const [label = '', value] = below.split(': ');
    return hadRoom ||
      (value &&
        !startsInLowerCase(word) &&
        (CREW_ROLE.test(label) || isParticular(label) || lines[0]?.includes(': '))) ||
      isBullet(word) ||
      (above.includes(' ') && isShouted(above) && below !== below.toUpperCase() && isCapital(word[0]))
      ? '\n'
      : ' ';
  };
  const alternative = rejoined((wrap, above, below) => {
    const goesOn = isCapital(below[0]?.toUpperCase()) && isCapital(below[0]) === isCapital(above.at(-1));
    return isFilled(wrap, above) && goesOn && isCapital(above.at(-1)?.toUpperCase())
      ? ''
      : asWritten(wrap, above, below);
  });
  const settled = rejoined(asWritten);
  const cause = 'may have a word that the PDF cut at the end of a line';
  return { ...cell, text: settled, doubt: alternative === settled ? undefined : { cause, alternative } };
}

/** A figure that is set to the right may touch the next cell, and leave its own column empty. */
export function partFigures(rows: readonly Row[]): void {
  const [headings = [], ...body] = rows.filter((row) => row.filter(Boolean).length > 2);
  for (const index of headings.keys()) {
    const opensWithFigure = (row: Row): boolean => isFigure(row[index + 1]?.text.split(' ').slice(0, -1)[0] ?? '');
    if (!headings[index] || body.length < 3 || body.some((row) => row[index] || !opensWithFigure(row))) continue;
    for (const row of body) {
      const cell = row[index + 1];
      const [text = '', ...rest] = cell?.text.split(' ') ?? [];
      if (cell) row.splice(index, 2, { ...cell, text, wraps: [] }, { ...cell, text: rest.join(' '), wraps: [] });
    }
  }
}

/** Settles what only the edges of a table's columns can tell about its texts. The last may reach to `margin`. */
export function withinEdges(rows: readonly Row[], columns: readonly Span[], margin = 0): Row[] {
  const isInTable = (row: Row): boolean => row.filter(Boolean).length > 1;
  const edges = columns.map((_, index) =>
    Math.max(edgeOf(rows.filter(isInTable), columns, index), index === columns.length - 1 ? margin : 0),
  );
  return rows.map((row) =>
    isInTable(row)
      ? row.map((cell, index) => (cell?.wraps?.length ? settleWraps(cell, edges[index] ?? 0) : cell))
      : row,
  );
}
