import { openFile, readTables } from '@shootday/formats';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { workbook } from './reading';

/** `edits` rewrites a part's XML, for what the writer cannot make. */
async function readBook(kind, sheets, edits = {}) {
  const parts = unzipSync(await workbook(sheets));
  for (const [name, edit] of Object.entries(edits))
    parts[`xl/${name}.xml`] = strToU8(edit(strFromU8(parts[`xl/${name}.xml`])));
  const tables = await openFile(zipSync(parts));
  const { rows, problems } = readTables(tables, kind);
  return { rows, messages: problems.map(({ message }) => message) };
}

const merged = (value) => ({ value, rowSpan: 2 });

test('a merged call holds for each of its rows, and no further', async () => {
  const Crew = [['Name', 'Call'], ['Ida', merged('07:00')], ['Jo', null], ['Kit']];
  expect((await readBook('crew', { Crew })).rows.map(({ callTime }) => callTime)).toEqual([
    '07:00',
    '07:00',
    undefined,
  ]);
});

test('a merged amount counts once', async () => {
  const Budget = [
    ['Category', 'Item', 'Cost'],
    [merged('Camera'), 'Body', merged(800)],
    [null, 'Lens', null],
  ];
  expect((await readBook('budget', { Budget })).rows).toEqual([
    { name: 'Camera', description: 'Body', planned: 80000 },
  ]);
});

test('shots 1.10 and 007 keep the zeros that their format shows', async () => {
  const Shots = [['Shot'], [1.1], [{ value: 1.1, format: '0.00' }], [{ value: 7, format: '000' }]];
  expect((await readBook('shots', { Shots })).rows.map(({ label }) => label)).toEqual(['1.1', '1.10', '007']);
});

test.each([
  ['failed', '<c r="B2" t="e"><f>1/0</f><v>#DIV/0!</v></c>', ['Row 2, Total: “#DIV/0!” is a spreadsheet’s error.']],
  ['was never worked out', '<c r="B2"><f>2*3</f><v/></c>', ['Row 2, Total: “#N/A” is a spreadsheet’s error.']],
  ['has its result', '<c r="B2"><f t="shared" si="0"/><v>6</v></c>', []],
])('a formula that %s', async (_, cell, messages) => {
  const edits = { 'worksheets/sheet1': (xml) => xml.replace(/<c r="B2".*?<\/c>/, cell) };
  expect(
    await readBook(
      'budget',
      {
        Budget: [
          ['Category', 'Total'],
          ['Camera', 1],
        ],
      },
      edits,
    ),
  ).toMatchObject({ messages });
});

test('a hidden sheet is passed over, and a hidden row is asked about', async () => {
  const crew = await readBook(
    'crew',
    { 'Old crew': [['Name'], ['Jo']], Final: [['Name'], ['Al'], ['Ida']] },
    {
      workbook: (xml) => xml.replace('name="Old crew"', '$& state="hidden"'),
      'worksheets/sheet2': (xml) => xml.replace('<row r="2"', '$& hidden="1"'),
    },
  );
  expect(crew).toEqual({
    rows: [{ personName: 'Ida' }],
    messages: [
      'Check this: The workbook hides 1 row, which is left out: row 2, “Al”.',
      'Row 2: Left out: it is hidden.',
    ],
  });
});

test.each([
  ['is indented', (xml) => xml.replace(/><(?!\/[tv]>)/g, '>\r\n  <')],
  ['has single quotes', (xml) => xml.replaceAll('"', "'")],
  ['starts with a byte order mark', (xml) => `\ufeff${xml}`],
  ['prefixes its tags', (xml) => xml.replace(/<(\/?)(?=\w+[ />])/g, '<$1x:').replace('xmlns=', 'xmlns:x=')],
])('a workbook whose XML %s keeps its formats', async (_, edit) => {
  const Shots = [['Shot'], [{ value: 7, format: '000' }]];
  const { rows } = await readBook('shots', { Shots }, { workbook: edit, styles: edit, 'worksheets/sheet1': edit });
  expect(rows.map(({ label }) => label)).toEqual(['007']);
});
