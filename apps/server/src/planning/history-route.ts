import {
  type FieldChange,
  type HistoryEntry,
  HistoryPage,
  memberName,
  PLAN_COLLECTIONS,
  pick,
  STAFF,
  SYSTEM,
  type Trace,
  type Workspace,
} from '@shootday/core';
import { z } from 'zod';
import type { LogDocument } from '../database/database';
import { IdParams } from '../http/params';
import type { App, Services } from '../services';

const PAGE_LENGTH = 50;
const CHANGES_SHOWN = 5;

const BOOKKEEPING = ['updatedAt', 'shooterIds', 'formerShooterIds', 'attendance'];

function withoutBookkeeping(change: FieldChange): FieldChange {
  const fields = Object.keys(change.after).filter((field) => !BOOKKEEPING.includes(field));
  return { ...change, after: pick(change.after, fields) };
}

function isOfThePlan(change: FieldChange): change is FieldChange & HistoryEntry['changes'][number] {
  return (
    PLAN_COLLECTIONS.some((name) => name === change.collection) &&
    Object.keys(change.after).some((field) => field !== 'order')
  );
}

function entryOf({ version, trace = '' }: LogDocument, workspace: Workspace): HistoryEntry {
  const { actor, at, summary, changes }: Trace = JSON.parse(trace);
  const ofThePlan = changes.map(withoutBookkeeping).filter(isOfThePlan);
  return {
    version,
    at,
    summary,
    actorName: actor.role === 'guest' ? 'Someone with a link' : memberName(workspace, actor.id),
    changes: ofThePlan.slice(0, CHANGES_SHOWN),
    moreChanges: Math.max(0, ofThePlan.length - CHANGES_SHOWN),
  };
}

export function historyRoute(app: App, { database }: Services): void {
  app.get(
    '/shoots/:id/history',
    {
      config: { access: STAFF },
      schema: {
        summary: 'Who changed what on a shoot',
        params: IdParams,
        querystring: z.object({ before: z.coerce.number().int().optional() }),
        response: { 200: HistoryPage },
      },
    },
    async ({ caller: { workspaceLog }, params, query }) => {
      const { shoot } = await workspaceLog.day(params.id);
      const rows = await database.log
        .find({
          workspaceId: workspaceLog.workspaceId,
          scopes: shoot.id,
          version: { $lt: query.before ?? Number.MAX_SAFE_INTEGER },
          trace: { $exists: true },
          actorId: { $ne: SYSTEM.id },
          // Releases are left out, since they name signers who may be erased later.
          type: { $not: /^release/ },
        })
        .sort({ version: -1 })
        .limit(PAGE_LENGTH + 1)
        .toArray();
      const workspace = await workspaceLog.workspace();
      const entries = rows.slice(0, PAGE_LENGTH).map((row) => entryOf(row, workspace));
      return { entries, earlier: rows.length > PAGE_LENGTH ? entries.at(-1)?.version : undefined };
    },
  );
}
