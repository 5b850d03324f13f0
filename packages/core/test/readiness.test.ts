import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse, situationOf } from '../../../test/support/rehearsal';
import { idOf, rehearseShortFilm } from '../../../test/support/short-film';
import { callsheetWarnings, DAY, dayChecklist, outlook, sidesKey, toMs, waitingOnDay, waitingOnProject } from '../src';

function plannedDay() {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan({ ...THREE_BLOCKS, people: [['Edda', '09:00', { email: 'edda@example.test' }]] });
  return {
    shoot,
    left: () =>
      dayChecklist(shoot.day, outlook(situationOf(rehearsal, shoot, '06:00'))).flatMap(({ todo, view }) =>
        todo ? `${view}: ${todo}` : [],
      ),
    waiting: (role, now = toMs(shoot.time('06:00'))) =>
      waitingOnDay(shoot.day, shoot.project, role, now).map(({ text }) => text),
  };
}

test('the checklist empties as the day is planned, and fills again when a sent plan changes', () => {
  const { shoot, left } = plannedDay();
  const id = randomUUID();
  shoot.act('location.add', { id, name: 'Mill', address: '1 Mill Lane' });
  expect(left()).toEqual([
    'locations: Name the nearest hospital to Mill',
    'people: Tick a key contact who has a phone',
    'callsheet: Send the callsheet',
    'callsheet: Get everyone to confirm',
  ]);
  shoot.act('location.edit', { id, set: { hospital: 'General' } });
  shoot.act('booking.edit', { id: shoot.person('Edda').id, set: { keyContact: true, phone: '+1 213 555 0100' } });
  shoot.act('callsheet.send', {});
  expect(left()).toEqual(['callsheet: Get 1 person to confirm']);
  shoot.act('block.edit', { id: shoot.block('Kitchen').id, set: { plannedMinutes: 70 } });
  expect(left().slice(0, 2)).toEqual([
    expect.stringMatching(/^schedule: Fix/),
    'callsheet: Send the changes to the callsheet',
  ]);
});

test('an unsent callsheet waits from the eve, and money and the lock wait for a producer alone', () => {
  const { shoot, waiting } = plannedDay();
  expect([waiting('ad', toMs(shoot.time('06:00')) - DAY), waiting('ad')]).toEqual([
    [],
    ['The callsheet has not been sent'],
  ]);
  const categoryId = randomUUID();
  shoot.act('budgetCategory.add', { id: categoryId, name: 'Food', planned: 1 }, { by: 'producer' });
  shoot.act('budgetChange.request', { id: randomUUID(), categoryId, amount: 5000, reason: 'Tea', payer: 'client' });
  shoot.act('block.start', { id: shoot.block('Kitchen').id }, { at: '09:00' });
  const night = toMs(shoot.time('22:00'));
  expect([waiting('ad', night), waiting('producer', night)]).toEqual([
    [],
    ['Approve or reject $50.00 for “Tea”', 'Lock the day, to send its wrap report'],
  ]);
});

test('scenes that a locked day did not shoot wait for a new day', () => {
  const film = rehearseShortFilm();
  film.days[1].act('shoot.lock', { overrideWarnings: true }, { by: 'producer', at: '18:00' });
  expect(waitingOnProject(film.project, 'ad', toMs(film.days[1].time('19:00')))).toEqual([
    { view: 'stripboard', text: '3 unshot scenes need a new day' },
  ]);
});

test.each([
  ['scene.setScript', { id: idOf('1'), text: 'The kettle is cold.' }],
  ['scene.edit', { id: idOf('1'), set: { number: '1A' } }],
  ['scene.move', { id: idOf('4'), toShootId: null }],
])('%s outdates attached sides, and new ones take their place and are owed to everyone', (type, args) => {
  const film = rehearseShortFilm();
  const shoot = film.days[1];
  const file = { sha256: 'a'.repeat(64), contentType: 'application/pdf', size: 1 };
  const attach = (name) =>
    shoot.act('attachment.add', { id: randomUUID(), name, file, sidesKey: sidesKey(shoot.day, film.project) });
  const waiting = () => waitingOnDay(shoot.day, film.project, 'ad', toMs(shoot.time('06:00'))).map(({ text }) => text);
  for (const number of ['1', '4']) film.act('scene.setScript', { id: idOf(number), text: 'A kettle sings.' });
  attach('Pages');
  shoot.act('callsheet.send');
  film.act('scene.setScript', { id: idOf('6'), text: 'Another day’s.' });
  expect(waiting()).toEqual([]);
  film.act(type, args);
  expect(waiting()).toEqual(['The attached sides are out of date']);
  expect(callsheetWarnings(shoot.day, film.project).at(-1)).toContain('since the sides were attached');
  for (const _ of ['one person', 'another']) attach('Sides');
  expect(shoot.day.attachments.all().map(({ name }) => name)).toEqual(['Pages']);
  expect(waiting()).toEqual(['3 people have not been sent their current call']);
});

test('a part that nobody plays is on the checklist, and among the warnings before a send', () => {
  const film = rehearseShortFilm();
  const shoot = film.days[3];
  film.act('person.remove', { id: idOf('Luis') });
  expect(callsheetWarnings(shoot.day, film.project)).toContain('Nobody is cast as Eli.');
  expect(
    dayChecklist(shoot.day, outlook(situationOf(film.rehearsal, shoot, '06:00')), film.project).map(({ todo }) => todo),
  ).toContain('Add an actor for Eli');
});

test('a newcomer gets no day that was already shot, and need not be told of one that was already off', () => {
  const film = rehearseShortFilm();
  const [, first, second] = film.days;
  first.act('block.start', { id: first.block('Kitchen').id }, { at: '08:00' });
  second.act('callsheet.callOff', {}, { at: '05:00' });
  second.act('person.replace', { id: idOf('Gus'), set: { name: 'Zoe' } }, { at: '06:00' });
  expect(
    [first, second].map(({ day }) => day.bookings.where('role', 'Gaffer').map(({ personName }) => personName)),
  ).toEqual([['Gus'], ['Zoe']]);
  expect(waitingOnDay(second.day, film.project, 'ad', toMs(second.time('06:00')))).toEqual([]);
});

test('a scene that moves up after the calls have gone names those who would still be in make-up', () => {
  const shoot = rehearseShortFilm().days[3];
  shoot.act('callsheet.send');
  shoot.act('block.edit', { id: shoot.block('Booth').id, set: { plannedStart: shoot.time('07:10') } });
  expect(callsheetWarnings(shoot.day)).toContain('Still in make-up when their first scene starts: Luis.');
});
