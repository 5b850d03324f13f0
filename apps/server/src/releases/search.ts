import {
  chosenProjectIds,
  type FoundReleases,
  isOpenCode,
  MAX_RELEASES_FOUND,
  MINUTE,
  RELEASE_SEARCH_FIELDS,
  type Release,
  releaseText,
  searchable,
  sortBy,
} from '@shootday/core';
import { LRUCache } from 'lru-cache';
import type { WholeDatabase } from '../database/database';
import { NOT_REMOVED } from '../database/database';
import { inTheirShoots } from '../members/chosen-projects';
import type { Caller } from '../services';
import { toRecord } from '../sync/stored-records';

type Found = FoundReleases['found'][number];

const SEARCHED = ['shootId', 'status', 'qrShownAt', 'createdAt', ...RELEASE_SEARCH_FIELDS];

/** Every shoot by its id, removed ones too, since a release outlives its shoot. Removed samples are left out. */
export async function shootHeadings(
  database: WholeDatabase,
  workspaceId: string,
): Promise<Map<string, Found['shoot']>> {
  const shoots = await database
    .records('shoots')
    .find({ workspaceId, $nor: [{ sample: true, removed: true }] })
    .project<Found['shoot']>({ _id: 0, id: 1, title: 1, date: 1, timeZone: 1, removed: 1 })
    .toArray();
  return new Map(shoots.map((shoot) => [shoot.id, shoot]));
}

/** Matched here and not in the database, so that "zolc" finds Żółć as it does in every other search. */
async function scanReleases(caller: Caller, query: string): Promise<FoundReleases> {
  const database = await caller.workspaceLog.database();
  const { workspaceId } = caller.workspaceLog;
  const releases = database.records('releases');
  const [outlines, shoots] = await Promise.all([
    releases
      .find({ workspaceId, ...NOT_REMOVED, ...(await inTheirShoots(caller)) })
      .project<Partial<Release> & { _id: string; shootId: string; createdAt: string }>(SEARCHED)
      .toArray(),
    shootHeadings(database, workspaceId),
  ]);
  const listed = outlines.filter((outline) => shoots.has(outline.shootId) && !isOpenCode(outline));
  const matches = searchable(
    listed,
    (outline) => `${releaseText(outline)} ${shoots.get(outline.shootId)?.title}`,
  )(query);
  const newest = sortBy(matches, 'createdAt').slice(-MAX_RELEASES_FOUND);

  const documents = await releases
    .find(
      { workspaceId, _id: { $in: newest.map(({ _id }) => _id) } },
      { projection: { terms: 0 }, sort: { createdAt: -1 } },
    )
    .toArray();
  const found = documents.flatMap((document) => {
    const shoot = shoots.get(document.shootId ?? '');
    return shoot ? { shoot, release: toRecord('releases', document) as Release } : [];
  });
  return { total: matches.length, found };
}

// An open list asks every few seconds.
const recentAnswers = new LRUCache<string, FoundReleases>({ max: 50, ttl: MINUTE, updateAgeOnGet: true });

export async function searchReleases(caller: Caller, query: string): Promise<FoundReleases> {
  const { workspaceLog, member } = caller;
  const { workspaceId } = workspaceLog;
  const lastChangeTo = async (name: 'releases' | 'shoots'): Promise<unknown> =>
    (await workspaceLog.records(name)).findOne({ workspaceId }, { sort: { version: -1 }, projection: { version: 1 } });
  const key = JSON.stringify([
    workspaceId,
    chosenProjectIds(member),
    query,
    await lastChangeTo('releases'),
    await lastChangeTo('shoots'),
  ]);
  const answer = recentAnswers.get(key) ?? (await scanReleases(caller, query));
  recentAnswers.set(key, answer);
  return answer;
}
