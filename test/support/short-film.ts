import { randomUUID } from 'node:crypto';
import { deriveId, projectScope, sceneState, step, toMs } from '@shootday/core';
import { rehearse } from './rehearsal';

export const idOf = (name) => deriveId('short film', name);
export const PROJECT_ID = idOf('project');
export const DAY_IDS = [1, 2, 3, 4, 5].map((number) => idOf(`day ${number}`));

const CAST = { Nora: ['Ava', 50_000], Walt: ['Marcus', 30_000], Eli: ['Luis', 20_000], June: ['Ines'] };
/** Number, set, place, eighths, cast and day. The first three characters work the days of the specification's example. */
const SCENES = [
  ['1', 'Kitchen', 'Miller House', 8, 'Nora Walt', 1],
  ['11', 'Bedroom', 'Miller House', 11, 'Nora Walt', 1],
  ['4', 'Porch', 'Miller House', 3, 'Nora', 1],
  ['6', 'Attic', 'Miller House', 5, 'Nora', 2],
  ['7', 'Booth', 'Diner', 4, 'Eli', 3],
  ['8', 'Counter', 'Diner', 6, 'Nora Walt', 4],
  ['12', 'Window', 'Diner', 2, 'Nora', 5],
  ['9', 'Back door', 'Diner', 1, 'June'],
];

/** A five-day short, from Monday 12 October. Scene 11 has two shots, and scene 9 has no day. */
export function shortFilmSteps() {
  const inProject = (type, args) => step(type, args, projectScope(PROJECT_ID));
  return [
    step('project.add', { id: PROJECT_ID, name: 'The Last Ferry' }),
    ...['Miller House', 'Diner'].map((name) => inProject('projectLocation.add', { id: idOf(name), name })),
    inProject('person.add', { id: idOf('Gus'), name: 'Gus', role: 'Gaffer', everyDay: true }),
    ...Object.entries(CAST).flatMap(([character, [name, dayRate]]) => [
      inProject('person.add', { id: idOf(name), name, dayRate, email: `${name.toLowerCase()}@example.test` }),
      inProject('character.add', { id: idOf(character), name: character, personId: idOf(name) }),
    ]),
    ...SCENES.map(([number, title, place, pageEighths, cast]) =>
      inProject('scene.add', {
        id: idOf(number),
        number,
        title,
        pageEighths,
        minutes: 60,
        locationId: idOf(place),
        characterIds: cast.split(' ').map(idOf),
      }),
    ),
    ...['11A', '11B'].map((label) =>
      inProject('sceneShot.add', { id: idOf(label), sceneId: idOf('11'), label, plannedMinutes: 25 }),
    ),
    inProject('project.addDays', { days: DAY_IDS.map((id, index) => ({ id, date: `2026-10-${12 + index}` })) }),
    ...SCENES.flatMap(([number, , , , , day]) =>
      day ? inProject('scene.move', { id: idOf(number), toShootId: DAY_IDS[day - 1] }) : [],
    ),
  ];
}

/** That film in memory. `days` counts from 1. */
export function rehearseShortFilm(newId = randomUUID) {
  const rehearsal = rehearse(newId);
  rehearsal.act('batch', { actions: shortFilmSteps() });
  const days = [undefined, ...DAY_IDS.map(rehearsal.open)];
  const film = {
    rehearsal,
    days,
    get project() {
      return days[1].project;
    },
    act: (type, args, by = 'producer') => rehearsal.act(type, args, { by, scope: projectScope(PROJECT_ID) }),
    move: (number, day, more) =>
      film.act('scene.move', { id: idOf(number), toShootId: day ? days[day].id : null, ...more }),
    stateOf: (number) => sceneState(film.project, film.project.scenes.get(idOf(number)), toMs(days[1].time('12:00'))),
  };
  return film;
}
