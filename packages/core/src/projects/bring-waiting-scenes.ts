import { pick, sortBy } from '../records/lists';
import { orderAfter } from '../records/order';
import type { Project } from '../records/scopes';
import type { MutableProject } from '../records/working-copy';
import type { ProjectLocation } from '../scenes/project-location';
import { hasWorkLeft } from '../scenes/scene-state';
import { LocationFields } from '../shoots/location';
import { fold } from '../text';
import { characterIdsOf, charactersIn } from './casting';
import { agree, nextOrder } from './in-project';

function bringPlace({ projectLocations }: MutableProject, place: ProjectLocation): string {
  const { name, ...details } = pick(place, LocationFields.keyof().options);
  const places = projectLocations.all();
  const known = places.find((other) => fold(other.name) === fold(name) && agree<ProjectLocation>(details, other));
  return (known ?? projectLocations.put({ ...details, name, id: place.id, order: orderAfter(places) })).id;
}

/** A one-day shoot's project goes when the day joins another, so what it still has to shoot goes along. */
export function bringWaitingScenes(from: Project, to: MutableProject): void {
  for (const scene of sortBy(from.scenes.all(), 'order')) {
    const strips = from.strips.where('sceneId', scene.id);
    const shots = from.sceneShots.where('sceneId', scene.id);
    if (strips.some(hasWorkLeft) || (strips.length > 0 && shots.length === 0)) continue;
    const place = from.projectLocations.get(scene.locationId);
    const cast = charactersIn(from, scene).map(({ name }) => name);
    to.scenes.put({
      ...scene,
      characterIds: characterIdsOf(to, cast),
      extraIds: undefined,
      fromDay: undefined,
      locationId: place && bringPlace(to, place),
      order: nextOrder(to),
    });
    for (const shot of shots) to.sceneShots.put(shot);
    const script = from.sceneScripts.get(scene.id);
    if (script) to.sceneScripts.put(script);
  }
}
