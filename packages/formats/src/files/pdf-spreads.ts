import { isHeadings, isInMargin, linesOf, type PrintedLine, type PrintedPage } from './pdf-lines';

/** It bounds the time that a file of many like pages can take. */
const MAX_PAGES_ACROSS = 6;
// As shares of the page.
const FULL_HEIGHT = 0.8;
const FULL_WIDTH = 0.6;

/** A sheet's name and the page's number stand alone in the margins. */
const bodyOf = ({ lines, height }: PrintedPage): PrintedLine[] =>
  lines.filter(
    ({ top, cells }, at) => cells.length > 1 || (at > 0 && at < lines.length - 1) || !isInMargin(top, height),
  );
const endsEarly = (page: PrintedPage): boolean => (bodyOf(page).at(-1)?.bottom ?? 0) < page.height * FULL_HEIGHT;
const isLevel = (a: PrintedLine, b: PrintedLine): boolean =>
  a.top < b.bottom + b.size * 0.7 && b.top < a.bottom + b.size * 0.7;
const sharesABaseline = (a: PrintedLine, b: PrintedLine): boolean =>
  [a.top - b.top, a.bottom - b.bottom, (a.top + a.bottom - b.top - b.bottom) / 2].some((gap) => Math.abs(gap) < 0.5);

/** Whether a table runs into its page's right margin, and the next page has the same rows under other headings. */
function goesOnIn(page: PrintedPage, next: PrintedPage): boolean {
  const [rows, rest] = [bodyOf(page), bodyOf(next)];
  const wide = rows.filter(({ cells }) => cells.length > 2);
  const [first, last, end] = [rest.find(({ cells }) => cells.length > 1) ?? rest[0], rest.at(-1), rows.at(-1)];
  if (!first || !last || !end || wide.length < 3 || last.top > end.bottom + end.size) return false;
  const beside = rows.find((row) => isLevel(row, first))?.cells ?? [];
  return (
    wide.some(({ cells }) => cells.some(({ right }) => right > page.width * FULL_WIDTH)) &&
    beside.length > 1 &&
    !first.cells.some(({ text }) => beside.some((cell) => cell.text === text)) &&
    rest.filter((line) => rows.some((row) => sharesABaseline(line, row))).length * 3 >= Math.max(rest.length, 6) &&
    (isLevel(last, end) || rest.every(({ cells }) => cells.length < 3))
  );
}

/** The gap is that between two cells, so that the last column's edge still shows which words it cut. */
function widened(page: PrintedPage, next: PrintedPage): PrintedPage {
  const body = bodyOf(next);
  const rest = next.pieces.filter(({ top }) => top >= (body[0]?.top ?? 0) && top <= (body.at(-1)?.bottom ?? 0));
  const ends = page.lines.flatMap(({ cells }) => cells.slice(1).map(({ right, size }) => right + size));
  const shift = Math.max(...ends) - Math.min(...rest.map(({ left }) => left));
  const moved = rest.map((piece) => ({ ...piece, left: piece.left + shift, right: piece.right + shift }));
  const pieces = [...page.pieces, ...moved];
  return { ...page, width: next.width + shift, pieces, lines: linesOf(pieces) };
}

/** A table goes on in the next page only once its own is full. Otherwise what opens that page may be a title. */
export function withOpeningsMarked(pages: PrintedPage[]): PrintedPage[] {
  return pages.map((page, index) => {
    const before = pages[index - 1];
    if (!before || !endsEarly(before)) return page;
    const end = page.lines.findIndex(isHeadings);
    const lines = page.lines.map((line, at) =>
      at < end ? { ...line, cells: line.cells.map((cell) => ({ ...cell, isStray: true })) } : line,
    );
    return { ...page, lines };
  });
}

/**
 * A spreadsheet prints all the rows of the columns that fit, and then the other columns on further pages. This sets
 * those beside the first. It gives nothing where no page has that look.
 */
export function asSpreads(pages: PrintedPage[]): PrintedPage[] | undefined {
  const runs: PrintedPage[][] = [[]];
  for (const page of pages) {
    runs.at(-1)?.push(page);
    if (endsEarly(page)) runs.push([]);
  }
  const joined: PrintedPage[][] = [];
  let start = 0;
  for (const [index, run] of runs.entries()) {
    const leftmost = (index - start < MAX_PAGES_ACROSS && runs[start]) || [];
    if (
      index > 0 &&
      run[0] &&
      run.length === leftmost.length &&
      run.every((page, at) => goesOnIn(leftmost[at] ?? page, page))
    )
      joined.push(joined.pop()?.map((page, at) => widened(page, run[at] ?? page)) ?? []);
    else {
      joined.push(run);
      start = index;
    }
  }
  return joined.length < runs.length ? joined.flat() : undefined;
}
