import { z } from 'zod';
import { PERSON_KIND_LABELS } from '../people/person';
import { Id, oneOf } from '../records/fields';
import { groupBy, sortBy } from '../records/lists';
import type { Project } from '../records/scopes';
import type { Rows } from '../records/table';
import { sceneName } from '../scenes/scene';
import { fold, plainLine, searchable } from '../text';

export const MAX_FOUND_OF_A_KIND = 8;

/** The fields of a project's records that a search reads. No rate is among them. */
export const SEARCHED_FIELDS = {
  scenes: ['id', 'number', 'title', 'synopsis', 'omitted'],
  people: ['id', 'name', 'kind', 'role', 'email', 'phone'],
  characters: ['id', 'name', 'personId'],
  projectLocations: ['id', 'name', 'address'],
} as const;

type Searched = keyof typeof SEARCHED_FIELDS;
type RecordIn<Name extends Searched> = Project[Name] extends Rows<infer Row> ? Row : never;
export type SearchedRecords = {
  [Name in Searched]: readonly Pick<RecordIn<Name>, (typeof SEARCHED_FIELDS)[Name][number] & keyof RecordIn<Name>>[];
};

export const SearchResult = z.object({
  kind: oneOf(['scene', 'cast', 'person', 'location']),
  id: Id.describe('For cast, the character’s.'),
  projectId: Id,
  name: z.string(),
  detail: z.string(),
});
export type SearchResult = z.infer<typeof SearchResult>;

export function searchEntries(projectId: string, records: SearchedRecords): SearchResult[] {
  const { scenes, people, characters, projectLocations } = records;
  const byId = new Map(people.map((person) => [person.id, person]));
  const actorIds = new Set(characters.map(({ personId }) => personId));
  const entry = (
    kind: SearchResult['kind'],
    id: string,
    name: string,
    ...detail: (string | undefined)[]
  ): SearchResult => ({ kind, id, projectId, name, detail: plainLine(...detail) });
  return [
    ...scenes.map((scene) => entry('scene', scene.id, sceneName(scene), scene.omitted ? 'Omitted' : scene.synopsis)),
    ...characters.map(({ id, name, personId = '' }) => {
      const actor = byId.get(personId);
      return actor
        ? entry('cast', id, actor.name, name, actor.email, actor.phone)
        : entry('cast', id, name, 'Not cast');
    }),
    ...people.flatMap(({ id, name, kind, role = PERSON_KIND_LABELS[kind], email, phone }) =>
      actorIds.has(id) ? [] : entry('person', id, name, role, email, phone),
    ),
    ...projectLocations.map(({ id, name, address }) => entry('location', id, name, address)),
  ];
}

/** The first few of each kind: those that match by name, and then those that match by a detail. */
export function searchAmong<Entry extends Pick<SearchResult, 'name' | 'detail'> & { kind: string }>(
  entries: readonly Entry[],
): (query: string) => Entry[] {
  const matching = searchable(entries, ({ name, detail }) => `${name} ${detail}`);
  return (query) => {
    const wanted = fold(query);
    if (!wanted) return [];
    return [...groupBy(matching(query), ({ kind }) => kind).values()].flatMap((found) => {
      const ranked = found.map((entry) => ({ entry, at: fold(entry.name).indexOf(wanted) }));
      return sortBy(ranked, ({ at }) => (at < 0 ? 2 : Math.min(at, 1)))
        .slice(0, MAX_FOUND_OF_A_KIND)
        .map(({ entry }) => entry);
    });
  };
}
