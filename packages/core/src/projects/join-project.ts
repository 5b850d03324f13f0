import { defineTrigger } from '../actions/define-trigger';
import type { Editor } from '../records/editor';
import type { StoredRecord } from '../records/fields';
import type { MutableDay } from '../records/working-copy';
import { isOwnProject, standsAlone } from '../shoots/same-project';
import type { Shoot } from '../shoots/shoot';
import { forgetDay } from './index-day';
import { openProject, unusedOwnProjectId } from './open-project';
import { handBackScenes, reclaimPeople, reclaimScenes } from './removed-day';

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
    const own = isOwnProject(after) ? after.projectId : unusedOwnProjectId(context.workspace, after.id);
    const arrives = isStanding(after) && !isStanding(before);
    const shoot = arrives && !projects.get(after.projectId) ? day.shoots.update(after.id, { projectId: own }) : after;
    const [from, to] = [projectIdOf(before), projectIdOf(shoot)];

    const left = from === to ? undefined : context.project(from);
    const takesItsScenes = to !== undefined || (context.undone.length > 0 && !shoot.discarded);
    if (left) forgetDay(left, shoot.id, takesItsScenes);
    if (left && !takesItsScenes && left.projectDays.size > 0) handBackScenes(day, left);
    const leavesOwn = before && isOwnProject(before) && (shoot.removed || shoot.projectId !== before.projectId);
    const former = leavesOwn && projects.get(before.projectId);
    if (former && context.project(former.id)?.projectDays.size === 0) projects.remove(former.id);
    if (!to) return;
    const makesOwn = to === own && from !== to && !projects.get(own);
    if (makesOwn) projects.put({ id: to, name: shoot.title });
    if (makesOwn || (from !== to && context.actor.role === 'system')) openProject(to, context);
    if (from && from !== to) day.shoots.update(shoot.id, { dayNumber: undefined, dayCount: undefined });
    const rejoined = arrives && before?.projectId === to && context.project(to);
    if (rejoined) {
      reclaimPeople(day, rejoined);
      reclaimScenes(day, rejoined, context);
    }
    if (before && (from !== to || before.type !== shoot.type)) relink(day, before.projectId === to);
    if (to === own && projects.get(own)?.name === before?.title && standsAlone(shoot))
      projects.update(to, { name: shoot.title });
  },
});
