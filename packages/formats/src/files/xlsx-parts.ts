import { strFromU8, type Unzipped } from 'fflate';
import { Parser } from 'saxen';
import { checkExtent, HEADER_DEPTH } from './limits';
import type { CellPlace, Merge } from './table';
import { columnLetters } from './table';

/** What a sheet shows on screen that the XLSX reader does not pass on. Rows and columns count from 0. */
export interface SheetParts {
  hidden: boolean;
  hiddenRows: Set<number>;
  merges: Merge[];
  /** The cells that are bold, or merged across columns. */
  emphasised: CellPlace[];
  /** The cells that have a colour, each with a name for it. */
  fills: (CellPlace & { fill: string })[];
  /** The rows in which a formula adds up its own column. */
  sumRows: Set<number>;
  /** Formulas that failed or were never worked out, which the reader gives as blanks. */
  faults: { row: number; column: number; text: string }[];
  /** Numbers whose format adds zeros, as shot 1.10 and scene 007 need. */
  padded: { row: number; column: number; format: string }[];
}

type Attributes = Partial<Record<string, string>>;

interface CellStyle {
  /** Its number format, if that is only zeros. */
  format?: string;
  isBold?: boolean;
  fill?: string;
}

const BUILT_IN_FORMATS = [['2', '0.00']] as const;

const isSet = (flag?: string): boolean => flag === '1' || flag === 'true';
const fileName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

/** The attributes of each child of the element called `parent`. */
function childrenOf(xml: string, parent: string): Attributes[] {
  const children: Attributes[] = [];
  const path: string[] = [];
  new Parser()
    .on('openTag', (name, attributes) => {
      if (path.at(-1) === parent)
        children.push(Object.fromEntries(Object.entries(attributes()).map(([key, value]) => [localName(key), value])));
      path.push(localName(name));
    })
    .on('closeTag', () => path.pop())
    .parse(xml);
  return children;
}

function placeOf(reference = ''): CellPlace {
  const [, letters = '', row] = /^([A-Z]+)(\d+)$/.exec(reference) ?? [];
  const column = [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
  return { row: Number(row) - 1, column: column - 1 };
}

/** Whether a formula, as XLSX or ODS writes it, does nothing but add up a run of this column's cells. */
export function sumsColumn(formula: string, column: number): boolean {
  return (
    /^(?:of:=)?(?:SUM\(|SUBTOTAL\(\d+[,;])\[?\.?([A-Z]+)\d+:\.?\1\d+]?\)$/.exec(formula.replaceAll('$', ''))?.[1] ===
    columnLetters(column)
  );
}

/** Whether each of a workbook's fonts is bold. */
function boldFonts(styles: string): boolean[] {
  const fonts: boolean[] = [];
  new Parser()
    .on('openTag', (name, attributes) => {
      if (localName(name) === 'font') fonts.push(false);
      else if (localName(name) === 'b') fonts.splice(-1, 1, isSet(attributes().val ?? '1'));
    })
    .parse(styles);
  return fonts;
}

function cellStyles(styles: string): CellStyle[] {
  const formats = new Map<string | undefined, string>(BUILT_IN_FORMATS);
  for (const { numFmtId, formatCode = '' } of childrenOf(styles, 'numFmts'))
    if (/^0+\.?0+$/.test(formatCode)) formats.set(numFmtId, formatCode);
  const fonts = boldFonts(styles);
  return childrenOf(styles, 'cellXfs').map(({ numFmtId, fontId, fillId }) => ({
    // Every workbook's first two fills are blank.
    fill: Number(fillId) > 1 ? fillId : undefined,
    format: formats.get(numFmtId),
    isBold: fonts[Number(fontId)],
  }));
}

/** A sheet is read as a stream, since building its tree would take longer than the rest of the import. */
function partsOf(xml: string, styles: CellStyle[]): SheetParts {
  const parts: SheetParts = {
    hidden: false,
    hiddenRows: new Set(),
    merges: [],
    emphasised: [],
    fills: [],
    sumRows: new Set(),
    faults: [],
    padded: [],
  };
  let tag = '';
  let cell: Attributes = {};
  let content: Attributes | undefined;

  function open(name: string, attributes: () => Attributes): void {
    tag = localName(name);
    if (tag === 'c') [cell, content] = [attributes(), undefined];
    else if (tag === 'f' || tag === 'v' || tag === 'is') content = { ...content, [tag]: '' };
    else if (tag === 'row') {
      const { hidden, r } = attributes();
      if (isSet(hidden)) parts.hiddenRows.add(Number(r) - 1);
    } else if (tag === 'mergeCell') {
      const [first, last] = attributes().ref?.split(':').map(placeOf) ?? [];
      if (first && last && last.row > first.row) parts.merges.push({ ...first, lastRow: last.row });
      if (first && last && last.column > first.column) parts.emphasised.push(first);
    }
  }

  function close(name: string): void {
    tag = '';
    if (!content || localName(name) !== 'c') return;
    const place = placeOf(cell.r);
    checkExtent(place.row + 1 - HEADER_DEPTH, place.column + 1);
    const { format, isBold, fill } = styles[Number(cell.s)] ?? {};
    if (isBold) parts.emphasised.push(place);
    if (fill) parts.fills.push({ ...place, fill });
    if (sumsColumn(content.f ?? '', place.column)) parts.sumRows.add(place.row);
    const noResult = 'f' in content && !content.v && cell.t !== 'str' && cell.t !== 'inlineStr';
    if (cell.t === 'e' || noResult) parts.faults.push({ ...place, text: content.v || '#N/A' });
    else if (format) parts.padded.push({ ...place, format });
  }

  function text(value: string): void {
    if (content && (tag === 'v' || tag === 'f')) content[tag] = value;
  }

  new Parser().on('openTag', open).on('closeTag', close).on('text', text).parse(xml);
  return parts;
}

/**
 * The parts of each sheet, in the order of its tabs. It refuses a workbook that is too large, before the reader lays
 * out every row and column up to the farthest cell.
 */
export function readSheetParts(files: Unzipped): SheetParts[] {
  const part = (path: string): string => (files[path] ? strFromU8(files[path]) : '<missing/>');
  const styles = cellStyles(part('xl/styles.xml'));
  const paths = Object.keys(files).filter((path) => /worksheets\/[^/]+\.xml$/.test(path));
  const sheets = new Map(paths.map((path) => [fileName(path), partsOf(part(path), styles)]));
  const links = childrenOf(part('xl/_rels/workbook.xml.rels'), 'Relationships');

  return childrenOf(part('xl/workbook.xml'), 'sheets').flatMap(({ id, state = 'visible' }) => {
    const link = links.find(({ Id, Type }) => Id === id && Type?.endsWith('/worksheet'));
    const sheet = sheets.get(fileName(link?.Target ?? ''));
    return sheet ? { ...sheet, hidden: state !== 'visible' } : [];
  });
}
