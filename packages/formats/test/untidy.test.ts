import { describe, expect, test } from 'vitest';
import { expectToReadAs, read } from './reading';

/** Each case is an untidy file, and the clean one that it must read as. A third text is the one column that is asked about. */
const SAME = {
  crew: {
    'a header in two rows': [
      'Name,,Position,Guardian,\nFirst,Last,,Name,Phone\nIda,Moss,Child,Jo Moss,555 0101',
      'Name,Role,Guardian,Guardian phone\nIda Moss,Child,Jo Moss,555 0101',
    ],
    'a second header row with fewer headings': [
      'Name,Role,Contact details,,Call\n,,Phone,Email,\nIda,DP,555 0101,ida@example.test,7a',
      'Name,Role,Phone,Email,Call\nIda,DP,555 0101,ida@example.test,07:00',
    ],
    'an address book with many phone columns': [
      'Name,Business Phone,Home Phone,Mobile Phone,Other Phone\nIda,11,,,\nJo,,22,,\nKit,33,,44 ::: 55,',
      'Name,Phone\nIda,11\nJo,22\nKit,44',
    ],
    'columns called Contact': [
      'Contact,Contact info,Contact details\nIda,ida@example.test,555 0101',
      'Name,Email,Phone\nIda,ida@example.test,555 0101',
    ],
    'a callsheet’s shorthand': [
      'Position,Name,Call\nDirector,Ida,O/C\nDP,Jo,6:30 AM PST\nGrip,Kit,〃\n2nd AC,TBD,7a',
      'Role,Name,Call\nDirector,Ida,\nDP,Jo,06:30\nGrip,Kit,06:30',
    ],
    'departments written once': [
      'Department,Name\nCamera,Ida\n,Jo\nSound,Kit',
      'Name,Department\nIda,Camera\nJo,Camera\nKit,Sound',
    ],
    'an address after the name': [
      'Name,Role\nIda Moss <Ida@example.test>,DP',
      'Name,Role,Email\nIda Moss,DP,ida@example.test',
    ],
    'a form’s answers': ['Timestamp,What is your full name?,Your role on set\n1/2/2027,Ida,DP', 'Name,Role\nIda,DP'],
    'a surname that means a total': ['First,Last,Role\nWai,Sum,DP', 'Name,Role\nWai Sum,DP'],
    German: [
      'Funktion;Name;Telefon geschäftlich;Mobiltelefon;Arbeitsbeginn\nTon\nAngel;Jan;030 1;0171 2;8 Uhr',
      'Role,Name,Phone,Call,Department\nAngel,Jan,0171 2,08:00,Ton',
    ],
  },
  shots: {
    French: ['Séquence;N° plan;Valeur;Durée\n1;2;PL;20 mn', 'Scene,Shot,Size,Minutes\n1,2,PL,20'],
    'a wedding’s groups': [
      'Photo,Who,Time\nGetting ready\nDress,Ida,5\nFormals\nParents,Jo,3',
      'Scene,Shot,People,Minutes\nGetting ready,Dress,Ida,5\nFormals,Parents,Jo,3',
    ],
    'a shot that starts like a remark': [
      'Shot\nNote from the groom\nNote: bring tape',
      'Shot,Notes\nNote from the groom,Note: bring tape',
    ],
    'estimates beside short headings': [
      'SC.,SH.,Est. Setup,Est. Shoot\n1,2,10,15',
      'Scene,Shot,Minutes\n1,2,15',
      'Est. Setup',
    ],
    'sizes under “Shot”': ['No.,Shot\n1,Wide\n2,Close-up', 'Shot,Size\n1,Wide\n2,Close-up'],
    'seconds on screen': ['Shot,Duration\n1,00:00:05', 'Shot\n1', 'Duration'],
  },
  schedule: {
    Spanish: ['Hora de inicio;Duración;Actividad\n9:00;1,5 horas;Patio', 'Start,Minutes,Title\n09:00,90,Patio'],
    'an afternoon long after the morning': [
      'Time,Event\n8:00,Flowers\n3:00,Vows',
      'Start,Title\n08:00,Flowers\n15:00,Vows',
    ],
    'an evening that says so late': [
      'Time,Event\n5:30,Doors\n6:00,Vows\n7:00 PM,Dinner',
      'Start,Title\n17:30,Doors\n18:00,Vows\n19:00,Dinner',
    ],
    'a morning whose evening says so': [
      'Time,Event\n7:00,Hair\n11:00,Vows\n8:00 PM,Dinner',
      'Start,Title\n07:00,Hair\n11:00,Vows\n20:00,Dinner',
    ],
    'one heading over start and end': ['Time,,,Title\n9:00,-,9:45,Pier', 'Start,Minutes,Title\n09:00,45,Pier'],
    'a zone on every time': ['Time,Title\n9:00 AM EST,Pier\n1:00 PM EST,Barn', 'Time,Title\n09:00,Pier\n13:00,Barn'],
    'parts of an hour': ['Title,Length\nA,1/2 hr\nB,1½ hours\nC,:45', 'Title,Minutes\nA,30\nB,90\nC,45'],
    'a wrap at the hour of the call': [
      'Time,Title\n7:00,Call\n8:00,Pier\n7:00,Wrap',
      'Time,Title\n07:00,Call\n08:00,Pier\n19:00,Wrap',
    ],
    'ranges with words and zones': [
      'Time,Event\nde 8h à 9h,A\n1pm-2,B\n2:00 PM - 3:00 PM EST,C\n9:00 PM - late,D',
      'Start,Minutes,Title\n08:00,60,A\n13:00,60,B\n14:00,60,C\n21:00,,D',
    ],
    'a rundown in minutes and seconds': [
      'Start,Length,Segment\n7:00 PM,2:00,Film\n7:02 PM,5:00,Welcome',
      'Start,Minutes,Title\n19:00,2,Film\n19:02,5,Welcome',
    ],
    'breaks named in another column': [
      'Start,Format,Title\n09:00,Talk,Kites\n10:00,Coffee,',
      'Start,Title,Notes\n09:00,Kites,Format: Talk\n10:00,Coffee,',
    ],
  },
  budget: {
    'categories written once': [
      'Category,Item,Estimate\nCamera,Body,$1.5k\n,Lens,300\nArt,Kite,20',
      'Category,Planned\nCamera,1500\nCamera,300\nArt,20',
    ],
    'quantities, days and rates': [
      'Item,Qty,Days,Rate\nRadios,10,3,15\nFlyers,"1,000",,0.10',
      'Category,Planned\nRadios,450\nFlyers,100',
    ],
    'days under “Amount”': ['Item,Amount,Unit,Rate\nDP,3,days,800', 'Category,Planned\nDP,2400'],
    'a total that was left blank': [
      'Item,Qty,Price,Total\nLens,2,90,170\nTape,3,5,',
      'Category,Planned\nLens,170\nTape,15',
    ],
    'amounts in thousands': ['Category,Budget ($000s)\nCrew,12', 'Category,Planned\nCrew,12000'],
    'totals above their lines': [
      'Description,Total\nCAMERA,800\nDIT,500\nLens,300\nSOUND,400\nMixer,400\nTOTAL,1200',
      'Category,Planned\nCamera,500\nCamera,300\nSound,400',
    ],
    German: [
      'Bezeichnung;Menge;Einzelpreis;Gesamt\nLicht;pauschal;;1.200,00 €\nSumme netto;;;1.200,00 €',
      'Category,Planned\nLicht,1200',
      'Menge',
    ],
  },
  locations: {
    'an address in parts': [
      'Location,Address 1,Address 2,City,ST\nDiner,1 Main St,Unit 4,Salem,MA',
      'Name;Address\nDiner;1 Main St, Unit 4, Salem, MA',
    ],
  },
  script: {
    'numbers in the margins': ['12 INT. KÜCHE - TAG 12\n\nIDA\nHallo.\n', 'INT. KÜCHE - TAG #12#\n\nIDA\nHallo.\n'],
  },
};

describe.each(Object.entries(SAME))('%s', (kind, cases) => {
  test.each(Object.entries(cases))('%s', (_, [untidy, clean, spare]) => expectToReadAs(kind, untidy, clean, spare));
});

test('a timeline typed in a mail', () => {
  const day = read('schedule', 'Our day\n2:00 PM - First look, garden\n3:30 PM - 4:00 PM: Vows\n5pm Drinks');
  expect(day.questions).toEqual([]);
  expect(day.times).toEqual(['14:00/90', '15:30/30', '17:00/undefined']);
  expect(day.column('sceneLabel')).toEqual(['First look, garden', 'Vows', 'Drinks']);
});

test.each(['June 1#', 'Drehtag #', '1#/06/2027', 'Sat 1# June'])('rows such as “%s” part the days', (heading) => {
  const [first, second] = [1, 2].map((day) => heading.replace('#', day));
  const days = read('schedule', `Time,Activity\n${first}\n9:00,Pier\n${second}\n9:00,Barn`);
  expect(days.answer(`Only ${second}`).column('sceneLabel')).toEqual(['Barn']);
});

test('on the 24-hour clock, a step back to 9:00 is not taken for the evening', () => {
  const rooms = read('schedule', 'Time,Session\n16:00,Closing\n9:00,Workshop\n10:00,Clinic');
  expect(rooms.answer('That is right').column('plannedStart')).toEqual(['16:00', '09:00', '10:00']);
});

test('what a spreadsheet turned into a date is asked about', () => {
  expect(read('script', 'Scene,Set,Pages\n1,Pier,03-Aug').answer('That is right').column('pageEighths')).toEqual([3]);
  expect(read('shots', 'Shot\n01-Feb').questions[0]).toMatch(/^Row 2, Shot: “01-Feb” is a date/);
});

test('a cost beside a quantity asks whether it is for one', () => {
  const budget = read('budget', 'Item,Qty,Cost\nRadios,10,15\nTotal,,150');
  expect(budget.answer('Amounts are for one')).toMatchObject({ questions: [], rows: [{ planned: 15000 }] });
  expect(budget.answer('Amounts are for all').questions).toEqual([
    'Row 3 gives a total of $150.00, but the rows above add up to $15.00.',
  ]);
});

test('a range of lengths offers its ends', () => {
  expect(read('shots', 'Shot,Time\nRings,5-10 min').answer('5 min').column('plannedMinutes')).toEqual([5]);
});

test('a column with no heading is not dropped in silence', () => {
  expect(read('crew', 'Name,,Role\nIda,vegan,DP').notes).toEqual(['These columns are not read: column B.']);
});

test('a second currency is asked about', () => {
  expect(read('budget', 'Category,Amount\nCamera,$500\nTravel,€300').questions).toEqual([
    'Row 3, Amount: “€300” is not in USD.',
  ]);
});
