import type { AnyRecord, CollectionName } from '../records/collections';
import { remembered } from '../records/remembered';
import { asDay, type Day, emptyTables } from '../records/scopes';
import type { CallsheetRevision } from './revision';

/** The day as a revision had it. Pages, mail and PDFs are made from this, so that none shows a draft. */
export const dayAsIssued = remembered(({ records = '{}' }: CallsheetRevision): Day | undefined => {
  const tables = emptyTables();
  for (const [name, rows] of Object.entries<AnyRecord[]>(JSON.parse(records)))
    for (const row of rows) tables[name as CollectionName].set(row.id, row);
  return asDay(tables);
});
