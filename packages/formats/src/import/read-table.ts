import { Refusal, sortBy } from '@shootday/core';
import type { Table } from '../files/table';
import { BLANK, Doubt } from '../sheets/cell-type';
import { type Column, cellReader, describeDoubt } from '../sheets/column';
import { LINE_COLUMNS } from '../sheets/columns/budget';
import { KIND_TITLES, SHEETS, type SheetKind } from '../sheets/sheets';
import { isFigure } from '../sheets/text-cells';
import { withholdsCall } from '../sheets/trade-words';
import { hasDigit, isDash, isPlaceholder, mentions, oneOf } from '../sheets/words';
import { accountForCells } from './account-for-cells';
import { PANELS, readAsBlocks, readAsLists, readAsPanels, SEPARATE_LISTS } from './column-lists';
import { fillDown } from './fill-down';
import { joinHalfDays } from './half-days';
import { KIND_RULES } from './kind-rules';
import { accountForColumns, accountForRows } from './left-out';
import { rewrite } from './line';
import { reviewMisfits, reviewOddRows, tidyPhones } from './misfits';
import type { ReadOptions } from './reading';
import { foldGuesses, questionsIn, type Reading } from './reading';
import { wholeOf } from './regions';
import { keepLoneTexts, keepSections, readRoughTimes } from './remarks';
import { checkResult } from './result-checks';
import { guessNames, reviewColumns } from './review-columns';
import { reviewHeads } from './review-heads';
import { acceptPlainList } from './review-mapping';
import { readSecondLines } from './second-lines';
import { leaveOutStruckRows, loneText, siftRows } from './sift-rows';
import { leaveOutHiddenRows, leaveOutStrays, reviewCells, reviewMerges } from './source-doubts';
import { notesOf, takesRemarks } from './spare-notes';
import { fitOf, kindOf } from './table-kind';
import { Worksheet } from './worksheet';

/** These name other records, so a dash means blank here and must not create a place or scene. */
const LINKS = ['location', 'sceneNumber'];
const isNothing = oneOf('none, null');
const givesNoValue = oneOf('unknown, unassigned, self, self drive, self-drive, s/d, o/t, own transport');
const isWithheld = (text: string): boolean => givesNoValue(text) || withholdsCall(text);
/** Programs write these. Nan and Na are names. */
const NOT_A_VALUE = ['NaN', 'nan', 'NA', 'na'];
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
    if ((LINKS.includes(field) && isPlaceholder(text) && (isDash(text) || !sheet.isExport)) || type.blanks?.test(text))
      continue;
    const isFree = type.look === 'money' && !hasDigit(text) && saysNoCost(text);
    if (
      !text ||
      isFree ||
      (!type.takesAnyText && (isNothing(text) || isPlaceholder(text) || isWithheld(text) || NOT_A_VALUE.includes(text)))
    ) {
      if (type.look === 'flag') line.values[field] = false;
      if (text && !isNothing(text) && !isDash(text)) sheet.note(line, field, describeDoubt(text, 'is read as a blank'));
      continue;
    }
    const value = FORMULA_ERROR.test(text) ? new Doubt('is a spreadsheet’s error') : read(text);
    const doubt = value instanceof Doubt ? value : options.check?.(field, value);
    if (!(value instanceof Doubt) && !doubt) line.values[field] = value;
    if (!doubt) continue;
    const { likely, cause } = doubt;
    const answers = [...doubt.offers, BLANK].map((offer) => sheet.retyping(line, field, offer.text, offer.label));
    const others = answers.filter(({ label }) => label !== likely?.label);
    const guess = `${cause}. It is ${likely?.text ? `read as ${likely.label}` : 'left blank'}`;
    if (
      likely &&
      !loneText(line) &&
      sheet.assumeAt(
        line,
        field,
        likely.text ? 'reading' : 'blank',
        describeDoubt(text, guess),
        'Let me choose',
        others,
      )
    ) {
      const meant = likely.text ? read(likely.text) : undefined;
      if (!(meant instanceof Doubt)) line.values[field] = meant;
      sheet.note(line, field, describeDoubt(text, guess));
      rewrite(line, sheet.mapping.indexOf(field), likely.text);
    } else sheet.ask(line, field, describeDoubt(text, cause), answers);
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
  if (sheet.isConfirmed(PANELS)) readAsPanels(sheet);
  guessNames(sheet, kindRules);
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
  reviewCells(sheet);
  leaveOutHiddenRows(sheet);
  readSecondLines(sheet, kindRules);
  if (!sheet.has(...kindRules.names)) sheet.lines = [];
  for (const column of SHEETS[kind]) if (sheet.has(column.field)) readColumn(sheet, column);
  kindRules.finish(sheet);
  leaveOutStrays(sheet);
  reviewMerges(sheet);
  if (!table.holds && !sheet.isExport) {
    leaveOutStruckRows(sheet);
    tidyPhones(sheet);
    reviewMisfits(sheet);
    reviewOddRows(sheet, kindRules);
    kindRules.review?.(sheet);
    checkResult(sheet);
    acceptPlainList(sheet, kindRules);
  }
  if (!table.holds) {
    accountForCells(sheet);
    reviewHeads(sheet, kindRules);
    keepSections(sheet);
    keepLoneTexts(sheet, kindRules);
  }
  if (sheet.has(...kindRules.names)) {
    accountForRows(sheet, kindRules);
    accountForColumns(sheet);
  }
  sheet.setAside((line) => sheet.ofOtherDays.has(line) && 'it is another day’s');
  if (sheet.lines.length === 0 && questionsIn(sheet).length === 0 && Object.keys(options.rows ?? {}).length === 0)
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
    offTotal: sheet.offTotal,
    sources: sheet.lines.map(({ row }) => row),
    problems: sortBy(sheet.problems, ({ row = -1 }) => row),
    guesses: foldGuesses(sheet.guesses).map((guess) => ({
      ...guess,
      isAccepted: guess.isAccepted || (guess.places.length > 0 && guess.places.every(({ row }) => options.rows?.[row])),
    })),
  };
}
