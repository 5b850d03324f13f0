import { openFile } from '@shootday/formats';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { CALL_SHEETS, docx, ods, pdf, printed } from '../../../test/support/documents';
import { read, readAny } from './reading';

test.each(Object.entries(CALL_SHEETS))(
  'a call sheet as %s gives its people, schedule and location',
  async (_, file) => {
    const [crew, schedule, locations] = await Promise.all(
      ['crew', 'schedule', 'locations'].map((kind) => readAny(kind, file)),
    );
    expect([crew, schedule, locations].flatMap(({ questions }) => questions)).toEqual([]);
    expect(crew.rows.map(({ personName, callTime, isTalent }) => [personName, callTime, isTalent])).toEqual([
      ['Suki Lorne', '07:00', true],
      ['Al Roy', '12:45', true],
      ['Yara Stoll', '07:00', undefined],
      ['Dov Acht', '08:00', undefined],
      ['Olu Marsh', '06:30', undefined],
    ]);
    expect(schedule.times).toEqual(['08:00/300', '13:00/60', '14:00/undefined']);
    expect(schedule.column('cast')).toEqual([['Mara'], undefined, ['Mara', 'Teo']]);
    expect(locations.rows).toEqual([{ name: 'The Boathouse', address: '48 Tanner St', parking: 'Behind the mill' }]);
  },
);

describe('a schedule reads as its CSV does', () => {
  const clean = read(
    'schedule',
    'Start,Mins,Item,Room\n09:00,30,Doors,Foyer\n09:30,45,Small harbours and fleets,Hall\n10:15,15,Tea,',
  );
  const headings = ['Start', 'Mins', 'Item', 'Room'];
  const rows = (gap) => [
    ['09:00', '30', 'Doors', 'Foyer'],
    ['09:30', '45', `Small harbours${gap}and fleets`, 'Hall'],
    ['10:15', '15', 'Tea', ''],
  ];
  const page = (number, body) => [
    [40, 30, 'Launch, Tuesday'],
    ...printed(100, [40, 100, 160, 300], [headings, ...body]),
    [280, 770, `Page ${number} of 2`],
  ];
  // biome-ignore format: a line of the page to a line
  const fromCalc = [
    [50, 100, 'Start'], [115, 100, 'Mins'], [220, 100, 'Item'], [320, 100, 'Room'],
    [65, 114, '09:00'], [146, 114, '30'], [161, 114, 'Doors'], [300, 114, 'Foyer'],
    [65, 140, '09:30'], [146, 140, '45'], [300, 140, 'Hall'],
    [65, 154, '10:15'], [146, 154, '15'], [161, 154, 'Tea'],
    [161, 128, 'Small harbours'], [161, 140, 'and fleets'],
  ];

  test.each(
    Object.entries({
      'from an ODS sheet': ods([headings, ...rows(' ')]),
      'from a Word table': docx('Launch', [headings, ...rows(' ')]),
      'from a PDF with a wrapped cell, a running head and a second page': pdf(
        page(1, rows('\n').slice(0, 2)),
        page(2, rows('\n').slice(2)),
      ),
      'from a spreadsheet’s PDF, with centred headings and figures set right': pdf(fromCalc),
    }),
  )('%s', async (_, file) => {
    const { rows: found, questions } = await readAny('schedule', file);
    expect(questions).toEqual([]);
    expect(found).toEqual(clean.rows);
  });
});

test('a timeline in Word is lined up with tabs or spaces, above a table of vendors', async () => {
  const file = docx('Our day', '2:00 pm\t\tVows', '4:00 pm      Speeches', '6:00 pm\tDance', [
    ['Role', 'Name', 'Phone'],
    ['DJ', 'Jo Penn', '555 0102'],
  ]);
  expect(await readAny('schedule', file)).toMatchObject({
    questions: [],
    times: ['14:00/120', '16:00/120', '18:00/undefined'],
  });
});

test('a department’s name is no part of the role that is printed under it', async () => {
  const rows = [
    ['Role', 'Name', 'Role', 'Name'],
    ['DP', 'Kim Oro', 'GRIP'],
    ['', '', 'Key grip', 'Uma Vale'],
  ];
  const crew = await readAny('crew', pdf(printed(100, [40, 120, 300, 400], rows)));
  expect(crew.rows[1]).toEqual({ personName: 'Uma Vale', role: 'Key grip', department: 'Grip' });
});

test('a one-liner has no headings, and ends each day with its date', async () => {
  const strips = [
    ['4', 'INT', 'BARN', 'Day', '1 2/8 pgs', '1, 2'],
    ['7', 'EXT', 'PIER', 'Night', '3/8 pgs', '2, 3'],
    ['End of Shooting Day 1 -- Monday, May 3, 2027'],
    ['9', 'EXT', 'LANE', 'Day', '2/8 pgs', '4'],
  ];
  const board = await readAny(
    'schedule',
    pdf(printed(100, [40, 80, 130, 300, 370, 470], [['One line schedule'], ...strips])),
  );
  expect(board.answer('Only Day 1, May 3, 2027').rows).toMatchObject([
    { sceneNumber: '4', setting: 'INT', sceneLabel: 'BARN', pageEighths: 10, cast: ['1', '2'] },
    { sceneNumber: '7', timeOfDay: 'Night' },
  ]);
});

describe('a screenplay', () => {
  const SCRIPTS = ['', 'Dust hangs in the light.\n\nIDA\n(low)\nWho is there?', 'Rain.'];
  // biome-ignore format: a line of the page to a line
  const pages = [
    [[60, 100, '12'], [108, 100, 'INT. BARN - NIGHT'], [540, 100, '12'],
     [108, 124, 'Dust hangs in'], [570, 124, '*'],
     [108, 136, 'the light.'],
     [266, 160, 'IDA'], [223, 172, '(low)'], [180, 184, 'Who is'], [180, 196, 'there?'],
     [430, 700, '(CONTINUED)']],
    [[520, 40, '2.'],
     [60, 100, '12A'], [108, 100, 'THE YARD'], [540, 100, '12A'],
     [108, 124, 'Rain.']],
  ];

  test('as a PDF is read by its indents and the numbers in its margins', async () => {
    expect((await openFile(pdf(...pages), 'script'))[0].scripts).toEqual(SCRIPTS);
    expect((await readAny('script', pdf(...pages))).rows).toMatchObject([
      { sceneNumber: '12', set: 'BARN', cast: ['IDA'] },
      { sceneNumber: '12A', set: 'THE YARD' },
    ]);
  });

  test('as a Word file is read by its paragraphs', async () => {
    const file = docx(
      'INT. BARN - NIGHT',
      'Dust hangs in the light.',
      'IDA',
      '(low)',
      'Who is there?',
      'EXT. YARD - DAY',
      'Rain.',
    );
    expect((await openFile(file, 'script'))[0].scripts).toEqual(SCRIPTS);
  });

  test('whose headings often lack INT and EXT asks', async () => {
    const file = pdf(['INT. BARN', 'Dust.', 'THE YARD', 'Rain.'].map((text, line) => [108, 100 + line * 24, text]));
    expect((await readAny('script', file)).asked).toEqual([expect.stringContaining('such as “THE YARD”')]);
    expect((await readAny('script', file)).answer('All headings in capitals').column('set')).toEqual([
      'BARN',
      'THE YARD',
    ]);
  });
});

test('a page with only a picture is asked about, and an empty one is not', async () => {
  const file = pdf(
    printed(
      100,
      [40, 200],
      [
        ['Name', 'Role'],
        ['Ida Moss', 'DP'],
      ],
    ),
    ['q 612 0 0 792 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G ID x EI Q'],
    [],
  );
  expect((await readAny('crew', file)).asked).toEqual([expect.stringContaining('no text to read on page 2.')]);
});

const compound = (stream) => Buffer.concat([Buffer.from('d0cf11e0', 'hex'), Buffer.from(stream, 'utf16le')]);

test.each([
  ['a scan', pdf([])],
  ['a picture', Buffer.from('ffd8ffe0', 'hex')],
  ['a Numbers or Pages document', zipSync({ 'Index/Document.iwa': strToU8('') })],
  ['an OpenDocument text', zipSync({ mimetype: strToU8('application/vnd.oasis.opendocument.text') })],
  ['a ZIP archive', zipSync({ 'crew.csv': strToU8('Name') })],
  ['an old Word document', compound('WordDocument')],
  ['locked with a password', compound('EncryptedPackage')],
  ['a kind of XLS that is not read', compound('Workbook')],
  ['over 2,000 pages', pdf(...Array(2001).fill([]))],
])('a file that is %s is refused as that', (what, file) => expect(openFile(file, 'crew')).rejects.toThrow(what));
