/// <reference path="./pdf-worker.d.ts" />
// In Node, the library does not load without `@napi-rs/canvas`, which the root package therefore lists.
import { getDocument, type PDFPageProxy, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
// With its worker's code loaded here, the library starts no worker of its own.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type { StructTreeNode, TextContent } from 'pdfjs-dist/types/src/display/api';
import type { SheetKind } from '../sheets/sheets';
import { checkExtent, checkPageCount, HEADER_DEPTH } from './limits';
import type { Piece } from './pdf-cells';
import { linesOf, type PrintedPage, withoutRunningLines } from './pdf-lines';
import { readPrintedScreenplay } from './pdf-screenplay';
import { printedTable } from './pdf-table';
import { isScreenplay } from './screenplay';
import { cleanCell, type OpenOptions, type Table } from './table';
import { lockedFile, pictureOnly } from './unreadable';

type Tags = Pick<Piece, 'row' | 'cell' | 'paragraph'>;

const TAGS: Partial<Record<string, keyof Tags>> = { TR: 'row', TD: 'cell', TH: 'cell', P: 'paragraph' };

/** For each piece of marked content in a tagged PDF, the table row and cell that it belongs to. */
function collectTags(node: StructTreeNode | null, above: Tags, found: Map<string, Tags>): Map<string, Tags> {
  const tag = TAGS[node?.role ?? ''];
  const tags = tag ? { ...above, [tag]: node } : above;
  for (const child of node?.children ?? [])
    if ('id' in child) found.set(child.id, tags);
    else collectTags(child, tags, found);
  return found;
}

async function readPage(page: PDFPageProxy): Promise<PrintedPage> {
  const { transform, height } = page.getViewport({ scale: 1 });
  const tags = collectTags(await page.getStructTree(), {}, new Map());
  const marks: (Tags | undefined)[] = [];
  const pieces: Piece[] = [];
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
        // Slanted or upright text is a watermark or a label in the margin.
        if (text && Math.abs(slope) < across / 10)
          pieces.push({
            text,
            left,
            right: left + item.width,
            y,
            top: y,
            bottom: y,
            size: Math.abs(size),
            ...marks.findLast(Boolean),
          });
      } else if (item.type === 'endMarkedContent') marks.pop();
      else marks.push(tags.get(item.id));
    }
  page.cleanup();
  return { height, lines: linesOf(pieces) };
}

/** Takes a PDF's text only. Nothing in it is drawn or run. */
export async function readPdf(bytes: Uint8Array, kind: SheetKind, { onProgress }: OpenOptions): Promise<Table[]> {
  const task = getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    disableFontFace: true,
    verbosity: 0,
  });
  const pages: PrintedPage[] = [];
  try {
    const document = await task.promise;
    checkPageCount(document.numPages);
    while (pages.length < document.numPages) {
      pages.push(await readPage(await document.getPage(pages.length + 1)));
      onProgress?.(pages.length / document.numPages);
    }
  } catch (error) {
    throw (error as Error).name === 'PasswordException' ? lockedFile() : error;
  } finally {
    await task.destroy();
  }

  const blank = pages.flatMap(({ lines }, index) => (lines.length === 0 ? index + 1 : []));
  if (blank.length === pages.length) throw pictureOnly('a scan');
  const body = withoutRunningLines(pages);
  const texts = body.flat().map(({ cells }) => cells.map(({ text }) => text));
  const tables = isScreenplay(texts, kind) ? readPrintedScreenplay(body) : [printedTable(body)];
  checkExtent((tables[0]?.rows.filter(({ length }) => length > 0).length ?? 0) - HEADER_DEPTH);
  if (blank.length === 0) return tables;
  const doubt = `There is no text to read on page ${blank.slice(0, 10).join(', ')}. It may be a scan.`;
  return tables.map((table) => ({ ...table, doubts: [...(table.doubts ?? []), doubt] }));
}
