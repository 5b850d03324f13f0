import { deriveId } from '../records/ids';
import { defined, pick } from '../records/lists';
import { orderAfter } from '../records/order';
import { pairUp } from '../records/pair-up';
import type { ProjectLocation } from '../scenes/project-location';
import { type Location, LocationFields, SAME_PLACE } from '../shoots/location';
import {
  agree,
  changedValues,
  type DayInProject,
  defineDayInProjectTrigger,
  isUnattended,
  unlessRemoved,
} from './in-project';
import { showLocation } from './show-on-day';

const FIELDS = LocationFields.keyof().options;

function match(within: DayInProject, location: Location): ProjectLocation | undefined {
  const { day, project } = within;
  const free = project.projectLocations
    .all()
    .filter(({ id }) => day.locations.where('projectLocationId', id).length === 0)
    .filter((place) => !isUnattended(within) || agree(pick(location, FIELDS), place));
  const ways = isUnattended(within) ? SAME_PLACE.slice(0, 1) : SAME_PLACE;
  return pairUp<Location, ProjectLocation>([location], free, ways).get(location);
}

/** A location that is typed into a day is found or made in the project, and a correction reaches the project's. */
export const linkLocations = defineDayInProjectTrigger(['locations'], (within, changes) => {
  // An erasure reaches locked days, which may hold an earlier contact than the project, or a location that it has removed.
  if (within.context.erases) return;
  const {
    day,
    project: { projectLocations },
  } = within;
  for (const change of changes) {
    const [before, location] = [unlessRemoved(change.before), unlessRemoved(change.after)];
    if (!location) continue;
    const changed = before && changedValues(pick(before, FIELDS), pick(location, FIELDS));
    const linked = projectLocations.get(location.projectLocationId);
    if (linked && changed) {
      projectLocations.update(linked.id, changed);
      continue;
    }
    const fresh = {
      id: location.projectLocationId ?? deriveId(day.shoot.id, location.id),
      order: orderAfter(projectLocations.all()),
      fromDay: true,
    } as const;
    const place =
      linked ??
      projectLocations.put({
        ...(match(within, location) ?? fresh),
        ...defined(pick(location, FIELDS)),
        name: location.name,
      });
    showLocation(day, day.locations.update(location.id, { projectLocationId: place.id }), place);
  }
});
