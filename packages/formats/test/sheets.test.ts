import { describe, expect, test } from 'vitest';
import { read } from './reading';

describe('a crew list', () => {
  test('rows that hold only CAMERA or SOUND are departments, under a title', () => {
    const crew = read(
      'crew',
      'Crew list, day 1\n\nName,Role,Phone\nCAMERA\nIda Moss,DP,1\nJo Penn\n,,\nSOUND,,\nKit Ray,Mixer,2\nName,Role,Phone\nCAST\nLu Sand,Mother,3\nTotal: 4',
    );
    expect(crew.rows.map(({ personName, department, isTalent }) => [personName, department, isTalent])).toEqual([
      ['Ida Moss', 'Camera', undefined],
      ['Jo Penn', 'Camera', undefined],
      ['Kit Ray', 'Sound', undefined],
      ['Lu Sand', 'Cast', true],
    ]);
    expect(crew.questions).toEqual([]);
    expect(crew.notes.at(-1)).toBe('Row 13: Left out: it is a total.');
  });

  test('a row that was taken for a department can be imported after all', () => {
    const file = 'Name,Role\nIda Moss,DP\nCHER,';
    expect(read('crew', file).column('personName')).toEqual(['Ida Moss']);
    expect(read('crew', file, { rows: { 2: true } }).column('personName')).toEqual(['Ida Moss', 'CHER']);
  });

  test('first and last names apart, with a phone that stays text', () => {
    const file =
      '"First Name";"Last Name";"Phone";"Role";"Position";"Emergency contact phone"\n"Ida";"Moss";"+33 6 01";"Artist";"Lead";"9"';
    expect(read('crew', file).rows).toEqual([
      {
        personName: 'Ida Moss',
        role: 'Artist',
        phone: '+33 6 01',
        notes: 'Position: Lead\nEmergency contact phone: 9',
      },
    ]);
    expect(read('crew', 'Name;Vorname\nMoss;Ida').column('personName')).toEqual(['Ida Moss']);
  });

  test('with no headings, it guesses the columns and asks', () => {
    const crew = read('crew', 'Ida Moss\tGaffer\tida@example.test\t7:30');
    expect(crew.guesses[0]).toMatch(/^With no headings/);
    expect(crew.answer('That is right')).toMatchObject({
      questions: [],
      rows: [{ personName: 'Ida Moss', role: 'Gaffer', callTime: '07:30' }],
    });
  });

  test('an address book’s export: “Ms” is no job, and any phone beats none', () => {
    const file = 'Title,First Name,Business Phone,Mobile Phone\nMs,Ida,1,\nMr,Jo,2,3';
    expect(read('crew', file).rows).toEqual([
      { personName: 'Ida', phone: '1', notes: 'Title: Ms' },
      { personName: 'Jo', phone: '3', notes: 'Title: Mr\nBusiness Phone: 2' },
    ]);
  });

  test('a call at “1:00” is guessed to be in the afternoon', () => {
    const crew = read('crew', 'Name,Call\nIda,7:00\nJo,1:00\nKit,01:00');
    expect(crew.guesses).toEqual(['Row 3, Call: “1:00” is read as 13:00.']);
    expect(crew.column('callTime')).toEqual(['07:00', '13:00', '01:00']);
    expect(crew.answer('Morning').column('callTime')).toEqual(['07:00', '01:00', '01:00']);
  });

  test('a comma that was not quoted is noticed', () => {
    expect(read('crew', 'Name,Role\nMoss, Ida,DP\nJo Penn,Grip').questions[0]).toMatch(
      /^Row 2, column C: “DP” lies beyond/,
    );
  });
});

describe('a schedule', () => {
  test('11:30 AM to 12:00 AM asks, offering 30 minutes, and later rows stay on the day', () => {
    const day = read('schedule', 'Start,End,Title\n11:30 AM,12:00 AM,Portraits\n12:00 PM,1:00 PM,Lunch');
    expect(day.questions).toEqual([
      'Row 2, End: “12:00 AM” makes it 12 h 30 long. It may mean 12:00, which is 30 minutes.',
    ]);
    expect(day.answer('30 minutes')).toMatchObject({ questions: [], times: ['11:30/30', '12:00/60'] });
    expect(day.answer('12 h 30')).toMatchObject({ questions: [], times: ['11:30/750', '12:00/60'] });
  });

  test('a blank start follows on, and rows with no time are left out aloud', () => {
    const day = read(
      'schedule',
      ',Cue,Title,Time Start,Time End,Duration\n,,Morning,,,\n,1,Doors,10:00,11:00,\n,3.2,Welcome,,,00:10:00\n,3.2,Wrap up,,,20',
    );
    expect(day.times).toEqual(['10:00/60', '11:00/10', '11:10/20']);
    expect(day.column('type')).toEqual(['scene', 'scene', 'scene']);
    expect(day.notes).toEqual(['Row 2: Left out: “Morning” has no start, end or length.']);
  });

  test('starts alone give the lengths, into the afternoon and through midnight', () => {
    expect(read('schedule', 'Time,Activity\n11:00,Vows\n12:30,Lunch\n1:30,Toasts\n3:00,Wrap').times).toEqual([
      '11:00/90',
      '12:30/60',
      '13:30/90',
      '15:00/undefined',
    ]);
    expect(read('schedule', 'Time,Activity\n23:30,Roof\n00:30,Street\n01:30,Wrap')).toMatchObject({
      questions: [],
      times: ['23:30/60', '00:30/60', '01:30/undefined'],
    });
  });

  test('a stripboard’s estimates are lengths, and its day breaks ask which day', () => {
    const board = read('schedule', 'Scene,Set,Pages,Est. Time\n1,Kitchen,2/8,1:30\nEnd of Day 1\n5,Pier,1,2:00');
    expect(board.answer('Only Day 2')).toMatchObject({
      questions: [],
      rows: [{ sceneNumber: '5', plannedMinutes: 120 }],
    });
  });

  test('a range in one cell', () => {
    expect(read('schedule', 'Time,Activity\n9:00 – 10:30,Kitchen\n11-1pm,Garden\n2-4pm,Street').times).toEqual([
      '09:00/90',
      '11:00/120',
      '14:00/120',
    ]);
  });

  test('an end and a length that disagree ask', () => {
    const day = read('schedule', 'Start,End,Minutes,Title\n9:00,10:00,45,Kitchen');
    expect(day.answer('60 minutes')).toMatchObject({ questions: [], times: ['09:00/60'] });
  });

  test('ends alone ask for a start, and a second date asks which day', () => {
    const day = read(
      'schedule',
      'Cue Name,Timer-End-Time\nOne,01.04.2023 15:50:30.0\nTwo,01.04.2023 16:00:00.0\nThree,02.04.2023 20:00:00.0',
    );
    expect(day.questions).toEqual([
      expect.stringMatching(/^Row 2, Start: It ends at 15:50/),
      expect.stringMatching(/^Row 4, Timer-End-Time: “02.04.2023” is another day/),
    ]);
    expect(day.answer('Start at 15:20').answer('Only 01.04.2023')).toMatchObject({
      questions: [],
      times: ['15:20/30', '15:50/10'],
    });
  });
});

describe('a shot list', () => {
  test('episode and sequence make the scene, and two shooters in a cell ask', () => {
    const shots = read('shots', 'Episode,Sequence,Name,Camera assignations\nE1,Q1,S1,"Ida Moss, Jo Penn"\nE2,Q1,S1,');
    expect(shots.column('sceneLabel')).toEqual(['E1 Q1', 'E2 Q1']);
    expect(shots.answer('Jo Penn').column('shooter')).toEqual(['Jo Penn', undefined]);
  });

  test('a scene written once, in a merged cell or a section row, holds for the shots below', () => {
    expect(read('shots', 'Scene,Shot #\n1,A\n,B\n2,A').column('sceneLabel')).toEqual(['1', '1', '2']);
    expect(
      read('shots', 'Shot,Description\nKitchen,\n1A,Wide\n1B,Close\nGarden,\n2A,Wide').column('sceneLabel'),
    ).toEqual(['Kitchen', 'Kitchen', 'Garden']);
  });
});

test('a budget keeps its lines and leaves its totals out', () => {
  const budget = read(
    'budget',
    'Budget\nCategory,Item,Estimate,Actual\nCrew,DP,900,1\nCrew,Gaffer,600,1\nCrew total,,1500,2\nArt,Kite,40,1\n,,1540,',
  );
  expect(budget.rows).toEqual([
    { name: 'Crew', description: 'DP - Actual: 1', planned: 90000 },
    { name: 'Crew', description: 'Gaffer - Actual: 1', planned: 60000 },
    { name: 'Art', description: 'Kite - Actual: 1', planned: 4000 },
  ]);
  expect(budget.guesses).toEqual([]);
  expect(budget.notes).toContainEqual(expect.stringContaining('Planned is read from Estimate'));
  expect(budget.notes).toHaveLength(3);
});

test('a cost that only sounds like a total is asked about', () => {
  const budget = read('budget', 'Category,Planned\nCrew,900\nTotal station hire,80');
  expect(budget.answer('It is a cost')).toMatchObject({ questions: [], rows: [{}, { planned: 8000 }] });
});

test('a unit price is multiplied by its quantity, and a line’s total is not', () => {
  expect(read('budget', 'Item,Qty,Price\nLens,2,90').column('planned')).toEqual([18000]);
  expect(read('budget', 'Item,Qty,Price,Total\nLens,2,90,170').column('planned')).toEqual([17000]);
});
