import type { AnyRecord } from '../records/fields';
import { asDay, type Day, type Tables } from '../records/scopes';
import { Table } from '../records/table';
import { collectionsOf } from '../records/working-copy';
import type { CallsheetRevision } from './revision';

const issued = new WeakMap<CallsheetRevision, Day | undefined>();

/** The day as a revision had it. Pages, mail and PDFs are made from this, so that none shows a draft. */
export function dayAsIssued(day: Day, revision: CallsheetRevision): Day | undefined {
  if (!issued.has(revision)) {
    const records: Record<string, AnyRecord[]> = JSON.parse(revision.records ?? '{}');
    const tables = {} as Tables;
    for (const [name, { collection }] of collectionsOf(day, 'shoot')) {
      tables[name] = new Table(collection);
      for (const row of records[name] ?? []) tables[name].set(row.id, row);
    }
    issued.set(revision, asDay(tables));
  }
  return issued.get(revision);
}
