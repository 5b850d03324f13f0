import { sortBy } from '@shootday/core';
import { CREW_ROLE, isFirm } from '../sheets/trade-words';
import { ownBlocks } from './column-lists';
import { couldHold } from './guess-columns';
import { marksADay } from './kinds/schedule-days';
import { nameOf, quoteColumn, titleOf } from './quoting';
import type { Answer } from './reading';
import { reviewMapping } from './review-mapping';
import { isTelling, samplesBelow } from './samples';
import { loneText } from './sift-rows';
import { keepColumns, passingOver } from './unread-columns';
import type { KindRules, Worksheet } from './worksheet';

const MAX_OFFERS = 6;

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

/** Reads a field from the first of these columns, and offers the others. */
function takeLikeliest(sheet: Worksheet, field: string, [best, ...others]: Answer[], none: Answer[] = []): void {
  if (!best) return;
  takeOffer(sheet, best);
  const message = `${titleOf(sheet, field)} is read from ${quoteColumn(sheet, sheet.mapping.indexOf(field))}.`;
  sheet.guess(`column of ${field}`, message, [...others, ...none]);
}

/** Where no heading gives the names, the column with the most different ones does. Beside times, several are asked about. */
export function guessNames(sheet: Worksheet, { names }: KindRules): void {
  const [field = ''] = names;
  if (sheet.has(...names) || sheet.options.mapping) return;
  const offers = sortBy(offersOfNames(sheet, field), ({ mapping = [] }) => {
    const texts = samplesBelow(sheet.table, sheet.headerRow, mapping.indexOf(field));
    return -new Set(sheet.kind === 'crew' ? texts.filter((text) => !CREW_ROLE.test(text) && !isFirm(text)) : texts)
      .size;
  });
  if (!(sheet.has('plannedStart') && offers[1]))
    takeLikeliest(sheet, field, offers, [{ label: 'Choose another column', mapping: [...sheet.mapping] }]);
}

function askForMissing(sheet: Worksheet, { names, wanted = [] }: KindRules): void {
  const { options } = sheet;
  const [name = ''] = names;
  const missing = (field: string): string => `No column was found for “${titleOf(sheet, field)}”. Choose one.`;
  const tracks = sheet.has('plannedStart') && !sheet.has(...names) && !options.mapping ? offersFor(sheet, name) : [];
  if (tracks[1]) askAboutTracks(sheet, tracks);
  else if (!sheet.has(...names)) sheet.aboutFile('question', missing(name), offersOfNames(sheet, name));
  else
    for (const field of wanted.filter((each) => !sheet.has(each) && !options.without?.includes(each))) {
      // A cast list's make-up times stand in for its calls.
      const offers =
        field === 'callTime' && sheet.has('makeUpTime') && sheet.has('pickUpTime') ? [] : offersFor(sheet, field);
      const none = { label: 'The file has none', without: [...(options.without ?? []), field] };
      if (field !== 'isMinor') takeLikeliest(sheet, field, offers, [none]);
      else if (offers[0])
        sheet.aboutFile('question', missing(field), [...offers, { ...none, confirmed: offers[0].confirmed }]);
    }
}

const isMostlyFilled = ({ lines }: Worksheet, index: number): boolean =>
  lines.filter(({ cells }) => isTelling(cells[index] ?? '')).length * 2 > lines.length;

/** A template's own column is often left blank, and the words are in another. */
function askAboutEmptyColumn(sheet: Worksheet, field: string): void {
  const { lines, mapping, options } = sheet;
  const filled = lines.filter((line) => sheet.text(line, field)).length;
  const offers = offersFor(sheet, field).filter((offer) => isMostlyFilled(sheet, offer.mapping?.indexOf(field) ?? -1));
  // A budget's categories may each stand alone, over their lines.
  const areHeads =
    filled > 1 && sheet.kind === 'budget' && lines.every((line) => !sheet.text(line, field) || loneText(line));
  if (options.mapping || areHeads || !sheet.has(field) || filled * 4 >= lines.length || offers.length === 0) return;
  sheet.aboutFile(
    'question',
    `${sheet.heading(field)} is mostly blank. Another column may give “${titleOf(sheet, field)}”.`,
    [...offers, { label: `Keep ${sheet.heading(field)}`, mapping }],
  );
}

/** Asks about the columns that a sheet needs and lacks, and says which of the file's are not read. */
export function reviewColumns(sheet: Worksheet, kindRules: KindRules): void {
  askForMissing(sheet, kindRules);
  for (const field of sheet.headerRow < 0 ? [] : [...kindRules.names, ...(kindRules.wanted ?? [])])
    askAboutEmptyColumn(sheet, field);
  const alsoRead = kindRules.alsoReads?.(sheet) ?? [];
  if (sheet.has(...kindRules.names)) keepColumns(sheet, alsoRead);
  if (!sheet.options.mapping && sheet.has(...kindRules.names)) reviewMapping(sheet, kindRules);
  const unread = sheet.mapping.flatMap((field, index) =>
    !field && !alsoRead.includes(index) && sheet.lines.some(({ cells }) => cells[index]) ? nameOf(sheet, index) : [],
  );
  if (unread.length > 0) sheet.aboutFile('note', `These columns are not read: ${unread.join(', ')}.`);
}
