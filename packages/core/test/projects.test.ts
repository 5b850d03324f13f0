import { randomUUID } from 'node:crypto';
import {
  bookingWarnings,
  callsheetNote,
  castWithoutScenes,
  dayOutOfDays,
  keyContacts,
  listedProjects,
  noLongerNeeded,
  numberedTitle,
  orderedBookings,
  placeOf,
  previewSceneMove,
  rulesOf,
  scenesToPull,
  sidesOf,
  talentWithoutRelease,
  termsFor,
  UPGRADES,
  unavailableOn,
  unsignedPeople,
  upgradeAction,
  workBlocks,
} from '@shootday/core';
import { describe, expect, test } from 'vitest';
import { rehearse, situationOf } from '../../../test/support/rehearsal';
import { idOf, PROJECT_ID, rehearseShortFilm } from '../../../test/support/short-film';

const plan = (shoot) =>
  workBlocks(shoot.day).map((block) => `${shoot.clock(block.plannedStart)} ${numberedTitle(block)}`);
const booked = ({ day }) =>
  orderedBookings(day)
    .map(({ personName, castNumber = '' }) => `${personName}${castNumber}`)
    .join(' ');
const names = (records) => records.map(({ personName, name }) => personName ?? name);
const lock = (shoot) => shoot.act('shoot.lock', { overrideWarnings: true }, { by: 'producer', at: '19:00' });
const everything = ({ days, project }) =>
  [...days.slice(1).map(({ day }) => day), project].map((state) =>
    ['blocks', 'shots', 'bookings', 'locations', 'scenes', 'sceneShots', 'strips'].map(
      (name) => new Set(state[name].all()),
    ),
  );

describe('a scene keeps its place, pages and cast', () => {
  test.for([
    ['moved', (film) => [film.move('11', 3)]],
    [
      'carried shot by shot',
      ({ days }) =>
        ['11A', '11B'].map((label) =>
          days[1].act('shot.carryOver', { id: idOf(label), toShootId: days[3].id }, { by: 'producer' }),
        ),
    ],
  ])('when it is %s, and an undo leaves no trace', ([, move]) => {
    const film = rehearseShortFilm();
    const [before, third] = [everything(film), film.days[3]];
    const moves = move(film);
    const block = third.block('Bedroom');
    expect(block).toMatchObject({ sceneId: idOf('11'), sceneNumber: '11', pageEighths: 11, cast: ['Nora', 'Walt'] });
    expect([placeOf(third.day, block).name, booked(third), third.day.shots.size]).toEqual([
      'Miller House',
      'Gus Luis3 Ava1 Marcus2',
      2,
    ]);
    for (const { actionId } of moves) film.act('undo', { actionId });
    expect(everything(film)).toEqual(before);
  });

  test('as a copy on another project’s day', () => {
    const film = rehearseShortFilm();
    const other = film.rehearsal.plan({ locations: [{ name: 'Studio' }] });
    film.act('scene.move', { id: idOf('11'), toShootId: other.id });
    expect(other.project.scenes.all()).toMatchObject([{ number: '11', title: 'Bedroom', pageEighths: 11 }]);
    const block = other.block('Bedroom');
    expect([block.cast, placeOf(other.day, block).name, other.day.shots.size, booked(other)]).toEqual([
      ['Nora', 'Walt'],
      'Miller House',
      2,
      '',
    ]);
  });

  test.each([
    ['scene.move', { id: idOf('11') }],
    ['shot.carryOver', { id: idOf('11A') }],
    ['plan.moveShots', { ids: [idOf('11A')] }],
  ])('with its text and props in another project, by %s', (type, args) => {
    const film = rehearseShortFilm();
    const other = film.rehearsal.plan({});
    const texts = () => other.project.sceneScripts.all().map(({ text }) => text);
    film.act('scene.setScript', { id: idOf('11'), text: 'Nora wakes.' });
    film.act('scene.tag', { id: idOf('11'), kind: 'prop', name: 'Lamp' });
    const from = film.days[1];
    const { actionId } = from.act(type, { ...args, toShootId: other.id });
    expect(sidesOf(other.day, other.project)).toMatchObject([
      { text: 'Nora wakes.', block: { elements: [{ name: 'Lamp' }] } },
    ]);
    const undone = from.act('undo', { actionId });
    expect(texts()).toEqual([]);
    from.act('undo', { actionId: undone.actionId });
    expect(texts()).toEqual(['Nora wakes.']);
  });
});

test('what is left of a scene moves, the rest of the day can follow on, and its cast can go home', () => {
  const film = rehearseShortFilm();
  const [, first, second] = film.days;
  first.act('block.start', { id: first.block('Kitchen').id }, { at: '08:00' });
  first.act('shot.start', { id: idOf('11A') }, { at: '09:00' });
  first.act('shot.finish', { id: idOf('11A') }, { at: '09:10' });
  const args = { id: idOf('11'), toShootId: second.id, fromShootId: first.id, pullUp: true };
  const preview = previewSceneMove(
    { ...situationOf(film.rehearsal, first, '09:15'), project: film.project },
    second.day,
    args,
  );
  expect(preview.there.map(({ text }) => text)).toEqual(['Ends 9 h 05 before wrap', 'Books Marcus']);
  expect(names(noLongerNeeded(preview.day, first.block('Bedroom').personIds))).toEqual(['Marcus']);

  first.act('scene.move', args, { at: '09:15' });
  expect([plan(first).at(-1), first.shot('11B').status, second.day.shots.all().map(({ id }) => id)]).toEqual([
    '09:15 4 Porch',
    'carried_over',
    [idOf('11B')],
  ]);
  expect(film.stateOf('11')).toBe('part_shot');
  second.act('shot.finish', { id: idOf('11B') }, { at: '10:00' });
  expect(film.stateOf('11')).toBe('shot');
});

test('a lock asks about unshot scenes, owes them with their shots, and gives them back when the day reopens', () => {
  const film = rehearseShortFilm();
  const [, first, second] = film.days;
  first.act('block.start', { id: first.block('Kitchen').id }, { at: '08:00' });
  expect(() => first.act('shoot.lock', {}, { by: 'producer' })).toThrow(
    '2 scenes are not shot, and will be owed: 11 Bedroom, 4 Porch.',
  );
  lock(first);
  expect(['1', '11', '4', '6', '9'].map(film.stateOf)).toEqual(['shot', 'owed', 'owed', 'scheduled', 'unscheduled']);
  const [report] = first.day.wrapReports.all();
  const shot = { scenes: 1, pageEighths: 8 };
  expect(report.progress).toEqual({ today: shot, toDate: shot, remaining: { scenes: 7, pageEighths: 32 } });

  const offered = scenesToPull(second.day, film.project, 0).map(({ scene, missing }) => `${scene.number} ${missing}`);
  expect(offered.slice(0, 2)).toEqual(['4 ', '11 Marcus']);
  const locked = first.day;
  film.move('11', 2);
  expect([second.day.shots.size, film.stateOf('11'), first.day]).toEqual([2, 'scheduled', locked]);

  first.act('wrapReport.fail', { id: report.id }, { by: { id: PROJECT_ID, role: 'system' } });
  first.act('shoot.reopen', {}, { by: 'producer' });
  expect([film.stateOf('4'), first.shot('11A').status]).toEqual(['scheduled', 'carried_over']);
});

describe('what a phone did with no signal lands after its scene was moved', () => {
  test.for([[3], [null]])('an edit follows it to day %s', ([to]) => {
    const film = rehearseShortFilm();
    const phone = film.days[1].phone('ad');
    phone.act('shot.edit', { id: idOf('11A'), set: { lens: '50 mm' } }, '08:00');
    phone.act('block.edit', { id: film.days[1].block('Bedroom').id, set: { notes: 'Rain' } }, '08:01');
    film.move('11', 2);
    film.move('11', to);
    expect(phone.sync().map(({ status }) => status)).toEqual(['applied', 'applied']);
    film.move('11', 4);
    expect([film.days[4].shot('11A').lens, film.days[4].block('Bedroom').notes]).toEqual(['50 mm', 'Rain']);
  });

  test('a shot that was got is done where it was got, and to do nowhere', () => {
    const film = rehearseShortFilm();
    const [, first, , third] = film.days;
    const phone = first.phone('ad');
    phone.act('shot.finish', { id: idOf('11A') }, '09:00');
    phone.act('block.start', { id: first.block('Porch').id }, '09:30');
    for (const number of ['11', '4']) film.move(number, 3);
    expect(phone.sync().map(({ status }) => status)).toEqual(['applied', 'applied']);
    expect([first.shot('11A').status, third.day.shots.all().map(({ label }) => label)]).toEqual(['done', ['11B']]);
    expect(plan(third).join()).not.toContain('Porch');
    expect(['11', '4'].map(film.stateOf)).toEqual(['part_shot', 'part_shot']);
  });
});

describe('people', () => {
  test('a correction, on a day or in the project, reaches every day that is not locked', () => {
    const film = rehearseShortFilm();
    const [, first, second, , fourth] = film.days;
    lock(first);
    second.act('booking.correct', { id: second.person('Ava').id, set: { personName: 'Ava Lind', phone: '555 0100' } });
    film.act('person.edit', { id: idOf('Ava'), set: { email: 'lind@example.test' } });
    film.act('character.edit', { id: idOf('Nora'), set: { name: 'Norah' } });
    expect(fourth.person('Ava Lind')).toMatchObject({ phone: '555 0100', email: 'lind@example.test', role: 'Norah' });
    expect([fourth.block('Counter').cast, first.block('Kitchen').cast, first.person('Ava').phone]).toEqual([
      ['Norah', 'Walt'],
      ['Nora', 'Walt'],
      undefined,
    ]);
  });

  test('a replacement keeps the cast number, and gets nothing that was the other’s', () => {
    const film = rehearseShortFilm();
    const [, first, , , fourth] = film.days;
    first.act('booking.checkIn', { id: first.person('Marcus').id }, { at: '07:00' });
    film.act('person.replace', { id: idOf('Marcus'), set: { name: 'Otto' } });
    expect([booked(first), booked(fourth)]).toEqual(['Gus Ava1 Marcus Otto2', 'Gus Ava1 Otto2']);
    expect(fourth.person('Otto')).not.toHaveProperty('email');
  });

  test('typing someone over them on one day leaves their other days alone', () => {
    const film = rehearseShortFilm();
    const [, first, second] = film.days;
    const { id } = first.person('Ava');
    first.act('callsheet.send');
    first.act('booking.edit', { id, set: { email: 'zoe@example.test' } });
    first.act('booking.replace', { id, set: { personName: 'Zoe' } });
    expect([first.person('Zoe').email, second.person('Ava').email]).toEqual(['zoe@example.test', 'ava@example.test']);
  });

  test('a release covers the project if its terms say so, until it is voided', () => {
    const film = rehearseShortFilm();
    const [, first, , , fourth] = film.days;
    const signature = { sha256: 'a'.repeat(64), contentType: 'image/png', size: 1 };
    const sign = (signerName, terms) =>
      first.act('release.sign', {
        id: idOf(`${signerName}’s`),
        bookingId: first.person(signerName).id,
        signerName,
        terms,
        consent: true,
        signature,
      });
    sign('Ava', termsFor(film.rehearsal.workspace, first.day, 'adult'));
    sign('Marcus', 'You may film me on 12 October 2026.');
    expect([names(talentWithoutRelease(fourth.day)), names(unsignedPeople(film.project))]).toEqual([
      ['Marcus'],
      ['Marcus', 'Luis'],
    ]);
    first.act('release.void', { id: idOf('Ava’s'), reason: 'Wrong name' });
    expect(names(talentWithoutRelease(fourth.day))).toEqual(['Ava', 'Marcus']);
  });

  test('a producer merges two records of one person, and splits them again', () => {
    const film = rehearseShortFilm();
    const third = film.days[3];
    third.act('booking.add', { id: randomUUID(), personName: 'A. Lindqvist', phone: '555 0100' });
    film.act('person.merge', { id: third.person('A. Lindqvist').personId, intoId: idOf('Ava') });
    expect([booked(third), film.days[1].person('Ava').phone, film.project.people.size]).toEqual([
      'Gus Luis3 Ava1',
      '555 0100',
      5,
    ]);
    film.act('person.split', { id: idOf('Ava'), newId: idOf('other'), shootIds: [third.id] });
    film.act('person.correct', { id: idOf('other'), set: { name: 'Anna' } });
    expect([booked(third), booked(film.days[2])]).toEqual(['Gus Luis3 Anna5', 'Gus Ava1']);
  });

  test('a date that they cannot work, a second booking and a day with none of their scenes each warn', () => {
    const film = rehearseShortFilm();
    const [, , second, third] = film.days;
    film.act('person.edit', { id: idOf('Ava'), set: { unavailable: ['2026-10-13'] } });
    const elsewhere = film.rehearsal.plan({
      title: 'Soap',
      date: '2026-10-14',
      people: [['Luis', '08:00', { email: 'luis@example.test' }]],
    });
    expect([...unavailableOn(second.day, film.project).values()]).toEqual(['Ava cannot work on Tue 13 Oct.']);
    expect([...bookingWarnings(film.project, [elsewhere.day]).values()]).toEqual([
      'Ava cannot work on Tue 13 Oct.',
      'Luis is also booked on Soap on Wed 14 Oct.',
    ]);
    film.move('7', 2);
    expect(names(castWithoutScenes(third.day, film.project))).toEqual(['Luis']);
  });

  test('only a producer sets a rate', () => {
    const { act } = rehearseShortFilm();
    expect(() => act('person.edit', { id: idOf('Ava'), set: { dayRate: 1 } }, 'ad')).toThrow('Not allowed');
  });
});

test('the day out of days gives work, holds and cost, and drops over a long gap', () => {
  const film = rehearseShortFilm();
  const rows = () =>
    dayOutOfDays(film.project).cast.map(({ codes, workDays, holdDays, cost }) => [
      codes.join(),
      workDays,
      holdDays,
      cost,
    ]);
  expect(rows()).toEqual([
    ['SW,W,H,W,WF', 4, 1, 250_000],
    ['SW,H,H,WF,', 2, 2, 120_000],
    [',,SWF,,', 1, 0, 20_000],
    [',,,,', 0, 0, undefined],
  ]);
  film.act('project.editDetails', { id: PROJECT_ID, set: { dropDays: 2 } });
  expect(rows().slice(0, 2)).toEqual([
    ['SW,W,H,W,WF', 4, 1, 250_000],
    ['SWD,,,PWF,', 2, 0, 60_000],
  ]);
});

test('a new day starts with the crew, key contacts, notes, limits and shape, and calls follow the crew call', () => {
  const film = rehearseShortFilm();
  const last = film.days[5];
  last.act('block.add', { id: randomUUID(), type: 'lunch', plannedStart: last.time('12:30') });
  last.act('deadlines.edit', { id: last.id, set: { graceMinutes: 7 } });
  film.act('person.edit', { id: idOf('Gus'), set: { keyContact: true } });
  film.act('project.editDetails', { id: PROJECT_ID, set: { safetyNote: 'Life jackets' } });
  film.act('project.addDays', { days: [{ id: idOf('day 6'), date: '2026-11-02' }] });
  const added = film.rehearsal.open(idOf('day 6'));
  expect([
    plan(added),
    names(keyContacts(added.day)),
    callsheetNote(added.day, 'safety'),
    rulesOf(added.day).graceMinutes,
  ]).toEqual([['07:00 Crew call', '12:30 Lunch'], ['Gus'], 'Life jackets', 7]);

  added.act('booking.add', { id: randomUUID(), personId: idOf('Ava'), callTime: added.time('09:00') });
  added.act('block.retime', { id: added.block('Crew call').id, set: { plannedStart: added.time('06:30') } });
  expect(orderedBookings(added.day).map(({ callTime }) => added.clock(callTime))).toEqual(['06:30', '09:00']);
});

test('a one-day shoot’s project is unseen, follows what is typed, and goes with it', () => {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan({
    blocks: [['08:00', 60, 'Kitchen', { cast: ['Mother'] }]],
    people: [['Ida', '08:00', { isTalent: true, role: 'MOTHER' }]],
  });
  expect([listedProjects(rehearsal.workspace, [shoot.day.shoot]), shoot.person('Ida').blockIds]).toEqual([
    [],
    [shoot.block('Kitchen').id],
  ]);
  shoot.act('block.remove', { id: shoot.block('Kitchen').id });
  shoot.act('booking.remove', { id: shoot.person('Ida').id });
  expect(['scenes', 'people', 'characters'].map((name) => shoot.project[name].size)).toEqual([0, 0, 0]);
  shoot.act('shoot.remove', {}, { by: 'producer' });
  expect(rehearsal.workspace.projects.size).toBe(0);
});

test('actions that were queued for the unscheduled pile land in the project', () => {
  const film = rehearseShortFilm();
  const shootId = film.days[2].id;
  const [id, loose] = [idOf('piled'), idOf('loose')];
  const upgrade = UPGRADES.find(({ name }) => name === 'piles into projects');
  const actions = [
    { type: 'unscheduledScene.add', args: { id, projectId: PROJECT_ID, sceneLabel: 'Hall' } },
    { type: 'unscheduledScene.add', args: { id: loose, sceneLabel: 'Yard' } },
    { type: 'unscheduledScene.edit', args: { id, set: { notes: 'Boots', cast: ['Eli'] }, was: { notes: null } } },
    { type: 'unscheduledScene.schedule', args: { id } },
    { type: 'cast.match', args: { ids: [] } },
  ];
  film.days[2].act('batch', upgradeAction(upgrade, { type: 'batch', shootId, args: { actions } }).args);
  expect([film.days[2].block('Hall').notes, booked(film.days[2]), film.rehearsal.workspace.projects.size]).toEqual([
    'Boots',
    'Gus Ava1 Luis3',
    2,
  ]);
});
