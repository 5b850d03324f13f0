import { findParts, openFile } from '@shootday/formats';
import { describe, expect, test } from 'vitest';
import { docx, pdf, printed } from '../../../test/support/documents';
import { expectToReadAs, read, readAny, workbook } from './reading';

const PEOPLE = 'Name,Role,Phone\nIda Moss,Gaffer,555 010 0101\nJo Penn,Client lead,555 010 0102';
const VENDORS =
  'Name,Role,Phone,Notes\nIda Moss,Florist,555 010 0101,Stem & Co\nJo Penn,Cake,555 010 0102,Sugar Bakery';

// biome-ignore format: one case to a line
test.each([
  ['crew', 'a person in each column', 'Name,Ida Moss,Jo Penn\nRole,Gaffer,Client lead\nPhone,555 010 0101,555 010 0102', PEOPLE],
  ['crew', 'names over the columns', ',Ida Moss,Jo Penn\nRole,Gaffer,Client lead\nPhone,555 010 0101,555 010 0102', PEOPLE],
  ['crew', 'a card for each', 'Job number: 2711-004\n\nIda Moss\nGaffer\n555 010 0101\n\nJo Penn\nClient lead\n555 010 0102', PEOPLE],
  ['crew', 'firms on its cards', 'Florist\nStem & Co\nIda Moss\n555 010 0101\nCake\nSugar Bakery\nJo Penn\n555 010 0102', VENDORS],
  ['crew', 'a contact under each firm', 'Florist - Stem & Co\nContact: Ida Moss, 555 010 0101\nCake - Sugar Bakery\nContact: Jo Penn, 555 010 0102', VENDORS],
  ['crew', 'departments as headings', 'CAMERA,NAME,IN,ART,NAME,IN\nDP,Ida,7am,Props,Jo,6am\nSOUND,NAME,IN,,,\nMixer,Al,8am,,,', 'Name,Role,Department,Call\nIda,DP,Camera,7am\nAl,Mixer,Sound,8am\nJo,Props,Art,6am'],
  ['crew', 'roles after the names', 'Contact,Details\nIda Moss (Gaffer),555 010 0101', 'Name,Role,Phone\nIda Moss,Gaffer,555 010 0101'],
  ['locations', 'one place down the page', 'Venue,Oak Barn\nAddress,4 Mill Lane\nTown,Frome\nPhone,555 010 0101', 'Name;Address;Phone\nOak Barn;4 Mill Lane, Frome;555 010 0101'],
  ['budget', 'a row for each category', 'Category,Item,Cost\nVenue,,\n,Hire,600\nMusic,,\n,DJ,80', 'Category,Planned\nVenue,600\nMusic,80'],
  ['budget', 'tax merged across', 'Qty,Description,Total\n2,Albums,300\nTax,,60\nTotal,,360', 'Category,Planned\nAlbums,300\nTax,60'],
  ['budget', 'totals in its heads', 'Venue - $900\n- Hire: $700\n- Chairs: $200\nPhoto - $420\n- Day: $350\n- Album: $70\nTotal: $1,320', 'Category,Planned\nVenue,700\nVenue,200\nPhoto,350\nPhoto,70'],
  ['budget', 'a remark after an amount', 'Photos 3,200\nVideo 2,800 (deposit 500 paid)\nBand 900', 'Category,Planned\nPhotos,3200\nVideo,2800\nBand,900'],
  ['crew', 'an email under each phone', 'Name,Role,Contact\nIda,DP,555 010 0101\n,,ida@example.com', 'Name,Role,Phone,Email\nIda,DP,555 010 0101,ida@example.com'],
  ['crew', 'two lists that touch', 'Ida Moss,DP,555 010 0101,Al Roy,Grip,555 010 0103\nJo Penn,AC,555 010 0102,Bo Li,PA,555 010 0104', 'Name,Role,Phone\nIda Moss,DP,555 010 0101\nJo Penn,AC,555 010 0102\nAl Roy,Grip,555 010 0103\nBo Li,PA,555 010 0104'],
  ['shots', 'notes under numbers', '1. Bottle\n- Backlit\n2. Pour', 'Shot,Notes\nBottle,Backlit\nPour,'],
  ['schedule', 'a colon after a bare hour', '1:30pm-2: Formals\n3pm: Vows', 'Start,Minutes,Title\n13:30,30,Formals\n15:00,,Vows'],
  ['locations', 'a contact under each', 'CEREMONY\nThe Mill, 1 Weir Rd\nAl Day 555 010 0101\nPARTY\nThe Barn, 2 Oak Ave', 'Name,Address,Contact,Phone\nThe Mill,1 Weir Rd,Al Day,555 010 0101\nThe Barn,2 Oak Ave,,'],
  ['crew', 'firms before the names', 'Florist: Stem & Co - Ida Moss - 555 010 0101\nCake: Sugar Bakery - Jo Penn - 555 010 0102', VENDORS],
  ['shots', 'heads in two cells', 'Shot,Size,Description\nScene 4,,Barn\n4A,WS,Master', 'Scene,Shot,Size,Description\nScene 4 - Barn,4A,WS,Master'],
  ['schedule', 'a column of remarks', 'Start,Title,AV cue\n6pm,Doors,Music\n7pm,Welcome,Mic 1', 'Start,Title,Notes\n6pm,Doors,AV cue: Music\n7pm,Welcome,AV cue: Mic 1'],
])('%s with %s reads as a clean file does', (kind, _, written, clean) => {
  expectToReadAs(kind, written, clean, '');
});

// biome-ignore format: one case to a line
test.each([
  ['crew', 'Name,Role,Diet\nIda,DP,Vegan\nJo,AC,', 'Diet', 'Put Diet in Notes', 'notes', ['Diet: Vegan', undefined]],
  ['crew', 'Name,Phone\nBridal Party,\nIda Moss,555 0101\nClose Family,\nJo Penn,555 0102', 'Bridal Party', 'That is right', 'personName', ['Ida Moss', 'Jo Penn']],
  ['budget', 'Photos 3,200\nDJ 900 - 1,100', 'DJ 900', 'That is right', 'planned', [320000, 110000]],
  ['budget', 'Item,Cost\nVenue,900\nHire,700\nChairs,200\nAttire,50\nDress,40\nSuit,10', 'sum of the rows', 'That is right', 'name', ['Venue', 'Venue', 'Attire', 'Attire']],
  ['locations', 'Name,Address,Hire\nMill,1 Weir Rd,400\nBarn,2 Oak Ave,600', 'Hire', 'That is right', 'name', ['Mill', 'Barn']],
  ['schedule', 'Hora,Esc.,Decorado\n8:00,3,Cocina\n9:00,5,Calle', 'Esc.', 'That is right', 'sceneNumber', ['3', '5']],
  ['schedule', 'Time,Monday,Tuesday\n8am,Office,Dock\n9am,Lab,Roof', 'Each day', 'Use Tuesday', 'sceneLabel', ['Dock', 'Roof']],
  ['budget', 'Item,Net,VAT,Gross\nEdit,100,20,120\nMix,50,10,60', 'VAT', 'Use Gross', 'planned', [12000, 6000]],
  ['budget', 'Crew\nDP: $900\nGear\nLights: $300', '“Crew”; “Gear”', 'That is right', 'name', ['Crew', 'Gear']],
  ['shots', 'Morning,Church,Party\nDress,Aisle,Cake\nShoes,,', 'With no headings', 'Each column is a list of shots', 'sceneLabel', ['Morning', 'Morning', 'Church', 'Party']],
  ['locations', 'The Mill, 1 Weir Rd\nThe Barn, 2 Oak Ave\nBring boots', 'Row 3 is unlike', 'That is right', 'name', ['The Mill', 'The Barn', 'Bring boots']],
])('%s case %# asks once, and one answer settles it', (kind, written, asked, label, field, values) => {
  const reading = read(kind, written);
  expect(reading.asked).toEqual([expect.stringContaining(asked)]);
  expect(reading.answer(label).asked).toEqual([]);
  expect(reading.answer(label).column(field)).toEqual(values);
});

describe('a Word file', () => {
  test('may have a form for each person', async () => {
    const file = docx(
      'Name: Ida Moss',
      'Role: Gaffer',
      'Phone: 555 010 0101',
      'Name: Jo Penn',
      'Role: Client lead',
      'Phone: 555 010 0102',
    );
    expect(await readAny('crew', file)).toMatchObject({ rows: read('crew', PEOPLE).rows, questions: [] });
  });

  test('may name each place in a heading over its address', async () => {
    const file = docx(
      'Scouting',
      '1. The Mill',
      'Address: 1 Weir Rd',
      'Fee: $500',
      '2. The Barn',
      'Address: 2 Oak Ave',
    );
    const places = await readAny('locations', file);
    expect(places.column('name')).toEqual(['The Mill', 'The Barn']);
    expect(places.asked).toEqual([expect.stringContaining('Fee: $500')]);
  });

  test('may have only a title over each table', async () => {
    const file = docx(
      [
        ['Date', 'Friday', 'Crew call', '05:45'],
        ['Sunrise', '06:08', 'Sunset', '20:12'],
      ],
      'Schedule',
      [
        ['0545', 'Meet'],
        ['0900', 'Interview'],
      ],
    );
    expect((await readAny('schedule', file)).column('sceneLabel')).toEqual(['Meet', 'Interview']);
  });

  test('may list its people in one cell, and each keeps their own phone', async () => {
    const file = docx([['Director: Ida Moss\n1st AD: Jo Penn 555 010 0102', 'Crew call\n7:00']]);
    expect((await readAny('crew', file)).column('phone')).toEqual([undefined, '555 010 0102']);
  });

  test('offers its timeline to an import of its people', async () => {
    const file = docx(
      '1pm Guests arrive',
      '2pm Vows',
      '4pm Dinner',
      '',
      'Florist: Ida Moss 555 010 0101',
      'DJ: Jo Penn 555 010 0102',
    );
    expect(await readAny('crew', file)).toMatchObject({ rows: [{ role: 'Florist' }, { role: 'DJ' }], questions: [] });
    expect(findParts(await openFile(file, 'crew'), 'crew').map(({ kind }) => kind)).toEqual(['crew', 'schedule']);
  });
});

test('a workbook’s cast list is not taken for its schedule', async () => {
  const file = workbook({
    Talent: [
      ['Name', 'Phone', 'Call'],
      ['Ida Moss', '555 010 0101', '9am'],
    ],
    Plan: [
      ['Time', 'Thing'],
      ['8am', 'Load in'],
      ['9am', 'Hero shot'],
    ],
  });
  expect(await readAny('schedule', file)).toMatchObject({
    rows: [{ sceneLabel: 'Load in' }, { sceneLabel: 'Hero shot' }],
    questions: [],
  });
});

describe('a PDF', () => {
  test('has its rows where its rules are, however evenly its lines are spaced', async () => {
    const rules = [
      ...[91, 103, 127, 139].map((y) => `38 ${792 - y} m 500 ${792 - y} l S`),
      ...[38, 198, 348, 500].map((x) => `${x} ${792 - 91} m ${x} ${792 - 139} l S`),
    ];
    const lines = [
      ['Shot', 'Description', 'Size'],
      ['The bride with her great', 'On the steps of', 'WS'],
      ['Aunt Jo', 'St Anne', ''],
      ['Rings', 'On the sill', 'CU'],
    ];
    const texts = lines.flatMap((cells, row) => cells.map((text, at) => [[40, 200, 350][at], 100 + row * 12, text]));
    expect((await readAny('shots', pdf([...rules, ...texts]))).column('label')).toEqual([
      'The bride with her great Aunt Jo',
      'Rings',
    ]);
  });

  test('may have a tabbed line that a long role pushes along and wraps', async () => {
    const rows = [
      ['Gaffer', 'Ida Moss', '555 010 0101', 'ida@example.com'],
      ['Director of Photography', '', 'Jo Penn', '555 010 0102'],
      ['jo@example.com'],
      ['Runner', 'Al Roy', '555 010 0103', 'al@example.com'],
    ];
    const crew = await readAny('crew', pdf(printed(100, [40, 160, 280, 400], rows)));
    expect(crew.questions).toEqual([]);
    expect(crew.rows[1]).toEqual({
      personName: 'Jo Penn',
      role: 'Director of Photography',
      phone: '555 010 0102',
      email: 'jo@example.com',
    });
  });
});
