import { randomUUID } from 'node:crypto';
import { projectScope, standsAlone } from '@shootday/core';
import { describe, expect, test } from 'vitest';
import { MEMBERS } from '../../../test/support/plans';
import { DAY_IDS, idOf, PROJECT_ID, rehearseShortFilm } from '../../../test/support/short-film';

const undo = ({ rehearsal }, { actionId }, by = 'producer') => rehearsal.act('undo', { actionId }, { by });
const castOf = ({ project: { characters, people } }) =>
  characters
    .all()
    .map(({ number, name, personId }) => `${number} ${name}: ${people.get(personId)?.name}`)
    .sort();

/** What the five callsheets and the cast list would print. */
const printed = (film) => ({
  cast: castOf(film),
  days: film.days.slice(1).map(({ day }) => ({
    people: day.bookings
      .all()
      .map(({ personName, email, castNumber }) => `${personName} ${email} ${castNumber}`)
      .sort(),
    scenes: day.blocks
      .where('type', 'scene')
      .map(({ sceneNumber, castNumbers }) => `${sceneNumber}: ${castNumbers}`)
      .sort(),
    places: day.locations
      .all()
      .map(({ name }) => name)
      .sort(),
  })),
});

function typeZoeOver({ days }, number, name) {
  const set = { personName: 'Zoe', email: 'zoe@example.test' };
  return days[number].act('booking.replace', { id: days[number].person(name).id, set }, { by: 'producer' });
}

function expectUndoAndRedo(change) {
  const film = rehearseShortFilm();
  const before = printed(film);
  let last = change(film);
  const after = printed(film);
  expect(after).not.toEqual(before);
  for (const wanted of [before, after, before]) {
    last = undo(film, last);
    expect(printed(film)).toEqual(wanted);
  }
  return after;
}

test.each([
  ['person.remove', { id: idOf('Ava') }],
  ['person.replace', { id: idOf('Ava'), set: { name: 'Zoe' } }],
  ['person.merge', { id: idOf('Marcus'), intoId: idOf('Ava') }],
  ['person.split', { id: idOf('Ava'), newId: idOf('another Ava'), shootIds: [DAY_IDS[1]] }],
  ['character.edit', { id: idOf('Nora'), set: { personId: idOf('Ines') } }],
  ['character.remove', { id: idOf('Nora') }],
  ['scene.cast', { id: idOf('6'), cast: ['June'] }],
  ['scene.move', { id: idOf('7'), toShootId: DAY_IDS[0] }],
  ['scene.edit', { id: idOf('7'), set: { omitted: true } }],
  ['scene.remove', { id: idOf('7') }],
  ['projectLocation.remove', { id: idOf('Diner') }],
])('%s is undone and redone exactly', (type, args) => {
  expectUndoAndRedo((film) => film.act(type, args));
});

describe('an actor who is replaced', () => {
  test('on their only day hands over the cast number', () => {
    const { cast, days } = expectUndoAndRedo((film) => typeZoeOver(film, 3, 'Luis'));
    expect(cast).toEqual(['1 Nora: Ava', '2 Walt: Marcus', '3 Eli: Zoe', '4 June: Ines']);
    expect(days[2].scenes).toEqual(['7: 3']);
  });

  test('on one of several days leaves that day’s scenes, and keeps the others', () => {
    const { days } = expectUndoAndRedo((film) => typeZoeOver(film, 1, 'Ava'));
    expect(days[0].scenes).toEqual(['11: 2,5', '1: 2,5', '4: 5']);
    expect(days[1].scenes).toEqual(['6: 1']);
  });
});

describe('when a row is typed over on one day', () => {
  function emailsAfter(typedOn, { sent, replacedAt }) {
    const { days } = rehearseShortFilm();
    if (sent) days[1].act('callsheet.send');
    days[typedOn].act('booking.edit', { id: days[typedOn].person('Ava').id, set: { email: 'new@example.test' } });
    days[1].act('booking.replace', { id: days[1].person('Ava').id, set: { personName: 'Zoe' } }, { at: replacedAt });
    return { zoe: days[1].person('Zoe').email, ava: days[4].person('Ava').email };
  }

  test('email first, the other days’ calls do not go to the newcomer', () => {
    expect(emailsAfter(1, { replacedAt: '06:01' })).toEqual({ zoe: 'new@example.test', ava: undefined });
    expect(emailsAfter(1, { sent: true, replacedAt: '06:01' })).toEqual({
      zoe: 'new@example.test',
      ava: 'ava@example.test',
    });
  });

  test('an email that was corrected earlier, or on another day, stays with its owner', () => {
    const kept = { zoe: undefined, ava: 'new@example.test' };
    expect(emailsAfter(1, { sent: true, replacedAt: '09:00' })).toEqual(kept);
    expect(emailsAfter(2, { sent: true, replacedAt: '06:01' })).toEqual(kept);
  });
});

test('a new name with a first email is someone else in a project, as it is on a day', () => {
  const film = rehearseShortFilm();
  film.act('person.edit', { id: idOf('Gus'), set: { phone: '555 0100' } });
  film.act('person.edit', { id: idOf('Gus'), set: { name: 'Zoe', email: 'zoe@example.test' } });
  const { personId, phone } = film.days[2].person('Zoe');
  expect(personId).not.toBe(idOf('Gus'));
  expect(phone).toBeUndefined();
});

test('a one-day shoot that joins a project brings the scenes that it took off the day', () => {
  const film = rehearseShortFilm();
  const shoot = film.rehearsal.plan();
  const [id, locationId] = [randomUUID(), randomUUID()];
  shoot.act('location.add', { id: locationId, name: 'Pier' });
  const scene = { type: 'scene', sceneNumber: '77', cast: ['Walt'], locationId };
  shoot.act('block.add', { ...scene, id, plannedStart: shoot.time('09:00'), plannedMinutes: 30 });
  shoot.act('shot.add', { id: randomUUID(), blockId: id, label: '77A' });
  shoot.act('scene.move', { id: shoot.day.blocks.get(id).sceneId, toShootId: null });

  const undone = undo(film, shoot.act('shoot.setProject', { projectId: PROJECT_ID }), 'ad');
  expect([film.project.scenes.size, shoot.project.scenes.size]).toEqual([8, 1]);
  undo(film, undone, 'ad');
  film.act('scene.move', { id: film.project.scenes.where('number', '77')[0].id, toShootId: DAY_IDS[4] });
  expect(printed(film).days[4]).toMatchObject({ scenes: ['12: 1', '77: 2'], places: ['Diner', 'Pier'] });
  expect(film.days[5].shot('77A').status).toBe('todo');
});

test.each(['shoot.setProject', 'project.remove'])('%s frees the day that a project began with', (type) => {
  const film = rehearseShortFilm();
  const first = film.rehearsal.plan();
  const id = first.day.shoot.projectId;
  film.rehearsal.act(
    'project.addDays',
    { days: [{ id: randomUUID(), date: '2026-11-02' }] },
    { scope: projectScope(id) },
  );
  const leaving = first.act(type, type === 'project.remove' ? { id } : {});
  expect([standsAlone(first.day.shoot), first.project.projectDays.size]).toEqual([true, 1]);
  expect(film.rehearsal.workspace.projects.get(id) === undefined).toBe(type === 'project.remove');
  undo(film, leaving, 'ad');
  expect([first.day.shoot.projectId, first.project.projectDays.size]).toEqual([id, 2]);
});

describe('a day that is removed', () => {
  const discard = ({ days }, number) => days[number].act('shoot.discard', {}, { by: 'producer' });
  const shotsOn = ({ day }) =>
    day.shots
      .all()
      .map(({ label }) => label)
      .sort();

  test('leaves its shots with their scene, and is restored without what has found another day', () => {
    const film = rehearseShortFilm();
    discard(film, 1);
    film.move('11', 2);
    film.act('scene.edit', { id: idOf('4'), set: { omitted: true } });
    film.act('sceneShot.add', { id: randomUUID(), sceneId: idOf('1'), label: '1A' });
    film.days[1].act('shoot.restore');
    expect([shotsOn(film.days[1]), shotsOn(film.days[2])]).toEqual([['1A'], ['11A', '11B']]);
    expect(printed(film).days[0].scenes).toEqual(['1: 1,2']);
  });

  test.each(['shoot.discard', 'shoot.remove'])('comes back whole when %s is undone', (type) => {
    const film = rehearseShortFilm();
    const before = printed(film);
    const removal = film.days[1].act(type, {}, { by: 'producer' });
    expect(film.days[2].project.sceneShots.size).toBe(2);
    undo(film, removal);
    expect([printed(film), shotsOn(film.days[1])]).toEqual([before, ['11A', '11B']]);
    expect([film.project.sceneShots.size, film.stateOf('11')]).toEqual([0, 'scheduled']);
  });

  test.each([
    ['person.replace', { id: idOf('Luis'), set: { name: 'Zoe' } }],
    ['person.replace', { id: idOf('Gus'), set: { name: 'Zoe' } }],
    ['person.remove', { id: idOf('Luis') }],
    ['person.merge', { id: idOf('Luis'), intoId: idOf('Ines') }],
  ])('is restored as if it had been there for %s', (type, args) => {
    const [film, untouched] = [rehearseShortFilm(), rehearseShortFilm()];
    discard(film, 3);
    for (const each of [film, untouched]) each.act(type, args);
    film.days[3].act('shoot.restore');
    expect(printed(film)).toEqual(printed(untouched));
  });

  test.each([false, true])('is restored with a part’s new actor and no spare character (typed in: %s)', (typedIn) => {
    const film = rehearseShortFilm();
    if (typedIn) typeZoeOver(film, 3, 'Luis');
    discard(film, 3);
    film.act('character.edit', { id: idOf('Eli'), set: { personId: idOf('Ines') } });
    film.days[3].act('shoot.restore');
    expect(castOf(film)).toEqual(['1 Nora: Ava', '2 Walt: Marcus', '3 Eli: Ines', '4 June: Ines']);
    expect(printed(film).days[2].people).toEqual(['Gus undefined undefined', 'Ines ines@example.test 3']);
  });

  test('keeps someone who was replaced, and then booked on it again', () => {
    const film = rehearseShortFilm();
    film.act('person.replace', { id: idOf('Gus'), set: { name: 'Zoe' } });
    film.act('person.book', { ids: [idOf('Gus')], shootIds: [DAY_IDS[2]] });
    const before = printed(film);
    undo(film, discard(film, 3));
    expect(printed(film)).toEqual(before);
  });

  test('hands back a scene that an undo returns to it', () => {
    const film = rehearseShortFilm();
    const move = film.move('11', 2);
    discard(film, 1);
    undo(film, move);
    film.move('11', 3);
    expect(shotsOn(film.days[3])).toEqual(['11A', '11B']);
  });

  test('takes no scene from a phone that had not heard', () => {
    const film = rehearseShortFilm();
    const phone = film.days[1].phone('ad');
    phone.act('scene.move', { id: idOf('11'), toShootId: DAY_IDS[1] }, '08:00');
    discard(film, 2);
    expect(phone.sync()[0].refusal.message).toContain('removed');
    expect(shotsOn(film.days[1])).toEqual(['11A', '11B']);
  });
});

describe('an AD who has lost a project', () => {
  const giveOnly = ({ rehearsal }, projectIds) =>
    rehearsal.act('member.edit', { id: MEMBERS.ad.id, set: { projectIds } });

  test('cannot undo what they did in it', () => {
    const film = rehearseShortFilm();
    const done = [
      film.rehearsal.act('project.edit', { id: PROJECT_ID, set: { name: 'Ferry' } }, { by: 'ad' }),
      film.act('person.edit', { id: idOf('Ava'), set: { email: 'new@example.test' } }, 'ad'),
      film.days[5].act('shoot.setProject'),
    ];
    giveOnly(film, [film.days[5].day.shoot.projectId]);
    for (const outcome of done) expect(() => undo(film, outcome, 'ad')).toThrow(/project/);
    giveOnly(film, null);
    for (const outcome of done) expect(undo(film, outcome, 'ad').status).toBe('applied');
  });

  test('learns nothing of it from a refusal', () => {
    const film = rehearseShortFilm();
    giveOnly(film, []);
    for (const id of [PROJECT_ID, randomUUID()])
      expect(() =>
        film.rehearsal.act('project.edit', { id, set: { name: 'A' }, was: { name: 'B' } }, { by: 'ad' }),
      ).toThrow('Not allowed');
  });

  test('does not gain it by sending back the day that it began with', () => {
    const film = rehearseShortFilm();
    const first = film.rehearsal.plan();
    const scope = projectScope(first.day.shoot.projectId);
    film.rehearsal.act('project.addDays', { days: [{ id: randomUUID(), date: '2026-11-02' }] }, { scope });
    first.act('shoot.setProject', { projectId: PROJECT_ID });
    giveOnly(film, [PROJECT_ID]);
    first.act('shoot.setProject');
    expect(film.rehearsal.workspace.members.get(MEMBERS.ad.id).projectIds.map(projectScope)).not.toContain(scope);
  });
});

test('each set gets one location, or the one that its other scenes have, however many people ask', () => {
  const film = rehearseShortFilm();
  for (const title of ['FERRY - DECK', 'Ferry, hold', 'DINER - ROOF', 'Attic - stairs', 'DRIVE-IN'])
    film.act('scene.add', { id: idOf(title), title });
  for (const by of ['producer', 'ad']) film.act('projectLocation.addForSets', {}, by);
  const { scenes, projectLocations } = film.project;
  expect(projectLocations.size).toBe(4);
  expect(
    ['Ferry, hold', 'DINER - ROOF', 'Attic - stairs', 'DRIVE-IN'].map(
      (title) => projectLocations.get(scenes.get(idOf(title)).locationId).name,
    ),
  ).toEqual(['FERRY', 'Diner', 'Miller House', 'DRIVE-IN']);
});

test('crew who were listed before there were any days are booked on the first ones', () => {
  const { rehearsal } = rehearseShortFilm();
  const [id, dayId] = [randomUUID(), randomUUID()];
  rehearsal.act('project.add', { id, name: 'Another' });
  rehearsal.act('person.add', { id: randomUUID(), name: 'Sol' }, { scope: projectScope(id) });
  rehearsal.act('project.addDays', { days: [{ id: dayId, date: '2026-11-02' }] }, { scope: projectScope(id) });
  expect(rehearsal.open(dayId).day.bookings.all()).toMatchObject([{ personName: 'Sol' }]);
});

test('a project’s new name reaches the days that bore the old one, unless they are locked', () => {
  const film = rehearseShortFilm();
  const titles = () => [1, 2, 3].map((number) => film.days[number].day.shoot.title);
  film.days[1].act('shoot.lock', { overrideWarnings: true }, { by: 'producer', at: '18:00' });
  film.days[2].act('shoot.edit', { id: DAY_IDS[1], set: { title: 'Pickups' } });
  const renaming = film.rehearsal.act(
    'project.edit',
    { id: PROJECT_ID, set: { name: 'Low Tide' } },
    { by: 'producer' },
  );
  expect(titles()).toEqual(['The Last Ferry', 'Pickups', 'Low Tide']);
  undo(film, renaming);
  expect(titles()).toEqual(['The Last Ferry', 'Pickups', 'The Last Ferry']);
});

test('a day that wraps before lunch is given none', () => {
  const film = rehearseShortFilm();
  const [whole, half] = [randomUUID(), randomUUID()];
  film.act('project.addDays', { days: [{ id: whole, date: '2026-10-19' }], lunch: true });
  film.act('project.addDays', {
    days: [{ id: half, date: '2026-10-20', wrapTime: '2026-10-20T18:00:00.000Z' }],
    lunch: true,
  });
  expect([whole, half].map((id) => film.rehearsal.open(id).day.blocks.where('type', 'lunch').length)).toEqual([1, 0]);
});
