import { describe, expect, test } from 'vitest';
import { docx, pdf } from '../../../test/support/documents';
import { read, readAny, workbook } from './reading';

describe('a screenplay', () => {
  test('has headings in any case, and its camera directions do not speak', async () => {
    const lines = [
      'EXT. PIER - DAY',
      'Gulls. A sign says to ring',
      'ext. 204 for help.',
      'Int. Shed - night',
      'IDA',
      'Look.',
      'INSERT - THE MAP',
      'A red cross.',
    ];
    const reading = await readAny('script', docx(...lines));
    expect(reading.column('set')).toEqual(['PIER', 'SHED']);
    expect(reading.column('cast')).toEqual([undefined, ['IDA']]);
  });

  test('keeps its cast where the scene numbers stand at the margin of the action', async () => {
    const page = [
      [100, 100, '1'],
      [136, 100, 'INT. SHED - DAY'],
      [100, 130, 'Rain on the roof.'],
      [258, 160, 'IDA'],
      [172, 180, 'Look at this.'],
    ];
    expect((await readAny('script', pdf(page))).column('cast')).toEqual([['IDA']]);
  });
});

describe('a schedule', () => {
  const typesOf = (...titles) =>
    read('schedule', ['Start,Title', ...titles.map((title, at) => `${14 + at}:00,${title}`)].join('\n')).column('type');

  test('shoots its numbered set-ups, and breaks for dinner', () => {
    expect(typesOf('Crew call', 'Set up 2 cameras', 'Set-up 1: Roof', 'Dinner')).toEqual([
      'crew_call',
      'setup',
      'scene',
      'lunch',
    ]);
  });

  test('of an event films its dinner', () => {
    expect(typesOf('Crew call', 'Ceremony', 'Dinner')).toEqual(['crew_call', 'scene', 'scene']);
  });

  test('with no starts keeps the call in its heading, its meal and its move', () => {
    const reading = read(
      'schedule',
      'Scene,Set,Pages,Est. time\nDAY 1 - 3 May 2027 - Unit call 08:00,,,\n1,SHED,1,2h\nLUNCH 1 HR,,,\n2,YARD,1,1h\nUNIT MOVE TO PIER,,,\n3,PIER,2,1h',
    );
    expect(reading.column('type')).toEqual(['scene', 'lunch', 'scene', 'travel', 'scene']);
    expect(reading.times.slice(0, 4)).toEqual(['08:00/120', '10:00/60', '11:00/60', '12:00/undefined']);
  });

  test.each(['Timing,Function', 'Time,What happens'])('may be headed %s', (headings) => {
    const { rows, questions } = read('schedule', `${headings}\n11 AM to 2 PM,Henna`);
    expect(rows).toMatchObject([{ plannedStart: '11:00', plannedMinutes: 180, sceneLabel: 'Henna' }]);
    expect(questions).toEqual([]);
  });

  test('says that its second sheet is another day', async () => {
    const day = [
      ['Start', 'End', 'Session'],
      ['09:00', '10:00', 'Welcome'],
      ['10:00', '11:00', 'Panel'],
    ];
    const { questions } = await readAny('schedule', workbook({ 'Mon 3 May': day, 'Tue 4 May': day }));
    expect(questions).toEqual([expect.stringContaining('another day in “Tue 4 May”')]);
  });
});

test('an address in the row under a name is that place’s, but a list of addresses stays one', () => {
  expect(read('locations', 'Location,Hospital\nThe Mill,St Anne\n"1 Weir Rd, Leeds",9 Park Ave').rows).toEqual([
    { name: 'The Mill', address: '1 Weir Rd, Leeds', hospital: 'St Anne, 9 Park Ave' },
  ]);
  expect(read('locations', 'Location,Parking\nThe Mill,Yard\n1 Weir Rd,Street\n48 Tanner St,Lot').rows).toHaveLength(3);
});

test('a budget may be headed Particulars and Nos', () => {
  const { rows, questions } = read('budget', 'Particulars,Nos,Days,Rate,Amount\nSparks,3,2,100,600');
  expect(rows).toMatchObject([{ name: 'Sparks', quantity: 3, periods: 2, planned: 60000 }]);
  expect(questions).toEqual([]);
});

test('a sheet named Talents lists the cast', async () => {
  const file = workbook({
    Talents: [
      ['Role', 'Name'],
      ['The Baker', 'Ida Moss'],
    ],
  });
  expect((await readAny('crew', file)).column('isTalent')).toEqual([true]);
});
