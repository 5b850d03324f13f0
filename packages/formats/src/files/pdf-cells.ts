/** Where a cell goes on in its next line: the place of the space in its text, and how far right the line reached. */
export interface Wrap {
  at: number;
  right: number;
}

/** Text at a place on a page. Lengths are in points, from the top left. */
export interface Piece {
  text: string;
  left: number;
  right: number;
  /** The baseline of the line that it belongs to. */
  y: number;
  /** Its own first and last baselines. */
  top: number;
  bottom: number;
  size: number;
  isBold?: boolean;
  /** Some of its letters are printed over others, as accents may be, and so may be misread. */
  overprints?: boolean;
  /** It may be no part of a table: it is in the page's foot, or over its headings where the page before had room. */
  isStray?: boolean;
  /** The file places it anew, with no space written before it. After a gap, it is another cell. */
  opensText?: boolean;
  wraps?: Wrap[];
  /** It is merged down, over rows whose baselines are no lower than this. */
  reach?: number;
  /** What a tagged PDF says that it is part of. */
  table?: object;
  row?: object;
  cell?: object;
  paragraph?: object;
}

// As shares of the type's size.
const MIN_SPACE = 0.12;
const MAX_SPACE = 0.7;
const MAX_BULLET_GAP = 2;
export const SAME_BASELINE = 0.35;
/** The lines of one wrapped cell are no farther apart than this. */
export const MAX_LEADING = 1.6;
/** Lines that are this close have no padding between them. */
export const SOLID = 1.25;
const MAX_WRAPPED_LINES = 5;

const RIGHT_TO_LEFT = /^[\p{sc=Arabic}\p{sc=Hebrew}]/u;

/** Two pieces of one cell. Another paragraph or size of type starts a new line, and any other line was only wrapped. */
export function joined(first: Piece, next: Piece): Piece {
  const isBelow = next.top - first.bottom >= next.size * SAME_BASELINE;
  const space = (next.left - first.right) / next.size;
  const breaks = isBelow && (Math.abs(first.size - next.size) > 0.2 || first.paragraph !== next.paragraph);
  const touches = isBelow ? /[\p{L}\d]-$/u.test(first.text) : space < MIN_SPACE;
  const texts = [first.text, next.text];
  if (!isBelow && texts.every((text) => RIGHT_TO_LEFT.test(text))) texts.reverse();
  const separator = breaks ? '\n' : touches ? '' : ' ';
  const { length } = first.text;
  return {
    ...next,
    text: texts.join(separator),
    wraps: [
      ...(first.wraps ?? []),
      ...(isBelow && separator === ' ' ? [{ at: length, right: first.right }] : []),
      ...(next.wraps ?? []).map((wrap) => ({ ...wrap, at: wrap.at + length + separator.length })),
    ],
    left: first.left,
    top: first.top,
    isBold: first.isBold && next.isBold,
    overprints: first.overprints || next.overprints || (!isBelow && space < -0.25),
  };
}

export function wholeCell(pieces: Piece[]): Piece {
  return { ...pieces.reduce(joined), right: Math.max(...pieces.map(({ right }) => right)) };
}

/** Joins each piece to the one before it, where no more than a space parts them. */
export function phrasesOf(pieces: Piece[]): Piece[] {
  const phrases: Piece[] = [];
  for (const piece of pieces) {
    const last = phrases.at(-1);
    if (!last || Math.abs(piece.y - last.y) >= piece.size * SAME_BASELINE) phrases.push(piece);
    // Some programs make type bold by printing it twice.
    else if (last.text.endsWith(piece.text) && Math.abs(last.right - piece.right) < 1) continue;
    else if (last.text === '•' && piece.left > last.left && piece.left - last.right < piece.size * MAX_BULLET_GAP)
      phrases.splice(-1, 1, joined(last, piece));
    else if (piece.left < last.left || piece.left - last.right > piece.size * (piece.opensText ? MIN_SPACE : MAX_SPACE))
      phrases.push(piece);
    // A spreadsheet hides the end of a long text under the next cell, but still writes it.
    else if (last.right - piece.left > piece.size / 2 && piece.text.length > 2 && last.text.length > 8)
      phrases.splice(-1, 1, { ...last, right: piece.left - 1 }, piece);
    else phrases.splice(-1, 1, joined(last, piece));
  }
  return phrases;
}

function isJustUnder(upper: Piece, lower: Piece, leading: number): boolean {
  const [drop, left, right] = [lower.y - upper.y, lower.left - upper.left, lower.right - upper.right];
  if (drop < lower.size * 0.8 || drop > lower.size * leading) return false;
  const isAligned = [left, right, (left + right) / 2].some((offset) => Math.abs(offset) < lower.size / 3);
  return isAligned || (/^\p{Ll}\P{N}*$/u.test(lower.text) && upper.text.length > 40);
}

function stacksOf(phrases: Piece[], leading: number): Piece[][] {
  const stacks: Piece[][] = [];
  for (const phrase of phrases) {
    const upper = stacks.at(-1)?.at(-1);
    if (upper && isJustUnder(upper, phrase, leading)) stacks.at(-1)?.push(phrase);
    else stacks.push([phrase]);
  }
  return stacks;
}

const isLevel = (a: Piece, b: Piece): boolean => a.top <= b.bottom + 1 && a.bottom >= b.top - 1;

/** A cell that is merged down is printed beside its middle or last row, but is written with its first. This gives that row. */
function firstRowOf(cell: Piece, before: Piece, next: Piece): number | undefined {
  const isBelow = (other: Piece): boolean => cell.top - other.bottom >= other.size * SAME_BASELINE;
  if (next.left >= cell.right) {
    const isNextParagraph = isLevel(before, next) && before.right > cell.left;
    return before.top <= next.bottom + 1 && isBelow(next) && !isNextParagraph ? next.top : undefined;
  }
  const endsRow = cell.left > before.right && next.right < cell.left && next.top > before.bottom + 1;
  const drop = cell.top - before.top;
  const isBetweenRows = drop < cell.size && Math.abs(next.top - cell.top - drop) < 1;
  return endsRow && isBelow(before) && (next.top <= cell.top + 1 || isBetweenRows) ? before.top : undefined;
}

function withMergedCellsRaised(stacks: Piece[][]): Piece[][] {
  const cells = stacks.map(wholeCell);
  return stacks.map((stack, index) => {
    const [before, cell, next] = [cells[index - 1], cells[index], cells[index + 1]];
    const y = before && cell && next && firstRowOf(cell, before, next);
    return cell && y ? [{ ...cell, y, top: y, bottom: y, reach: cell.top + cell.bottom - y }] : stack;
  });
}

/** Lines that open a row are one cell from the height at which the next cell starts. Any above that are titles. */
function asFirstCell(stack: Piece[], following: Piece[]): Piece[] {
  const [next] = following;
  // Two long stacks of one length are columns, each written whole.
  const isColumn = stack.length > 2 && following.length === stack.length;
  if (!next || isColumn || next.left <= (stack.at(-1)?.right ?? 0)) return stack;
  const first = stack.findIndex(({ y, size }) => y > next.top - size * 0.8);
  if (first < 0 || stack.length - first > MAX_WRAPPED_LINES || !isLevel(wholeCell(stack), wholeCell(following)))
    return stack;
  return [...stack.slice(0, first), wholeCell(stack.slice(first))];
}

/** Whether a stack's first line ends one row, and its last is followed by the rest of another. */
function opensNextRow(stack: Piece[], before?: Piece, after?: Piece): boolean {
  const [first, last] = [stack[0], stack.at(-1)];
  if (!first || !last || first === last || !before || !after) return false;
  return isLevel(before, first) && !isLevel(before, last) && isLevel(last, after) && after.left > last.right;
}

/**
 * Programs write a table cell by cell, so a wrapped cell's lines follow each other in the file. Unlike the lines of
 * a list, they stand beside just one row of what was written before them.
 */
export function cellsOf(pieces: Piece[]): Piece[] {
  const cells: Piece[] = [];
  const rowsBeside = (cell: Piece): number[] => [
    ...new Set(cells.flatMap((other) => (isLevel(cell, other) ? Math.round(other.y) : []))),
  ];
  function inItsRow(stack: Piece[]): Piece | undefined {
    const whole = wholeCell(stack);
    const rows = rowsBeside(whole);
    const rowAt = (height: number): number | undefined => rows.find((y) => Math.abs(y - height) < 1);
    // Text that is too tall for its row reaches into the next, but its middle, foot or top is on its own.
    const [anchored] = [(whole.top + whole.bottom) / 2, whole.bottom, whole.top].flatMap((at) => rowAt(at) ?? []);
    const y = rows.length === 1 ? rows[0] : stack.every((line) => rowAt(line.y)) ? undefined : anchored;
    return y === undefined ? undefined : { ...whole, y };
  }
  const stacks = withMergedCellsRaised(stacksOf(phrasesOf(pieces), MAX_LEADING));
  for (const [index, written] of stacks.entries()) {
    const following = stacks[index + 1] ?? [];
    for (const stack of opensNextRow(written, cells.at(-1), following[0])
      ? [written.slice(0, -1), written.slice(-1)]
      : [written]) {
      const { length } = rowsBeside(wholeCell(stack));
      const parts = length > 1 ? stacksOf(stack, SOLID) : [stack];
      cells.push(...(length === 0 ? asFirstCell(stack, following) : parts.flatMap((part) => inItsRow(part) ?? part)));
    }
  }
  return cells;
}
