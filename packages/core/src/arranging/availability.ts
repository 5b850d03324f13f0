import type { Person } from '../people/person';
import { peopleIn } from '../projects/casting';
import type { Project } from '../records/scopes';
import type { Scene } from '../scenes/scene';

/** A person or a location. */
type Resource = Pick<Person, 'name' | 'unavailable' | 'shootIds'>;

export function resourcesOf(project: Project, scene: Scene): Resource[] {
  const people = peopleIn(project, scene).map((id) => project.people.get(id));
  return [...people, project.projectLocations.get(scene.locationId)].flatMap((each) => each ?? []);
}

export function isAvailable(project: Project, scene: Scene, date: string): boolean {
  return !resourcesOf(project, scene).some(({ unavailable }) => unavailable?.includes(date));
}
