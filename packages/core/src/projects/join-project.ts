import { defineTrigger } from '../actions/define-trigger';
import type { Editor } from '../records/editor';
import type { StoredRecord } from '../records/fields';
import type { MutableDay } from '../records/working-copy';
import { ownProjectId, standsAlone } from '../shoots/same-project';
import type { Shoot } from '../shoots/shoot';
import { forgetDay } from './index-day';
import { openProject } from './open-project';

const isStanding = (shoot: Shoot | undefined): boolean => !!shoot && !shoot.removed && !shoot.discarded;
const projectIdOf = (shoot: Shoot | undefined): string | undefined =>
  isStanding(shoot) ? shoot?.projectId : undefined;

/** The triggers after this one then find or make each record in the day's project. */
function relink({ blocks, bookings, locations }: MutableDay, keepsProject: boolean): void {
  for (const [editor, link] of [
    [locations, 'projectLocationId'],
    [bookings, 'personId'],
    [blocks, 'sceneId'],
  ] as const) {
    for (const record of editor.all())
      (editor as unknown as Editor<StoredRecord>).rewrite(keepsProject ? record : { ...record, [link]: undefined });
  }
}

/** Every shoot is in one project. One that is made alone gets its own, which takes its title and goes when it does. */
export const joinProject = defineTrigger({
  on: ['shoots'],
  evenRemoved: true,
  run(day, [change], context) {
    if (!change) return;
    const { projects } = context.workspace;
    const { before, after } = change;
    const own = ownProjectId(after.id);
    const arrives = isStanding(after) && !isStanding(before);
    const shoot = arrives && !projects.get(after.projectId) ? day.shoots.update(after.id, { projectId: own }) : after;
    const [from, to] = [projectIdOf(before), projectIdOf(shoot)];

    const left = from === to ? undefined : context.project(from);
    if (left) forgetDay(left, shoot.id, to !== undefined || context.undone.length > 0);
    const leavesOwn = before?.projectId === own && (shoot.removed || shoot.projectId !== own);
    if (leavesOwn && context.project(own)?.projectDays.size === 0 && projects.get(own)) projects.remove(own);
    if (!to) return;
    const makesOwn = to === own && from !== to && !projects.get(own);
    if (makesOwn) projects.put({ id: own, name: shoot.title });
    if (makesOwn || (from !== to && context.actor.role === 'system')) openProject(to, context);
    if (from && from !== to) day.shoots.update(shoot.id, { dayNumber: undefined, dayCount: undefined });
    if (before && (from !== to || before.type !== shoot.type)) relink(day, before.projectId === to);
    if (to === own && projects.get(own)?.name === before?.title && standsAlone(shoot))
      projects.update(own, { name: shoot.title });
  },
});
