import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { docx, pdf, printed } from '../../../test/support/documents';
import { read, readAny, workbook } from './reading';

/** These were saved by LibreOffice. */
const saved = (name) => readFile(new URL(`fixtures/${name}`, import.meta.url));
const cellsOf = (text) => text.split('\n').map((row) => row.split('|'));

// biome-ignore format: a case to a line
test.each([
  ['crew', 'Name,Role,Write to\nIda,DP,ida@example.test', 'Email is read from Write to', 'That is right', 'email', ['ida@example.test']],
  ['crew', 'Name,Role,Pay\nIda,DP,$700', 'left out: Pay (“$700”)', 'That is right', 'notes', [undefined]],
  ['crew', 'Name,Phone\nIda,555 010 0101 or 555 010 0199', 'is read as Phone “555 010 0101”', 'Use the last number', 'phone', ['555 010 0199']],
  ['crew', 'Name,Role\nIda,DP\nJo,07:30', 'may belong in another column', 'That is right', 'role', ['DP', '07:30']],
  ['crew', 'Name,Role,Call\nIda,DP,7am\nJo,AC,7am\n\nWalkie channels', 'is left out', 'That is right', 'personName', ['Ida', 'Jo']],
  ['crew', 'DP: Ida Moss\nGaffer: Jo Penn\nPia Roth (sound) arrives at 9', 'left out: row 3', 'That is right', 'role', ['DP', 'Gaffer']],
  ['schedule', '4pm Vows\nAfter dinner – Speeches\n10pm Cars', '“After dinner – Speeches” with row 1', 'Import it as a row', 'sceneLabel', ['Vows', 'After dinner – Speeches', 'Cars']],
  ['schedule', '11am Dress; 11:30 AM – Florist\n4pm Vows', 'may be two rows', 'That is right', 'plannedStart', ['11:00', '16:00']],
  ['schedule', 'Time,Item\n09:00,Doors\n* Lunch moves to 13:30', 'Lunch moves', 'That is right', 'sceneLabel', ['Doors']],
  ['schedule', 'Sc,Set,Pgs\nDay 1 - Breakfast 7:00 AM\n4,Barn,2/8', 'Breakfast', 'That is right', 'sceneLabel', ['Barn']],
  ['schedule', '5.45 Guests seated\n7.30 Mains', 'is read as 17:45', 'That is right', 'plannedStart', ['17:45', '19:30']],
  ['crew', 'Lookbook - Spring Line\n\nDP - Ida Moss - 555 010 0101\nGaffer - Jo Penn - 555 010 0102', 'is left out', 'That is right', 'role', ['DP', 'Gaffer']],
  ['shots', 'Sz,Shot,Description\n1,A,Kettle\n1,B,Cup\n2,A,Porch', 'Scene is read from Sz', 'That is right', 'sceneLabel', ['1', '1', '2']],
  ['schedule', 'Time,Event\n14:00,Vows\n15:00,Drinks\n\nRain plan\n14:00,Vows indoors', 'start again at row 6', 'Stop before it', 'sceneLabel', ['Vows', 'Drinks']],
  ['crew', 'Character,Artist,Call\nMia,Zoe Lamb,16:00\nPassengers,,16:15', 'Passengers', 'That is right', 'role', ['Mia']],
  ['shots', 'SCENE 4\n4A\tWS\tStove\t35mm\n4B\tCU\tToast\t85mm\nSCENE 5\n5A\tMS\tGate\t50mm', 'With no headings', 'That is right', 'sceneLabel', ['SCENE 4', 'SCENE 4', 'SCENE 5']],
  ['budget', 'Item,Cost\nDay,3200\nAlbum,950\nTotal,4150\nDeposit,1000', 'does not count it: row 5', 'That is right', 'name', ['Day', 'Album']],
])('%s case %# loses nothing unasked, and takes one answer', (kind, file, cause, label, field, values) => {
  const reading = read(kind, file);
  expect(reading.asked).toEqual([expect.stringContaining(cause)]);
  expect(reading.answer(label).asked).toEqual([]);
  expect(reading.answer(label).column(field)).toEqual(values);
});

test('a column that a person chose not to read is not asked about', () => {
  expect(read('crew', 'Name,Phone\nIda,555 010 0101', { mapping: ['personName'] }).questions).toEqual([]);
});

test('Who, and a second column of words, go into the notes', () => {
  const day = read('schedule', 'Time,Event,Description,Who,Notes\n4pm,Vows,By the lake,Everyone,No flash');
  expect(day).toMatchObject({ questions: [], rows: [{ notes: 'By the lake\nNo flash\nWho: Everyone' }] });
});

test('a sheet of contacts is asked about, whatever its headings', async () => {
  const file = workbook({ Crew: cellsOf('Name|Role\nIda|DP'), Vans: cellsOf('Driver|Write to\nAl Roy|555 010 0300') });
  expect((await readAny('crew', file)).asked).toEqual([expect.stringContaining('“Vans”')]);
});

test.each(['xls', 'ods'])(
  'an %s workbook gives its times and merged cells, and asks about a hidden row',
  async (type) => {
    const crew = await readAny('crew', saved(`unit-list.${type}`));
    expect(crew.asked).toEqual([
      expect.stringContaining('hides 1 row, which is left out: row 6, “Sound - Boom - Sam Dunn'),
    ]);
    expect(crew.rows).toEqual([
      { personName: 'Kai Winter', role: 'DP', department: 'Camera', callTime: '07:00' },
      { personName: 'Noor Aziz', role: '1st AC', department: 'Camera', callTime: '06:45' },
      { personName: 'Pia Röth', role: 'Mixer', department: 'Sound', callTime: '07:15' },
    ]);
  },
);

describe('a PDF', () => {
  test('that is tagged gives its paragraphs, its wrapped cells and a cell merged across', async () => {
    expect(await readAny('schedule', saved('tagged-schedule.pdf'))).toMatchObject({
      questions: [],
      rows: [
        { sceneNumber: '12', sceneLabel: 'Cafe', notes: 'Ana meets Rob', location: 'Harbour' },
        { sceneLabel: 'Rob runs the whole length of the quay' },
        { plannedStart: '13:00', sceneLabel: 'LUNCH', type: 'lunch' },
      ],
    });
  });

  test('that is lined up with tabs keeps a detail line out of the title', async () => {
    const lines = cellsOf(
      '10:00 am|Hair and makeup\n|Bridal suite\n12:30 pm|First look\n1:00 pm|Portraits\n|cousins first\n3:00 pm|Vows',
    );
    const file = pdf(lines.flatMap((cells, line) => cells.map((text, at) => [40 + at * 80, 100 + line * 12, text])));
    expect((await readAny('schedule', file)).rows.map(({ sceneLabel, notes }) => [sceneLabel, notes])).toEqual([
      ['Hair and makeup', 'Bridal suite'],
      ['First look', undefined],
      ['Portraits', 'cousins first'],
      ['Vows', undefined],
    ]);
  });

  test('asks whether the blanks under a call are merged with it', async () => {
    const file = pdf(printed(100, [40, 140, 240], cellsOf('Name|Role|Call\nIda|DP|07:00\nJo|AC|\nKit|Art|06:00')));
    const crew = (await readAny('crew', file)).answer('Fill them from above');
    expect([crew.questions, crew.column('callTime')]).toEqual([[], ['07:00', '07:00', '06:00']]);
  });

  test('parts a figure that is set right from the figure that follows it', async () => {
    const rows = cellsOf('Scene|Set|Cast|Duration\n10|Bar|1,3|1:30\n11|Yard');
    const file = pdf([...printed(100, [40, 100, 200, 260], rows), [252, 128, '1'], [260, 128, '0:30']]);
    expect((await readAny('schedule', file)).rows[1]).toMatchObject({ cast: ['1'], plannedMinutes: 30 });
  });

  test('gives a merged cell to all its rows, though it is printed beside the last', async () => {
    const texts = printed(100, [40, 100, 160], cellsOf('Scene|Shot|Description\n7|A|Kettle\n|B|Cup\n8|A|Porch'));
    const file = pdf(texts.map(([x, y, text]) => [x, text === '7' ? y + 14 : y, text]));
    expect((await readAny('shots', file)).column('sceneLabel')).toEqual(['7', '7', '8']);
  });
});

describe('a call sheet', () => {
  test('may give its schedule no headings, right under its crew', () => {
    const sheet =
      'Name,Role,Mobile,Call,Where\nAva,PD,555 0101,0630,Farm\nSam,Sound,555 0102,0700,Farm\n\n0630,Breakfast,Farm\n0700,Milking,Farm\n1300,Weighing,Store\n1700,Wrap,';
    expect(read('crew', sheet).column('personName')).toEqual(['Ava', 'Sam']);
    expect(read('schedule', sheet).column('sceneLabel')).toEqual(['Breakfast', 'Milking', 'Weighing', 'Wrap']);
  });

  test('may list its crew under its cast’s headings', () => {
    const people = read('crew', 'Character,Artist\nMia,Zoe Lamb\nCrew\nSound,Raj Nair');
    expect(people.column('isTalent')).toEqual([true, undefined]);
  });

  test('has values that could be labels', async () => {
    const file = docx(
      cellsOf('Location|The Mill, 1 Weir Rd\nParking|Street\nHospital|Leeds General Hospital\nWeather|Dry'),
    );
    expect((await readAny('locations', file)).rows).toEqual([
      { name: 'The Mill', address: '1 Weir Rd', parking: 'Street', hospital: 'Leeds General Hospital' },
    ]);
  });

  test('may set its people side by side, whatever their roles', async () => {
    const crew = await readAny(
      'crew',
      docx([['Director\nMara Quill', 'Producer\nBen Okafor', 'Manicurist\nLiv Berg\n555 010 0303']]),
    );
    expect(crew.column('personName')).toEqual(['Mara Quill', 'Ben Okafor', 'Liv Berg']);
    expect(crew.questions).toEqual([]);
  });

  const file = docx(
    cellsOf('Location|Address\nThe Mill|1 Weir Rd\nThe Lock|7 Canal St'),
    'Nearest hospital: St James’s, Beckett St',
    cellsOf('Time|Set|Loc\n08:00|Yard|2\n10:00|Loft|1'),
  );

  test('gives its one hospital to each location', async () => {
    const places = await readAny('locations', file);
    expect([places.questions, places.column('hospital')]).toEqual([[], Array(2).fill('St James’s, Beckett St')]);
  });

  test('names the locations that its schedule numbers', async () => {
    expect((await readAny('schedule', file)).column('location')).toEqual(['The Lock', 'The Mill']);
  });
});
