import { dayProgressOf, outlineOf } from '../projects/day-outline';
import { sortBy } from '../records/lists';
import type { Project } from '../records/scopes';
import type { MutableDay } from '../records/working-copy';
import { workBlocks } from '../schedule/running-order';
import { MINUTE, toIso } from '../time';
import { constraintsOf, isMovableScene } from './day-constraints';
import { retime, type Starts } from './retime';
import { type Layout, layOutInOrder, slotsOf } from './timeline';

export function startsOf(layout: Layout): Starts {
  return slotsOf(layout).map(({ item, start }) => ({ id: item.id, start: toIso(start * MINUTE) }));
}

/** Someone chose this order, so a scene does not wait for a call that was typed or sent. The callsheet warns of that. */
export function layOut(day: MutableDay, project: Project, sceneIds: readonly string[]): void {
  const [first] = workBlocks(day);
  if (!first) return;
  const constraints = constraintsOf(project, {
    ...day.shoot,
    start: first.plannedStart,
    outline: outlineOf(day),
    progress: dayProgressOf(day),
  });
  const scenes = sortBy(constraints.ahead.filter(isMovableScene), ({ id }) => {
    const position = sceneIds.indexOf(day.blocks.get(id)?.sceneId ?? '');
    return position < 0 ? sceneIds.length : position;
  });
  retime(day, startsOf(layOutInOrder(constraints, scenes, 'no calls')));
}
