import { strFromU8, unzipSync } from 'fflate';
import { checkExtent, checkUnpackedSize, HEADER_DEPTH } from './limits';
import type { Merge } from './table';

/** What a sheet shows on screen that the XLSX reader does not pass on. Rows and columns count from 0. */
export interface SheetParts {
  hidden: boolean;
  hiddenRows: Set<number>;
  merges: Merge[];
  /** Formulas that failed or were never worked out, which the reader gives as blanks. */
  faults: { row: number; column: number; text: string }[];
  /** Numbers whose format adds zeros, as shot 1.10 and scene 007 need. */
  padded: { row: number; column: number; format: string }[];
}

const FILLED_CELL =
  /<(?:\w+:)?c ([^<>]*)(?<!\/)>(?=<[^/])(<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?)?(?:<(?:\w+:)?v>([^<]*))?/g;
const BUILT_IN_FORMATS = [['2', '0.00']] as const;

const fileName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
const tagsIn = (xml: string, name: string): string[] => xml.match(new RegExp(`<(\\w+:)?${name}\\b[^<>]*>`, 'g')) ?? [];
const attribute = (tag: string, name: string): string => new RegExp(`[ :]${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

function placeOf(reference: string): { row: number; column: number } {
  const [, letters = '', row] = /^([A-Z]+)(\d+)$/.exec(reference) ?? [];
  const column = [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
  return { row: Number(row) - 1, column: column - 1 };
}

/** For each cell style, its number format if that is only zeros. */
function paddingFormats(styles: string): (string | undefined)[] {
  const custom = tagsIn(styles, 'numFmt').map(
    (tag) => [attribute(tag, 'numFmtId'), attribute(tag, 'formatCode')] as const,
  );
  const formats = new Map<string, string>([
    ...BUILT_IN_FORMATS,
    ...custom.filter(([, code]) => /^0+\.?0+$/.test(code)),
  ]);
  return tagsIn(styles.split('cellXfs')[1] ?? '', 'xf').map((tag) => formats.get(attribute(tag, 'numFmtId')));
}

function scanCells(xml: string, formats: (string | undefined)[]): Pick<SheetParts, 'faults' | 'padded'> {
  const found: Pick<SheetParts, 'faults' | 'padded'> = { faults: [], padded: [] };
  for (const [, attributes = '', formula, value] of xml.matchAll(FILLED_CELL)) {
    const place = placeOf(/\br="(\w+)"/.exec(attributes)?.[1] ?? '');
    checkExtent(place.row + 1 - HEADER_DEPTH, place.column + 1);
    const format = formats[Number(/\bs="(\d+)"/.exec(attributes)?.[1])];
    if (attributes.includes('t="e"')) found.faults.push({ ...place, text: value ?? '#N/A' });
    else if (formula && !value && !/t="(str|inlineStr)"/.test(attributes))
      found.faults.push({ ...place, text: '#N/A' });
    else if (format) found.padded.push({ ...place, format });
  }
  return found;
}

function partsOf(xml: string, formats: (string | undefined)[]): Omit<SheetParts, 'hidden'> {
  const merges = tagsIn(xml, 'mergeCell').flatMap((tag) => {
    const [first, last] = attribute(tag, 'ref').split(':').map(placeOf);
    return first && last && last.row > first.row ? { ...first, lastRow: last.row } : [];
  });
  const hidden = tagsIn(xml, 'row').filter((tag) => / hidden="(1|true)"/.test(tag));
  const hiddenRows = new Set(hidden.map((tag) => Number(attribute(tag, 'r')) - 1));
  return { ...scanCells(xml, formats), hiddenRows, merges };
}

/**
 * The parts of each sheet, in the order of its tabs. It refuses a workbook that is too large, before the reader lays
 * out every row and column up to the farthest cell.
 */
export function readSheetParts(bytes: Uint8Array): SheetParts[] {
  let unpacked = 0;
  const files = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpacked += originalSize;
      checkUnpackedSize(unpacked);
      return !name.includes('sharedStrings');
    },
  });
  const part = (path: string): string => strFromU8(files[path] ?? new Uint8Array());
  const formats = paddingFormats(part('xl/styles.xml'));
  const paths = Object.keys(files).filter((path) => /worksheets\/[^/]+\.xml$/.test(path));
  const sheets = new Map(paths.map((path) => [fileName(path), partsOf(part(path), formats)]));
  const links = tagsIn(part('xl/_rels/workbook.xml.rels'), 'Relationship').filter((tag) => tag.includes('/worksheet"'));

  return tagsIn(part('xl/workbook.xml'), 'sheet').flatMap((tab) => {
    const link = links.find((tag) => attribute(tag, 'Id') === attribute(tab, 'id')) ?? '';
    const sheet = sheets.get(fileName(attribute(link, 'Target')));
    return sheet ? { ...sheet, hidden: /hidden/i.test(attribute(tab, 'state')) } : [];
  });
}
