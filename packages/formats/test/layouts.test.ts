import { describe, expect, test } from 'vitest';
import { docx, pdf, printed } from '../../../test/support/documents';
import { read, readAny } from './reading';

describe('in a PDF', () => {
  test('a letter is what the file says it is, whatever glyphs draw it', async () => {
    // biome-ignore format: a line of the page to a line
    const page = [
      [40, 100, 'Name'], [200, 100, 'Role'], [300, 100, 'Call'],
      [40, 114, 'Mai Ng'], [76, 114, 'o.', 'ọ'], [88, 114, 'c'], [200, 114, 'Grip'], [300, 114, '07:00'],
    ];
    expect(await readAny('crew', pdf(page))).toMatchObject({ questions: [], rows: [{ personName: 'Mai Ngọc' }] });
  });

  test('a cut email is joined, a cut word is asked about, and a wrap between words is neither', async () => {
    const rows = [
      ['Name', 'Role', 'Email', 'Call'],
      ['Ida Moss', 'Cinematogr\napher', 'ida.moss@exa\nmple.com', '07:00'],
      ['Jo Penn', 'Script\nsupervisor', '', '08:00'],
    ];
    const crew = await readAny('crew', pdf(printed(100, [40, 120, 190, 272], rows)));
    expect(crew.answer('That is right').asked).toEqual([]);
    expect(crew.answer('Cinematographer')).toMatchObject({
      questions: [],
      rows: [{ role: 'Cinematographer', email: 'ida.moss@example.com' }, { role: 'Script supervisor' }],
    });
  });

  test('a full cell is parted from the next', async () => {
    const rows = [
      ['Name', 'Role', 'Phone', 'Notes'],
      ['Jo Penn', 'Grip', '503 555 0111', 'Vegan'],
      ['Tobias Achebe', 'Gaffer', '555 0112', 'Van'],
    ];
    const crew = await readAny('crew', pdf(printed(100, [40, 123, 200, 277], rows)));
    expect(crew.rows[0]).toMatchObject({ phone: '503 555 0111', notes: 'Vegan' });
    expect(crew.rows[1]).toMatchObject({ personName: 'Tobias Achebe', role: 'Gaffer' });
    expect(crew.questions).toEqual([]);
  });

  test('a synopsis under its set is no part of the title', async () => {
    const rows = [
      ['Time', 'Set', 'Pages'],
      ['08:00', 'DINER\nMae opens up', '1 2/8'],
      ['10:00', 'THE CANNERY ON THE NORTH\nSHORE', '2'],
    ];
    const schedule = await readAny('schedule', pdf(printed(100, [40, 100, 260], rows)));
    expect(schedule.column('sceneLabel')).toEqual(['DINER', 'THE CANNERY ON THE NORTH SHORE']);
    expect(schedule.column('notes')).toEqual(['Mae opens up', undefined]);
  });
});

test('a call sheet’s tables need no headings, and its labelled particulars head nothing', async () => {
  const table = (...rows) => rows.map((row) => row.split('|'));
  const file = docx(
    table('Client|Fern|Date|May 4, 2027', 'Location|Loft 9, 220 Mill St|Hospital|St Anne, 15 Weir Rd'),
    'Team',
    table('Photographer|Ines Duarte|503-555-0120|8:00 AM', 'Stylist|Wren Abbot|503-555-0121|9:00 AM'),
    'Running order',
    table('8:00-9:00|Load in', '9:00-12:30|Looks'),
  );
  expect((await readAny('crew', file)).column('personName')).toEqual(['Ines Duarte', 'Wren Abbot']);
  expect((await readAny('schedule', file)).times).toEqual(['08:00/60', '09:00/210']);
  expect((await readAny('locations', file)).rows).toEqual([
    { name: 'Loft 9', address: '220 Mill St', hospital: 'St Anne, 15 Weir Rd' },
  ]);
});

test('a contact’s cell gives the name too, unless another column does', () => {
  const card = '"Kit Lowe\n555-201-0141\nkit@example.com"';
  const details = { phone: '555-201-0141', email: 'kit@example.com' };
  expect(read('crew', `Company,Contact\nLowe Light,${card}`).rows).toEqual([
    { personName: 'Kit Lowe', ...details, notes: 'Company: Lowe Light' },
  ]);
  expect(read('crew', `Artist,Contact\nAl Roy,${card}`).rows).toMatchObject([{ personName: 'Al Roy', ...details }]);
  expect(read('crew', `First,Last,Contact\nAl,Roy,${card}`).column('personName')).toEqual(['Al Roy']);
});

test('a name’s second line is a note, and people in one cell each keep their own phone', () => {
  const crew = read('crew', 'Name,Phone\n"Bo Li\nCy Oh","555 0142\n555 0143"\n"Ida Moss\nVegan",');
  expect(crew.rows).toEqual([
    { personName: 'Bo Li', phone: '555 0142' },
    { personName: 'Cy Oh', phone: '555 0143' },
    { personName: 'Ida Moss', notes: 'Vegan' },
  ]);
});

describe('in typed lines', () => {
  test('a timeline above its vendors is not taken for people unasked', () => {
    const crew = read('crew', '2:30 - First Look\nCocktail Hour\n\nFlorist: Bea Marsh - 555-201-0142\nDJ: Omar Reyes');
    expect(crew.answer('That is right')).toMatchObject({
      questions: [],
      rows: [{ personName: 'Bea Marsh' }, { personName: 'Omar Reyes' }],
    });
  });

  test('a name and a role may change places from line to line', () => {
    const crew = read(
      'crew',
      'Director - Ren Sol\nSound - Aya Noor\nGaffer - Al Roy\nAda Oka (DP)\nJo Penn - Key Grip',
    );
    expect(crew.guesses).toContainEqual(expect.stringContaining('“Key Grip” is read as the role'));
    expect(crew.column('personName')).toEqual(['Ren Sol', 'Aya Noor', 'Al Roy', 'Ada Oka', 'Jo Penn']);
  });

  test('a bullet may have its time at either end', () => {
    const schedule = read('schedule', '- 7am meet\n- 8:15 interview\n- lunch at 12:30\n- 2-4pm b-roll\n- wrap by 6pm');
    expect(schedule.questions).toEqual([]);
    expect(schedule.column('plannedStart')).toEqual(['07:00', '08:15', '12:30', '14:00', '18:00']);
    expect(read('schedule', '- 7am meet\n- 9am interview\n- sunset is at 8:40pm').rows).toHaveLength(2);
  });
});
