import { createHash } from 'node:crypto';
import {
  asProject,
  BRIEF_PULL_LENGTH,
  type CollectionName,
  chosenProjectIds,
  collectionsIn,
  type Day,
  type Delta,
  emptyTables,
  isShootScope,
  type Notice,
  noSuchProject,
  noSuchShoot,
  noticeAsReadBy,
  type Project,
  projectScope,
  recordInView,
  scopeType,
  viewIncludes,
  viewOf,
  WORKSPACE,
} from '@shootday/core';
import type { Filter } from 'mongodb';
import type { Database, RecordDocument } from '../database/database';
import { inTheirShoots } from '../members/chosen-projects';
import type { Caller } from '../services';
import type { CachedScope } from './cached-scope';
import { type Reader, toDelta, versionOf } from './delta';
import { toRecord } from './stored-records';
import { mayRead } from './subscribers';

const NOTICES_IN_A_FIRST_PULL = 200;

interface PullQuery {
  since?: string;
  /** Leaves out a large address book and the older shoots, unless the cursor already has them. */
  brief?: boolean;
}

const isAddressBook = (name: CollectionName): boolean => name === 'contacts' || name === 'places';

function readerOf({ workspaceLog, member }: Caller): Reader {
  return { epoch: workspaceLog.cache.cursorEpoch, view: viewOf(member.role) };
}

/** What decides which records they get is part of the epoch, so a change to it reloads the scope whole. */
function narrowedBy(reader: Reader, limits: unknown): Reader {
  const epoch = createHash('sha256').update(JSON.stringify([reader.epoch, limits]));
  return { ...reader, epoch: epoch.digest('hex').slice(0, 12) };
}

/** A shoot or project that the caller may not see is answered like one that does not exist. */
async function readable({ workspaceLog, member }: Caller, scope: string): Promise<CachedScope> {
  const workspace = await workspaceLog.workspace();
  const cached = await workspaceLog.scope(scope);
  if (!mayRead(member, workspace, cached)) throw isShootScope(scope) ? noSuchShoot() : noSuchProject();
  return cached;
}

/** The whole day, for a route that has checked what the caller's role may be told of it. */
export async function readableDay(caller: Caller, shootId: string): Promise<Day> {
  await readable(caller, shootId);
  return caller.workspaceLog.day(shootId);
}

/** Without rates, unless the caller may have them. */
export async function readableProject(caller: Caller, projectId: string): Promise<Project> {
  const tables = emptyTables();
  const view = viewOf(caller.member.role);
  for (const { collection, record } of (await readable(caller, projectScope(projectId))).changedSince(-1))
    if (viewIncludes(view, collection)) tables[collection].set(record.id, recordInView(view, collection, record));
  const project = asProject(tables);
  if (!project) throw noSuchProject();
  return project;
}

/** The workspace, a project or a shoot, from the cache: records and cursor are read in one step. */
export async function pullScope(
  database: Database,
  caller: Caller,
  scope: string,
  { since, brief }: PullQuery,
): Promise<Delta> {
  const cached = await readable(caller, scope);
  const chosen = scope === WORKSPACE ? chosenProjectIds(caller.member) : undefined;
  const whole = chosen ? narrowedBy(readerOf(caller), chosen) : readerOf(caller);
  const to = cached.version;
  const isBrief = brief && cached.tables.contacts.size > BRIEF_PULL_LENGTH && versionOf(whole, since, to) === undefined;
  const reader = isBrief ? narrowedBy(whole, 'brief') : whole;
  const from = versionOf(reader, since, to);
  const entries = cached
    .changedSince(from ?? -1)
    .filter(({ collection, record }) =>
      isAddressBook(collection)
        ? !chosen && !isBrief
        : collection !== 'projects' || (chosen?.includes(record.id) ?? true),
    );
  const delta = toDelta(reader, { from, to, entries });
  if (from === undefined) {
    for (const name of collectionsIn(scopeType(scope))) if (viewIncludes(reader.view, name)) delta.records[name] ??= [];
  } else if (from < to) {
    const own = {
      workspaceId: caller.workspaceLog.workspaceId,
      version: { $gt: from, $lte: to },
      actorId: caller.member.id,
      scopes: scope,
      'result.status': 'applied',
    };
    delta.settled = await database.log
      .find(own, { projection: { 'result.id': 1 } })
      .map(({ result }) => result.id)
      .toArray();
  }
  return delta;
}

interface Feed {
  collection: CollectionName;
  filter: Filter<RecordDocument>;
  reader: Reader;
  /** How many of the latest a first pull brings. */
  most?: number;
  latestBy?: string;
}

/** Records across scopes, from the database. The cursor is read first, so a record may come twice but is never missed. */
async function pullFeed(
  { workspaceLog }: Caller,
  since: string | undefined,
  { collection, filter, reader, most = 0, latestBy = 'version' }: Feed,
): Promise<Delta> {
  const to = workspaceLog.version;
  const from = versionOf(reader, since, to);
  const query = {
    ...filter,
    workspaceId: workspaceLog.workspaceId,
    ...(from === undefined ? { removed: { $exists: false } } : { version: { $gt: from } }),
  };
  const documents = await (await workspaceLog.records(collection))
    .find(query, { sort: { [latestBy]: -1 }, limit: from === undefined ? most : 0 })
    .toArray();
  return toDelta(reader, {
    from,
    to,
    entries: documents.map((document) => ({ collection, record: toRecord(collection, document) })),
  });
}

export async function pullOutbox(caller: Caller, since: string | undefined): Promise<Delta> {
  const { id: memberId, role } = caller.member;
  const theirShoots = await inTheirShoots(caller);
  const delta = await pullFeed(caller, since, {
    collection: 'notices',
    filter: { memberId, ...theirShoots },
    reader: narrowedBy(readerOf(caller), [role, theirShoots]),
    most: NOTICES_IN_A_FIRST_PULL,
  });
  delta.records.notices &&= delta.records.notices.flatMap((notice) => noticeAsReadBy(role, notice as Notice) ?? []);
  return delta;
}

export async function pullShootList(caller: Caller, { since, brief }: PullQuery): Promise<Delta> {
  const chosen = chosenProjectIds(caller.member);
  const { workspaceId, version } = caller.workspaceLog;
  const shoots = await caller.workspaceLog.records('shoots');
  async function pullThose(filter: Feed['filter']): Promise<Delta> {
    const reader = narrowedBy(readerOf(caller), filter);
    const isBrief =
      brief &&
      versionOf(reader, since, version) === undefined &&
      (await shoots.findOne({ ...filter, workspaceId }, { skip: BRIEF_PULL_LENGTH }));
    const latest = isBrief && { reader: narrowedBy(reader, 'brief'), most: BRIEF_PULL_LENGTH, latestBy: 'date' };
    return pullFeed(caller, since, { collection: 'shoots', filter, reader, ...latest });
  }
  if (caller.member.role !== 'shooter') return pullThose(chosen ? { projectId: { $in: chosen } } : {});

  const standing = { workspaceId, removed: { $exists: false } };
  const found = await Promise.all([
    (await caller.workspaceLog.records('bookings')).distinct('shootId', { ...standing, email: caller.member.email }),
    shoots.distinct('shootId', { ...standing, shooterIds: caller.member.id }),
  ]);
  return pullThose({ shootId: { $in: [...new Set(found.flat())].sort() } });
}
