import { openText } from '../files/open-text';
import type { Table } from '../files/table';
import { KIND_TITLES, type SheetKind } from '../sheets/sheets';
import { findParts } from './find-parts';
import { type FileChoices, fileQuestions, joinReadings, numberedIn, placeOfPart } from './read-parts';
import { readTable } from './read-table';
import type { Problem, Reading } from './reading';
import type { ReadOptions } from './worksheet';

type Options = ReadOptions & FileChoices & { sheet?: number };

/** All that an opened file has of one kind. Corrections apply to the first of its tables. */
export function readTables(
  tables: readonly Table[],
  kind: SheetKind,
  options: Options = {},
): Reading & { sheet: number } {
  const parts = findParts(tables, kind, options.sheet);
  const { currency, date, check } = options;
  const shared = { currency, date, check, ...numberedIn(parts) };
  const [first, ...others] = parts.filter(
    (part, index) => part.kind === kind && (options.taken?.[index] ?? part.taken),
  );
  const reading = joinReadings([
    readTable(first?.table ?? { rows: [] }, kind, { ...options, ...shared, loose: first?.loose }),
    ...others.map(({ table }) => readTable(table, kind, shared)),
  ]);
  const notes = parts
    .filter((part) => part.kind !== kind)
    .map((part): Problem => {
      const message = `Left out: ${placeOfPart(part, tables)}, which may be imported into ${KIND_TITLES[part.kind]}.`;
      return { severity: 'note', message, answers: [] };
    });
  return {
    ...reading,
    sheet: first?.sheet ?? 0,
    problems: [...fileQuestions(tables, parts, options), ...reading.problems, ...notes],
  };
}

/** Reads a text file in one call. Other formats need `openFile`. */
export function readFile(bytes: Uint8Array, kind: SheetKind, options: Options = {}): Reading {
  return readTables([openText(bytes, kind, options.charset)], kind, options);
}
