import { randomUUID } from 'node:crypto';
import { type ArgsOf, SYSTEM } from '@shootday/core';
import { importSteps, readFile, type SheetKind } from '@shootday/formats';
import { SampleShoot, type Script } from './script';
import type { Somewhere } from './somewhere';

type Heading = Pick<ArgsOf<'shoot.create'>, 'title' | 'type' | 'dayNumber' | 'dayCount'> & { wrap: string };

/** Creates a sample shoot from spreadsheets, through the same import that a producer uses. */
export function planFromFiles(
  script: Script,
  where: Somewhere,
  { wrap, ...heading }: Heading,
  files: [SheetKind, string][],
): SampleShoot {
  const shoot = new SampleShoot(script, where);
  shoot.act('shoot.create', {
    ...heading,
    date: where.date,
    timeZone: where.timeZone,
    currency: 'USD',
    wrapTime: shoot.time(wrap),
  });
  shoot.act('shoot.markSample', {}, { by: SYSTEM });
  for (const [kind, text] of files) {
    const moved = text
      .replaceAll('Los Angeles, CA', where.town)
      .replaceAll('34.05,-118.24', `${where.lat},${where.lng}`);
    const reading = readFile(new TextEncoder().encode(moved), kind);
    const actions = importSteps(shoot.day, reading, { newId: randomUUID, time: (clock) => shoot.time(clock) });
    shoot.act('batch', { summary: `Import the ${kind}`, actions }, { by: script.member('producer') });
  }
  return shoot;
}
