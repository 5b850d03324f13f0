import { sortBy } from '../records/lists';
import type { Day, Project } from '../records/scopes';
import type { Scene } from '../scenes/scene';
import { hasWaitingPart, hasWorkLeft, orderedScenes, sceneState } from '../scenes/scene-state';
import { peopleIn } from './casting';

export interface SceneToPull {
  scene: Scene;
  /** The day that it would leave. */
  fromShootId?: string;
  /** Its people and its place, where this day lacks them. */
  missing: string[];
}

/** The scenes that a day could take on. Those whose cast and place are there come first, and among them the owed. */
export function scenesToPull({ shoot, bookings, locations }: Day, project: Project, now: number): SceneToPull[] {
  const isHere = (personId: string): boolean =>
    bookings.where('personId', personId).some(({ absent, checkedOutAt }) => !absent && !checkedOutAt);
  const candidates = orderedScenes(project).flatMap((scene) => {
    const state = sceneState(project, scene, now);
    const open = project.strips.where('sceneId', scene.id).filter(hasWorkLeft);
    const fromShootId = open.find(({ shootId }) => shootId !== shoot.id)?.shootId;
    const isAllHere = open.length > 0 && !fromShootId && !hasWaitingPart(project, scene);
    if (state === 'shot' || state === 'omitted' || isAllHere) return [];
    const place = project.projectLocations.get(scene.locationId);
    const missing = [
      ...peopleIn(project, scene).flatMap((id) => (isHere(id) ? [] : (project.people.get(id)?.name ?? []))),
      ...(place && locations.where('projectLocationId', place.id).length === 0 ? [place.name] : []),
    ];
    return { scene, fromShootId, missing, owed: state === 'owed' };
  });
  return sortBy(
    candidates,
    ({ missing }) => Number(missing.length > 0),
    ({ owed }) => Number(!owed),
    ({ missing }) => missing.length,
  );
}
