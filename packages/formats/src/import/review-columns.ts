import { SHEETS } from '../sheets/sheets';
import { mayBeLists, ownBlocks, SEPARATE_LISTS } from './column-lists';
import { couldHold, isSureGuess } from './guess-columns';
import { marksADay } from './kinds/schedule-days';
import type { Answer } from './reading';
import { isTelling } from './samples';
import { keepColumns, passingOver } from './unread-columns';
import { columnLetters, type KindRules, type Worksheet } from './worksheet';

const MAX_OFFERS = 6;

export const nameOf = ({ headings }: Worksheet, index: number): string =>
  headings[index] || `column ${columnLetters(index)}`;
export const titleOf = ({ kind }: Worksheet, field: string): string | undefined =>
  SHEETS[kind].find((column) => column.field === field)?.title;

/** For each of these columns, the answer that reads a field from it and passes the others over. */
export function readingFrom(sheet: Worksheet, indexes: number[], field: string): Answer[] {
  const others = sheet.mapping.map((each) => (each === field ? undefined : each));
  const replaced = sheet.isGuessed && sheet.has(field) ? [sheet.mapping.indexOf(field)] : [];
  const confirmed = passingOver([...indexes, ...replaced]);
  return indexes.map((index) => ({
    label: `Use ${nameOf(sheet, index)}`,
    mapping: others.with(index, field),
    confirmed,
  }));
}

/** An answer for each unread column whose cells have the look of this field. */
export function offersFor(sheet: Worksheet, field: string): Answer[] {
  const { mapping, table, headerRow, unmatched } = sheet;
  const fitting = [...mapping.keys()].filter(
    (index) => (!mapping[index] || unmatched.has(index)) && couldHold(table, headerRow, index).includes(field),
  );
  return readingFrom(sheet, fitting.slice(0, MAX_OFFERS), field);
}

/** Any column of words could give the names, so choosing one says nothing of the others. */
const offersOfNames = (sheet: Worksheet, field: string): Answer[] =>
  offersFor(sheet, field).map(({ label, mapping }) => ({ label, mapping }));

function takeOffer(sheet: Worksheet, offer?: Answer): void {
  Object.assign(sheet.mapping, offer?.mapping);
  for (const index of sheet.unmatched) if (sheet.mapping[index]) sheet.unmatched.delete(index);
}

/** A schedule may have a column for each room or team, which all count, or one for each day. */
function askAboutTracks(sheet: Worksheet, offers: Answer[]): void {
  const columns = offers.map(({ mapping }) => mapping?.indexOf('sceneLabel') ?? 0);
  const areDays = columns.some((index) => marksADay(nameOf(sheet, index)));
  const answers = offers.map((offer) => ({
    ...offer,
    mapping: offer.mapping?.map((field, index) => field ?? (columns.includes(index) && !areDays ? 'notes' : undefined)),
  }));
  const message = areDays
    ? 'Each day has a column. Choose one.'
    : 'Choose the column for “Title”. The others go into Notes, and give the title where it is blank.';
  const all: Answer = {
    label: 'Each column has its own blocks',
    mapping: offers[0]?.mapping,
    confirmed: { ...passingOver(columns), ...Object.fromEntries(columns.map((index) => [ownBlocks(index), true])) },
  };
  const areNamed = columns.every((index) => sheet.headings[index]);
  sheet.aboutFile('question', message, areDays || !areNamed ? answers : [...answers, all]);
  takeOffer(sheet, answers[0]);
}

function askForMissing(sheet: Worksheet, { names, wanted = [] }: KindRules): void {
  const { mapping, headerRow, options, table } = sheet;
  const [name = ''] = names;
  const missing = (field: string): string => `No column was found for “${titleOf(sheet, field)}”. Choose one.`;
  const doubt = table.typed
    ? table.typed.doubt
    : `${headerRow < 0 ? 'No row of headings was found' : 'No heading is a usual one'}, such as “${titleOf(sheet, name)}”. Say what each column holds.`;

  const amounts = sheet.isGuessed && sheet.has('planned') ? offersFor(sheet, 'planned') : [];
  const right: Answer = { label: 'The columns are right', mapping, confirmed: amounts[0]?.confirmed };
  const lists: Answer[] = mayBeLists(sheet)
    ? [{ label: 'Each column is a list of shots', mapping, confirmed: { [SEPARATE_LISTS]: true } }]
    : [];
  if (sheet.isGuessed && lists[0]) sheet.unmatched.clear();
  const tracks = sheet.has('plannedStart') && !sheet.has(...names) && !options.mapping ? offersFor(sheet, name) : [];

  if (sheet.isGuessed && doubt && (table.typed || headerRow >= 0 || !isSureGuess(table, mapping)))
    sheet.askToCheck(doubt, [right, ...lists, ...amounts], right);
  else if (tracks[1]) askAboutTracks(sheet, tracks);
  else if (tracks[0]) takeOffer(sheet, tracks[0]);
  else if (!sheet.has(...names)) sheet.aboutFile('question', missing(name), offersOfNames(sheet, name));
  else
    for (const field of wanted.filter((each) => !sheet.has(each) && !options.without?.includes(each))) {
      // A cast list's make-up times stand in for its calls.
      const offers =
        field === 'callTime' && sheet.has('makeUpTime') && sheet.has('pickUpTime') ? [] : offersFor(sheet, field);
      const none = {
        label: 'The file has none',
        without: [...(options.without ?? []), field],
        confirmed: offers[0]?.confirmed,
      };
      if (offers.length > 0) sheet.aboutFile('question', missing(field), [...offers, none]);
    }
}

const isMostlyFilled = ({ lines }: Worksheet, index: number): boolean =>
  lines.filter(({ cells }) => isTelling(cells[index] ?? '')).length * 2 > lines.length;

/** A template's own column is often left blank, and the words are in another. */
function askAboutEmptyColumn(sheet: Worksheet, field: string): void {
  const { lines, mapping, options } = sheet;
  const filled = lines.filter((line) => sheet.text(line, field)).length;
  const offers = offersFor(sheet, field).filter((offer) => isMostlyFilled(sheet, offer.mapping?.indexOf(field) ?? -1));
  if (options.mapping || !sheet.has(field) || filled * 4 >= lines.length || offers.length === 0) return;
  sheet.aboutFile(
    'question',
    `${sheet.heading(field)} is mostly blank. Another column may give “${titleOf(sheet, field)}”.`,
    [...offers, { label: `Keep ${sheet.heading(field)}`, mapping }],
  );
}

/** Asks about the columns that a sheet needs and lacks, and says which of the file's are not read. */
export function reviewColumns(sheet: Worksheet, kindRules: KindRules): void {
  askForMissing(sheet, kindRules);
  // A document's columns are worked out from its layout, so one with no heading may have lost it.
  const lost = sheet.mapping.findIndex(
    (field, index) =>
      !field && sheet.headings[index] === '' && sheet.headings[index - 1] && isMostlyFilled(sheet, index),
  );
  if (sheet.table.indents && lost > 0 && !sheet.options.mapping) {
    sheet.unmatched.delete(lost);
    sheet.askOnce('no heading', `Column ${columnLetters(lost)} has no heading. Say what it holds.`, 'Do not read it');
  }
  for (const field of sheet.headerRow < 0 ? [] : [...kindRules.names, ...(kindRules.wanted ?? [])])
    askAboutEmptyColumn(sheet, field);
  const alsoRead = kindRules.alsoReads?.(sheet) ?? [];
  if (sheet.has(...kindRules.names)) keepColumns(sheet, alsoRead);
  const unread = sheet.mapping.flatMap((field, index) =>
    !field && !alsoRead.includes(index) && sheet.lines.some(({ cells }) => cells[index]) ? nameOf(sheet, index) : [],
  );
  if (unread.length > 0) sheet.aboutFile('note', `These columns are not read: ${unread.join(', ')}.`);
}
