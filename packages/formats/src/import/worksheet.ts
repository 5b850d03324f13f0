import { dateIn, sortBy } from '@shootday/core';
import { checkExtent } from '../files/limits';
import type { Table } from '../files/table';
import { columnLetters } from '../files/table';
import type { SheetRow } from '../sheets/column';
import { headingCount } from '../sheets/headings';
import { SHEETS, type SheetKind } from '../sheets/sheets';
import { guessColumns } from './guess-columns';
import { findHeaderRow, headingsAt, headsAnExport } from './header';
import type { Line, LooseRow } from './line';
import { mapColumns } from './map-columns';
import type { Guess, ReadOptions } from './reading';
import { type Answer, cellKey, headingsKey, type Mapping, type Problem } from './reading';
import { withSpareNotes } from './spare-notes';

/** What sets one kind of sheet apart when it is read. */
export interface KindRules {
  /** A row must fill one of these fields. The first is the one to ask for. */
  names: string[];
  /** Beside one of `names`, one of these tells this kind's headings from another's. */
  telling?: string[];
  /** Fields to ask for where no heading names them but a column could hold them. */
  wanted?: string[];
  /** Its totals are left in for `finish`, which holds them against the rows. */
  checksTotals?: boolean;
  /** Corrects the columns that were matched one by one, in view of each other. */
  adjust?(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping;
  /** Moves what stands in another column than its field's, before any cell is read. */
  prepare?(sheet: Worksheet): void;
  /** The columns that `finish` reads beside those of the mapping. */
  alsoReads?(sheet: Worksheet): number[];
  /** Why a row is of another sort than this sheet lists. */
  otherRow?(line: Line, sheet: Worksheet): string | false;
  /** Whether a row with only this text heads a section. `field` is that of the column that it stands in. */
  isSection?(text: string, field: string | undefined, sheet: Worksheet): boolean;
  /** Whether the title over a table's headings is the head of its first section. */
  isFirstSection?(title: string): boolean;
  /** What a row that is not imported has that should not be lost unasked, such as "a time". */
  worthOf?(row: LooseRow, place: 'above' | 'within' | 'below', sheet: Worksheet): string | false;
  /** Whether a row has the look of this kind's. With no headings to vouch for it, one that lacks it is listed. */
  looksRight?(values: SheetRow): boolean;
  /** Whether a row can be read in only one way, even with no headings. */
  isPlain?(line: Line, sheet: Worksheet): boolean;
  /** Whether the file leaves no doubt that this text heads these rows. */
  isSureHead?(text: string, lines: Line[], sheet: Worksheet): boolean;
  /** Settles what spans cells or rows, once each cell has been read. */
  finish(sheet: Worksheet): void;
  /** Lists its own guesses about the rows that are left. */
  review?(sheet: Worksheet): void;
}

/** A table as it is being read, with all that there is to ask or say about it. */
export class Worksheet {
  readonly options: ReadOptions;
  readonly headerRow: number;
  readonly headings: string[];
  readonly mapping: Mapping;
  readonly currency: string;
  readonly date: string;
  /** No heading was known, so the cells alone gave the mapping. */
  readonly isGuessed: boolean;
  /** It has just the headings of an export, so its cells are as a person typed them. */
  readonly isExport: boolean;
  /** The columns that no heading matched, and that no person chose a field for. */
  readonly unmatched: Set<number>;
  lines: Line[];
  /** The rows that were left out for want of something, and not as totals or repeats. */
  dropped: Line[] = [];
  /** The texts that the file itself marks as heads of rows. */
  heads: ReadonlySet<string> = new Set();
  problems: Problem[] = [];
  guesses: Guess[] = [];
  hasDays = false;
  offTotal = 0;
  /** They are read with the rest, so that choosing a day changes no guess, and are left out last. */
  ofOtherDays: ReadonlySet<Line> = new Set();
  /** The columns as their headings alone give them. */
  private readonly matched: Mapping;

  constructor(
    readonly table: Table,
    readonly kind: SheetKind,
    options: ReadOptions,
    { adjust = (mapping) => mapping }: KindRules,
  ) {
    const headerRow = options.headerRow ?? (table.typed ? -1 : findHeaderRow(table, kind));
    const width = table.rows.reduce((widest, cells) => Math.max(widest, cells.findLastIndex(Boolean) + 1), 0);
    const rows = [...table.rows];
    for (const [key, text] of Object.entries(options.cells ?? {})) {
      const [row = 0, column = 0] = key.split('/').map(Number);
      rows[row] = Object.assign([...(rows[row] ?? [])], { [column]: text });
    }
    this.lines = rows.flatMap((cells, row) =>
      row > headerRow && cells.some(Boolean) ? { row, cells, values: {} } : [],
    );
    checkExtent(this.lines.length, width);

    this.currency = options.currency ?? 'USD';
    this.date = options.date ?? dateIn(Date.now(), new Intl.DateTimeFormat().resolvedOptions().timeZone);
    this.headerRow = headerRow;
    this.headings = headingsAt(table, kind, headerRow);
    const known = options.knownMappings?.[headingsKey(kind, this.headings)]?.map((field) => field ?? undefined);
    const chosen = options.mapping ?? known;
    if (known && !options.mapping)
      this.aboutFile('note', 'The columns are read as you last set them for these headings.');
    this.options = { ...options, mapping: chosen };
    const isHeaded = headingCount(this.headings, kind) > 0;
    const matched = isHeaded ? adjust(mapColumns(table, kind, headerRow), this.headings, this.lines) : undefined;
    const withNotes = matched && withSpareNotes(matched, table, kind, headerRow);
    const isFree = (index: number): boolean => !matched?.[index] && !options.isReadLater?.(this.headings[index] ?? '');
    this.matched = matched ?? [];
    this.isExport = headsAnExport(this.headings, kind);
    this.isGuessed = !chosen && !isHeaded;
    const found =
      chosen ??
      withNotes?.map((field, index) => (isFree(index) ? field : matched?.[index])) ??
      table.typed?.fields ??
      guessColumns(table, kind, headerRow, width);
    this.mapping = Array.from({ length: Math.max(width, chosen?.length ?? 0) }, (_, index) => found[index]);
    this.unmatched = new Set(
      [...this.mapping.keys()].filter((index) => !table.typed && !known && isFree(index) && !found[index]),
    );
  }

  /** The rows above its headings, and those of its sheet that are in no table. */
  rowsOutside(): LooseRow[] {
    const above = this.table.rows.slice(0, Math.max(0, this.headerRow));
    return [
      ...above.flatMap((cells, row) => (cells.some(Boolean) ? { row, cells } : [])),
      ...(this.options.loose ?? []),
    ];
  }

  /** Those outside it and those that were dropped, in the file's order. */
  rowsLeftOut(): LooseRow[] {
    return sortBy([...this.rowsOutside(), ...this.dropped], ({ row }) => row);
  }

  has(...fields: string[]): boolean {
    return fields.some((field) => this.mapping.includes(field));
  }

  heading(field: string): string {
    return this.headings[this.mapping.indexOf(field)] ?? '';
  }

  text(line: Line, field: string): string {
    const column = this.columnAt(line, field);
    return column === undefined ? '' : (line.cells[column] ?? '');
  }

  /** The person has said to import it, whatever it looks like. */
  isWanted({ row }: Line): boolean {
    return this.options.rows?.[row] === true;
  }

  /** The rows in which the person has changed a cell. */
  retypedRows(): Set<number> {
    return new Set(Object.keys(this.options.cells ?? {}).map((key) => Number.parseInt(key, 10)));
  }

  /** `at` is a field, a column's place, or nothing for the whole row. */
  ask(line: Line, at: string | number | undefined, cause: string, answers: Answer[] = []): void {
    const column = this.columnAt(line, at);
    if (column === undefined || !this.options.confirmed?.[cellKey(line.row, column)])
      this.report('question', line, column, cause, answers);
  }

  note(line: Line, at: string | undefined, cause: string): void {
    this.report('note', line, this.columnAt(line, at), cause, []);
  }

  aboutFile(severity: Problem['severity'], message: string, answers: Answer[] = []): void {
    this.problems.push({ severity, message, answers });
  }

  /** Lists a guess for review. Its answers' own corrections take it back. */
  guess(name: string, message: string, answers: Answer[], places: Guess['places'] = []): void {
    this.guesses.push({ name, message, answers, places });
  }

  /** Whether to go on with a guess. If so it is listed, with an answer called `undo`. */
  assume(name: string, message: string, undo: string, others: Answer[] = [], places?: Guess['places']): boolean {
    if (this.isUndone(name)) return false;
    this.guess(name, message, [...others, { label: undo, undone: { [name]: true } }], places);
    return true;
  }

  /** As `assume`, about one row. The guesses of one name in one column are listed together. */
  assumeAt(
    line: Line,
    at: string | number | undefined,
    name: string,
    cause: string,
    undo: string,
    others?: Answer[],
  ): boolean {
    const column = this.columnAt(line, at);
    const message = `${this.placeOf(line, column)}: ${cause}`;
    return this.assume(`${name} ${column}`, message, undo, others, [{ row: line.row, column }]);
  }

  isUndone(guess: string): boolean {
    return Boolean(this.options.undone?.[guess]);
  }

  isConfirmed(doubt: string): boolean {
    return Boolean(this.options.confirmed?.[doubt]);
  }

  /** Asks about the table as a whole, until the answer called `label` confirms the doubt of this name. */
  askOnce(doubt: string, message: string, label: string, others: Answer[] = []): void {
    if (!this.isConfirmed(doubt) && !this.problems.some((problem) => problem.message === message))
      this.aboutFile('question', message, [...others, { label, confirmed: { [doubt]: true } }]);
  }

  /** As `setAside`, for rows that may yet be asked about. */
  leaveOut(reasonFor: (line: Line) => string | false | undefined): void {
    const before = this.lines;
    this.setAside(reasonFor);
    const kept = new Set(this.lines);
    for (const line of before)
      if (!kept.has(line))
        this.dropped.push(Object.assign(line, { cells: Object.assign([...line.cells], line.written) }));
  }

  /** As `leaveOut`, for rows that are always asked about. */
  doubt(isStray: (line: Line) => boolean): void {
    for (const line of this.lines) line.isStray = isStray(line);
    this.leaveOut((line) => line.isStray && 'it may be no part of the list');
  }

  /** Leaves out each row for which there is a reason, and says so. */
  setAside(reasonFor: (line: Line) => string | false | undefined): void {
    const reasons = new Map(this.lines.map((line) => [line.row, !this.isWanted(line) && reasonFor(line)]));
    this.problems = this.problems.filter(({ row }) => row === undefined || !reasons.get(row));
    this.guesses = this.guesses.filter(({ places: [place] }) => !place || !reasons.get(place.row));
    for (const line of this.lines)
      if (reasons.get(line.row)) this.note(line, undefined, `Left out: ${reasons.get(line.row)}.`);
    this.lines = this.lines.filter(({ row }) => !reasons.get(row));
  }

  /** The answer that gives a cell new text. */
  retyping(line: Line, field: string, text: string, label = text): Answer {
    return { label, cells: { [cellKey(line.row, this.columnAt(line, field) ?? -1)]: text } };
  }

  confirming(line: Line, at: string | number, label: string): Answer {
    return { label, confirmed: { [cellKey(line.row, this.columnAt(line, at) ?? -1)]: true } };
  }

  omitting(lines: readonly Line[], label: string): Answer {
    return { label, rows: Object.fromEntries(lines.map(({ row }) => [row, false])) };
  }

  private columnAt({ cells }: Line, at: string | number | undefined): number | undefined {
    if (typeof at !== 'string') return at;
    const first = this.mapping.indexOf(at);
    if (first < 0) return undefined;
    if (this.mapping.lastIndexOf(at) === first) return first;
    // Of several columns for one field, that which is headed as it comes first.
    const filled = this.mapping.flatMap((field, index) => (field === at && cells[index] ? index : []));
    return filled.find((index) => this.matched[index] === at) ?? filled[0] ?? first;
  }

  private placeOf({ row, values }: Line, column: number | undefined): string {
    const { holds } = this.table;
    const place = holds ? `${holds === 'crew' ? 'Card' : 'Scene'} ${values.sceneNumber ?? row}` : `Row ${row + 1}`;
    if (column === undefined) return place;
    const title = SHEETS[this.kind].find(({ field }) => field === this.mapping[column])?.title;
    return `${place}, ${this.headings[column] || title || `column ${columnLetters(column)}`}`;
  }

  private report(
    severity: Problem['severity'],
    line: Line,
    column: number | undefined,
    cause: string,
    answers: Answer[],
  ): void {
    const message = `${this.placeOf(line, column)}: ${cause}`;
    this.problems.push({ severity, row: line.row, column, heading: this.headings[column ?? -1], answers, message });
  }
}
