import { createHash } from 'node:crypto';
import {
  type CollectionName,
  collectionsIn,
  type Day,
  type Delta,
  isShootScope,
  type Notice,
  noSuchShoot,
  noticeAsReadBy,
  viewIncludes,
  viewOf,
} from '@shootday/core';
import type { Filter } from 'mongodb';
import type { Database, RecordDocument } from '../database/database';
import type { Caller } from '../services';
import type { CachedScope } from './cached-scope';
import { type Reader, toDelta, versionOf } from './delta';
import { toRecord } from './stored-records';
import { mayRead } from './subscribers';

const NOTICES_IN_A_FIRST_PULL = 200;

function readerOf({ workspaceLog, member }: Caller): Reader {
  return { epoch: workspaceLog.cursorEpoch, view: viewOf(member.role) };
}

/** A shoot that the caller may not see is answered like one that does not exist. */
async function readable({ workspaceLog, member }: Caller, scope: string): Promise<CachedScope> {
  const workspace = await workspaceLog.workspace();
  const cached = await workspaceLog.scope(scope);
  if (!mayRead(member, workspace, cached)) throw noSuchShoot();
  return cached;
}

/** The whole day, for a route that has checked what the caller's role may be told of it. */
export async function readableDay(caller: Caller, shootId: string): Promise<Day> {
  await readable(caller, shootId);
  return caller.workspaceLog.day(shootId);
}

/** The workspace or a shoot, from the cache: records and cursor are read in one step. */
export async function pullScope(
  database: Database,
  caller: Caller,
  scope: string,
  since: string | undefined,
): Promise<Delta> {
  const cached = await readable(caller, scope);
  const reader = readerOf(caller);
  const to = cached.version;
  const from = versionOf(reader, since, to);
  const delta = toDelta(reader, { from, to, entries: cached.changedSince(from ?? -1) });
  if (from === undefined) {
    for (const name of collectionsIn(isShootScope(scope) ? 'shoot' : 'workspace'))
      if (viewIncludes(reader.view, name)) delta.records[name] ??= [];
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
}

/** Records across scopes, from the database. The cursor is read first, so a record may come twice but is never missed. */
async function pullFeed(
  database: Database,
  { workspaceLog }: Caller,
  since: string | undefined,
  { collection, filter, reader, most = 0 }: Feed,
): Promise<Delta> {
  const to = workspaceLog.version;
  const from = versionOf(reader, since, to);
  const query = { ...filter, workspaceId: workspaceLog.workspaceId, version: { $gt: from ?? 0 } };
  const documents = await database
    .records(collection)
    .find(query, { sort: { version: -1 }, limit: from === undefined ? most : 0 })
    .toArray();
  return toDelta(reader, {
    from,
    to,
    entries: documents.map((document) => ({ collection, record: toRecord(collection, document) })),
  });
}

export async function pullOutbox(database: Database, caller: Caller, since: string | undefined): Promise<Delta> {
  const { id: memberId, role } = caller.member;
  const reader = readerOf(caller);
  const delta = await pullFeed(database, caller, since, {
    collection: 'notices',
    filter: { memberId },
    // The role is part of the epoch, so a device drops the notices of a role that its member has lost.
    reader: { ...reader, epoch: `${reader.epoch}-${role}` },
    most: NOTICES_IN_A_FIRST_PULL,
  });
  delta.records.notices &&= delta.records.notices.flatMap((notice) => noticeAsReadBy(role, notice as Notice) ?? []);
  return delta;
}

export async function pullShootList(database: Database, caller: Caller, since: string | undefined): Promise<Delta> {
  const reader = readerOf(caller);
  if (reader.view === 'staff') return pullFeed(database, caller, since, { collection: 'shoots', filter: {}, reader });

  const standing = { workspaceId: caller.workspaceLog.workspaceId, removed: { $exists: false } };
  const found = await Promise.all([
    database.records('bookings').distinct('shootId', { ...standing, email: caller.member.email }),
    database.records('shoots').distinct('shootId', { ...standing, shooterIds: caller.member.id }),
  ]);
  const shootIds = [...new Set(found.flat())].sort();
  // The set of shoots is part of the epoch, so gaining or losing one reloads the list whole.
  const epoch = createHash('sha256')
    .update([reader.epoch, ...shootIds].join())
    .digest('hex')
    .slice(0, 12);
  return pullFeed(database, caller, since, {
    collection: 'shoots',
    filter: { shootId: { $in: shootIds } },
    reader: { ...reader, epoch },
  });
}
