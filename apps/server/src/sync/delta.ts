import { type Delta, recordInView, type View, viewIncludes } from '@shootday/core';
import type { Versioned } from './stored-records';

/** Who is reading. A cursor made under another epoch or view is not followed: that device reloads whole. */
export interface Lens {
  epoch: string;
  view: View;
}

export function cursorAt({ epoch, view }: Lens, version: number): string {
  return `${epoch}.${view}.${version}`;
}

/** The version that a cursor names, if it can be followed. */
export function versionOf(lens: Lens, cursor: string | undefined, latest: number): number | undefined {
  const version = Number(cursor?.split('.').pop());
  return cursor === cursorAt(lens, version) && version <= latest ? version : undefined;
}

interface Range {
  from: number | undefined;
  to: number;
  entries: readonly Pick<Versioned, 'collection' | 'record'>[];
  settled?: string[];
}

export function toDelta(lens: Lens, { from, to, entries, settled = [] }: Range): Delta {
  const delta: Delta = {
    from: from === undefined ? undefined : cursorAt(lens, from),
    cursor: cursorAt(lens, to),
    version: to,
    records: {},
    removed: {},
    settled,
  };
  for (const { collection, record } of entries) {
    if (!viewIncludes(lens.view, collection)) continue;
    if (!record.removed) {
      delta.records[collection] ??= [];
      delta.records[collection].push(recordInView(lens.view, collection, record));
    } else if (from !== undefined) {
      delta.removed[collection] ??= [];
      delta.removed[collection].push(record.id);
    }
  }
  return delta;
}
