import { readFileSync } from 'node:fs';
import { openFile, openText, readTables } from '@shootday/formats';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { referenceFile } from '../../../test/support/plans';
import { bytesOf, read, workbook } from './reading';

function asExcelKeepsIt(cell) {
  const [, hours, minutes] = /^(\d\d):(\d\d)$/.exec(cell) ?? [];
  if (hours) return { value: hours / 24 + minutes / 1440, format: 'h:mm' };
  if (cell === 'yes' || cell === 'no') return cell === 'yes';
  return /^-?[\d.]+$/.test(cell) ? Number(cell) : cell || null;
}

describe.each(['crew', 'shots', 'schedule', 'budget', 'locations'])('the reference day’s %s reads the same', (kind) => {
  const clean = read(kind, readFileSync(referenceFile(kind)));
  const [header, ...body] = openText(readFileSync(referenceFile(kind)), kind).rows;
  const csv = (rows, options) => Papa.unparse(rows, options);
  const retyped = (retype) => [header, ...body.map((cells) => cells.map(retype))];
  const twelveHour = (cell) =>
    cell.replace(/^(\d\d)(:\d\d)$/, (_, hour, rest) => `${hour % 12 || 12}${rest} ${hour < 12 ? 'AM' : 'PM'}`);

  test.each(
    Object.entries({
      'as Excel’s CSV UTF-8': `\ufeff${csv([header, ...body])}\r\n,,,\r\n`,
      'as Excel’s Unicode text': iconv.encode(csv([header, ...body], { delimiter: '\t' }), 'utf-16'),
      'with semicolons and decimal commas': `sep=;\n${csv(
        retyped((cell) => cell.replace(/^(-?\d+)\.(\d+)$/, '$1,$2')),
        { delimiter: ';' },
      )}`,
      'from an old Mac, all quoted': csv([header, ...body], { newline: '\r', quotes: true }),
      'under a title, with gaps and a total': csv([
        ['Morning Kite; day 1'],
        [],
        header,
        ...body.flatMap((cells) => [cells, []]),
        ['Total'],
      ]),
      'with padded cells and shouted headings': csv([
        header.map((cell) => `${cell.toUpperCase()}:`),
        ...body.map((cells) => cells.map((cell) => ` ${cell}\u00a0`)),
      ]),
      'with its columns reversed': csv([header, ...body].map((cells) => cells.toReversed())),
      'with 12-hour times': csv(retyped(twelveHour)),
    }),
  )('%s', (_, file) => {
    expect(clean.rows).toHaveLength(body.length);
    expect(read(kind, file).rows).toEqual(clean.rows);
    expect(read(kind, file).questions).toEqual([]);
  });

  test('as the second sheet of a workbook, from column B', async () => {
    const data = [['Morning Kite'], [], ...retyped(asExcelKeepsIt).map((cells) => [null, ...cells])];
    const tables = await openFile(await workbook({ 'Read me': [['Notes'], ['Bring a coat']], 'Day 1': data }));
    expect(readTables(tables, kind).rows).toEqual(clean.rows);
  });
});

test.each(['utf-8', 'windows-1252', 'utf-16be'])('a name survives %s', (encoding) => {
  const file = iconv.encode('Name;Role;Call\r\n"Müller, Zoë";Gaffer’s €;07:30', encoding, { addBOM: true });
  expect(read('crew', file).rows).toEqual([{ personName: 'Müller, Zoë', role: 'Gaffer’s €', callTime: '07:30' }]);
});

test.each([
  ['windows-1251', ['Ольга Смирнова', 'Иван Петров', 'Мария Соколова']],
  ['shift_jis', ['山田たろう', '佐藤はなこ', '鈴木いちろう']],
  ['macintosh', ['Hélène Lefèvre', 'Seán O’Brien', 'José Peña']],
])('names survive %s', (encoding, names) => {
  const file = iconv.encode(`Name,Role\r\n${names.map((name) => `${name},Grip`).join('\r\n')}`, encoding);
  expect(read('crew', file).column('personName')).toEqual(names);
});

test.each([
  ['macintosh', 'Mac', ['Zoë Müller', 'Seán O’Brien', 'José Peña']],
  ['windows-1250', 'Central European', ['Michał Nowak', 'Paweł Wiśniewski']],
  ['windows-1254', 'Turkish', ['Ayşe Yılmaz', 'Gül Doğan']],
  ['windows-1252', 'Western', ['Zoë Müller']],
])('a list in %s must have its character set confirmed', (encoding, name, names) => {
  const reading = read('crew', iconv.encode(`Name,Role\n${names.join(',Grip\n')},Grip`, encoding));
  expect(reading.questions).toEqual([expect.stringContaining('Which spelling is right?')]);
  const { label } = reading.problems[0].answers.find((answer) => answer.label.endsWith(`(${name})`));
  expect(names.join(' ')).toContain(label.split(/[, ]/)[0]);
  expect(reading.answer(label)).toMatchObject({ questions: [], rows: names.map((personName) => ({ personName })) });
});

test.each(['utf-16le', 'utf-16be'])('%s needs no byte order mark', (charset) => {
  const file = iconv.encode('Name,Role\nZoë Müller,Gaffer\nJo Penn,Grip\n', charset);
  expect(read('crew', file)).toMatchObject({ asked: [], rows: [{ personName: 'Zoë Müller' }, { role: 'Grip' }] });
});

test('a file that is refused for its NUL bytes is told so', () => {
  expect(() => read('crew', new Uint8Array(200))).toThrow('it has NUL');
});

test('names that are rightly spelt raise no question', () => {
  const names =
    'Łukasz Żółć|JOÃO SÃO|Nguyễn Thị Ánh|Dara Ó Briain|Kai‘ulani|MILOŠ ŽÁK|Þórður|Jääskeläinen|Seán Ó hÓgáin|DeÁngelo Ray|约翰•史密斯|饰演“小明”|Eva ‚Anna‘ Roth|ƒ/2.8 Films';
  expect(read('crew', `Name,Role\n${names.replaceAll('|', ',Grip\n')},Grip`).questions).toEqual([]);
});

test('an accent at the end of a long file is read as surely as one at its start', () => {
  const file = `Name,Notes\nSam Hill,"${'Brings the van.\n'.repeat(20_000)}"\nZoë Müller,`;
  expect(openText(bytesOf(file), 'crew').rows.at(-1)[0]).toBe('Zoë Müller');
});

test('quotes, commas and line breaks within cells', () => {
  expect(openText(bytesOf('a,b\n08123,"ha \n""ha"", \nha"\n3, "x, y"\n'), 'crew').rows).toEqual([
    ['a', 'b'],
    ['08123', 'ha \n"ha", \nha'],
    ['3', 'x, y'],
  ]);
  expect(() => read('crew', 'Name,Role\nIda,"DP\nJo,Grip')).toThrow('Row 2 opens a quotation mark');
});

describe('vCards', () => {
  const card = (...lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\r\n');

  test('a 2.1 name in quoted-printable, folded in the middle of a letter', () => {
    const file = card('VERSION:2.1', 'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3=', '=BCller;Zo=C3=AB;;;');
    expect(read('crew', file).column('personName')).toEqual(['Zoë Müller']);
  });

  test('the mobile is chosen, a grouped email is found, and a card with no name asks', () => {
    const named = card(
      'VERSION:3.0',
      'FN:Ida',
      '  Moss',
      'TITLE:Grip\\, key',
      'TEL;type=FAX:1',
      'TEL;type=CELL:2',
      'EMAIL;PREF:none',
      'item1.EMAIL:ida@example.test',
    );
    const crew = read('crew', named + card('EMAIL:jo@example.test'));
    expect(crew.rows[0]).toEqual({ personName: 'Ida Moss', role: 'Grip, key', phone: '2', email: 'ida@example.test' });
    expect(crew.questions).toEqual(['Card 2, Name: jo@example.test has no name.']);
    expect(() => read('budget', named)).toThrow('The file holds contacts.');
  });
});

describe('screenplays', () => {
  test('Fountain: numbers, forced headings, the boneyard and the speaking cast', () => {
    const file =
      '\ufeffINT. BARN - LOFT - NIGHT #2-B#\n\nA CROW watches.\n\nIDA (V.O.)\nWho is there?\n\n@McCoy ^\nMe.\n\nCUT TO:\n/*\nEXT. CUT - DAY\n*/\n.THE DREAM\n\nI/E CAR - DAWN\nIt rolls.\n';
    expect(read('script', file.replaceAll('\n', '\r\n')).rows).toEqual([
      {
        sceneNumber: '2-B',
        sceneLabel: 'INT. BARN - LOFT - NIGHT',
        set: 'BARN - LOFT',
        setting: 'INT',
        timeOfDay: 'NIGHT',
        pageEighths: 2,
        cast: ['IDA', 'MCCOY'],
      },
      { sceneLabel: 'THE DREAM', set: 'THE DREAM', pageEighths: 1 },
      { sceneLabel: 'I/E CAR - DAWN', set: 'CAR', setting: 'INT/EXT', timeOfDay: 'DAWN', pageEighths: 1 },
    ]);
  });

  test('Final Draft: lengths, dual dialogue, and no scene from outside the content', () => {
    const cue = (name) => `<Paragraph Type="Character"><Text>${name}</Text></Paragraph>`;
    const file = `<?xml version="1.0"?><FinalDraft><Content>
      <Paragraph Type="Scene Heading" Number="04"><SceneProperties Length="1 2/8"/><Text>Ext. </Text><Text Style="Bold">Bar &amp; Grill - Day</Text></Paragraph>
      <Paragraph><DualDialogue>${cue('IDA')}${cue('JO (CONT’D)')}</DualDialogue></Paragraph></Content>
      <TitlePage><Content><Paragraph Type="Scene Heading"><Text>Title</Text></Paragraph></Content></TitlePage></FinalDraft>`;
    expect(read('script', file).rows).toMatchObject([
      { sceneNumber: '04', set: 'BAR & GRILL', pageEighths: 10, cast: ['IDA', 'JO'] },
    ]);
    expect(() => read('script', file.slice(0, 200))).toThrow('is damaged');
  });

  test('Fountain and Final Draft give the same text for a scene, and a note hides nothing', () => {
    const fountain =
      'INT. BARN - NIGHT #7# [[check]]\n\nDust. [[more?]]\n\nIDA\n(low)\nWho?\n\nEXT. PIER - DAY\n\nRain.';
    const paragraphs = Object.entries({
      'Scene Heading': 'Int. Barn - Night',
      Action: 'Dust.',
      Character: 'Ida',
      Parenthetical: '(low)',
      Dialogue: 'Who?',
      General: 'EXT. PIER - DAY',
      Shot: 'Rain.',
    });
    const fdx = `<FinalDraft><Content>${paragraphs.map(([type, text]) => `<Paragraph Type="${type}"><Text>${text}</Text></Paragraph>`).join('')}</Content></FinalDraft>`;
    for (const file of [fountain, fdx])
      expect(openText(bytesOf(file), 'script').scripts).toEqual(['', 'Dust.\n\nIDA\n(low)\nWho?', 'Rain.']);
    expect(read('script', fountain).rows[0]).toMatchObject({ sceneNumber: '7', timeOfDay: 'NIGHT' });
  });

  test.for(['They wait, and listen.\n\n', 'They wait, and listen.\n', 'Rain; wind\n\n', 'Cold, dark, wet!\n\n'])(
    'a script that is nearly all lines like %j is no table',
    (action) => {
      for (const kind of ['script', 'schedule'])
        expect(openText(bytesOf(`INT. BARN - DAY\n\n${action.repeat(22)}`), kind).holds).toBe('script');
    },
  );

  test('a scene with no stated length is measured', () => {
    expect(read('script', `INT. BARN - DAY${'\n\nDust falls.'.repeat(40)}`).column('pageEighths')).toEqual([12]);
  });

  test('a shot list with scene headings between its rows is still a table', () => {
    const shots = read(
      'shots',
      'Shot,Description,Lens\n\nINT. BARN - DAY\n1A,Wide,24\n1B,Close,50\n\nEXT. PIER - DAY\n2A,Wide,24',
    );
    expect(shots.column('sceneLabel')).toEqual(['INT. BARN - DAY', 'INT. BARN - DAY', 'EXT. PIER - DAY']);
  });
});

describe('refuses', () => {
  const people = (rows) => `Name,Role\n${'Ida,Grip\n'.repeat(rows)}`;
  const zipped = (xml) => zipSync({ 'xl/worksheets/sheet1.xml': xml }, { level: 1 });

  test('past 20 MB, 10,000 rows or 50 MB unpacked', async () => {
    await expect(openFile(new Uint8Array(20 * 2 ** 20 + 1))).rejects.toThrow('over 20 MB');
    await expect(openFile(zipped(new Uint8Array(51 * 2 ** 20)))).rejects.toThrow('unpacks to over 50 MB');
    await expect(openFile(zipped(strToU8('<c r="A1000000"><v>1</v></c>')))).rejects.toThrow('over 10,000 rows');
    expect(() => read('crew', people(10_001))).toThrow('over 10,000 rows');
    expect(read('crew', people(10_000)).rows).toHaveLength(10_000);
  });

  test.each([
    ['%PDF-1.7', 'is damaged'],
    ['PK\x03\x04 cut short', 'is damaged'],
    [' \n', 'is empty'],
  ])('what it cannot read, and says why: %j', (text, why) =>
    expect(openFile(bytesOf(text), 'crew')).rejects.toThrow(why),
  );
});
