import { randomUUID } from 'node:crypto';
import { daysLater, minutesLater, projectScope, SYSTEM, step, workBlocks } from '@shootday/core';
import { castSheet, projectCrewSheet, projectLocationSheet, sceneSheet } from '@shootday/formats';
import type { Storage } from '@shootday/server';
import { load } from './planning';
import { sign } from './releases';
import { SampleShoot, type Script } from './script';
import cast from './short/cast.csv?raw';
import crew from './short/crew.csv?raw';
import locations from './short/locations.csv?raw';
import scenes from './short/scenes.csv?raw';
import { ELEMENTS, SCRIPT } from './short/script';
import { somewhereAt } from './somewhere';
import { forecastFor } from './weather';

const TITLE = 'The Last Ferry';
const DAYS = [
  ['3', '4', 'Lunch', '11'],
  ['6', '10', 'Move', 'Lunch', '2'],
  ['7', 'Lunch', '9'],
  ['5', 'Lunch', '8'],
  ['1', 'Lunch', '12'],
];
const OTHER_BLOCKS = {
  Lunch: { type: 'lunch', plannedMinutes: 60 },
  Move: { type: 'travel', plannedMinutes: 45 },
} as const;

function plan(shoot: SampleShoot, projectId: string, names: string[]): void {
  const { script, id, setting } = shoot;
  const { date, timeZone } = setting;
  const day = { id, date, timeZone, callTime: shoot.time('08:00'), wrapTime: shoot.time('17:00') };
  script.play(script.member('producer'), step('project.addDays', { days: [day] }, projectScope(projectId)));
  shoot.act('shoot.markSample', {}, { by: SYSTEM });
  const { project } = script.projectSource(projectId);
  for (const lunch of shoot.day.blocks.where('type', 'lunch')) shoot.act('block.remove', { id: lunch.id });
  for (const name of names) {
    if (name === 'Lunch' || name === 'Move') shoot.act('block.add', { id: randomUUID(), ...OTHER_BLOCKS[name] });
    else shoot.act('scene.move', { id: project.scenes.where('number', name)[0]?.id ?? name, toShootId: id });
  }
}

/** It ran out of time before its last scene. */
async function shootDayOne(shoot: SampleShoot, storage: Storage): Promise<void> {
  const { script } = shoot;
  const ids = shoot.day.bookings.all().map(({ id }) => id);
  for (const id of ids) shoot.act('booking.checkIn', { id }, { at: '07:55' });
  await sign(shoot, storage, '08:10', { bookingId: shoot.person('Ava Lindqvist').id });
  for (const [index, { id, plannedStart }] of workBlocks(shoot.day).slice(0, -1).entries())
    script.play(script.member('ad'), step('block.start', { id }, shoot.id), minutesLater(plannedStart, index * 25));
  shoot.act('booking.checkOut', { ids }, { at: '17:00' });
  shoot.act('shoot.lock', { overrideWarnings: true, sendToMembers: [] }, { by: script.member('producer') });
}

/** A five-day short. It is the morning of day 2, and day 1 left a scene owed. */
export async function addShort(script: Script, storage: Storage): Promise<void> {
  const today = somewhereAt('08:50', script.now);
  const projectId = randomUUID();
  const scope = projectScope(projectId);
  script.play(script.member('producer'), step('project.add', { id: projectId, name: TITLE }));
  script.play(
    script.member('producer'),
    step(
      'project.editDetails',
      { id: projectId, set: { currency: 'USD', safetyNote: 'Life jackets on the slipway and the ferry.' } },
      scope,
    ),
  );
  for (const [name, sheet, text] of [
    ['the locations', projectLocationSheet, locations],
    ['the cast', castSheet, cast],
    ['the crew', projectCrewSheet, crew],
    ['the scenes', sceneSheet, scenes],
  ] as const)
    await load(script, scope, name, sheet(script.projectSource(projectId)), text);

  const idOf = (number: string): string =>
    script.projectSource(projectId).project.scenes.where('number', number)[0]?.id ?? number;
  const actions = [
    ...Object.entries(SCRIPT).map(([number, text]) => step('scene.setScript', { id: idOf(number), text })),
    ...ELEMENTS.map(([number, kind, name]) => step('scene.tag', { id: idOf(number), kind, name })),
  ];
  script.play(script.member('ad'), step('batch', { summary: 'Break the script down', actions }, scope));

  for (const { id } of script.projectSource(projectId).project.projectLocations.all())
    script.play(
      script.member('ad'),
      step('projectLocation.edit', { id, set: { lat: today.lat, lng: today.lng } }, scope),
    );

  const [dayOne, dayTwo] = DAYS.map((names, index) => {
    const shoot = new SampleShoot(script, { ...today, date: daysLater(today.date, index - 1) });
    plan(shoot, projectId, names);
    forecastFor(shoot, names.includes('9') ? [12, 15] : undefined);
    return shoot;
  }) as [SampleShoot, SampleShoot];
  const locationId = dayTwo.day.blocks.get(dayTwo.block('Diner counter').id)?.locationId;
  for (const { id, type } of workBlocks(dayTwo.day))
    if (type === 'travel' || type === 'lunch') dayTwo.act('block.edit', { id, set: { locationId } });
  await shootDayOne(dayOne, storage);
  for (const { id } of dayTwo.day.bookings.all()) dayTwo.act('booking.checkIn', { id }, { at: '07:55' });
  dayTwo.act('block.start', dayTwo.block('Miller attic'), { at: '08:30' });
}
