import { HEADER_DEPTH } from '../files/limits';
import type { Region, Table } from '../files/table';
import type { SheetKind } from '../sheets/sheets';
import { CREW_ROLE } from '../sheets/trade-words';
import { typedLine } from '../typed/lines';
import { opensWithTime } from '../typed/schedule';
import { asTypedLines } from './document-lines';
import { contactsIn } from './facts';
import { readLabelled } from './labelled-lines';
import type { LooseRow } from './line';
import { textOfRow } from './quoting';
import { readTable } from './read-table';
import { wholeOf } from './regions';

/** A row that is read as a person is no block, though it gives their call. One that opens with its time is. */
export function withoutPeople(rows: LooseRow[], parts: readonly { kind: SheetKind; table: Table }[] = []): LooseRow[] {
  const people = new Set([
    ...(readLabelled(rows.slice(0, HEADER_DEPTH), 'crew')?.rows ?? []),
    ...parts.flatMap(({ kind, table }) => (kind === 'crew' && table.typed ? readTable(table, kind).sources : [])),
  ]);
  return rows.filter((line) => !people.has(line.row) || opensWithTime(typedLine(textOfRow(line))));
}

/** A timeline among a document's paragraphs, for an import into another grid to offer. */
export function timelineIn(table: Table, prose: LooseRow[]): { region: Region; table: Table } | undefined {
  const typed = table.indents && asTypedLines(table, prose, 'schedule');
  const timed =
    typed?.rows.flatMap(([time, title = ''], row) =>
      time && !CREW_ROLE.test(title) && !contactsIn(title)[0] ? row : [],
    ) ?? [];
  const region = { ...wholeOf(table), top: timed[0] ?? 0, bottom: timed.at(-1) ?? 0 };
  return typed && new Set(timed.map((row) => typed.rows[row]?.[1])).size > 2 ? { region, table: typed } : undefined;
}
