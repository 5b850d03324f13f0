import { randomUUID } from 'node:crypto';
import type { Storage } from '@shootday/server';
import type { SampleShoots } from './script';

export async function addReleases({ dayOne }: SampleShoots, _storage?: Storage): Promise<void> {
  const takeId = dayOne.day.takes.where('shotId', dayOne.shot('2C').id).pop()?.id;
  dayOne.act(
    'release.add',
    { id: randomUUID(), description: 'Neighbour in a red coat, seen through the window', takeId },
    { at: '11:38' },
  );
}
