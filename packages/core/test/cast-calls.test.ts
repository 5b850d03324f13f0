import { randomUUID } from 'node:crypto';
import { attachmentsFor, callsheetWarnings, castStatuses, currentRevision, latestRevision } from '@shootday/core';
import { expect, test } from 'vitest';
import { idOf, PROJECT_ID, rehearseShortFilm } from '../../../test/support/short-film';

/** Day 3 has one scene, at 11:50, and Luis is in it. */
function lateScene() {
  const film = rehearseShortFilm();
  const shoot = film.days[3];
  const startAt = (clock) =>
    shoot.act('block.edit', { id: shoot.block('Booth').id, set: { plannedStart: shoot.time(clock) } });
  startAt('11:50');
  const edit = (set) => shoot.act('booking.edit', { id: shoot.person('Luis').id, set });
  return {
    film,
    shoot,
    startAt,
    edit,
    timeOf: (field = 'callTime', name = 'Luis') => shoot.clock(shoot.person(name)[field]),
  };
}

test('an actor needed at 11:50 is called at 10:50, and follows the scene and its undo, pick-up and all', () => {
  const { shoot, startAt, edit, timeOf } = lateScene();
  expect([timeOf(), timeOf('onSetTime'), timeOf('callTime', 'Gus')]).toEqual(['10:50', '11:50', '07:00']);
  edit({ pickUpTime: shoot.time('10:20') });
  const { actionId } = startAt('09:00');
  expect([timeOf('pickUpTime'), timeOf(), timeOf('onSetTime')]).toEqual(['07:30', '08:00', '09:00']);
  shoot.act('undo', { actionId });
  expect([timeOf('pickUpTime'), timeOf()]).toEqual(['10:20', '10:50']);
});

test('the person’s make-up time outranks the project’s', () => {
  const { film, timeOf } = lateScene();
  film.act('project.editDetails', { id: PROJECT_ID, set: { makeUpMinutes: 30 } });
  expect(timeOf()).toBe('11:20');
  film.act('person.edit', { id: idOf('Luis'), set: { makeUpMinutes: 150 } });
  expect(timeOf()).toBe('09:20');
  film.act('person.edit', { id: idOf('Luis'), set: { makeUpMinutes: 0 } });
  expect(timeOf()).toBe('11:50');
});

test.for([
  ['typed over', ({ shoot, edit }) => edit({ callTime: shoot.time('10:00') }), '10:00'],
  ['typed again as it was', ({ shoot, edit }) => edit({ callTime: shoot.time('10:50') }), '10:50'],
  ['moved', ({ shoot }) => shoot.act('callsheet.moveCalls', { minutes: 10 }), '11:00'],
  ['sent', ({ shoot }) => shoot.act('callsheet.send'), '10:50'],
  ['on a day that has begun', ({ shoot }) => shoot.act('booking.checkIn', { id: shoot.person('Gus').id }), '10:50'],
])('a call that is %s stays, is warned of if too late, and can be counted back again', ([, fix, call]) => {
  const staged = lateScene();
  const { shoot, startAt, timeOf } = staged;
  fix(staged);
  startAt('09:00');
  expect(timeOf()).toBe(call);
  expect(callsheetWarnings(shoot.day)).toContain('Called after their first scene starts: Luis.');
  shoot.act('booking.resetCall', { id: shoot.person('Luis').id });
  expect(timeOf()).toBe('08:00');
});

test('an actor whose call happens to be the crew’s does not follow the crew', () => {
  const { shoot, startAt, timeOf } = lateScene();
  startAt('08:00');
  shoot.act('block.edit', { id: shoot.block('Crew call').id, set: { plannedStart: shoot.time('06:30') } });
  expect([timeOf(), timeOf('callTime', 'Gus')]).toEqual(['07:00', '06:30']);
});

test('calls go on following after the whole day is moved, and on its duplicate', () => {
  const { film, shoot, startAt, timeOf } = lateScene();
  shoot.act('callsheet.moveCalls', { minutes: 30, withSchedule: true });
  expect(timeOf()).toBe('11:20');
  startAt('10:00');
  shoot.act('callsheet.send');
  const scope = randomUUID();
  film.rehearsal.act('shoot.duplicate', { fromShootId: shoot.id, date: '2026-10-20' }, { scope });
  const copy = film.rehearsal.open(scope);
  copy.act('block.edit', { id: copy.block('Booth').id, set: { plannedStart: copy.time('14:00') } });
  expect([timeOf(), copy.clock(copy.person('Luis').callTime)]).toEqual(['09:00', '13:00']);
});

test('a merge keeps a typed call, and the other booking’s attachment', () => {
  const { shoot, edit, timeOf } = lateScene();
  const [{ id }, otherId] = [shoot.person('Luis'), randomUUID()];
  edit({ callTime: shoot.time('10:00') });
  shoot.act('booking.add', { id: otherId, personName: 'Lewis' });
  const file = { sha256: 'a'.repeat(64), contentType: 'application/pdf', size: 1 };
  shoot.act('attachment.add', { id: randomUUID(), name: 'Sides', file, bookingIds: [otherId] });
  shoot.act('booking.merge', { id, otherId });
  expect([timeOf(), attachmentsFor(shoot.day, shoot.person('Luis')).length]).toEqual(['10:00', 1]);
});

test('statuses are the day out of days’, one an actor, and another day’s change makes no revision', () => {
  const film = rehearseShortFilm();
  const listed = (statuses) => statuses.map(({ character, code }) => `${character} ${code}`);
  const on = (day) => listed(castStatuses(film.days[day].day, film.project));
  expect([on(1), on(3), on(4)]).toEqual([
    ['Nora SW', 'Walt SW'],
    ['Nora H', 'Walt H', 'Eli SWF'],
    ['Nora W', 'Walt WF'],
  ]);
  film.days[3].act('callsheet.send');
  film.move('8', 2);
  expect(listed(latestRevision(film.days[3].day).castStatuses)).toContain('Walt H');
  expect(currentRevision(film.days[3].day)).toBeDefined();
  film.act('character.edit', { id: idOf('Eli'), set: { personId: idOf('Marcus') } });
  expect(on(3)).toEqual(['Nora H', 'Walt WF']);
});
