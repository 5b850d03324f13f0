import { type ChangeIn, defineProjectTrigger, type TriggerContext } from '../actions/define-trigger';
import type { Person } from '../people/person';
import { reflow } from '../planning/reflow';
import { sum } from '../records/lists';
import type { MutableProject } from '../records/working-copy';
import type { Scene } from '../scenes/scene';
import { hasWorkLeft } from '../scenes/scene-state';
import { type Block, isUntouched } from '../schedule/block';
import { workBlocks } from '../schedule/running-order';
import { scenesWith } from './casting';
import { changedValues } from './in-project';
import { dropUnneeded, showLocation, showPerson, showScene } from './show-on-day';

/** The fields that no day shows. A change to these alone opens no day. */
const NOT_SHOWN = [
  'shootIds',
  'order',
  'fromDay',
  'replacedById',
  'dayRate',
  'rateHours',
  'dayFee',
  'unavailable',
  'everyDay',
  'owed',
  'pinned',
];

function isShown<R extends { removed?: true }>({ before, after }: { before: R | undefined; after: R }): boolean {
  return (
    !!before && !after.removed && Object.keys(changedValues(before, after)).some((field) => !NOT_SHOWN.includes(field))
  );
}

function followPerson(project: MutableProject, person: Person, was: Person, context: TriggerContext): void {
  for (const day of context.openDays(person.shootIds ?? []))
    for (const booking of day.bookings.where('personId', person.id)) showPerson({ day, project }, booking, person, was);
}

function followScene(project: MutableProject, scene: Scene, was: Scene | undefined, context: TriggerContext): void {
  const strips = project.strips.where('sceneId', scene.id);
  const resized = was && was.minutes !== scene.minutes;
  const days = context.openDays([...strips.map(({ shootId }) => shootId), context.shootId ?? []].flat());
  const open = strips
    .filter(hasWorkLeft)
    .map(({ blockId }) => blockId)
    .sort();
  // The parts of a split scene share what they lack of its minutes.
  const lacking =
    scene.minutes -
    sum(
      strips,
      ({ shootId, blockId, minutes }) =>
        days.find(({ shoot }) => shoot.id === shootId)?.blocks.get(blockId)?.plannedMinutes ?? minutes,
    );
  const shareUpTo = (end: number): number => Math.trunc((lacking * end) / open.length);
  function minutesOf({ id, isPart, plannedMinutes }: Block): number {
    if (strips.length === 1) return scene.minutes;
    const at = isPart ? open.indexOf(id) : -1;
    return at < 0 ? plannedMinutes : Math.max(1, plannedMinutes + shareUpTo(at + 1) - shareUpTo(at));
  }
  for (const day of days) {
    for (const block of day.blocks.where('sceneId', scene.id)) {
      showScene({ day, project }, block, scene);
      dropUnneeded(day, block, context);
      const plannedMinutes = minutesOf(block);
      if (!resized || block.holdsCarried || !isUntouched(block) || block.plannedMinutes === plannedMinutes) continue;
      const before = workBlocks(day);
      day.blocks.update(block.id, { plannedMinutes });
      reflow(day, before);
    }
  }
}

function followCharacter(
  project: MutableProject,
  { before, after }: ChangeIn<'characters'>,
  context: TriggerContext,
): void {
  for (const scene of before ? scenesWith(project, after.id) : []) followScene(project, scene, undefined, context);
  for (const personId of new Set([before?.personId, after.personId])) {
    const person = project.people.get(personId);
    if (person) followPerson(project, person, person, context);
  }
}

/** Correct a scene or a character once, and every day that is not locked follows. */
export const followScenes = defineProjectTrigger({
  on: ['scenes', 'characters'],
  run(project, changes, context) {
    for (const change of changes) {
      if (change.collection === 'characters') followCharacter(project, change, context);
      else if (!change.after.removed && (!change.before || isShown(change)))
        followScene(project, change.after, change.before, context);
    }
  },
});

/** Likewise for people and locations, and for the releases that cover them. */
export const followPeopleAndLocations = defineProjectTrigger({
  on: ['people', 'projectLocations'],
  run(project, changes, context) {
    for (const { collection, before, after } of changes) {
      if (!before || !isShown<typeof after>({ before, after })) continue;
      if (collection === 'people') followPerson(project, after, before, context);
      else
        for (const day of context.openDays(after.shootIds ?? []))
          for (const location of day.locations.where('projectLocationId', after.id)) showLocation(day, location, after);
    }
  },
});
