import {
  chosenProjectIds,
  groupBy,
  keysOf,
  MAX_FOUND_OF_A_KIND,
  MINUTE,
  mayUseProject,
  SEARCHED_FIELDS,
  type SearchedRecords,
  SearchResult,
  STAFF,
  searchAmong,
  searchEntries,
  sortBy,
  textUpTo,
} from '@shootday/core';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { NOT_REMOVED } from '../database/database';
import type { App, Caller } from '../services';

type Search = (query: string) => SearchResult[];

/** It matches here and not in the database, so that "zolc" finds Żółć as it does in every other search. */
async function prepareSearch({ workspaceLog, member }: Caller): Promise<Search> {
  const [database, workspace] = await Promise.all([workspaceLog.database(), workspaceLog.workspace()]);
  const names = keysOf(SEARCHED_FIELDS);
  const lists = await Promise.all(
    names.map((name) =>
      database
        .records(name)
        .find({ workspaceId: workspaceLog.workspaceId, ...NOT_REMOVED })
        .project<{ projectId: string; version: number }>(['projectId', 'version', ...SEARCHED_FIELDS[name]])
        .toArray(),
    ),
  );
  const lastChanged = new Map<string, number>();
  for (const { projectId, version } of lists.flat())
    lastChanged.set(projectId, Math.max(version, lastChanged.get(projectId) ?? 0));
  const byProject = lists.map((list) => groupBy(list, ({ projectId }) => projectId));
  const recordsOf = (projectId: string): SearchedRecords =>
    Object.fromEntries(names.map((name, index) => [name, byProject[index]?.get(projectId) ?? []])) as never;
  return searchAmong(
    sortBy([...lastChanged], ([, version]) => -version).flatMap(([id]) =>
      mayUseProject(member, workspace, id) ? searchEntries(id, recordsOf(id)) : [],
    ),
  );
}

export function searchRoute(app: App): void {
  // Someone who is typing asks several times a second.
  const prepared = new LRUCache<string, { version: number; search: Search }>({
    max: 8,
    ttl: MINUTE,
    ttlAutopurge: true,
  });
  app.get(
    '/search',
    {
      config: { access: STAFF },
      schema: {
        summary: `Finds scenes, cast, crew and locations in every project: at most ${MAX_FOUND_OF_A_KIND} of each`,
        querystring: z.object({ search: textUpTo(200).default('') }),
        response: { 200: z.object({ found: z.array(SearchResult) }) },
      },
    },
    async ({ caller, query }) => {
      const { workspaceLog, member } = caller;
      const { workspaceId, version } = workspaceLog;
      const key = JSON.stringify([workspaceId, chosenProjectIds(member)]);
      const kept = prepared.get(key);
      const search = kept?.version === version ? kept.search : await prepareSearch(caller);
      prepared.set(key, { version, search });
      return { found: search(query.search) };
    },
  );
}
