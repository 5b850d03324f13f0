import { describe, expect, test } from 'vitest';
import { docx, pdf, printed } from '../../../test/support/documents';
import { read, readAny } from './reading';

const jobs = ({ rows }) =>
  rows.map(({ personName, role, department }) => [personName, role, department].filter(Boolean).join(', '));

describe('talent', () => {
  test.each([
    'Name,Role,Group\nIda Moss,DP,Camera\nBo Tran,Chef,Contributors',
    'Name,Role\nIda Moss,Talent coordinator\nBo Tran,Host',
    'Name,Role\nIda Moss,Model maker\nBo Tran,Hand model',
  ])('is guessed, and can be taken back: %j', (file) => {
    const reading = read('crew', file);
    expect(reading.column('isTalent')).toEqual([undefined, true]);
    expect(reading.answer('That is crew').column('isTalent')).toEqual([undefined, false]);
  });

  test('is guessed from a title, unless the roles are the crew’s', () => {
    expect(read('crew', 'Speakers and presenters\nName,Role\nBo Tran,Chef').column('isTalent')).toEqual([true]);
    expect(read('crew', 'Speakers and presenters\nName,Role\nBo Tran,Gaffer').column('isTalent')).toEqual([undefined]);
  });

  test('needs no question for an extra', () => {
    const reading = read('crew', 'Name,Role\nBo Tran,Extra');
    expect([reading.column('isTalent'), reading.asked]).toEqual([[true], []]);
  });
});

test('a role may stand in brackets, and a head or a sentence is nobody', async () => {
  const file = docx(
    { heading: 'Our crew' },
    'Ida Moss (sound recordist) – 555 010 0101 – joins Tuesday',
    'Bo Tran (skipper) – 555 010 0102',
    { heading: 'Guests (on camera)' },
    'Al Roy (sea ranger) – al@example.test',
    'Meals are at 5.30 in the tack room, so please do not be late.',
  );
  expect(jobs(await readAny('crew', file))).toEqual([
    'Ida Moss, sound recordist, Our crew',
    'Bo Tran, skipper, Our crew',
    'Al Roy, sea ranger, Guests (on camera)',
  ]);
});

test('an aside beside a phone stays with the person above', () => {
  const reading = read('crew', 'Ida Moss - Director\n555-010-0101 (no email)\nBo Tran - Gaffer\nc/o mum 555-010-0102');
  expect([reading.column('personName'), reading.column('phone')]).toEqual([
    ['Ida Moss', 'Bo Tran'],
    ['555-010-0101', '555-010-0102'],
  ]);
});

test.each(['Preacher,offer out,', ',Total Pax,3'])('%j is nobody', (row) => {
  const file = `Role,Name,Phone\nElectricians,Ida Moss,555 010 0101\n,Bo Tran,555 010 0102\nDP,Al Roy,555 010 0103\n${row}`;
  expect(jobs(read('crew', file))).toEqual(['Ida Moss, Electricians', 'Bo Tran, Electricians', 'Al Roy, DP']);
});

test('names with their contacts are the people, under any heading', () => {
  const file =
    'Service,Company,On the day\nFlorist,Stem Co,"Ida Moss\n555 010 0101"\nCake,Crumb Ltd,"Bo Tran\n555 010 0102"';
  expect(jobs(read('crew', file))).toEqual(['Ida Moss, Florist', 'Bo Tran, Cake']);
});

test('talent beside the crew is a list of its own, though it has their agency', () => {
  const file = 'Role,Name,Call,,Name,Agency,Call\nDP,Ida Moss,07:00,,Al Roy,Form,09:00\nGaffer,Bo Tran,07:30,,,,';
  expect(read('crew', file).column('callTime')).toEqual(['07:00', '07:30', '09:00']);
});

test('cards may stand side by side', async () => {
  const cards = [
    ['PRODUCER', 'STYLIST'],
    ['Ida Moss', 'Bo Tran'],
    ['555 010 0101', '555 010 0102'],
    ['Call 7h', 'Call 08:30'],
    ['GAFFER', 'MANICURIST'],
    ['Al Roy', 'Cy Oh'],
    ['555 010 0103', '555 010 0104'],
  ];
  const reading = await readAny('crew', docx(cards));
  expect(jobs(reading)).toEqual(['Ida Moss, PRODUCER', 'Bo Tran, STYLIST', 'Al Roy, GAFFER', 'Cy Oh, MANICURIST']);
  expect(reading.column('callTime').slice(0, 2)).toEqual(['07:00', '08:30']);
});

test('a crew with no headings is not read under those of the cast', async () => {
  const cast = [
    ['No.', 'Artist', 'Character', 'Call'],
    ['1', 'Ida Moss', 'Dot', '08:00'],
    ['2', 'Bo Tran', 'Len', '09:00'],
  ];
  const crew = [
    ['Director', 'Al Roy', '555 010 0103'],
    ['Gaffer', 'Cy Oh', '555 010 0104'],
  ];
  const reading = await readAny('crew', docx(cast, 'Everyone else', crew));
  expect(jobs(reading)).toEqual(['Ida Moss, Dot', 'Bo Tran, Len', 'Al Roy, Director', 'Cy Oh, Gaffer']);
});

test('a printed list keeps its departments apart from its roles, and loses its letterhead and its foot', async () => {
  const person = (y, ...cells) => printed(y, [50, 220, 340], [cells]);
  const foot = (page) => [
    [50, 760, 'Low Tide Ltd'],
    [500, 760, `${page} / 2`],
  ];
  const file = pdf(
    [
      [50, 90, 'Office: The Mill'],
      [400, 90, 'Tel: 555 010 0100'],
      [50, 130, 'PRODUCTION'],
      ...person(144, 'Producer', 'Ida Moss', '555 010 0101'),
      ...person(160, 'Runner', 'Bo Tran', '555 010 0102'),
      [50, 178, 'CAMERA'],
      ...person(192, 'Focus puller', 'Al Roy', '555 010 0103'),
      ...foot(1),
    ],
    [...person(100, 'Loader', 'Cy Oh', '555 010 0104'), ...foot(2)],
  );
  expect(jobs(await readAny('crew', file))).toEqual([
    'Ida Moss, Producer, Production',
    'Bo Tran, Runner, Production',
    'Al Roy, Focus puller, Camera',
    'Cy Oh, Loader, Camera',
  ]);
});

test('a form’s “18 or over?” marks a minor, and an age among the notes is asked about', () => {
  const form = read('crew', 'Name,Role,Are you 18 or over?\nIda Moss,DP,Yes\nBo Tran,Runner,No\nAl Roy,Grip,');
  expect(form.column('isMinor')).toEqual([undefined, true, undefined]);
  const noted = read('crew', 'Name,Notes\nBo Tran,"Team captain, aged 12"');
  expect(noted.answer('A minor').rows[0]).toMatchObject({ isMinor: true, age: 12 });
});

test('words that repeat before the roles are departments, under any heading', () => {
  const file =
    'Area,Position,Name\nTruck,Director,Ida Moss\nTruck,Mixer,Bo Tran\nPitch,Operator,Al Roy\nPitch,Runner,Cy Oh\n,Total for catering,4';
  expect(read('crew', file).column('department')).toEqual(['Truck', 'Truck', 'Pitch', 'Pitch']);
});

test('people who are typed under a table are read into its columns', async () => {
  const table = [
    ['Name', 'Role', 'Phone'],
    ['Ida Moss', 'DP', '555 010 0101'],
    ['Bo Tran', 'Gaffer', '555 010 0102'],
  ];
  const reading = await readAny('crew', docx(table, '• Al Roy, Safeguarding Lead – 555 010 0103'));
  expect(reading.rows[2]).toEqual({ personName: 'Al Roy', role: 'Safeguarding Lead', phone: '555 010 0103' });
});

test('an email that a narrow cell cut before its last letter is whole', async () => {
  const rows = [
    ['Name', 'Contact', 'Role'],
    ['Ida Moss', '555 010 0101\nimoss@example.co\nm', 'Gaffer'],
    ['Bo Tran', '555 010 0102', 'Grip'],
  ];
  expect((await readAny('crew', pdf(printed(100, [50, 150, 258], rows)))).rows[0].email).toBe('imoss@example.com');
});

test('a vendor list may set each role in bold over its person, under heads of its own', async () => {
  const card = (role, who, last) => [
    { heading: role },
    who,
    `555 010 010${last} | ${last}@example.test`,
    `Arrives ${last}:00 PM`,
  ];
  const file = docx(
    { heading: 'Photo' },
    ...card('Photographer', 'Ida Moss, Moss Photography', 1),
    { heading: 'Everyone else' },
    ...card('DJ', 'Bo Tran, Night Owl Sound', 2),
    ...card('Cake', 'Al Roy', 3),
    'Vendor meals are served at 6:45 in the barn.',
  );
  const reading = await readAny('crew', file);
  expect(jobs(reading)).toEqual([
    'Ida Moss, Photographer, Photo',
    'Bo Tran, DJ, Everyone else',
    'Al Roy, Cake, Everyone else',
  ]);
  expect(reading.column('callTime')).toEqual(['13:00', '14:00', '15:00']);
});

test('a head may give the call of those under it', async () => {
  const file = docx(
    { heading: 'Camera – 7:00am call' },
    'DP\tIda Moss\t555 010 0101',
    { heading: 'Glam – 8:30am call' },
    'Stylist\tBo Tran\t555 010 0102',
    'MUA\tAl Roy\t555 010 0103',
  );
  const { rows } = await readAny('crew', file);
  expect(rows.map((row) => `${row.department} ${row.callTime}`)).toEqual(['Camera 07:00', 'Glam 08:30', 'Glam 08:30']);
});

test.each([
  'Position,First,Last,Vendor\nSkipper,Ida,Moss,Staff\nCook,Bo,Tran,Freelance',
  'Contributor,Who\nIda Moss,Skipper\nBo Tran,Cook',
])('the names are the people’s own in %j', (file) => {
  expect(jobs(read('crew', file))).toEqual(['Ida Moss, Skipper', 'Bo Tran, Cook']);
});

test('someone who is only on call is not called unasked', () => {
  const reading = read('crew', 'Name,Call\nIda Moss,07:00\nBo Tran,O/C');
  expect(reading.answer('Leave the row out').column('personName')).toEqual(['Ida Moss']);
});

test('a list in which nobody has a crew’s job can be made talent', () => {
  const file = ['Name,Role', ...['Ida', 'Bo', 'Al', 'Cy', 'Di'].map((name) => `${name} Moss,Shopper`)].join('\n');
  expect(read('crew', file).answer('They are talent').column('isTalent')).toEqual(Array(5).fill(true));
});

test('a bracket that holds a phone is no part of the name', () => {
  const { rows } = read('crew', 'Stylist - Ida Moss - 8am\nBo Tran (c/o Select Few, 555 010 0102) – call 8.15am');
  expect(rows[1]).toEqual({ personName: 'Bo Tran', phone: '555 010 0102', callTime: '08:15', notes: 'c/o Select Few' });
});

test('a footnote may say who is a child, and a comment how old someone is', () => {
  const starred = read(
    'crew',
    'Character,Actor\nMaud,Ida Moss\nPip,Bo Tran *\n* Child performer - licence applied for',
  );
  expect(starred.rows[1]).toMatchObject({ personName: 'Bo Tran', isMinor: true });
  expect(read('crew', 'Name,Comments\nBo Tran,she is 17 so mum signs').answer('A minor').rows[0].age).toBe(17);
});

test('a time in brackets is no part of a phone, and a closing sentence is nobody', () => {
  const { rows } = read(
    'crew',
    'DP: Ida Moss, 07700 900901\nGaffer: Bo Tran, 07700 900913 (8.30 please)\nWe still need one more driver, so do ask around.',
  );
  expect(rows.slice(1)).toMatchObject([{ phone: '07700 900913', callTime: '08:30' }]);
});

test('a call sheet’s crew may stand in two groups with no headings, each under its departments', () => {
  const crew =
    'PRODUCTION,,,CAMERA\n1st AD,Ida Moss,6:30 AM,DP,Bo Tran,7:00 AM\nKey PA,Al Roy,6:00 AM,1st AC,Cy Oh,6:45 AM\nWARDROBE,,,SOUND\nCostumer,Di Fox,6:45 AM,Mixer,Ed Lee,7:30 AM';
  const people = jobs(read('crew', `Scene,Set,Pages\n4,Dock,1\n5,Shed,2\n\nCrew\n${crew}`));
  expect([people[2], people[5]]).toEqual(['Di Fox, Costumer, Wardrobe', 'Ed Lee, Mixer, Sound']);
});

test('a role in bold may stand over two people', async () => {
  const file = docx(
    ...[{ heading: 'Photographer' }, 'Ida Moss', '555 010 0101'],
    ...[{ heading: 'Models' }, 'Bo Tran (Vista)', '555 010 0102', 'Al Roy (Vista)', '555 010 0103'],
    ...[{ heading: 'Producer' }, 'Jo Penn', '555 010 0104'],
  );
  expect(jobs(await readAny('crew', file))).toEqual([
    'Ida Moss, Photographer',
    'Bo Tran, Models',
    'Al Roy, Models',
    'Jo Penn, Producer',
  ]);
});

test('a second person in a typed line is named in the review', () => {
  const file = 'DP: Ida Moss - 555 010 0101 - or Al Roy 555 010 0103\nGaffer: Bo Tran - 555 010 0102';
  expect(read('crew', file).asked.join()).toContain('is in Ida Moss’s notes, and is not imported as a person');
});

test.each(['Name / Title', 'Name and role'])('under %s, a name may stand over its title in one cell', (heading) => {
  const file = `${heading},Cell\n"Ida Moss\nDirector",555 010 0101\n"Bo Tran\nGaffer",555 010 0102`;
  expect(jobs(read('crew', file))).toEqual(['Ida Moss, Director', 'Bo Tran, Gaffer']);
});

test('a call that is not settled is listed', () => {
  expect(read('crew', 'Name,Call\nIda Moss,TBC').guesses).toEqual([
    'Row 2: “TBC” is no time, so someone new gets the crew’s call.',
  ]);
});

test('a form may ask for the role in its own words', () => {
  const form = (...answers) =>
    read(
      'crew',
      [
        'Name,Phone,What are you signing up as?',
        ...['Ida Moss', 'Bo Tran', 'Al Roy', 'Jo Penn'].map(
          (name, at) => `${name},555 010 010${at},${answers[at % 2]}`,
        ),
      ].join('\n'),
    );
  expect(jobs(form('Dancer', 'Skater')).slice(0, 2)).toEqual(['Ida Moss, Dancer', 'Bo Tran, Skater']);
  expect(form('Marshal', 'Skater').guesses).toEqual([expect.stringContaining('No column is read as Role.')]);
});

test('a title after a comma follows its name, though the crew’s roles come first', () => {
  const file =
    'Camera - Ida Moss - 555 010 0101\nSound - Bo Tran - 555 010 0102\nAl Roy, Managing Partner - call 9.30am';
  expect(jobs(read('crew', file)).at(-1)).toBe('Al Roy, Managing Partner');
});

test('an unfilled job that has a call is left out for review', () => {
  const reading = read('crew', 'Name,Role,Call\nIda Moss,DP,07:00\nTBC,Driver,06:00\nJo Penn,Grip,07:00');
  expect(reading.column('personName')).toEqual(['Ida Moss', 'Jo Penn']);
  expect(reading.guesses).toEqual([expect.stringContaining('TBC - Driver - 06:00')]);
});
