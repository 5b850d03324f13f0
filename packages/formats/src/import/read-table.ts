import { Refusal, sortBy } from '@shootday/core';
import type { Table } from '../files/table';
import { BLANK, Doubt } from '../sheets/cell-type';
import { type Column, cellReader, describeDoubt } from '../sheets/column';
import { LINE_COLUMNS } from '../sheets/columns/budget';
import { KIND_TITLES, SHEETS, type SheetKind } from '../sheets/sheets';
import { isFigure } from '../sheets/text-cells';
import { hasDigit, isDash, isPlaceholder, mentions, oneOf } from '../sheets/words';
import { readAsBlocks, readAsLists, SEPARATE_LISTS } from './column-lists';
import { fillDown } from './fill-down';
import { joinHalfDays } from './half-days';
import { KIND_RULES } from './kind-rules';
import { askAboutLeftOut } from './left-out';
import { askAboutMisfits, askAboutOddRows } from './misfits';
import { questionsIn, type Reading, withQuestionsJoined } from './reading';
import { wholeOf } from './regions';
import { keepCells, keepLoneTexts, keepSections, readRoughTimes } from './remarks';
import { reviewColumns } from './review-columns';
import { readSecondLines } from './second-lines';
import { askAboutStruckRows, siftRows } from './sift-rows';
import { askAboutCells, askAboutHiddenRows, askAboutMerges, leaveOutStrays } from './source-doubts';
import { notesOf, takesRemarks } from './spare-notes';
import { fitOf, kindOf } from './table-kind';
import { type ReadOptions, Worksheet } from './worksheet';

export { columnLetters } from './worksheet';

/** These name other records, so a dash means blank here and must not create a place or scene. */
const LINKS = ['location', 'sceneNumber'];
const isNothing = oneOf('none, null');
const isWithheld = oneOf(
  'na, nan, unknown, unassigned, o/c, n/c, w/n, on call, no call, off, hold, will notify, self, self drive, self-drive, s/d, o/t, own transport',
);
const saysNoCost = mentions(
  'free, gift, in kind, incl, waived, donat, borrow, sponsor, volunteer, no charge, foc, nil, tbc, tbd, tba, pending, awaiting',
);
const FORMULA_ERROR =
  /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|ERROR!|NV|BEZUG!|WERT!|VALEUR!|¡VALOR!|##+)$/;

function readColumn(sheet: Worksheet, column: Column): void {
  const { field, type } = column;
  const { currency, options } = sheet;
  const written = takesRemarks(field)
    ? notesOf(
        sheet.lines.map(({ cells }) => cells),
        sheet.mapping,
        sheet.headings,
        sheet.kind,
      )
    : sheet.lines.map((line) => sheet.text(line, field));
  // Some programs write every whole number as "4.0".
  const arePadded = type.takesAnyText && written.every((text) => /^(\d+\.0)?$/.test(text));
  const texts = arePadded ? written.map((text) => text.slice(0, -2)) : written;
  const read = cellReader(column, { heading: sheet.heading(field), currency, texts, numbers: sheet.table.numbers });
  for (const [index, line] of sheet.lines.entries()) {
    const text = texts[index] ?? '';
    if ((LINKS.includes(field) && isDash(text)) || type.blanks?.test(text)) continue;
    const isFree = type.look === 'money' && !hasDigit(text) && saysNoCost(text);
    if (!text || isFree || (!type.takesAnyText && (isNothing(text) || isPlaceholder(text) || isWithheld(text)))) {
      if (type.look === 'flag') line.values[field] = false;
      if (text && !isNothing(text) && !isDash(text)) sheet.note(line, field, describeDoubt(text, 'is read as a blank'));
      continue;
    }
    const value = FORMULA_ERROR.test(text) ? new Doubt('is a spreadsheet’s error') : read(text);
    const doubt = value instanceof Doubt ? value : options.check?.(field, value);
    if (!(value instanceof Doubt) && !doubt) line.values[field] = value;
    if (!doubt) continue;
    const offers = [...doubt.offers, BLANK];
    const answers = offers.map((offer) => sheet.retyping(line, field, offer.text, offer.label));
    sheet.ask(line, field, describeDoubt(text, doubt.cause), answers);
  }
}

/** "Name" and "Call" would make a crew list pass for a schedule. */
function askAboutKind(sheet: Worksheet): void {
  const { table, kind } = sheet;
  const region = table.region ?? wholeOf(table);
  const other = !table.holds && !table.typed && !sheet.options.mapping && kindOf(table, region, kind);
  // A crew's names would fit into any sheet's notes.
  const read = sheet.mapping.filter(
    (field, index) => field && !sheet.unmatched.has(index) && !(field === 'notes' && other === 'crew'),
  );
  // Whatever else a table lists, its amounts make it a budget.
  if (kind === 'budget' && sheet.lines.some((line) => isFigure(sheet.text(line, 'planned')))) return;
  if (other && other !== kind && fitOf(table, region, other) > Math.max(1.5, read.length) * 1.4)
    sheet.askOnce(
      'kind',
      `These headings fit ${KIND_TITLES[other]} better than ${KIND_TITLES[kind]}.`,
      'Import it here',
    );
}

/** A table's rows as a sheet of this kind, with all that a person must decide or should know. */
export function readTable(table: Table, asked: SheetKind, options: ReadOptions = {}): Reading {
  const kind = table.holds ?? asked;
  if (kind !== asked && !(kind === 'script' && asked === 'schedule')) {
    const [what, where] = kind === 'crew' ? ['contacts', 'people'] : ['a screenplay', 'a script or a schedule'];
    throw new Refusal('invalid', `The file holds ${what}. Import it as ${where}.`);
  }
  const kindRules = KIND_RULES[kind];
  const sheet = new Worksheet(table, kind, options, kindRules);
  if (sheet.lines.length === 0)
    sheet.aboutFile(
      'question',
      `The file has no ${kind === 'script' ? 'scenes, which start like “INT. KITCHEN - DAY”' : 'rows'}.`,
    );
  if (sheet.isConfirmed(SEPARATE_LISTS)) readAsLists(sheet);
  kindRules.prepare?.(sheet);
  siftRows(sheet, kindRules);
  const strays = new Set(table.strays);
  sheet.doubt(({ row }) => strays.has(row));
  fillDown(sheet);
  readAsBlocks(sheet);
  readRoughTimes(sheet);
  joinHalfDays(sheet);
  reviewColumns(sheet, kindRules);
  askAboutKind(sheet);
  askAboutCells(sheet);
  readSecondLines(sheet, kindRules);
  if (!sheet.has(...kindRules.names)) sheet.lines = [];
  for (const column of SHEETS[kind]) if (sheet.has(column.field)) readColumn(sheet, column);
  kindRules.finish(sheet);
  leaveOutStrays(sheet);
  askAboutHiddenRows(sheet);
  askAboutMerges(sheet);
  if (!table.holds) {
    askAboutStruckRows(sheet);
    askAboutMisfits(sheet);
    askAboutOddRows(sheet, kindRules);
    keepCells(sheet);
    keepSections(sheet);
    keepLoneTexts(sheet, kindRules);
  }
  if (sheet.has(...kindRules.names)) askAboutLeftOut(sheet, kindRules);
  if (sheet.lines.length === 0 && questionsIn(sheet).length === 0 && !options.rows)
    sheet.aboutFile('question', `No row could be read for ${KIND_TITLES[kind]}.`);

  const fields = [...SHEETS[kind].flatMap(({ field, importOnly }) => (importOnly ? [] : field)), 'set', 'day'];
  if (kind === 'budget') fields.push(...LINE_COLUMNS.map(({ field }) => field));
  return {
    kind,
    headerRow: sheet.headerRow,
    headings: sheet.headings,
    mapping: sheet.mapping,
    rows: sheet.lines.map(({ values }) =>
      Object.fromEntries(fields.filter((field) => values[field] !== undefined).map((field) => [field, values[field]])),
    ),
    hasDays: sheet.hasDays,
    sources: sheet.lines.map(({ row }) => row),
    problems: sortBy(withQuestionsJoined(sheet.problems), ({ row = -1 }) => row),
  };
}
