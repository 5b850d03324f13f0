import { useDebouncedValue } from '@mantine/hooks';
import { NO_CONNECTION } from '@shootday/client';
import { useClient, useShoots } from '@shootday/client/react';
import {
  archiveLabel,
  dayLabel,
  formatDate,
  line,
  listedProjects,
  type SearchResult,
  searchAmong,
  searchEntries,
  sortBy,
  standsAlone,
  type Workspace,
} from '@shootday/core';
import { useMemo } from 'react';
import { useAnswer } from '../kit/use-answer';

type Found = Record<'kind' | 'id' | 'name' | 'detail' | 'href', string>;

/** Each kind's heading, and its view in a project and in a one-day shoot. */
const KINDS: Record<SearchResult['kind'], [heading: string, inProject: string, inDay: string]> = {
  scene: ['Scenes', 'scenes', 'schedule'],
  cast: ['Cast', 'cast', 'people'],
  person: ['People', 'crew', 'people'],
  location: ['Locations', 'locations', 'locations'],
};

const finding = (text: string): string => `?find=${encodeURIComponent(text)}`;

/** What this browser holds is found at once, and with no connection. The server searches every project. */
export function useFound(workspace: Workspace, query: string): { found: Found[]; note?: string } {
  const client = useClient();
  const shoots = useShoots();
  const [asked] = useDebouncedValue(query, 120);
  const path = asked.trim() ? `search?${new URLSearchParams({ search: asked })}` : undefined;
  const { answer, error, to } = useAnswer<{ found: SearchResult[] }>(path);

  const [searchHere, placed] = useMemo(() => {
    const onlyDays = new Map(shoots.filter(standsAlone).map((shoot) => [shoot.projectId, shoot]));
    function place({ kind, id, projectId, name, detail }: SearchResult): Found & { where?: string } {
      const [heading, inProject, inDay] = KINDS[kind];
      const day = onlyDays.get(projectId);
      const view = day ? `/shoots/${day.id}/${inDay}` : `/projects/${projectId}/${inProject}`;
      const where = day ? line(day.title, formatDate(day.date)) : workspace.projects.get(projectId)?.name;
      return { kind: heading, id: `${projectId}/${id}`, name, detail, where, href: view + finding(name) };
    }
    const held = workspace.projects.all().flatMap(({ id }) => {
      const project = client.project(id);
      if (!project) return [];
      const { scenes, people, characters, projectLocations } = project;
      return searchEntries(id, {
        scenes: scenes.all(),
        people: people.all(),
        characters: characters.all(),
        projectLocations: projectLocations.all(),
      });
    });
    const entries: ReturnType<typeof place>[] = [
      ...listedProjects(workspace, shoots).map(({ id, name }) => ({
        kind: 'Projects',
        id,
        name,
        detail: '',
        href: `/projects/${id}`,
      })),
      ...sortBy(shoots, ({ date }) => Math.abs(Date.parse(date) - client.now())).map((shoot) => ({
        kind: 'Shoots',
        id: shoot.id,
        name: shoot.title,
        detail: line(dayLabel(shoot), formatDate(shoot.date), archiveLabel(shoot)),
        href: `/shoots/${shoot.id}/schedule`,
      })),
      ...held.map(place),
      ...workspace.contacts.all().map(({ id, personName: name, role, email, phone }) => ({
        kind: 'Address book',
        id: `contact/${id}`,
        name,
        detail: line(role, email, phone),
        href: `/address-book/people${finding(name)}`,
      })),
    ];
    return [searchAmong(entries), place] as const;
  }, [client, workspace, shoots]);

  const isAnswered = asked === query && to === path;
  // This browser's copy of a project that is not open may be old, so the server's answer replaces it.
  const trustsServer = isAnswered && client.waiting.length === 0;
  const here = searchHere(query).filter(({ where }) => !(where && trustsServer));
  const both = [...here, ...(answer?.found ?? []).map(placed)];
  const found = searchAmong([...new Map(both.map((entry) => [entry.id, entry])).values()])(query);
  const partial =
    error === NO_CONNECTION
      ? 'With no connection, only the projects in this browser are searched.'
      : `Only the projects in this browser are searched. ${error}`;
  const nothing = isAnswered ? 'Nothing matches.' : 'Searching…';
  return {
    found: found.map(({ where, detail, ...entry }) => ({ ...entry, detail: line(where, detail) })),
    note: error ? partial : query.trim() && found.length === 0 ? nothing : undefined,
  };
}
