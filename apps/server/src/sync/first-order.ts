import type { Envelope, Outcome, SentBack, Trace } from '@shootday/core';
import type { Database, LogDocument } from '../database/database';

/** Two of one of these come to the same in either order. */
const ANY_ORDER = new Set(['shot.extend', 'block.extend', 'booking.checkIn']);

function fieldsOf({ changes }: Trace): string[] {
  return changes.flatMap(({ scope, collection, id, after }) =>
    Object.keys(after).map((field) => `${scope}/${collection}/${id}/${field}`),
  );
}

export function hasEffect({ trace, jobs }: Outcome): boolean {
  return trace !== undefined && (jobs.length > 0 || fieldsOf(trace).length > 0);
}

/** After a restore, devices send their actions back in any order. This knows the order that they first had. */
export class FirstOrder {
  /** For each field, the action that has come back and was the last to write it. */
  private readonly lastWriters = new Map<string, { version: number; type: string }>();

  static async read({ log }: Database, workspaceId: string, restoredAt: number): Promise<FirstOrder> {
    const order = new FirstOrder();
    for await (const row of log.find({ workspaceId, version: { $gt: restoredAt }, sentBack: { $exists: true } }))
      order.note(row);
    return order;
  }

  note({ sentBack, trace }: LogDocument): void {
    if (!sentBack || !trace) return;
    for (const field of fieldsOf(JSON.parse(trace)))
      if (sentBack.version >= (this.lastWriters.get(field)?.version ?? 0)) this.lastWriters.set(field, sentBack);
  }

  /** Whether it would write over an action that first came after it. */
  overwritesLater({ type }: Envelope, { version }: SentBack, { trace }: Outcome): boolean {
    if (version === undefined || !trace) return false;
    return fieldsOf(trace).some((field) => {
      const last = this.lastWriters.get(field);
      return last !== undefined && last.version > version && !(last.type === type && ANY_ORDER.has(type));
    });
  }
}
