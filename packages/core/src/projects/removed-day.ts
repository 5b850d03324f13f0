import type { ActionContext } from '../actions/context';
import { defineTrigger } from '../actions/define-trigger';
import type { Booking } from '../check-in/booking';
import type { Person } from '../people/person';
import { pick } from '../records/lists';
import { projectScope } from '../records/scopes';
import type { MutableDay, MutableProject } from '../records/working-copy';
import { dropPendingReleases } from '../releases/follow-booking';
import { TravellingShot } from '../scenes/scene';
import { hasWorkLeft } from '../scenes/scene-state';
import { shotsOf } from '../schedule/running-order';
import { keepWaiting, landShots, leavesWhole, takeWaitingShots } from './move-work';
import { book, HANDED_OVER } from './show-on-day';

/** A removed day's scenes wait in the project with their shots. The day keeps its blocks, in case it is restored. */
export function handBackScenes(day: MutableDay, project: MutableProject): void {
  for (const block of day.blocks.where('movedTo', undefined)) {
    const scene = project.scenes.get(block.sceneId);
    if (!scene || !leavesWhole(day, block) || project.strips.where('sceneId', scene.id).some(hasWorkLeft)) continue;
    keepWaiting(
      project,
      scene.id,
      shotsOf(day, block.id).map((shot) => TravellingShot.parse(shot)),
    );
    day.blocks.update(block.id, { movedTo: projectScope(project.details.id) });
  }
}

/** An undo may put a scene back on a day that has been removed since. */
export const handBackLateScenes = defineTrigger({
  on: ['blocks'],
  run(day, _, context) {
    const project = day.shoot.discarded && context.project(day.shoot.projectId);
    if (project && project.projectDays.size > 0) handBackScenes(day, project);
  },
});

/** A restored day gets back the scenes that still wait, with their shots as they now are. */
export function reclaimScenes(day: MutableDay, project: MutableProject, context: ActionContext): void {
  for (const block of day.blocks.where('movedTo', projectScope(project.details.id))) {
    if (!leavesWhole(day, block)) continue;
    const scene = project.scenes.get(block.sceneId);
    const isElsewhere = project.strips
      .where('sceneId', block.sceneId ?? '')
      .some((strip) => hasWorkLeft(strip) || strip.progress === 'shot');
    const stillWaits = scene && !scene.omitted && !isElsewhere;
    const shots = stillWaits ? takeWaitingShots(project, scene.id, day.shoot.id) : [];
    for (const { id } of shotsOf(day, block.id)) if (!shots.some((shot) => shot.id === id)) day.shots.remove(id);
    landShots(day, block.id, shots, context);
    day.blocks.update(block.id, stillWaits ? { movedTo: undefined } : { removed: true });
  }
}

/** The last of those who took over from this person, or whom they were merged into. */
function successorOf(project: MutableProject, person: Person | undefined): Person | undefined {
  const chain = new Set(person && [person]);
  for (const { mergedIntoId, replacedById = '' } of chain) {
    const next = project.people.getEvenRemoved(mergedIntoId ?? replacedById);
    if (next) chain.add(next);
  }
  return [...chain].slice(1).pop();
}

function hasLostPart(
  { blocks }: MutableDay,
  { characters }: MutableProject,
  { castNumber, personId }: Booking,
): boolean {
  if (!castNumber || !blocks.all().some(({ castNumbers }) => castNumbers?.includes(castNumber))) return false;
  const [part] = characters.where('number', castNumber);
  return !part || (part.personId ?? personId) !== personId;
}

/** A restored day missed what happened to its people meanwhile. Its scenes then book whoever plays in them now. */
export function reclaimPeople(day: MutableDay, project: MutableProject): void {
  for (const booking of day.bookings.where('checkedInAt', undefined)) {
    const person = project.people.getEvenRemoved(booking.personId ?? '');
    const successor = successorOf(project, person);
    // Someone who was only ever typed into this day left the project with it, and comes back with it.
    const wasRemoved = person?.removed && !person.fromDay;
    if (!successor && !wasRemoved && !hasLostPart(day, project, booking)) continue;
    day.bookings.remove(booking.id);
    dropPendingReleases(day, booking.id);
    if (successor && !successor.removed && day.bookings.where('personId', successor.id).length === 0)
      book({ day, project }, successor, pick(booking, HANDED_OVER));
  }
}
