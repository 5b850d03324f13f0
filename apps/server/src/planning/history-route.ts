import { type HistoryEntry, HistoryPage, memberName, STAFF, SYSTEM, type Workspace } from '@shootday/core';
import { z } from 'zod';
import type { LogDocument } from '../database/database';
import { IdParams } from '../http/params';
import type { App, Services } from '../services';
import { trimmed } from './trim-log';

const PAGE_LENGTH = 50;
function entryOf({ version, trace = '' }: LogDocument, workspace: Workspace, shootId: string): HistoryEntry {
  const { actor, at, summary, changes, moreChanges } = trimmed(trace, shootId);
  const actorName = actor.role === 'guest' ? 'Someone with a link' : memberName(workspace, actor.id);
  return { version, at, summary, actorName, changes, moreChanges };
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
      const entries = rows.slice(0, PAGE_LENGTH).map((row) => entryOf(row, workspace, shoot.id));
      return { entries, earlier: rows.length > PAGE_LENGTH ? entries.at(-1)?.version : undefined };
    },
  );
}
