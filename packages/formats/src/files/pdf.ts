// In Node, the library does not load without `@napi-rs/canvas`, which the root package therefore lists.
import { getDocument, type PDFPageProxy, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
// With its worker's code loaded here, the library starts no worker of its own.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type { StructTreeNode, TextContent } from 'pdfjs-dist/types/src/display/api';
import type { SheetKind } from '../sheets/sheets';
import { checkExtent, checkPageCount, HEADER_DEPTH } from './limits';
import type { Piece } from './pdf-cells';
import { cellSplitter, type Drawing, drawingOf } from './pdf-drawing';
import { linesOf, type PrintedPage, withoutRunningLines } from './pdf-lines';
import { tagRuledCells } from './pdf-rules';
import { readPrintedScreenplay } from './pdf-screenplay';
import { asSpreads, withOpeningsMarked } from './pdf-spreads';
import { printedTable } from './pdf-table';
import { isScreenplay } from './screenplay';
import { cleanCell, type OpenOptions, type Table, withDoubt } from './table';
import { lockedFile, pictureOnly } from './unreadable';

type Tags = Pick<Piece, 'table' | 'row' | 'cell' | 'paragraph'>;

const TAGS: Partial<Record<string, keyof Tags>> = { Table: 'table', TR: 'row', TD: 'cell', TH: 'cell', P: 'paragraph' };

/** For each piece of marked content in a tagged PDF, the table row and cell that it belongs to. */
function collectTags(node: StructTreeNode | null, above: Tags, found: Map<string, Tags>): Map<string, Tags> {
  const tag = TAGS[node?.role ?? ''];
  const tags = tag ? { ...above, [tag]: node } : above;
  for (const child of node?.children ?? [])
    if ('id' in child) found.set(child.id, tags);
    else collectTags(child, tags, found);
  return found;
}

type ActualTexts = (page: number) => Promise<(string | undefined)[]>;

/** Its library is fetched only for a file that has spans. */
function actualTextsOf(bytes: Uint8Array): ActualTexts {
  let read: ((page: number) => (string | undefined)[]) | undefined;
  return async (page) => {
    read ??= await (await import('./pdf-actual-text')).openActualTexts(bytes);
    return read(page);
  };
}

/** Gives each span's pieces the text that the file states for them. If the two lists do not pair up, they are in doubt. */
function respell(spans: Piece[][], texts: (string | undefined)[]): void {
  for (const [index, span] of spans.entries()) {
    const [first, text] = [span[0], texts[index]];
    if (first && texts.length !== spans.length) first.overprints = texts.some(Boolean);
    else if (first && text !== undefined) {
      for (const piece of span) piece.text = '';
      first.text = cleanCell(text);
      first.left = Math.min(...span.map(({ left }) => left));
      first.right = Math.max(...span.map(({ right }) => right));
    }
  }
}

/** A page's fonts are known once its drawing has been read. */
const isBoldFont = ({ commonObjs }: PDFPageProxy, id: string): boolean =>
  commonObjs.has(id) && String(commonObjs.get(id).name).includes('Bold');

async function readPage(page: PDFPageProxy, drawing: Drawing, actualTexts: ActualTexts): Promise<PrintedPage> {
  const { transform, width, height } = page.getViewport({ scale: 1 });
  const tags = collectTags(await page.getStructTree(), {}, new Map());
  const split = cellSplitter(drawing);
  const marks: (Tags | undefined)[] = [];
  const pieces: Piece[] = [];
  const spans: Piece[][] = [];
  const openSpans: (Piece[] | undefined)[] = [];
  // Safari cannot iterate a stream, which `getTextContent` does.
  const reader: ReadableStreamDefaultReader<TextContent> = page
    .streamTextContent({ includeMarkedContent: true })
    .getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read())
    for (const item of chunk.value.items) {
      if ('str' in item) {
        const [across = 0, slope = 0, , size = 0, left = 0, y = 0] = Util.transform(transform, item.transform);
        // Word's bullet is a private character of the Symbol font.
        const text = cleanCell(item.str).replace('\uf0b7', '•');
        const lastInSpan = spans.at(-1)?.at(-1);
        // An accent's glyph may claim some of the space that follows its letter.
        if (item.str === ' ' && lastInSpan && lastInSpan === pieces.at(-1) && left > lastInSpan.left)
          lastInSpan.right = Math.min(lastInSpan.right, left);
        // Slanted or upright text is a watermark or a label in the margin.
        if (!text || Math.abs(slope) >= across / 10) continue;
        const parts = split({
          text,
          left,
          right: left + item.width,
          y,
          top: y,
          bottom: y,
          size: Math.abs(size),
          isBold: isBoldFont(page, item.fontName),
          ...marks.findLast(Boolean),
        });
        pieces.push(...parts);
        openSpans.findLast(Boolean)?.push(...parts);
      } else if (item.type === 'endMarkedContent') {
        marks.pop();
        openSpans.pop();
      } else {
        const isSpan = item.type === 'beginMarkedContentProps' && !item.id && 'tag' in item && item.tag === 'Span';
        if (isSpan) spans.push([]);
        marks.push(tags.get(item.id));
        openSpans.push(isSpan ? spans.at(-1) : undefined);
      }
    }
  page.cleanup();
  if (spans.length > 0) respell(spans, await actualTexts(page.pageNumber));
  const written = pieces.filter(({ text }) => text);
  tagRuledCells(written, drawing.rules);
  return { width, height, pieces: written, lines: linesOf(written) };
}

function tableOfPages(pages: PrintedPage[]): Table {
  const tableOf = (own: PrintedPage[]): Table =>
    printedTable(withoutRunningLines(withOpeningsMarked(own)), own[0]?.width ?? 0);
  const spreads = asSpreads(pages);
  if (!spreads) return tableOf(pages);
  const message = 'A table seems too wide for its page, so its pages are read side by side.';
  return withDoubt({ ...tableOf(spreads), name: 'Side by side' }, message, { ...tableOf(pages), name: 'Page by page' });
}

/** Takes a PDF's text only. Nothing in it is drawn or run. */
export async function readPdf(bytes: Uint8Array, kind: SheetKind, { onProgress }: OpenOptions): Promise<Table[]> {
  const task = getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    disableFontFace: true,
    maxImageSize: 0,
    verbosity: 0,
  });
  const pages: PrintedPage[] = [];
  const scanned: number[] = [];
  const actualTexts = actualTextsOf(bytes);
  try {
    const document = await task.promise;
    checkPageCount(document.numPages);
    while (pages.length < document.numPages) {
      const page = await document.getPage(pages.length + 1);
      const drawing = await drawingOf(page);
      pages.push(await readPage(page, drawing, actualTexts));
      if (!drawing.isBlank && !pages.at(-1)?.lines[0]) scanned.push(pages.length);
      onProgress?.(pages.length / document.numPages);
    }
  } catch (error) {
    throw (error as Error).name === 'PasswordException' ? lockedFile() : error;
  } finally {
    await task.destroy();
  }

  if (!pages.some(({ lines }) => lines[0])) throw pictureOnly('a scan');
  const body = withoutRunningLines(pages);
  const texts = body.flat().map(({ cells }) => cells.map(({ text }) => text));
  const table = isScreenplay(texts, kind) ? readPrintedScreenplay(body) : tableOfPages(pages);
  checkExtent(table.rows.filter(({ length }) => length > 0).length - HEADER_DEPTH);
  const message = `There is no text to read on page ${scanned.slice(0, 10).join(', ')}. It may be a scan.`;
  return [scanned.length > 0 ? withDoubt(table, message) : table];
}
