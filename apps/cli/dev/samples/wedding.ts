import { randomUUID } from 'node:crypto';
import { minutesLater, orderedShots, SYSTEM, step } from '@shootday/core';
import { planFromFiles } from './plan';
import type { SampleShoot, Script } from './script';
import { somewhereAt } from './somewhere';
import locations from './wedding/locations.csv?raw';
import schedule from './wedding/schedule.csv?raw';
import shots from './wedding/shots.csv?raw';

const SHOOTERS = [
  { name: 'Ada Quill', email: 'shooter-a@demo.test' },
  { name: 'Ben Tarrow', email: 'shooter-b@demo.test' },
];
const SHOTS_DONE = 9;

/** A wedding at 16:10, in the middle of the family groups. */
export function wedding(script: Script): SampleShoot {
  const heading = { title: 'Imogen and Theo’s wedding', type: 'event', wrap: '21:00' } as const;
  const shoot = planFromFiles(script, somewhereAt('16:10', script.now), heading, [
    ['locations', locations],
    ['schedule', schedule],
    ['shots', shots],
  ]);
  shoot.act('block.edit', { ...shoot.block('Ceremony'), set: { fixed: true } });

  const shooterIds = SHOOTERS.map(({ name, email }) => {
    const id = script.workspace.members.where('email', email)[0]?.id ?? randomUUID();
    if (!script.workspace.members.get(id))
      script.play(SYSTEM, step('member.add', { id, name, email, role: 'shooter', sample: true }));
    shoot.act('booking.add', { id: randomUUID(), personName: name, email, role: 'Photographer', department: 'Camera' });
    return id;
  });

  for (const [index, { id }] of orderedShots(shoot.day).entries())
    shoot.act('shot.edit', { id, set: { shooterId: shooterIds[index % shooterIds.length] } });

  for (const { name } of SHOOTERS) shoot.act('booking.checkIn', shoot.person(name), { at: '12:24' });
  for (const { id, blockId, order, shooterId = '' } of orderedShots(shoot.day).slice(0, SHOTS_DONE)) {
    const doneAt = minutesLater(shoot.day.blocks.get(blockId)?.plannedStart ?? script.now, 10 * (order + 1));
    script.play({ id: shooterId, role: 'shooter' }, step('shot.finish', { id }, shoot.id), doneAt);
  }
  return shoot;
}
