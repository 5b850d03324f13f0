import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { html, type Paperwork } from '@shootday/documents';
import { render } from 'takumi-pdf';
import { FONTS } from './fonts';

// The engine sizes a column by its first cell's percentage, and then that cell by the same percentage of the column.
const FULL_CELLS = '.sheet th, .sheet td { min-width: 100%; }';
// It also ignores `break-after: avoid`, so a long table's heading claims the room for its first row.
const ROOM_UNDER_HEADINGS = '.sheet .running h2 { break-inside: avoid; padding-bottom: 60px; margin-bottom: -57px; }';

export function renderPdf({ title, paper, css, body }: Paperwork, builtDir: string): Promise<Uint8Array> {
  const fonts = FONTS.map(({ family, file, weight, ranges }) => ({
    key: file,
    name: family,
    weight,
    ranges,
    data: () => readFile(join(builtDir, 'fonts', file)),
  }));
  const footer = html`<div style="display:flex;justify-content:space-between;gap:16px;width:100%;padding:0 36px;font-size:8px;font-family:'Noto Sans'"><div style="min-width:0;overflow:hidden;white-space:nowrap;text-overflow:ellipsis">${title}</div><div style="flex-shrink:0">Page <span class="pageNumber"></span> of <span class="totalPages"></span></div></div>`;
  return render(body, {
    css: css + FULL_CELLS + ROOM_UNDER_HEADINGS,
    fonts,
    size: paper,
    margin: { top: 32, right: 36, bottom: 44, left: 36 },
    footer: footer.markup,
    metadata: { title, creator: 'Shootday' },
    lang: 'en',
    uncoveredText: 'placeholder',
  });
}
