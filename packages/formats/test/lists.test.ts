import { openFile, readTable } from '@shootday/formats';
import { expect, test } from 'vitest';
import { expectToReadAs, read, workbook } from './reading';

// biome-ignore format: a case to a line
test.each([
  ['crew', 'details in brackets', 'DP: Ida Moss (555-010-2231)\nSound: Jo (jo@example.test, 555-010-8890)', 'Name,Role,Phone,Email\nIda Moss,DP,555-010-2231,\nJo,Sound,555-010-8890,jo@example.test'],
  ['crew', 'its cast the other way round, and a signature', 'DP: Ida Moss\n\nTalent:\nMia Lund (minor) - Daughter\n\nThanks!\nJess Ames', 'Name,Role\nIda Moss,DP\nTALENT,\nMia Lund (minor),Daughter'],
  ['crew', 'commas and brackets', 'Ida Moss, Director, ida@example.test\nJo Penn (1st AC) 555 010 0101', 'Name,Role,Email,Phone\nIda Moss,Director,ida@example.test,\nJo Penn,1st AC,,555 010 0101'],
  ['crew', 'a line for each detail', 'Ida Moss\nGaffer\nida@example.test\nCell: 555 010 0101\n\nJo Penn\njo@example.test', 'Name,Role,Email,Phone\nIda Moss,Gaffer,ida@example.test,555 010 0101\nJo Penn,,jo@example.test,'],
  ['crew', 'a mail’s recipients', 'Ida <ida@example.test>, "Penn, Jo" <jo@example.test>', 'Name;Email\nIda;ida@example.test\nPenn, Jo;jo@example.test'],
  ['crew', 'surnames first', 'Last, First\tRole\nMoss, Ida\tDP', 'Name,Role\nIda Moss,DP'],
  ['crew', 'a callsheet’s cast table', 'CAST,CHARACTER,SET\nMia Lund (K),NORA,1:15 PM', 'Actor,Role,On set,Minor\nMia Lund,NORA,13:15,yes'],
  ['crew', 'vendors', 'Vendor,Contact,Arrives\nFlorist,Ida Moss,10am', 'Name,Role,Call\nIda Moss,Florist,10:00'],
  ['crew', 'children and parents', "Child's Name,Parent/Guardian Name,Parent Cell\nMia,May Lund,555 0101", 'Name,Minor,Guardian,Guardian phone\nMia,yes,May Lund,555 0101'],
  ['crew', 'other people’s phones', 'Name,Agent phone,Emergency phone\nIda,555 0101,555 0102', 'Name\nIda', 'Agent phone'],
  ['shots', 'a checklist', 'Our list\n\nCeremony:\n- Kiss *\n\nFormals\n1. Bride, groom and Jo\n2. Cousins (must)', 'Scene;Shot;Must get\nCeremony;Kiss;yes\nFormals;Bride, groom and Jo;no\nFormals;Cousins;yes'],
  ['shots', 'numbered lines', 'INT. MILL - DAY\n3A - WS - Door opens (15 min)\n3B - Keys', 'Scene,Shot,Size,Description,Minutes\nINT. MILL - DAY,3A,WS,Door opens,15\nINT. MILL - DAY,3B,,Keys,'],
  ['shots', 'set-up time', 'Shot,Setup (min),Shoot (min)\n1,20,15', 'Shot,Minutes\n1,35'],
  ['shots', 'set-up time in a total', 'Shot,Setup time,Total time\n1,20,35', 'Shot,Minutes\n1,35', 'Setup time'],
  ['shots', 'starts, ends and lunch', 'Shot,Description,Start,End\n1,Door,11:30,12:00\n,LUNCH,12:00,1:00\n2,Keys,1:00,1:45', 'Shot,Description,Minutes\n1,Door,30\n2,Keys,45'],
  ['shots', 'places in the cut', 'Shot,Start,End\n1,0:00,0:05\n2,0:05,0:12', 'Shot\n1\n2', 'Start'],
  ['shots', 'Notion’s links', 'Name,Scene\nPour,Kitchen (https://www.notion.so/Kitchen-1a?pvs=21)', 'Shot,Scene\nPour,Kitchen'],
  ['schedule', 'casual hours', '12:30 Details, rings\n1 Dress\n2-2:45 Party @ Orchard\n  - Umbrellas\n7:45 Sunset - 15 min', 'Start;Minutes;Title;Location;Notes\n12:30;30;Details, rings;;\n13:00;60;Dress;;\n14:00;45;Party;Orchard;Umbrellas\n19:45;15;Sunset;;'],
  ['schedule', 'times last', 'Dress: 11:30am\nVows at 4pm - 4:30pm', 'Start,Minutes,Title\n11:30,270,Dress\n16:00,30,Vows'],
  ['schedule', 'titles under times', '2:00 PM\nDress\nSuite 4\n\n💍 3:00 PM\nVows', 'Start,Title,Notes\n14:00,Dress,Suite 4\n15:00,Vows,'],
  ['schedule', 'sets under Description', 'TIME,SC.,SET / DESCRIPTION\n7A (sharp),12,MILL\n1P,,CO. MOVE', 'Start,Scene no.,Title,Type\n07:00,12,MILL,Scene\n13:00,,CO. MOVE,Travel'],
  ['schedule', 'a running total', 'Start,TRT,Element\n09:00,40,Talk\n,40,Total running time', 'Start,Minutes,Title\n09:00,40,Talk'],
  ['budget', 'typed lines', 'Rough costs\nCrew: $4,500\nFood ... 350\n$80 van\nDP 2 days x $800 = $1,600\nTotal: $6,530', 'Category,Planned\nCrew,4500\nFood,350\nvan,80\nDP,1600'],
  ['budget', 'numbered heads and a balance', 'Acct,Description,Total\n1000,CREW,\n1001,Gaffer,~$700\n,Total,700\n,Remaining,300', 'Category,Planned\nGaffer,700'],
  ['budget', 'a top sheet', ',PRODUCTION COSTS,,ESTIMATED\n1,Crew,Total B,900\n2,Grand Total,,900', 'Category,Planned\nCrew,900'],
  ['crew', 'a form’s questions', 'First and Last Name,Are you under 18?,Wardrobe notes\nMia,Yes,Jeans', 'Name,Minor,Notes\nMia,yes,Jeans'],
  ['shots', 'a subject beside the description', 'Shot,Subject,Description of shot\n1,Farm,Sunrise', 'Shot,Description\n1,Sunrise', 'Subject'],
  ['shots', 'nested bullets', '## Talks\n- [ ] CEO\n## B-roll\n- Lobby\n  - Logo\n- Roof', 'Scene,Shot\nTalks,CEO\nB-roll,Lobby\nB-roll,Logo\nB-roll,Roof'],
  ['schedule', 'lengths in words', 'When,What,How long\n2pm,Dock,half an hour\n3pm,Pier,an hour', 'Start,Title,Minutes\n14:00,Dock,30\n15:00,Pier,60'],
  ['schedule', 'a rough length', '14:00 Drive, approx 40 mins', 'Start,Title,Minutes\n14:00,Drive,40'],
  ['budget', 'a year in its title', 'Budget 2026\nDay 1\n- Van 2k\n- Food ~200', 'Category,Planned\nVan,2000\nFood,200'],
  ['budget', 'quotes and deposits', 'Expense,Quote,Deposit paid\nStudio,1250,500', 'Category,Planned\nStudio,1250', 'Deposit paid'],
  ['locations', 'a scout’s headings', 'Location,Site Rep,Rep Phone,Nearest ER\nMill,Jo,555 0101,General', 'Name,Contact,Phone,Hospital\nMill,Jo,555 0101,General'],
  ['crew', 'bars between details', 'DP: Ida | ida@example.test\nGrip: Jo | 555 0101', 'Name,Role,Email,Phone\nIda,DP,ida@example.test,\nJo,Grip,,555 0101'],
  ['schedule', 'times in and out', 'Time In,Time Out,Scene / Activity,Talent Needed\n8:00,8:45,Gym,Dee', 'Start,Minutes,Title,Cast\n08:00,45,Gym,Dee'],
  ['budget', 'cost centres', 'Cost Centre,Approved Budget\nPost,500', 'Category,Planned\nPost,500'],
  ['crew', 'make-up times and no call', 'Actor,H/MU\nIda,6:45 AM', 'Actor,Call,Make-up\nIda,06:45,06:45'],
  ['crew', 'whose details in brackets', 'Name,Phone (parent),Email (agent)\nMia,555 0101,a@example.test', 'Name,Minor,Guardian phone\nMia,yes,555 0101', 'Email (agent)'],
  ['crew', 'figures that are no calls', 'DP: Ida - $12.50/hr\nGrip: Jo - scene 2A only\nPA: Al - leaves at 3:30pm', 'Name,Role,Notes\nIda,DP,$12.50/hr\nJo,Grip,scene 2A only\nAl,PA,leaves at 3:30pm'],
  ['crew', 'unusual roles before colons', 'Location: The Mill\nDP: Ida Moss\nBest Boy: Al Roy', 'Name,Role\nIda Moss,DP\nAl Roy,Best Boy'],
  ['crew', 'unusual roles after commas', 'Ida Moss, Gaffer\nAl Roy, Intern', 'Name,Role\nIda Moss,Gaffer\nAl Roy,Intern'],
  ['crew', 'no need of guardians', 'Name,Guardian,Type\nIda,not needed,A\nJo,N/A,B', 'Name\nIda\nJo'],
  ['shots', 'a figure that is no number', '- 4K drone pass\n- Logo\n- Roof', 'Shot\n4K drone pass\nLogo\nRoof'],
  ['schedule', 'a year in its title', '2025 Wedding\n2pm Dress\n3pm Vows', 'Start,Title\n14:00,Dress\n15:00,Vows'],
  ['locations', 'a title above typed lines', 'Our places\nThe Mill, 1 Weir Rd', 'Name,Address\nThe Mill,1 Weir Rd'],
  ['crew', 'calls as heads', '6:30am\nIda Moss (gaffer)\nJo Penn\n\nCrew Call 7am\nAl Roy (DP)\n\nThanks,\nKay Ames', 'Name,Role,Call\nIda Moss,gaffer,06:30\nJo Penn,,06:30\nAl Roy,DP,07:00'],
  ['crew', 'actors as their parts', 'CAST\nNell Varga as Driver - 7:00 AM\nPia Holt (age 9) as Meg - 9:30 AM', 'Name,Role,Call\nCAST,,\nNell Varga,Driver,07:00\nPia Holt (age 9),Meg,09:30'],
  ['crew', 'adults and minors in words', 'Name,Adult/Minor,Age,DOB\nNell,Adult,18+,over 18\nPia,Minor,,', 'Name,Minor\nNell,no\nPia,yes'],
  ['crew', 'a unit list’s headings', 'GRADE,NAME,UNIT CALL\nLoader,Bea,07.30', 'Name,Role,Call\nBea,Loader,07:30'],
  ['shots', 'a storyboard’s seconds', 'Frame,Visual,Dur.\n1,Sun,:03\n2,Apple,:02', 'Shot,Description\n1,Sun\n2,Apple', 'Dur.'],
  ['shots', 'bodies under “Camera”', 'Shot,Camera\n1,A Cam', 'Shot\n1', 'Camera'],
  ['budget', 'days of prep', 'Position,# of People,Prep Days,Shoot Days,Day Rate\nPA,3,1,2,$250', 'Category,Planned\nPA,2250'],
  ['crew', 'a school’s headings', 'Student First Name,Student Last Name,Grade\nPia,Holt,4th', 'Name\nPia Holt', 'Grade'],
  ['crew', 'a K in a cast number', 'ID,Actor,Fee\n1,Nell,2k\n2K,Pia,1k', 'Actor\nNell\nPia (minor)', 'Fee'],
  ['crew', 'a section of minors', 'Name,Role\nMINORS,\nPia,Meg', 'Name,Role,Department,Talent\nPia (minor),Meg,Minors,yes'],
  ['crew', 'numbers and addresses in one column', 'Name,Phone / Email\nIda,555-010-0101 / ida@example.test\nJo,555-010-0102', 'Name,Phone,Email\nIda,555-010-0101,ida@example.test\nJo,555-010-0102,'],
  ['crew', 'a chat’s bold heads', '*Camera*\nAl Roy – DP – 555 010 0101', 'Name,Role,Phone,Department\nAl Roy,DP,555 010 0101,Camera'],
  ['shots', 'lettered lines', 'Scene 4\na) Master\nb) Keys', 'Scene,Shot\nScene 4,Master\nScene 4,Keys'],
  ['shots', 'short shooting times', 'Shot,Shoot Time\n1,0:05', 'Shot,Minutes\n1,5'],
  ['schedule', 'a title that only starts like a meal', 'Start,Title\n09:00,Lunchbox packing\n12:00,Lunchtime', 'Start,Title,Type\n09:00,Lunchbox packing,Scene\n12:00,Lunchtime,Lunch'],
  ['schedule', 'an open end', 'Vows 10.30 AM\nLunch 12.30 PM onwards', 'Start,Title\n10:30,Vows\n12:30,Lunch'],
  ['crew', 'two people in one role', 'DP: Al Roy\nPAs: Bo Li, Cy Oh', 'Name,Role\nAl Roy,DP\nBo Li,PAs\nCy Oh,PAs'],
  ['crew', 'Airtable’s ticks', 'Name,Minor\nPia,checked', 'Name,Minor\nPia,yes'],
  ['shots', 'a template’s spare rows', 'Shot,Description\n1,\n2,Keys\n3,\n4,', 'Shot,Description\n1,\n2,Keys'],
  ['schedule', 'times in brackets', '[12:00 PM] Hotel\n[1:15 PM] Church', 'Start,Title\n12:00,Hotel\n13:15,Church'],
  ['locations', 'a contact with their number', 'Name,Contact\nFarm,May Holt (555) 010-0101', 'Name,Contact,Phone\nFarm,May Holt,(555) 010-0101'],
  ['locations', 'typed lines', 'The Mill, 1 Weir Rd, Leeds\nChurch: 4 Oak Ave', 'Name;Address\nThe Mill;1 Weir Rd, Leeds\nChurch;4 Oak Ave'],
])('%s with %s reads as a clean file does', (kind, _, written, clean, spare = '') => {
  expectToReadAs(kind, written, clean, spare);
});

test('columns of times that no heading explains are offered as the call', () => {
  const reading = read('crew', 'Name,Day 1 Call,Day 2 Call,Locker\nIda,07:00,08:00,700');
  expect(reading.guesses).toEqual(['Call is read from Day 1 Call (“07:00”).', '1 column is left out: Locker (“700”).']);
  expect(reading.answer('Use Day 2 Call').column('callTime')).toEqual(['08:00']);
  expect(reading.answer('The file has none').asked).toEqual([]);
});

test('a time or an amount among words is a guess, unless it is the price of one', () => {
  expect(
    read('schedule', 'Time,What\n4:30 PM,Drinks\nafter 6pm,Dinner').answer('That is right').column('plannedStart'),
  ).toEqual(['16:30', '18:00']);
  expect(read('budget', 'Item,Cost\nAlbum,$600 + tax').answer('That is right').column('planned')).toEqual([60000]);
  expect(read('budget', 'DP 2 days @ $800\nVan: $90/day').questions).toHaveLength(2);
});

test.each([
  ['budget', 'Van 300\nCrew $4,500 - $5,000', 'is not an amount'],
  ['budget', 'Van 300\nDay 2 1500', 'is not an amount'],
  ['budget', 'Van 300\nCamera 2 800', 'is read as one amount'],
  ['budget', 'Item,Rate,Sessions\nStudio,500,3', 'worked out without Sessions'],
  ['crew', 'Name,Status\nNell,Adult\nPia,Minor', 'No column was found for “Minor”'],
  ['budget', 'Item,Low estimate,High estimate\nCrew,4000,6000', '2 columns could give “Planned”'],
  ['budget', 'Crew: $300\nKit: $150\nVan: $50\nAll in: $500', 'sum of the rows above'],
  ['budget', 'Item,Rate,Amount\nVan,40,80\n,10,(20)', 'has no category'],
  ['crew', 'Name,Status\nIda,Booked\nJo,Released', 'left out: row 3, “Jo - Released”'],
  ['shots', 'Shot,Start,End\n1,10:30,10:15', 'makes the shot 11 h 45 long'],
  ['crew', `Name,Email\nIda,${'a@'.repeat(5000)}`, 'is not an email address'],
])('%s case %# is put to a person', (kind, file, cause) => {
  expect(read(kind, file).asked.at(-1)).toContain(cause);
});

test('numbered parts mark no minors', () => {
  const { rows } = read('crew', 'Name,Role\nIda,Waiter - 1\nJo,Waiter - 2\nAl,Cop 3/4');
  expect(rows.map(({ isMinor }) => isMinor)).toEqual([undefined, undefined, undefined]);
});

test('with no headings, 0700 is a time, and plain lines are shots once a person agrees', () => {
  expect(read('schedule', '0700\tDock\n1300\tPier').times[0]).toBe('07:00/360');
  expect(read('shots', 'Bride, groom\nRings').answer('That is right').column('label')).toEqual([
    'Bride, groom',
    'Rings',
  ]);
});

test('a workbook’s midnight among other moments is a time', async () => {
  const at = (moment) => ({ value: new Date(`2026-06-${moment}Z`), format: 'dd/mm/yyyy hh:mm' });
  const [table] = await openFile(
    await workbook({
      Day: [
        ['Time', 'Event'],
        [at('13T22:00'), 'Dance'],
        [at('14T00:00'), 'Cars'],
      ],
    }),
  );
  expect(readTable(table, 'schedule').rows.map((row) => row.plannedStart)).toEqual(['22:00', '00:00']);
});

test('a numbered list of shots says that it leaves the numbers out, and can keep them', () => {
  const reading = read('shots', '1. Wide of the barn\n2. ECU shell repair: tape, glue');
  expect(reading.column('label')).toEqual(['Wide of the barn', 'ECU shell repair: tape, glue']);
  expect(reading.answer('Number them').rows[0]).toEqual({ label: '1', description: 'Wide of the barn' });
});

test.each(['', '.'])('so does a table that counts them as 1%s', (mark) => {
  const rows = ['Boat leaves', 'Ida at the wheel', 'Sonar screen'].map((words, at) => `${at + 1}${mark},${words},20`);
  expect(read('shots', ['No.,Shot,Minutes', ...rows].join('\n')).answer('Number them').rows[0]).toMatchObject({
    label: '1',
    description: 'Boat leaves',
  });
});

test('a scene heads its shots, though a remark comes first', () => {
  const file = 'Scene 3 - Slip\n3.1 Wide\n3.2 Rope\nScene 8 - Pub\nKeep it warm.\n8.1 Door\n8.2 Bar';
  expect(read('shots', file).column('sceneLabel')).toEqual([
    'Scene 3 - Slip',
    'Scene 3 - Slip',
    'Scene 8 - Pub',
    'Scene 8 - Pub',
  ]);
});
