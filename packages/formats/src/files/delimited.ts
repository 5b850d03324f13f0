import { groupBy, Refusal, sortBy } from '@shootday/core';
import Papa from 'papaparse';
import { unguard } from '../export/write-csv';
import { checkExtent, HEADER_DEPTH } from './limits';
import { cleanCell, type Table, withLineFeeds } from './table';

const SEPARATORS = ['\t', ';', ',', '|'];
/** Notion puts a page's address after each name that links to it. */
const NOTION_LINK = / \(https:\/\/[\w.-]*notion\.[\w.]+\/[^\s)]*\)/g;
const LONG_TEXT = 2_000_000;

/** The separator that gives the most rows of one width. Papa's own guess is misled by a title above the header. */
function bestFit(text: string): { delimiter: string; rows: number; share: number } {
  const sample = text.slice(0, 100_000);
  const fits = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_DEPTH, skipEmptyLines: true });
    const widths = groupBy(
      data.filter(({ length }) => length > 1),
      ({ length }) => length,
    );
    const [width = 0, rows = []] = sortBy([...widths], ([, alike]) => alike.length).pop() ?? [];
    // A list of names has the odd comma, but none in its heading and none in most of its rows.
    const stray = data[0]?.length === 1 && rows.length === 1 && widths.size === 1;
    return { delimiter, width, rows: stray ? 0 : rows.length, share: rows.length / data.length };
  });
  const [best] = sortBy(
    fits,
    ({ rows }) => -rows,
    ({ width }) => -width,
  );
  return best?.rows ? best : { delimiter: '\t', rows: 0, share: 0 };
}

/** A line that ends a sentence or a paragraph, and does not start with a row's number. */
const PROSE = /^[^\d\n].*(?:[.!?…]["”’]? *$|(?=\n\n))/gm;

/** Indents, and the commas of prose, make no columns. */
export function isTabular(text: string): boolean {
  const sample = text.slice(0, 100_000).replace(/^\t+/gm, '');
  const { rows, share } = bestFit(sample.replace(PROSE, (line) => line.replace(/[,;] /g, ' ')));
  return rows > 2 && share > 0.5;
}

const isFilled = (cells: string[]): boolean => cells.some((cell) => cell.trim());

/** CSV, TSV and their kin, as plain cells. */
export function readDelimited(source: string): Table {
  const [hint = '', stated] = /^"?sep=(.)"?(?=\n)/i.exec(source) ?? [];
  const text = source.slice(hint.length).replace(/\cZ$/, '').replace(NOTION_LINK, '');
  const delimiter = stated ?? bestFit(text).delimiter;
  // People type a space after the comma, and Papa then takes the quote that follows for text.
  const tight = delimiter === ',' || delimiter === ';' ? text.replace(/([,;]) +"(?![",;\n]|$)/g, '$1"') : text;
  // The start of a long file is enough to refuse it.
  const opening = tight.length > LONG_TEXT ? Papa.parse<string[]>(tight.slice(0, LONG_TEXT), { delimiter }).data : [];
  checkExtent(opening.filter(isFilled).length - HEADER_DEPTH);
  const { data, errors } = Papa.parse<string[]>(tight, { delimiter, newline: '\n' });
  const [broken] = errors;
  if (broken && delimiter !== '\t')
    throw new Refusal('invalid', `Row ${(broken.row ?? 0) + 1} opens a quotation mark that it does not close.`);

  const rows = broken ? tight.split('\n').map((line) => line.split(delimiter)) : data;
  rows.length = rows.findLastIndex(isFilled) + 1;
  checkExtent(rows.filter(isFilled).length - HEADER_DEPTH);
  // A table with bars is Markdown, where stars make a text bold.
  const plain = delimiter === '|' ? (cell: string): string => cell.replace(/\*\*([^*]+)\*\*/g, '$1') : unguard;
  return { rows: rows.map((cells) => cells.map((cell) => cleanCell(plain(cell)))) };
}

/** The cells that a spreadsheet put on the clipboard. */
export function readPasted(clipboard: string): string[][] {
  const text = withLineFeeds(clipboard).replace(/\n$/, '');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: '\t', newline: '\n' });
  const rows = errors.length > 0 || !text ? text.split('\n').map((line) => line.split('\t')) : data;
  checkExtent(rows.length);
  return rows.map((cells) => cells.map(cleanCell));
}

export function writePasted(rows: string[][]): string {
  return Papa.unparse(rows, { delimiter: '\t', newline: '\n' });
}
