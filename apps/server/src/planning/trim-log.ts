import { DAY, type FieldChange, type HistoryEntry, omit, PLAN_COLLECTIONS, type Trace } from '@shootday/core';
import type { Database } from '../database/database';

/** Longer than a device keeps actions to send back after a restore. */
const UNDO_MS = 30 * DAY;
const ROWS_AT_ONCE = 200;
const CHANGES_SHOWN = 5;

const BOOKKEEPING = [
  'updatedAt',
  'shooterIds',
  'formerShooterIds',
  'attendance',
  'personId',
  'personIds',
  'sceneId',
  'castNumbers',
  'projectLocationId',
  'forScenes',
  'movedTo',
  'lateExtensions',
  'copyOf',
  'emailIsNewUntil',
  'releasedInProject',
  'isClient',
  'billing',
  'meals',
  'projectCategoryId',
  // ADs read the history, and a line may be one person's rate.
  'lines',
  'unroundedAmounts',
];

function withoutBookkeeping(change: FieldChange): FieldChange {
  const { before, after } = change;
  return { ...change, before: before && omit(before, BOOKKEEPING), after: omit(after, BOOKKEEPING) };
}

function isOfThePlan(change: FieldChange): change is FieldChange & HistoryEntry['changes'][number] {
  return (
    PLAN_COLLECTIONS.some((name) => name === change.collection) &&
    Object.keys(change.after).some((field) => field !== 'order')
  );
}

type TrimmedTrace = Trace & Pick<HistoryEntry, 'changes' | 'moreChanges'>;

/** Only what the history shows of an action. One day's history leaves out what it did to other days. */
export function trimmed(json: string, shootId?: string): TrimmedTrace {
  const { actor, at, summary, changes, moreChanges = 0 }: Trace & { moreChanges?: number } = JSON.parse(json);
  const ofThePlan = changes
    .filter(({ scope }) => !shootId || scope === shootId)
    .map(withoutBookkeeping)
    .filter(isOfThePlan);
  const shown = ofThePlan.slice(0, CHANGES_SHOWN);
  return {
    actor,
    at,
    summary,
    final: true,
    changes: shown,
    moreChanges: moreChanges + ofThePlan.length - shown.length,
  };
}

/** Cuts down the traces of actions that are too old to undo. */
export async function trimLogs({ counters, log }: Database, now: number): Promise<void> {
  for (const { _id, workspaceId, version: checkpoint, trimmedTo = 0 } of await counters.find().toArray()) {
    for (let reached = trimmedTo; reached < checkpoint;) {
      const next = await log
        .find({ workspaceId, version: { $gt: reached, $lte: checkpoint } })
        .sort('version')
        .limit(ROWS_AT_ONCE)
        .toArray();
      const rows = next.filter(({ receivedAt }) => receivedAt.getTime() < now - UNDO_MS);
      const last = rows.at(-1);
      if (!last) break;
      const writes = rows.flatMap((row) =>
        row.trace
          ? {
              updateOne: {
                filter: { _id: row._id, workspaceId, trace: row.trace },
                update: { $set: { trace: JSON.stringify(trimmed(row.trace)) } },
              },
            }
          : [],
      );
      if (writes.length > 0) await log.bulkWrite(writes);
      reached = last.version;
      await counters.updateOne({ _id, workspaceId }, { $max: { trimmedTo: reached } });
    }
  }
}
