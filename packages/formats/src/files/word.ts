import { zipSync } from 'fflate';
import mammoth from 'mammoth';
import type { SheetKind } from '../sheets/sheets';
import { unpack } from './file-type';
import { checkExtent, HEADER_DEPTH } from './limits';
import { isScreenplay, namesSpeaker, sceneHeadingIn, typedScreenplay } from './screenplay';
import type { ScriptElement } from './script-element';
import { cleanCell, type Merge, type Table } from './table';
import { pictureOnly } from './unreadable';

/** A node of mammoth's document tree. */
interface WordNode {
  type: string;
  value?: string;
  children?: WordNode[];
  styleName?: string | null;
  numbering?: { level: string; isOrdered: boolean } | null;
  isBold?: boolean;
  colSpan?: number;
  rowSpan?: number;
}

interface Page {
  rows: string[][];
  merges: Merge[];
  emphasised: Set<string>;
  indents: number[];
  styles: (string | undefined)[];
  /** How many paragraphs have been numbered. The library does not say where a list starts again. */
  numbered: number;
}

const MARKS: Partial<Record<string, string>> = { tab: '\t', break: '\n', paragraph: '\n' };
/** People line text up with any number of tabs or spaces. */
const GAP = /\s*\t\s*| {3,}/;

const textOf = ({ type, value, children = [] }: WordNode): string =>
  (value ?? children.map(textOf).join('')) + (MARKS[type] ?? '');
const isBold = (node: WordNode): boolean =>
  node.type === 'run' ? node.isBold || !textOf(node).trim() : (node.children ?? []).every(isBold);
const holdsTable = ({ children = [] }: WordNode): boolean =>
  children.some((child) => child.type === 'table' || holdsTable(child));

function addParagraph(page: Page, paragraph: WordNode): void {
  const style = paragraph.styleName?.toLowerCase();
  const isHeading = style?.startsWith('heading');
  if (isHeading && page.rows.at(-1)?.length) page.rows.push([]);
  // LibreOffice numbers every heading, though it shows no number.
  const numbering = isHeading ? undefined : paragraph.numbering;
  const mark = numbering?.isOrdered && numbering.level === '0' ? `${++page.numbered}. ` : '• ';
  for (const [index, line] of textOf(paragraph).slice(0, -1).split('\n').entries()) {
    const text = cleanCell(line);
    page.indents[page.rows.length] = Number(numbering?.level ?? 0) + line.length - line.trimStart().length;
    page.styles[page.rows.length] = style;
    if (isHeading || isBold(paragraph)) page.emphasised.add(text);
    page.rows.push(text ? `${numbering && index === 0 ? mark : ''}${text}`.split(GAP) : []);
  }
}

function addTable({ rows, merges, emphasised }: Page, { children: tableRows = [] }: WordNode): void {
  const mergedUntil: number[] = [];
  if (rows.at(-1)?.length) rows.push([]);
  for (const { children: tableCells = [] } of tableRows) {
    const [row, cells] = [rows.length, [] as string[]];
    for (const cell of tableCells) {
      const { colSpan = 1, rowSpan = 1 } = cell;
      while ((mergedUntil[cells.length] ?? -1) >= row) cells.push('');
      const [column, lastRow] = [cells.length, row + rowSpan - 1];
      checkExtent(0, column + colSpan);
      if (lastRow > row) merges.push({ row, column, lastRow });
      for (let spanned = 0; spanned < colSpan; spanned++) {
        mergedUntil[cells.length] = lastRow;
        cells.push(spanned === 0 ? cleanCell(textOf(cell).replaceAll('\t', ' ')) : '');
      }
      if (colSpan > 1 || isBold(cell)) emphasised.add(cells[column] ?? '');
    }
    rows.push(cells);
  }
  rows.push([]);
}

function add(page: Page, node: WordNode): void {
  if (node.type === 'paragraph') addParagraph(page, node);
  // A table of tables only arranges the page.
  else if (node.type === 'table' && !holdsTable(node)) addTable(page, node);
  else for (const child of node.children ?? []) add(page, child);
}

function elementsOf({ rows, styles }: Page): ScriptElement[] {
  let isSpeaking = false;
  return rows.map((cells, row): ScriptElement => {
    const [text, style, next = []] = [cells.join(' '), styles[row], rows[row + 1]];
    const heading = sceneHeadingIn(style === 'scene heading' ? text.toUpperCase() : text, style === 'scene heading');
    const isSpoken = isSpeaking || style === 'dialogue' || style === 'parenthetical';
    const names = style === 'character' || (style !== 'action' && !isSpoken && namesSpeaker(text) && next.length > 0);
    isSpeaking = !heading && !sceneHeadingIn(next.join(' ')) && (names || (isSpoken && text.startsWith('(')));
    return (
      heading ?? {
        text,
        isGuessed: style !== 'character',
        type: names && isSpeaking ? 'character' : isSpoken ? 'dialogue' : 'action',
      }
    );
  });
}

/** A Word file's paragraphs and tables, in order, as the rows of one sheet. */
export async function readWord(bytes: Uint8Array, kind: SheetKind): Promise<Table[]> {
  const page: Page = { rows: [], merges: [], emphasised: new Set(), indents: [], styles: [], numbered: 0 };
  const { buffer } = zipSync(unpack(bytes), { level: 0 });
  // The library takes `buffer` in Node, and `arrayBuffer` in a browser.
  const input = { buffer, arrayBuffer: buffer };
  await mammoth.convertToHtml(input, {
    transformDocument(document: WordNode): WordNode {
      add(page, document);
      return { ...document, children: [] };
    },
  });
  const { rows, merges, emphasised, indents } = page;
  if (!rows.some((cells) => cells.some(Boolean))) throw pictureOnly('an empty document or one of pictures');
  if (isScreenplay(rows, kind)) return [typedScreenplay(elementsOf(page))];
  checkExtent(rows.filter(({ length }) => length > 0).length - HEADER_DEPTH);
  return [{ rows, merges, emphasised, indents }];
}
