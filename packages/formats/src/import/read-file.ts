import { openText } from '../files/open-text';
import type { Table } from '../files/table';
import { withAlternatives } from '../files/table';
import { KIND_TITLES, type SheetKind } from '../sheets/sheets';
import type { FileChoices } from './file-questions';
import { fileQuestions, isPartTaken, placeOfPart } from './file-questions';
import { findParts } from './find-parts';
import { joinReadings, numberedIn, rowsOfKind } from './read-parts';
import { readTable } from './read-table';
import type { Problem, Reading, ReadOptions } from './reading';
import { corrected } from './reading';

type Options = ReadOptions & FileChoices & { sheet?: number };

/** All that an opened file has of one kind. Corrections that name no part apply to the first of its tables. */
export function readTables(
  tables: readonly Table[],
  kind: SheetKind,
  options: Options = {},
): Reading & { sheet: number } {
  const parts = findParts(tables, kind, options.sheet);
  const { currency, date, check } = options;
  const shared = { currency, date, check, ...numberedIn(parts, tables) };
  const taken = [...parts.entries()].filter(([index, part]) => part.kind === kind && isPartTaken(part, index, options));
  const readings = new Map<number, Reading>();
  const corrections = { ...options.corrections };
  for (const [index, { table, loose }] of taken) {
    corrections[index] = corrected(readings.size === 0 ? options : {}, corrections[index] ?? {});
    readings.set(
      index,
      readTable(table, kind, { ...corrections[index], ...shared, loose, earlier: rowsOfKind(readings, kind) }),
    );
  }
  const questions = fileQuestions({ tables, parts, readings, currency, corrections }, options);
  const [first = readTable({ rows: [] }, kind, options), ...others] = readings.values();
  const reading = joinReadings([first, ...others]);
  const notes = parts
    .filter((part) => part.kind !== kind)
    .map((part): Problem => {
      const message = `Left out: ${placeOfPart(part, tables)}, which may be imported into ${KIND_TITLES[part.kind]}.`;
      return { severity: 'note', message, answers: [] };
    });
  return {
    ...reading,
    sheet: taken[0]?.[1].sheet ?? 0,
    problems: [...questions, ...reading.problems, ...notes],
  };
}

/** Reads a text file in one call. Other formats need `openFile`. */
export function readFile(bytes: Uint8Array, kind: SheetKind, options: Options = {}): Reading {
  return readTables(withAlternatives(openText(bytes, kind, options.charset)), kind, options);
}
