import type { AnyRecord, CollectionName } from '../records/collections';
import { asDay, type Day, emptyTables } from '../records/scopes';
import type { CallsheetRevision } from './revision';

/** The day as a revision had it, so that its PDF is true however late it is printed. */
export function dayAsIssued({ records = '{}' }: CallsheetRevision): Day | undefined {
  const tables = emptyTables();
  for (const [name, rows] of Object.entries<AnyRecord[]>(JSON.parse(records)))
    for (const row of rows) tables[name as CollectionName].set(row.id, row);
  return asDay(tables);
}
