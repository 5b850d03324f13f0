import { type Delta, recordInView, type View, viewIncludes } from '@shootday/core';
import type { Versioned } from './stored-records';

/** Who is reading. A cursor made under another epoch or view is not followed: that device reloads whole. */
export interface Reader {
  epoch: string;
  view: View;
}

export function cursorAt({ epoch, view }: Reader, version: number): string {
  return `${epoch}.${view}.${version}`;
}

/** The version that a cursor names, if it can be followed. */
export function versionOf(reader: Reader, cursor: string | undefined, latest: number): number | undefined {
  const version = Number(cursor?.split('.').pop());
  return cursor === cursorAt(reader, version) && version <= latest ? version : undefined;
}

interface Range {
  from: number | undefined;
  to: number;
  entries: readonly Pick<Versioned, 'collection' | 'record'>[];
  settled?: string[];
}

export function toDelta(reader: Reader, { from, to, entries, settled = [] }: Range): Delta {
  const delta: Delta = {
    from: from === undefined ? undefined : cursorAt(reader, from),
    cursor: cursorAt(reader, to),
    version: to,
    records: {},
    removed: {},
    settled,
  };
  for (const { collection, record } of entries) {
    if (!viewIncludes(reader.view, collection)) continue;
    if (!record.removed) {
      delta.records[collection] ??= [];
      delta.records[collection].push(recordInView(reader.view, collection, record));
    } else if (from !== undefined) {
      delta.removed[collection] ??= [];
      delta.removed[collection].push(record.id);
    }
  }
  return delta;
}
