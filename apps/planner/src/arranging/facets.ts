import { type BoardStrip, charactersIn, groupBy, type Project, type Scene, sortBy } from '@shootday/core';

/** What strips are sorted, grouped and filtered by. */
export const FACETS = {
  Location: ({ locationId }, project) => [project.projectLocations.get(locationId)?.name],
  Set: ({ title }) => [title],
  Cast: (scene, project) => charactersIn(project, scene).map(({ name }) => name),
  'I/E': ({ setting }) => [setting],
  'D/N': ({ timeOfDay }) => [timeOfDay],
} satisfies Record<string, (scene: Scene, project: Project) => (string | undefined)[]>;
export type Facet = keyof typeof FACETS;
export const FACET_NAMES = Object.keys(FACETS) as Facet[];

/** Such as "Cast: Nora". */
export function tagsOf(scene: Scene, project: Project): string[] {
  return FACET_NAMES.flatMap((facet) =>
    FACETS[facet](scene, project).flatMap((value) => (value ? `${facet}: ${value}` : [])),
  );
}

/** A scene passes if it has one of the chosen values of each facet. */
export function passes(scene: Scene, project: Project, chosen: readonly string[]): boolean {
  if (chosen.length === 0) return true;
  const tags = tagsOf(scene, project);
  return [...groupBy(chosen, (tag) => tag.split(':')[0]).values()].every((alike) =>
    alike.some((tag) => tags.includes(tag)),
  );
}

export function groupStrips(strips: readonly BoardStrip[], project: Project, facet: Facet): [string, BoardStrip[]][] {
  const groups = groupBy(strips, ({ scene }) => FACETS[facet](scene, project).join(', '));
  return sortBy(
    [...groups],
    ([name]) => Number(!name),
    ([name]) => name,
  );
}
