import { figures, html, masthead, multiline, paperwork, section, table, tableSection } from '@shootday/documents';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { renderPdf } from '../../apps/server/src/pdf/render-pdf';
import { pdfPages } from '../support/pdf';

const print = async (body) => pdfPages(await renderPdf(paperwork({ paper: 'a4' }, 'Table', body), 'dist'));

test('a table’s heads fill their columns, on every page', async () => {
  const columns = ['Department', 'Planned', 'Variance', 'Description'].map((head) => ({
    head,
    width: head.length,
    cell: (row) => row,
  }));
  const rows = Array.from({ length: 80 }, (_, row) => row);
  const pages = await print(table(rows, columns));
  expect(pages.map((page) => /DEPARTMENT +PLANNED +VARIANCE +DESCRIPTION/.test(page))).toEqual([true, true]);
});

test('a heading and a table’s head never end a page without a row', async () => {
  const rows = Array.from({ length: 20 }, (_, row) => `Row ${row}`);
  const people = tableSection('People', rows, [{ head: 'Name', width: 1, cell: (row) => row }]);
  for (let height = 980; height <= 1030; height += 10) {
    const [first] = await print([html`<p style="height:${height}px">Before</p>`, people]);
    expect(first.includes('Row 0')).toBe(first.includes('PEOPLE'));
  }
});

// A cell that the engine cannot break is put on a new page, and then sliced through its letters.
test('a cell that is taller than a page starts where it stands, and breaks between its lines', async () => {
  const lines = Array.from({ length: 200 }, (_, index) => `Line ${index}`);
  const pages = await print(table([lines.join('\n')], [{ head: 'Note', width: 1, cell: multiline }]));
  expect(pages[0]).toContain('Line 0');
  expect(pages.join('\n').match(/Line \d+/g)).toEqual(lines);
});

test('each script prints in a font that has its letters', async () => {
  const names = html`Անի ნინო ሰላም ਸਿੰਘ પટેલ రెడ్డి ಗೌಡ മോഹൻ නිමල් ວົງສາ សុខ အောင်`;
  const input = await renderPdf(paperwork({ paper: 'a4' }, 'Crew', names), 'dist');
  const { stdout } = await execa({ input })`pdffonts -`;
  expect(
    stdout
      .match(/(?<=NotoSans)\w+(?=-Regular)/g)
      .sort()
      .join(' '),
  ).toBe('Armenian Ethiopic Georgian Gujarati Gurmukhi Kannada Khmer Lao Malayalam Myanmar Sinhala Telugu');
});

test('a title with no spaces stays on the page, beside the paper’s name', async () => {
  const [page] = await print(masthead('Acme', { title: 'W'.repeat(200) }, 'Wrap report', 'Monday'));
  expect(page.match(/W(?!rap)/g)).toHaveLength(200);
  expect(page).toContain('Wrap report');
});

test('a box goes to the next page whole, with its heading', async () => {
  for (let height = 980; height <= 1030; height += 10) {
    const box = section('Money', figures([['Planned', '$900']]));
    const pages = await print([html`<p style="height:${height}px">Before</p>`, box]);
    expect(pages.at(-1)).toMatch(/MONEY.*PLANNED.*\$900/s);
  }
});

test('a cell’s last line never prints over the next row', async () => {
  const words = 'the old boiler room and a disused east staircase looking north'.split(' ');
  const rows = Array.from({ length: 150 }, (_, row) =>
    Array.from({ length: 6 + (row % 8) }, (_, at) => words[(row + at * (row % 7)) % words.length]).join(' '),
  );
  for (const width of [15, 15.13, 15.28]) {
    const columns = [
      { head: 'Set', width, cell: (text) => `START ${text} END` },
      { head: 'Note', width: 100 - width, cell: () => '' },
    ];
    const input = await renderPdf(paperwork({ paper: 'a4' }, 'Table', table(rows, columns)), 'dist');
    const { stdout } = await execa({ input })`pdftotext -bbox - -`;
    const tops = (word) =>
      [...stdout.matchAll(new RegExp(`yMin="([\\d.]+)"[^>]*>${word}<`, 'g'))].map(([, y]) => Number(y));
    const [starts, ends] = ['START', 'END'].map(tops);
    expect(ends).toHaveLength(rows.length);
    expect(ends.filter((top, row) => Math.abs(starts[row + 1] - top) < 8)).toEqual([]);
  }
});
