import { expect, test } from 'vitest';
import { read } from './reading';

test.each([
  [
    'crew',
    'other facts among its lines',
    'Here is the crew:\nIda - DP, 555 0101\nLocation: The Mill\nJo - Grip - jo@example.test / 555 0102',
    'Name,Role,Phone,Email\nIda,DP,555 0101,\nJo,Grip,555 0102,jo@example.test',
  ],
  [
    'shots',
    'moves under “Camera”',
    'shot,main_action,camera\n1,She runs,Slow push-in',
    'Shot,Description,Movement\n1,She runs,Slow push-in',
  ],
  ['script', 'captions', 'EXT. WEIR\n\nSUPER: "LEEDS"\nSUPER: "Later"', 'EXT. WEIR'],
  ['schedule', 'dashes for blanks', 'Start,Title,Scene no.,Location\n1pm,Lunch,—,-', 'Start,Title\n1pm,Lunch'],
  [
    'crew',
    'dashes',
    '- Ida Moss - Gaffer - 555-010-0101 - 7am\n- Jo Penn-Lee – DP – jo@example.test\nKit Ames',
    'Name,Role,Phone,Email,Call\nIda Moss,Gaffer,555-010-0101,,07:00\nJo Penn-Lee,DP,,jo@example.test,\nKit Ames,,,,',
  ],
  [
    'crew',
    'roles first, under a greeting',
    'Hi all, here we are\nCAMERA\nDP: Ida Moss, (555) 010-0101\n1st AC: Jo Penn - call 7:30 - own van',
    'Name,Role,Department,Phone,Call,Notes\nIda Moss,DP,Camera,(555) 010-0101,,\nJo Penn,1st AC,Camera,,07:30,own van',
  ],
  ['crew', 'dashes under headings', 'Phone - Name - Role\n555 0101 - Ida - DP', 'Name,Role,Phone\nIda,DP,555 0101'],
  [
    'crew',
    'cards with no line between',
    'BEGIN:VCARD\nFN:Ida\nEND:VCARDBEGIN:VCARD\nFN:Jo\nEND:VCARD',
    'Name\nIda\nJo',
  ],
  [
    'crew',
    'an AM/PM column',
    'Name,Call,AM/PM\nIda,07:30,PM\nJo,2,a.m.\nKit,19:00,PM',
    'Name,Call\nIda,19:30\nJo,02:00\nKit,19:00',
  ],
  [
    'schedule',
    'an AM/PM column for each time',
    'Start,,End,,Title\n7:00,PM,12:30,AM,Party',
    'Start,Minutes,Title\n19:00,330,Party',
  ],
  [
    'schedule',
    'one AM/PM for both times',
    'Start,End,AM/PM,Title\n9:00,11:30,AM,Dock\n11:30,1:00,PM,Pier\n8:00,9:00,PM,Bar',
    'Start,Minutes,Title\n09:00,150,Dock\n11:30,90,Pier\n20:00,60,Bar',
  ],
  [
    'schedule',
    'hours past 24',
    'Time,Title\n23:25:00,Dock\n24:30-25:30,Pier\n25:30,Wrap',
    'Start,Title\n23:25,Dock\n00:30,Pier\n01:30,Wrap',
  ],
  [
    'schedule',
    'typed lines with lengths',
    '2:00 PM - First look (20 minutes)\n3:00 PM - Vows (2 cameras)',
    'Start,Minutes,Title\n14:00,20,First look\n15:00,,Vows (2 cameras)',
  ],
  [
    'schedule',
    'a database’s headings',
    'session_start,session_name,cast_names,pages_eighths,hall_location\n09:00,Dock,Ida,11,Pier',
    'Start,Title,Cast,Pages,Location\n09:00,Dock,Ida,1 3/8,Pier',
  ],
  [
    'budget',
    'bold Markdown',
    '| Phase | Allocated |\n|---|---|\n| **Post** | $50 |\n| **Total** | **$50** |',
    'Category,Planned\nPost,50',
  ],
  [
    'locations',
    'a word before each heading',
    'Venue name,Venue street address,Venue locality\nMill,1 Weir Rd,Leeds',
    'Name,Address\nMill,"1 Weir Rd, Leeds"',
  ],
  [
    'script',
    'headings under transitions',
    'FADE IN:\nint. mill\nDust.\n\nIDA\nHello.\n\nCUT TO:\next. weir\n\nRain.\nINT. VAN - DAY',
    'int. mill\n\nDust.\n\nIDA\nHello.\n\nCUT TO:\n\next. weir\n\nINT. VAN - DAY',
  ],
])('%s with %s reads as a clean file does', (kind, _, typed, clean) => {
  const { rows, questions } = read(kind, typed);
  expect(questions).toEqual([]);
  expect(rows).not.toEqual([]);
  expect(rows).toEqual(read(kind, clean).rows);
});

test('typed lines ask which text is the name where no role tells', () => {
  expect(
    read('crew', 'Ida Moss - Nora - 555 0101\nJo Penn - Sam - 555 0102').answer('Swap names and roles').column('role'),
  ).toEqual(['Ida Moss', 'Jo Penn']);
});

test('a dash inside a cell parts nothing', () => {
  expect(read('crew', 'Name, Role\nIda, Camera - A\nJo, Camera - B').column('role')).toEqual([
    'Camera - A',
    'Camera - B',
  ]);
  expect(read('shots', 'Shot\nWide - camera pans\nClose - hair').column('label')).toEqual([
    'Wide - camera pans',
    'Close - hair',
  ]);
});

test.each([
  ['Mia Lund (minor)', 'Daughter', undefined],
  ['Mia Lund - MINOR', 'Daughter', undefined],
  ['Mia Lund age 9', 'Daughter', 9],
  ['Mia Lund (minor, 9 yrs)', 'Daughter', 9],
  ['Mia Lund (18 months)', 'Baby', 1.5],
  ['Mia Lund', 'Daughter (minor)', undefined],
  ['Mia Lund', 'Runner (age 17)', 17],
  ['Mia Lund', 'Child actor', undefined],
])('%s as %s is a minor, with a note', (name, role, age) => {
  const { rows, notes } = read('crew', `Name\tRole\n${name}\t${role}`);
  expect(rows).toEqual([
    { personName: 'Mia Lund', role, isMinor: true, age, isTalent: role.endsWith('actor') || undefined },
  ]);
  expect(notes).toEqual([expect.stringMatching(/^Row 2, (Name|Role): .* marks them as a minor/)]);
});

test.each([
  'Mia Lund (9)\tDaughter\t',
  'Mia Lund, 9\tDaughter\t',
  'Mia Lund\tExtras (9)\t',
  'Mia Lund\tWaiter - 9\t',
  'Mia Lund\t9-year-old girl\t',
  'Mia Lund\tMother\t9 year old son comes along',
])('%j makes a minor only if a person says so', (row) => {
  const reading = read('crew', `Name\tRole\tNotes\n${row}`);
  expect(reading.answer('A minor')).toMatchObject({
    questions: [],
    rows: [{ personName: 'Mia Lund', isMinor: true, age: 9 }],
  });
  expect(reading.answer('Not a minor').column('isMinor')).toEqual([undefined]);
});

test('surnames, counts, cast numbers and adults’ ages mark no minor', () => {
  const people = ['Kate Minor\tGuard 2', 'Minor, Kate\tPA (3)', 'Jo (34)\tChild wrangler', 'Kit\tMinor role'];
  for (const lines of [people, ['Ida\tNora (1)', 'Jo\tSam (2)']])
    expect(read('crew', `Name\tRole\n${lines.join('\n')}`).column('isMinor')).toEqual(lines.map(() => undefined));
});

test('a Minor cell outranks an aside, with a note, and a blank one does not', () => {
  const { column, notes } = read('crew', 'Name,Role,Minor\nIda,Nora (16),no\nMia,Sam (age 9),');
  expect(column('isMinor')).toEqual([false, true]);
  expect(notes[0]).toBe('Row 2, Minor: “Nora (16)” suggests a minor, but this cell is followed.');
});

test.each(['34.05, -118.25', '(34.05,-118.25)', '34,05 -118,25', '34.05° N, 118.25° W', `34°03'00.0"N 118°15'00.0"W`])(
  '%s is a latitude and a longitude',
  (cell) => {
    expect(read('locations', `Name\tLat/Long\tParking\nMill\t${cell}\t`).rows).toEqual([
      { name: 'Mill', lat: 34.05, lng: -118.25 },
    ]);
  },
);

test.each(['-118.25, 34.05', '34,05'])('%s as coordinates is asked about', (cell) => {
  expect(read('locations', `Name;Coordinates\nMill;${cell}`).questions[0]).toMatch(/^Row 2, Coordinates: .* latitude/);
});

test('a title that opens with crew call or wrap has that type', () => {
  const { column } = read(
    'schedule',
    'Time;Title\n07:00;Crew call — setup\n08:00;Wrap gifts\n17:00;Wrap, back up cards',
  );
  expect(column('type')).toEqual(['crew_call', 'scene', 'wrap']);
});

test('a screenplay with no scene heading says so', () => {
  expect(read('script', 'Title: Weir\nAuthor: Ida\n\nJO\nHello.').questions).toEqual([
    expect.stringMatching(/^The file has no scenes/),
  ]);
});

test('a weekday belongs to a scene’s time, not its set', () => {
  expect(read('script', 'INT. MILL - MONDAY NIGHT').rows[0]).toMatchObject({ set: 'MILL', timeOfDay: 'MONDAY NIGHT' });
});

test.each(['Discount -$200', 'Discount: -$200', 'Discount - -$200'])('%s keeps its sign, and says so', (line) => {
  const { column, asked } = read('budget', `Filming - $2,400\nDrone - $350\n${line}`);
  expect(column('planned')).toEqual([240000, 35000, -20000]);
  expect(asked.join()).toContain('minus sign');
});

test('a fixer in brackets is a role', () => {
  const { column } = read('crew', 'Rui Mota (fixer) +351 912 000 114\nZoe Hart (sound recordist) +44 7700 900115');
  expect(column('role')).toEqual(['fixer', 'sound recordist']);
});

test('an h after a time is no part of the title, unless it is a word’s', () => {
  const list = '07.30 h Get-in\n08:00 H & MU\n09:00 HR interview\n10:00 - 11:00 hrs: Barn';
  expect(read('schedule', list).column('sceneLabel')).toEqual(['Get-in', 'H & MU', 'HR interview', 'Barn']);
});
