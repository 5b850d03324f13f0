import {
  coverSets,
  currentRevision,
  dayWeather,
  minutesLater,
  rainText,
  SYSTEM,
  sceneName,
  toMs,
  weatherText,
  wetScenes,
  workBlocks,
} from '@shootday/core';
import { expect, test } from 'vitest';
import { idOf, rehearseShortFilm } from '../../../test/support/short-film';

const HOUSE = { lat: 34.05, lng: -118.24 };
const DINER = { lat: 34.5, lng: -118 };

function forecast(shoot, wetHours, pin = HOUSE) {
  const periods = Array.from({ length: 24 }, (_, hour) => ({
    start: minutesLater(shoot.time('00:00'), 60 * hour),
    end: minutesLater(shoot.time('00:00'), 60 * hour + 60),
    sky: wetHours.includes(hour) ? 'rain' : 'cloudy',
    low: hour,
    high: hour,
    wind: 5,
  }));
  const { date } = shoot.day.shoot;
  shoot.act('weather.record', { ...pin, date, periods, source: 'Test', issuedAt: shoot.time('00:00') }, { by: SYSTEM });
}

/** Day 1 has Kitchen at 07:30, Bedroom at 08:30 and Porch at 09:30, an hour each. */
function filmWith(...exteriors) {
  const film = rehearseShortFilm();
  for (const { id, number } of film.project.scenes.all())
    film.act('scene.edit', { id, set: { setting: exteriors.includes(number) ? 'EXT' : 'INT' } });
  film.act('projectLocation.edit', { id: idOf('Miller House'), set: HOUSE });
  film.act('projectLocation.edit', { id: idOf('Diner'), set: DINER });
  const shoot = film.days[1];
  const wet = (at = '06:00') => wetScenes(shoot.day, toMs(shoot.time(at)));
  const dayOf = (id) => film.days.find((each) => each?.id === id).day;
  return {
    film,
    shoot,
    wet,
    covers: (at = '06:00') =>
      coverSets({ day: shoot.day, project: film.project, now: toMs(shoot.time(at)), dayOf }, wet(at)[0].block),
    scenesOn: (day) =>
      workBlocks(film.days[day].day).flatMap(({ sceneLabel, movedTo }) => (!movedTo && sceneLabel) || []),
  };
}

test('rain counts only over an exterior that is still to shoot, at its own place and on its own date', () => {
  const { film, shoot, wet } = filmWith('4', '9');
  film.move('9', 1);
  forecast(shoot, [7, 8, 11]);
  forecast(shoot, [9], DINER);
  expect(wet()).toEqual([]);
  forecast(shoot, [10, 11]);
  expect(rainText(wet(), 0, shoot.clock)).toBe('Rain from 10:00 on scene 4 Porch');
  expect(wet('11:00')).toEqual([]);
  shoot.act('shoot.edit', { id: shoot.id, set: { date: '2026-10-19' } });
  expect([wet(), dayWeather(shoot.day)]).toEqual([[], undefined]);
});

test('the sheet’s forecast is for the working hours, in the country’s units, and a new one makes no revision', () => {
  const { shoot } = filmWith();
  forecast(shoot, [2, 14, 15]);
  shoot.act('callsheet.send');
  forecast(shoot, []);
  const { weather } = currentRevision(shoot.day);
  expect(
    [{ country: 'DE' }, { country: 'US' }].map((settings) =>
      weatherText(settings, weather, shoot.clock).replaceAll('\u00a0', ' '),
    ),
  ).toEqual([
    'Cloudy, 7 to 17 °C. Rain 14:00 to 16:00. Wind up to 18 km/h.',
    'Cloudy, 45 to 63 °F. Rain 14:00 to 16:00. Wind up to 11 mph.',
  ]);
});

test('a shower is dodged within the day, by an interior whose time is dry', () => {
  const { shoot, wet, covers, scenesOn } = filmWith('4');
  forecast(shoot, [9, 10]);
  expect(covers().map(({ scene }) => sceneName(scene))).toEqual(['1 Kitchen', '6 Attic', '8 Counter']);
  shoot.act('batch', covers()[0].swap);
  expect([scenesOn(1), wet()]).toEqual([['Porch', 'Bedroom', 'Kitchen'], []]);
});

test.for(['planned', 'live'])('on a wet %s day the two scenes change days, and undo changes them back', (status) => {
  const { shoot, wet, covers, scenesOn } = filmWith('11');
  if (status === 'live') shoot.act('block.start', { id: shoot.block('Kitchen').id }, { at: '07:30' });
  forecast(shoot, [7, 8, 9, 10]);
  const [best] = covers('07:40');
  expect(best).toMatchObject({ catches: [], effect: '11 Bedroom takes its place on Day 2 · Tue 13 Oct.' });
  const { actionId } = shoot.act('batch', best.swap, { at: '07:40' });
  expect([scenesOn(1), scenesOn(2), wet()]).toEqual([['Kitchen', 'Attic', 'Porch'], ['Bedroom'], []]);
  shoot.act('undo', { actionId }, { at: '07:41' });
  expect([scenesOn(1), scenesOn(2)]).toEqual([['Kitchen', 'Bedroom', 'Porch'], ['Attic']]);
});

test('no swap moves a pinned scene, or the exterior into more rain or onto a day that its actor cannot work', () => {
  const { film, shoot, covers } = filmWith('4', '9');
  for (const day of [shoot, film.days[2]]) forecast(day, [7, 8, 9, 10]);
  film.act('scene.edit', { id: idOf('8'), set: { pinned: true } });
  film.act('person.edit', { id: idOf('Ava'), set: { unavailable: ['2026-10-16'] } });
  expect(covers()).toMatchObject([{ scene: { title: 'Booth' }, catches: ['Not on this day yet: Luis, Diner.'] }]);
});

test('an exterior that is under way gives way to an interior of the same day, and keeps its shots', () => {
  const { shoot, covers } = filmWith('11');
  shoot.act('block.start', { id: shoot.block('Kitchen').id }, { at: '07:30' });
  shoot.act('shot.start', { id: idOf('11A') }, { at: '08:30' });
  forecast(shoot, [9]);
  shoot.act('batch', covers('09:00')[0].swap, { at: '09:00' });
  expect([shoot.block('Porch').actualStart, shoot.shot('11A').status]).toEqual([shoot.time('09:00'), 'todo']);
});
