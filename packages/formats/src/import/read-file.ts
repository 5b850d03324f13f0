import { openText } from '../files/open-text';
import type { SheetKind } from '../sheets/sheets';
import { readTable } from './read-table';
import type { Reading } from './reading';
import type { ReadOptions } from './worksheet';

/** Reads a text file in one call. A workbook needs `openFile`, and a choice among its sheets. */
export function readFile(bytes: Uint8Array, kind: SheetKind, options?: ReadOptions): Reading {
  return readTable(openText(bytes, kind), kind, options);
}
