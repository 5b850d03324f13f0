import { describe, expect, test } from 'vitest';
import { read } from './reading';

const sheetOf = (headings, cells) => [headings, ...cells.map((cell, row) => `Entry ${row}\t${cell}`)].join('\n');
const calls = (...cells) => read('crew', sheetOf('Name\tCall', cells));
const lengths = (heading, ...cells) => read('shots', sheetOf(`Shot\t${heading}`, cells));
const amounts = (...cells) => read('budget', sheetOf('Category\tPlanned', cells));

describe('times of day', () => {
  test('in the usual spellings', () => {
    expect(
      calls(
        '12:20 PM',
        '12:20 AM',
        '7a',
        '0730',
        '7h30',
        '0.375',
        '7.30',
        '2026-10-14T18:05:00',
        'Oct 14, 2026 6:05 pm',
      ).column('callTime'),
    ).toEqual(['12:20', '00:20', '07:00', '07:30', '07:30', '09:00', '07:30', '18:05', '18:05']);
  });

  test('7.5 could be two times, so it asks', () => {
    expect(calls('7.5').questions).toEqual(['Row 2, Call: “7.5” could be 07:50 or 07:30.']);
    expect(calls('7.5').answer('07:30').column('callTime')).toEqual(['07:30']);
  });

  test('TBC is a blank, and says so', () => {
    expect(calls('TBC')).toMatchObject({ questions: [], notes: ['Row 2, Call: “TBC” is read as a blank.'] });
  });
});

describe('lengths', () => {
  test('in the usual spellings', () => {
    expect(
      lengths('Minutes', '60', '120', '1h30m', '00:05:00', '1 hour, 5 mins', '0.0208333333', '４５').column(
        'plannedMinutes',
      ),
    ).toEqual([60, 120, 90, 5, 65, 30, 45]);
  });

  test('the heading gives a bare number its unit, or else it asks', () => {
    expect(lengths('Duration (hours)', '1.5', '2').column('plannedMinutes')).toEqual([90, 120]);
    expect(lengths('Duration', '1.5').questions).toEqual(['Row 2, Duration: “1.5” could be hours or minutes.']);
  });

  test('30:00 shows that its column counts minutes and seconds', () => {
    expect(lengths('Minutes', '05:00', '30:00').column('plannedMinutes')).toEqual([5, 30]);
  });

  test('a shot’s seconds on screen are not its time to shoot', () => {
    expect(lengths('Duration', '4s', '12 sec').column('plannedMinutes')).toEqual([undefined, undefined]);
  });
});

test('must-get', () => {
  expect(lengths('Must get', 'TRUE', 'yes', 'x', 'No', ' ', '').column('mustGet')).toEqual([
    true,
    true,
    true,
    false,
    false,
    false,
  ]);
  expect(lengths('Must get', 'maybe').guesses).toEqual([
    'Row 2, Must get: “maybe” is neither yes nor no. It is read as No.',
  ]);
});

describe('amounts', () => {
  test('in the usual spellings', () => {
    expect(amounts(' -110.7 €', '−100,00', '$1,200.50', '(45)', '1 200,-', 'CHF 1’000').column('planned')).toEqual([
      -11070, -10000, 120050, -4500, 120000, 100000,
    ]);
  });

  test('1.000 is settled by its column, and alone it asks', () => {
    expect(amounts('1.000', '1.111,11').column('planned')).toEqual([100000, 111111]);
    expect(amounts('1.000').questions).toEqual(['Row 2, Planned: “1.000” could be $1,000.00 or $1.00.']);
    expect(amounts('1.000', '2.500').answer('$1,000.00').column('planned')).toEqual([100000, 250000]);
  });

  test('in the shoot’s currency', () => {
    expect(read('budget', 'Category,Planned\nCrew,"¥12,000"', { currency: 'JPY' }).column('planned')).toEqual([12000]);
  });
});

test('pages are eighths, and scene numbers stay text', () => {
  const breakdown = read('script', 'Scene,Set,Pages\n001,Attic,1 3/8\n1.10,Pier,⅝\n2E3,Barn,2');
  expect(breakdown.column('pageEighths')).toEqual([11, 5, 16]);
  expect(breakdown.column('sceneNumber')).toEqual(['001', '1.10', '2E3']);
});

test('an address is taken from what surrounds it, and a rounded phone number is questioned', () => {
  const crew = read('crew', 'Name,Email,Phone\nIda Moss,Ida <IDA@example.test>,2.13556E+09');
  expect(crew.column('email')).toEqual(['ida@example.test']);
  expect(crew.questions).toEqual(['Row 2, Phone: “2.13556E+09” is a phone number that a spreadsheet has rounded.']);
});
