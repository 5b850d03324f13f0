import { type Trace, TYPED_OVER_SUBJECT, typedOverIn } from '@shootday/core';
import type { Database } from '../database/database';

/** By a record's id, the names and contact details that were typed over in it. Only the log still has them. */
export async function earlierDetails({ log }: Database, workspaceId: string): Promise<Map<string, string[]>> {
  const earlier = new Map<string, string[]>();
  const rows = log.find({ workspaceId, subjects: TYPED_OVER_SUBJECT }, { projection: { trace: 1 } });
  for await (const { trace } of rows) {
    for (const change of trace ? (JSON.parse(trace) as Trace).changes : []) {
      const values = typedOverIn(change);
      if (values.length > 0) earlier.set(change.id, [...(earlier.get(change.id) ?? []), ...values]);
    }
  }
  return earlier;
}
