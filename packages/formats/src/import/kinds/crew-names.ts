import { groupBy } from '@shootday/core';
import { describeDoubt } from '../../sheets/column';
import { isHeadingWord } from '../../sheets/headings';
import { squash } from '../../sheets/text-cells';
import { CREW_ROLE, isFirm, isParticular, isWithheldName, MINOR, STREET } from '../../sheets/trade-words';
import {
  hasDigit,
  hasLetter,
  isPlaceholder,
  joinLines,
  mentions,
  startsInLowerCase,
  wordsOf,
} from '../../sheets/words';
import { BARE_NAME, entryIn } from '../../typed/crew-line';
import { contactsIn, emailsIn, isName, isParticle } from '../facts';
import type { Line, LooseRow } from '../line';
import { numbersIn } from '../misfits';
import { quoted, textOfRow } from '../quoting';
import type { Mapping } from '../reading';
import { offersFor } from '../review-columns';
import { saysSomething } from '../samples';
import { isSentence } from '../sift-rows';
import type { Worksheet } from '../worksheet';

export const CAST_NUMBER = /^\d{1,3}\. ?(?=\p{L})/u;
/** As in "Jr." or "ASC". */
const MAX_SUFFIX_LETTERS = 3;
const NOT_NAMES: [RegExp, string][] = [
  [/^\P{L}+$|^\d\d?[:.]\d\d/u, 'is a number, not a name'],
  [STREET, 'looks like an address, not a name'],
  [/\d{5}|\d{3}\W\d{3}|@.+\./, 'has a number or an address in it'],
  [new RegExp(`^(${MINOR}|yes|no)$`, 'i'), 'names nobody'],
  [/^(\S+ ){7}/, 'is too long for a name'],
];

/** "Moss, Ida" is one person, and "Ida Moss, Jo Penn" two. */
function namesIn(cell: string): string[] {
  const names = cell.split(/ ?[,;&/\n] ?| and /).map((name) => name.replace(CAST_NUMBER, '').trim());
  const areWhole = names.every((name) => name.includes(' ') && !name.includes('(')) || names.filter(Boolean).length > 3;
  return areWhole && names.length > 1 ? names.filter(Boolean) : [cell];
}

/** Beside several names, a cell with as many lines or contacts has one for each. */
function shareOf({ values, written }: Line, place: number, people: number): Line['values'] {
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => {
      const contacts =
        field === 'phone'
          ? numbersIn(String(value))
          : field === 'email'
            ? emailsIn(
                Object.values(written ?? {})
                  .join(' ')
                  .toLowerCase(),
              )
            : [];
      const lines = contacts.length === people || typeof value !== 'string' ? contacts : value.split('\n');
      return [field, lines.length === people ? lines[place] : value];
    }),
  );
}

/** "Ida Moss, Moss Films" as a name and what follows it. */
function firmIn(cell: string): [name: string, firm: string] | undefined {
  const [name = '', firm, ...more] = cell.split(', ');
  return firm && more.length === 0 && isName(name) && squash(firm).length > MAX_SUFFIX_LETTERS
    ? [name, firm]
    : undefined;
}

/** "Ida Moss (days 1-3)". A bare figure may be an age, which is asked about. */
function asideIn(cell: string): [name: string, aside: string] | undefined {
  const [name = '', aside = '', more] = cell.split(' (');
  return aside.endsWith(')') && hasLetter(aside) && !more ? [name, aside.slice(0, -1)] : undefined;
}

/** Gives each of the people in one cell a row, and moves a firm, an aside or a second line from a name to the notes. */
export function splitLists(sheet: Worksheet, field: string): void {
  const isSurnameFirst = sheet.lines.some(({ values }) => String(values.personName).split(' ')[0]?.endsWith(','));
  const hasFirms = sheet.lines.some(({ values }) => isFirm(firmIn(String(values.personName))?.[1] ?? ''));
  if (sheet.isExport || sheet.table.holds) return;
  sheet.lines = sheet.lines.flatMap((line) => {
    const cell = String(line.values.personName ?? '');
    const names = namesIn(cell);
    const arePeople =
      names.length > 1 &&
      !(hasFirms && firmIn(cell)) &&
      names.every((name) => !isFirm(name) && !CREW_ROLE.test(name) && !hasDigit(name));
    const cause = describeDoubt(cell.replaceAll('\n', ' / '), `is read as ${names.length} people`);
    if (CAST_NUMBER.test(cell) || (arePeople && sheet.assumeAt(line, field, 'list', cause, 'It is one person')))
      return names.map((name, place) => ({
        ...line,
        values: { ...shareOf(line, place, names.length), personName: name.replace(CAST_NUMBER, '') },
      }));
    const [personName, ...rest] = (!isSurnameFirst && firmIn(cell)) || asideIn(cell) || cell.split('\n');
    const moving = describeDoubt(rest.join(' '), `is taken off ${personName}’s name, and kept in Notes`);
    if (rest[0] && sheet.assumeAt(line, field, 'firm', moving, 'It is all one name')) {
      Object.assign(line.values, { personName, notes: joinLines(...rest, line.values.notes) });
      line.cells = line.cells.with(sheet.mapping.indexOf(field), personName ?? '');
    }
    return line;
  });
}

const headsFirms = mentions('company, business, firm, organi');

/** A row with a contact and no name goes by its firm or its role. */
export function nameByOtherCells(sheet: Worksheet, field: string): void {
  for (const line of sheet.lines.filter(({ values }) => !values.personName)) {
    const texts = line.cells.filter(
      (cell) => saysSomething(cell) && !isSentence(cell) && !contactsIn(cell)[0] && !isPlaceholder(cell),
    );
    const name =
      line.cells.find((cell, at) => cell && headsFirms(sheet.headings[at] ?? '')) ??
      texts.find(isFirm) ??
      texts.find(isName) ??
      texts.find((text) => text === line.values.role);
    const others = [sheet.omitting([line], 'Leave the row out')];
    if (
      name &&
      sheet.assumeAt(line, field, 'unnamed', `With no name, they are called ${quoted(name)}.`, 'Let me choose', others)
    )
      line.values.personName = name;
  }
}

/** Among names with capitals, and with no way to reach it, "offer out" is a job that is not filled and "112" a number to ring. */
export function leaveOutNonNames(sheet: Worksheet): void {
  const named = sheet.lines.filter(({ values }) => isName(String(values.personName)));
  if (sheet.isExport || sheet.table.holds || sheet.table.typed || named.length * 1.5 < sheet.lines.length) return;
  sheet.doubt(({ values: { personName = '', phone, email } }) => {
    const words = String(personName).split(' (')[0]?.split(' ') ?? [];
    const isNumber = words.some(hasDigit) && !words.some(hasLetter);
    return !phone && !email && (isNumber || startsInLowerCase(words.at(-1) ?? '') || words.some(isPlaceholder));
  });
}

function askForMinorsName(sheet: Worksheet, line: Line, field: string): void {
  const role = sheet.text(line, 'role') || sheet.text(line, field);
  sheet.ask(line, field, 'The file withholds this minor’s name. Type it in, or choose.', [
    sheet.omitting([line], 'Leave them out'),
    { ...sheet.retyping(line, field, role), ...sheet.confirming(line, field, `Call them ${role}`) },
  ]);
}

/** No heading vouches for a typed line's name, so it must look like the list's others. */
function isOddName(name: string, areCapitalised: boolean): boolean {
  const [bare = ''] = name.split(' (');
  return hasDigit(bare) || bare.includes(':') || isHeadingWord(bare) || (areCapitalised && startsInLowerCase(bare));
}

export function checkNames(sheet: Worksheet, field: string): void {
  const areCapitalised = sheet.lines.some(({ values }) => isName(String(values.personName)));
  const doubts = sheet.lines.flatMap((line) => {
    const { personName, email, phone } = line.values;
    const isOwn = personName && personName !== email && personName !== phone;
    const isOdd = sheet.table.typed && isOddName(String(personName), areCapitalised);
    const cause =
      isOwn && (NOT_NAMES.find(([shape]) => shape.test(String(personName)))?.[1] ?? (isOdd && 'may not be a name'));
    return cause ? { line, message: describeDoubt(String(personName), cause) } : [];
  });
  const offers = doubts.length * 2 > sheet.lines.length ? offersFor(sheet, 'personName') : [];
  for (const { line, message } of doubts)
    if (offers.length === 0 && isWithheldName(sheet.text(line, field))) askForMinorsName(sheet, line, field);
    else sheet.ask(line, field, message, [sheet.confirming(line, field, 'Keep it'), ...offers]);
}

/** An actor may well be called Driver and play Mae Jones, so is swapped only where a typed list's other names are full. */
export function swapNamesAndRoles(sheet: Worksheet): void {
  if (sheet.isExport || (sheet.table.typed && sheet.mapping[0] === 'role')) return;
  const fullNames = sheet.table.typed ? sheet.lines.filter(({ values }) => isName(`${values.personName}`)) : [];
  for (const line of sheet.lines) {
    const [name, role] = [sheet.text(line, 'personName'), sheet.text(line, 'role')];
    const isOdd = !name.includes(' ') && fullNames.length * 2 > sheet.lines.length;
    if (!(isOdd || (CREW_ROLE.test(name) && !line.values.isTalent)) || !isName(role)) continue;
    const cause = describeDoubt(name, `is read as the role, and “${role}” as the name`);
    if (sheet.assumeAt(line, 'personName', 'swapped', cause, 'Do not swap them'))
      Object.assign(line.values, { personName: role, role: name });
  }
}

/** A cast list may give every day of a shoot. */
export function askAboutDates(sheet: Worksheet): void {
  const dates = groupBy(
    sheet.lines.filter(({ values }) => values.workDate),
    ({ values }) => values.workDate,
  );
  const others = (own: Line[]): Line[] => [...dates.values()].flatMap((lines) => (lines === own ? [] : lines));
  const answers = [...dates].slice(0, 30).map(([date, lines]) => sheet.omitting(others(lines), `Only ${date}`));
  if (dates.size > 1) sheet.askOnce('dates', `The people are listed for ${dates.size} dates.`, 'Everyone', answers);
}

/** A title has the look of a name too, so there must be more to the row. */
export function namesSomeone(row: LooseRow, isInATable: boolean): boolean {
  const { texts, details, notes } = entryIn(textOfRow(row).slice(0, 300));
  const all = [...texts, ...notes.split(' - ')].filter(Boolean);
  const hasName = all.some((text) => BARE_NAME.test(text) && !CREW_ROLE.test(text));
  const hasMore =
    details.email || details.phone || all.some((text) => CREW_ROLE.test(text)) || (isInATable && all.length > 1);
  return hasName && Boolean(hasMore) && !isParticular(texts[0]);
}

export const isPersonsName = (text: unknown = ''): boolean => isName(String(text)) && !isFirm(String(text));

/** "Florist: Stem & Co - Ida Moss". One firm that stands before its person shows the order of a typed list. */
export function putPeopleBeforeFirms({ lines, table }: Worksheet): void {
  const named = table.typed ? lines.filter(({ values }) => isPersonsName(values.notes)) : [];
  if (!named.some(({ values }) => isFirm(String(values.personName)))) return;
  for (const { values } of named) Object.assign(values, { personName: values.notes, notes: values.personName });
}

/** Dutch lists give "van der" a column of its own, under any heading, so that they sort by the rest of the surname. */
export function findParticles(mapping: Mapping, lines: readonly Line[]): Mapping {
  const surname = mapping.indexOf('lastName');
  const people = lines.filter(({ cells: { [surname]: name } }) => name && !isHeadingWord(name));
  const at = mapping.findIndex((field, index) => {
    const texts = field ? [] : people.flatMap(({ cells }) => cells[index] || []);
    // "LA" and "DE" are places.
    return texts.some(startsInLowerCase) && texts.flatMap(wordsOf).every(isParticle);
  });
  return at < 0 || mapping.includes('middleName') ? mapping : mapping.with(at, 'middleName');
}

/** With no column for it, a role may follow the name: "Ida Moss (DP)". */
export function splitRole({ values }: Line): void {
  const {
    texts: [name, role],
    notes,
  } = entryIn(String(values.personName).slice(0, 300));
  if (!notes && isName(name) && CREW_ROLE.test(role) && !isFirm(role))
    Object.assign(values, { personName: name, role });
}

/** Under "Name / Title". A printed page may have lost the line break between the two. */
export function splitAfterName(line: Line): void {
  splitRole(line);
  const cell = String(line.values.personName ?? '');
  const [separator, length] = cell.includes('\n') ? ['\n', 1] : [' ', 2];
  const parts = cell.split(separator);
  if (!line.values.role && parts[length])
    Object.assign(line.values, { role: parts.splice(length).join(' '), personName: parts.join(' ') });
}
