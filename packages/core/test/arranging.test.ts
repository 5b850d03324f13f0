import {
  arrange,
  arrangementStep,
  arrangementText,
  daysNeeded,
  dropEffects,
  numberedTitle,
  problemOf,
  realPace,
  stripboard,
  workBlocks,
} from '@shootday/core';
import { expect, test } from 'vitest';
import { idOf, PROJECT_ID, rehearseShortFilm } from '../../../test/support/short-film';

const problem = ({ project }) => problemOf(project, stripboard(project, 0), 0);
const plan = (shoot) =>
  workBlocks(shoot.day).map((block) => `${shoot.clock(block.plannedStart)} ${numberedTitle(block)}`);
const booked = ({ day }) =>
  day.bookings
    .all()
    .map(({ personName }) => personName)
    .sort()
    .join();
const edit = (film, number, set) => film.act('scene.edit', { id: idOf(number), set });

test('after rain, the plan of least change moves only that day’s scenes, applies whole and is undone whole', async () => {
  const film = rehearseShortFilm();
  const days = film.days.slice(1);
  edit(film, '9', { omitted: true });
  for (const shoot of days) shoot.act('callsheet.send');
  days[0].act('callsheet.callOff', { reason: 'Rain' });
  const before = days.map((shoot) => [plan(shoot), booked(shoot)]);

  const arrangement = await arrange(problem(film), 'change');
  expect(await arrange(problem(film), 'change')).toEqual(arrangement);
  expect(arrangementText(arrangement, 'USD').sections).toEqual([
    {
      title: 'What moves',
      lines: expect.arrayContaining([expect.stringMatching(/^Day 4 .* gets 11 Bedroom, 1 Kitchen/)]),
    },
  ]);
  const { actionId } = film.act('batch', arrangementStep(PROJECT_ID, arrangement).args);
  expect([['1', '11', '4'].map(film.stateOf), days[3].day.shots.size]).toEqual([
    ['scheduled', 'scheduled', 'scheduled'],
    2,
  ]);
  film.act('undo', { actionId });
  expect(days.map((shoot) => [plan(shoot), booked(shoot)])).toEqual(before);
});

test('the cheapest plan says what it saves, who must be told, and what cannot fit', async () => {
  const film = rehearseShortFilm();
  edit(film, '9', { setting: 'EXT', timeOfDay: 'NIGHT' });
  edit(film, '1', { pinned: true });
  film.days[4].act('callsheet.send');
  const arrangement = await arrange(problem(film), 'cost');
  const { headline, sections } = arrangementText(arrangement, 'USD');
  expect([headline, sections[0].lines, arrangement.toTell, daysNeeded(problem(film))]).toEqual([
    'Saves $2,900',
    ['9 Back door. Nearest is Day 1 · Mon 12 Oct: A night exterior in daylight.'],
    ['Ava', 'Marcus'],
    1,
  ]);
  film.act('batch', arrangementStep(PROJECT_ID, arrangement).args);
  expect([booked(film.days[1]), booked(film.days[4])]).toEqual(['Ava,Gus,Marcus', 'Gus']);
});

test('each day says what a drop would do', () => {
  const film = rehearseShortFilm();
  film.act('person.edit', { id: idOf('Marcus'), set: { unavailable: ['2026-10-13'], age: 1 } });
  edit(film, '8', { minutes: 600 });
  const effects = dropEffects(problem(film), new Set([`${idOf('8')}/0`]));
  expect(effects[1].faults).toEqual([
    '1 h 30 too long',
    'Marcus is not available',
    expect.stringMatching(/past Marcus’s hours$/),
  ]);
  expect(effects.map(({ holdDays, cost }) => [holdDays, cost]).slice(3)).toEqual([
    [0, 0],
    [2, 30_000],
  ]);
});

test('scenes run end to end around lunch, and a night exterior waits for dark', () => {
  const film = rehearseShortFilm();
  const first = film.days[1];
  first.act('shoot.edit', { id: first.id, set: { wrapTime: first.time('21:00') } });
  first.act('block.add', { id: idOf('lunch'), type: 'lunch', plannedMinutes: 60 });
  for (const number of ['11', '4']) edit(film, number, { minutes: 200 });
  edit(film, '1', { setting: 'EXT', timeOfDay: 'NIGHT' });
  for (const _ of ['once', 'twice']) {
    first.act('schedule.orderScenes', { sceneIds: ['4', '11', '1'].map(idOf) });
    expect(plan(first)).toEqual([
      '07:00 Crew call',
      '07:30 4 Porch',
      '10:50 Lunch',
      '11:50 11 Bedroom',
      '19:00 1 Kitchen',
    ]);
  }
});

test('a split scene shares its minutes, shots and pages, and is whole again when its parts meet', () => {
  const film = rehearseShortFilm();
  const [, first, second] = film.days;
  const parts = () =>
    stripboard(film.project, 0)
      .days.flatMap(({ strips }) => strips)
      .flatMap(({ scene, minutes, pageEighths }) => (scene.number === '11' ? [[minutes, pageEighths]] : []));
  film.act('scene.split', { id: idOf('11'), fromShootId: first.id, toShootId: second.id });
  expect([parts(), second.day.shots.size, film.project.scenes.get(idOf('11')).minutes]).toEqual([
    [
      [30, 6],
      [30, 5],
    ],
    1,
    60,
  ]);
  film.move('11', 1);
  expect(parts()).toEqual([[60, 11]]);
});

test('minutes follow the pace until they are typed, and the real pace comes from what was shot', () => {
  const film = rehearseShortFilm();
  film.act('scene.add', { id: idOf('20'), number: '20', pageEighths: 12 });
  film.act('project.editDetails', { id: PROJECT_ID, set: { minutesPerPage: 90 } });
  expect(['20', '11'].map((number) => film.project.scenes.get(idOf(number)).minutes)).toEqual([135, 60]);
  const { id } = film.days[1].block('Kitchen');
  film.days[1].act('block.start', { id }, { at: '08:00' });
  film.days[1].act('block.end', { id }, { at: '10:40' });
  expect(realPace(film.project, 0)).toEqual({ minutesPerPage: 160, needed: 880, room: 5 * 630 - 160 });
});
