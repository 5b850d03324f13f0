import { groupBy, sortBy } from '@shootday/core';
import { type Piece, phrasesOf } from './pdf-cells';

/** In points, from the page's top left. */
export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** A page with more is a map or a drawing. */
const MAX_RULES = 5000;
/** Where every cell of a ruled row has more lines, they are the rows of a table with no rules between them. */
const MAX_LINES_IN_EACH = 1;

/** The nearest rule on each side of a text. A side with none is infinitely far. */
function boxAround({ left, y, size }: Piece, rules: readonly Box[]): Box {
  const [x, middle] = [left + size / 4, y - size / 3];
  const box = { left: -Infinity, right: Infinity, top: -Infinity, bottom: Infinity };
  for (const rule of rules.filter(({ top, bottom }) => top < middle && bottom > middle))
    if (rule.left < x) box.left = Math.max(box.left, rule.left);
    else box.right = Math.min(box.right, rule.left);
  // A table may have no rule down an outer side, and then ends where the rule under the row does.
  if (Number.isFinite(box.left) !== Number.isFinite(box.right)) {
    const side = Number.isFinite(box.left) ? box.left : box.right;
    const [under] = sortBy(
      rules.filter(
        (rule) => rule.top > middle && rule.left < Math.min(x, side) + 1.5 && rule.right > Math.max(x, side) - 1.5,
      ),
      ({ top }) => top,
    );
    if (under) Object.assign(box, side === box.left ? { right: under.right } : { left: under.left });
  }
  // An underline does not reach the sides.
  for (const rule of rules.filter((each) => each.left < box.left + 1.5 && each.right > box.right - 1.5))
    if (rule.top < middle) box.top = Math.max(box.top, rule.top);
    else box.bottom = Math.min(box.bottom, rule.top);
  return box;
}

/** Gives each text in a ruled table its row and its cell, as a tagged PDF would. */
export function tagRuledCells(pieces: readonly Piece[], rules: readonly Box[]): void {
  const boxed = (rules.length > MAX_RULES ? [] : pieces)
    .map((piece) => ({ piece, box: boxAround(piece, rules) }))
    .filter(({ piece, box }) => !piece.row && Object.values(box).every(Number.isFinite));
  let table = { foot: 0 };
  for (const [top, row] of groupBy(boxed, ({ box }) => Math.round(box.top))) {
    if (top > table.foot + 2) table = { foot: 0 };
    table.foot = Math.min(...row.map(({ box }) => box.bottom));
    const cells = [...groupBy(row, ({ box }) => Math.round(box.left)).values()];
    const phrases = cells.map((cell) => phrasesOf(cell.map(({ piece }) => piece)));
    // A box with texts side by side holds a table of its own.
    const isFrame = phrases.some((own) => new Set(own.map(({ y }) => Math.round(y))).size < own.length);
    if (isFrame || phrases.every(({ length }) => length > MAX_LINES_IN_EACH)) continue;
    for (const cell of cells)
      for (const { piece, box } of cell)
        Object.assign(
          piece,
          { table, row, cell },
          box.bottom > table.foot + 2 && { reach: box.bottom - piece.size / 2 },
        );
  }
}
