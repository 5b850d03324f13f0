import { fold, parseClock } from '@shootday/core';
import { HEADER_DEPTH } from '../../files/limits';
import { BY_A_HALF, candidatesFor } from '../../sheets/headings';
import { ADDRESS, cardIn, inSentenceCase, PHONE_NUMBER, squash } from '../../sheets/text-cells';
import { CREW_ROLE, isFirm, isParticular } from '../../sheets/trade-words';
import { hasDigit, isPlaceholder, mentions, oneOf, wordsOf } from '../../sheets/words';
import { entryIn } from '../../typed/crew-line';
import { clocksIn, contactsIn, hasName, hasStreet } from '../facts';
import { assumeFromAbove, carryGroups } from '../fill-down';
import { interrupts, isVacancy } from '../left-out';
import type { Line, LooseRow } from '../line';
import { textOfRow } from '../quoting';
import type { Mapping } from '../reading';
import { isGrouped, isSentence, loneText, standsOut } from '../sift-rows';
import type { KindRules, Worksheet } from '../worksheet';
import { guessHalfOfDay } from './bare-times';
import { callIn, inferCalls, reviewMissingCalls } from './crew-calls';
import { placeTypedLines, readFootnotes, splitWantedLines } from './crew-lines';
import { inferMinors } from './crew-minors';
import {
  askAboutDates,
  checkNames,
  findParticles,
  isPersonsName,
  leaveOutNonNames,
  nameByOtherCells,
  namesSomeone,
  putPeopleBeforeFirms,
  splitAfterName,
  splitLists,
  splitRole,
  swapNamesAndRoles,
} from './crew-names';
import { leaveOutRepeats } from './crew-repeats';
import { guessTalent, isOnCamera, markTalent, tidyCharacters } from './crew-talent';

const DEPARTMENT =
  /^(?:(?:production|direction|directing|camera|electrics?|electrical|lighting|grips?|g ?& ?e|sound|audio|art|props|wardrobe|costumes?|hair|make-? ?up|hmu|locations?|transport(ation)?|catering|stunts|[vs]fx|post|video|photo(graphy)?|client|agency|cast|talent|background|extras|crew|other|support|continued|department|dept|team|and|produktion|regie|kamera|licht|ton|maske|kostum|image|son|realisation|produccion|direccion|camara|sonido|arte)\b[\s,&/.+-]*)+$/i;

const isLabel = oneOf('name, contact, role, phone, tel, cell, mobile, email, address, company, agent, agency');

const namesEveryone = mentions('crew, team');
const namesAParty = oneOf('bridesmaids, groomsmen, ushers, family, wedding party, bridal party');
const MAX_HEAD_WORDS = 3;
const NAME_FIELDS = ['personName', 'firstName', 'lastName'];

function fullName({ values: { personName, firstName, middleName, lastName } }: Line): string | undefined {
  const join = (...parts: unknown[]): string | undefined => parts.filter(Boolean).join(' ') || undefined;
  if (!personName) return join(firstName, middleName, lastName);
  // "Name" beside "Vorname" is the surname, and beside "Surname" the first name.
  const half = firstName && lastName ? undefined : (firstName ?? lastName);
  return half && !String(personName).includes(String(half))
    ? join(firstName ?? personName, middleName, lastName ?? personName)
    : String(personName);
}

/** Under "Contact", one cell may hold an address, a number or both. */
function splitContacts(sheet: Worksheet, email: string, phone: string): void {
  const field = sheet.has(phone) ? phone : email;
  const column = sheet.mapping.indexOf(field);
  const parted = new Set<number | undefined>();
  for (const line of sheet.lines) {
    const text = line.written?.[column] ?? sheet.text(line, field);
    if (field === phone && sheet.text(line, email)) continue;
    const [address, another] = text.toLowerCase().match(ADDRESS) ?? [];
    const rest = text.replace(ADDRESS, '');
    const number = rest.match(PHONE_NUMBER)?.[0];
    if (another || rest.includes('@') || !(field === email ? number : address)) continue;
    Object.assign(line.values, { [email]: address, [phone]: number });
    line.cells = line.cells.with(column, text);
    delete line.written?.[column];
    parted.add(line.row);
  }
  sheet.guesses = sheet.guesses.filter(({ places: [place] }) => place?.column !== column || !parted.has(place.row));
  sheet.problems = sheet.problems.filter((problem) => problem.column !== column || !parted.has(problem.row));
}

/** "Electricians" is written once, beside the first of them. */
function shareRoles(sheet: Worksheet): void {
  if (sheet.lines.filter(({ values }) => values.role).length * 2 < sheet.lines.length) return;
  for (const [at, line] of sheet.lines.entries()) {
    const above = sheet.lines[at - 1];
    const role = above?.row === line.row - 1 && !line.values.isTalent && above.values.role;
    const isBlank =
      line.values.personName &&
      !line.values.role &&
      sheet.mapping.indexOf('role') < sheet.mapping.indexOf('personName');
    if (role && isBlank && assumeFromAbove(sheet, line, 'role', role)) line.values.role = role;
  }
}

/** A person's email may stand in a row of its own, under their phone. */
function joinSecondRows(sheet: Worksheet): void {
  const byRow = new Map(sheet.lines.map((line) => [line.row, line]));
  sheet.setAside(({ row, cells, values }) => {
    const [above, field] = [byRow.get(row - 1), values.email ? 'email' : 'phone'];
    const isUnder = loneText({ cells }) && above?.cells[cells.findIndex(Boolean)] && !(values.email && values.phone);
    if (!isUnder || values.personName || !values[field] || !above.values.personName || above.values[field])
      return false;
    if (
      !sheet.assumeAt(
        above,
        undefined,
        'second rows',
        `Its ${field}, ${values[field]}, is taken from the row below.`,
        'Keep the rows apart',
      )
    )
      return false;
    above.values[field] = values[field];
    return `it is read as ${above.values.personName}’s ${field}`;
  });
}

/** Where the file marks its departments, an unmarked "Catering" is a position that is not filled. */
const marksDepartments = ({ heads }: Worksheet): boolean =>
  [...heads].filter((head) => !isOnCamera(head) && fold(head) !== 'crew').length > 1;

function worthOf(row: LooseRow, place: string, sheet: Worksheet): string | false {
  const { lines, table } = sheet;
  const isVacant = place === 'within' && isVacancy(row, sheet);
  if (isVacant && hasDigit(row.cells[sheet.mapping.indexOf('callTime')] ?? '')) return 'a time';
  if (!isVacant && namesSomeone(row, place !== 'above')) return 'a name';
  const text = textOfRow(row);
  if (place === 'above' || isParticular(entryIn(text.slice(0, 300)).texts[0])) return false;
  if (contactsIn(text).length > 0) return 'a contact';
  if (table.typed && hasName(text) && interrupts(row, sheet)) return 'a name';
  const isCall = (time: string): boolean => lines.some(({ values }) => values.callTime === parseClock(time));
  const isAmid = row.row > (lines[0]?.row ?? 0) && row.row < (lines.at(-1)?.row ?? 0);
  if (table.typed) return isAmid && !clocksIn(text).every(isCall) && 'a time';
  return place === 'within' && !row.cells.some(isPlaceholder) && clocksIn(text).length > 0 && 'a time';
}

/** In a typed list, a few words over each run of people: "Bridesmaids", "Family". */
function typedHeads(sheet: Worksheet): string[] {
  const heads = sheet.lines.slice(0, HEADER_DEPTH).flatMap((line, at, lines) => {
    const [text, next] = [loneText(line) ?? '', lines[at + 1]];
    const isShort =
      text &&
      !sheet.text(line, 'personName') &&
      !sheet.text(line, 'role') &&
      wordsOf(text).length <= MAX_HEAD_WORDS &&
      !isSentence(text);
    return isShort && next && sheet.text(next, 'personName') ? text : [];
  });
  return heads.length > 1 ? heads : [];
}

/** On a call sheet, each department's name heads its roles. */
function findRoles(mapping: Mapping, headings: string[]): Mapping {
  const at = headings.findIndex((heading, index) => !mapping[index] && DEPARTMENT.test(fold(heading)));
  return at < 0 || mapping.includes('role') || mapping[at + 1] !== 'personName' ? mapping : mapping.with(at, 'role');
}

/** "Details" may head nothing but phones and emails. */
function findContacts(mapping: Mapping, lines: readonly Line[]): Mapping {
  const at = mapping.indexOf('notes');
  const texts = lines.flatMap(({ cells }) => cells[at] || []);
  const areContacts = texts[0] && texts.every((text) => squash(contactsIn(text).join()).length === squash(text).length);
  return areContacts && !mapping.includes('phone') ? mapping.with(at, 'phone') : mapping;
}

const standsOverHeadings = (text: string, { table, headerRow }: Worksheet): boolean =>
  table.rows.slice(0, Math.max(0, headerRow)).some((cells) => cells.includes(text));
const isGroup = oneOf('contributors, day players, bridesmaids, groomsmen, family');

export const crew: KindRules = {
  names: NAME_FIELDS,
  prepare(sheet) {
    splitWantedLines(sheet);
    placeTypedLines(sheet);
  },
  wanted: ['callTime', 'isMinor'],
  adjust(matched, headings, lines) {
    const mapping = findParticles(findContacts(findRoles(matched, headings), lines), lines);
    // On a cast list, "Talent" heads the names.
    const talent = headings.findIndex((heading, index) => squash(heading) === 'talent' && !mapping[index]);
    return talent < 0 || mapping.includes('personName') ? mapping : mapping.with(talent, 'personName');
  },
  isSection(text, field, sheet) {
    if (sheet.heads.has(text) && !contactsIn(text)[0] && (!clocksIn(text)[0] || callIn(text))) return true;
    if ((hasDigit(text) && field !== 'department') || text.includes('@') || text.length > 60) return false;
    return (
      !field ||
      field === 'department' ||
      (DEPARTMENT.test(fold(text)) && !(field === 'role' && marksDepartments(sheet))) ||
      standsOut(text, field, sheet) ||
      (sheet.table.typed ? typedHeads(sheet).includes(text) : isGrouped(sheet))
    );
  },
  review(sheet) {
    guessTalent(sheet);
    reviewMissingCalls(sheet);
  },
  isFirstSection: (title) =>
    isOnCamera(title) || namesAParty(title) || (DEPARTMENT.test(fold(title)) && !namesEveryone(title)),
  isSureHead: (text, _, sheet) =>
    (DEPARTMENT.test(fold(text)) || isGroup(text)) &&
    (!sheet.has('role') || standsOut(text, 'role', sheet) || standsOverHeadings(text, sheet)),
  isPlain: ({ values: { personName, role = '', notes } }, { table }) =>
    Boolean(table.typed) && !notes && isPersonsName(personName) && CREW_ROLE.test(String(role)),
  worthOf,
  looksRight: ({ personName = '', role = '', notes }) =>
    !isPersonsName(notes) &&
    !isFirm(String(personName).split(' (')[0] ?? '') &&
    !isLabel(String(role)) &&
    !hasStreet(String(role)),
  finish(sheet) {
    const nameField = NAME_FIELDS.find((field) => sheet.has(field)) ?? '';
    const isSurnameFirst = /(last|surname).*first/i.test(sheet.heading('personName'));
    const headsBoth =
      !sheet.has('role') &&
      candidatesFor(sheet.heading('personName'), 0, 'crew').some(
        ({ column, distance }) => column.field === 'role' && distance >= BY_A_HALF,
      );
    const firstSection =
      DEPARTMENT.test(fold(sheet.heading('role'))) && fold(sheet.heading('role')) !== 'post' && !sheet.isUndone('heads')
        ? sheet.heading('role')
        : undefined;
    readFootnotes(sheet);
    carryGroups(sheet, 'department');
    splitContacts(sheet, 'email', 'phone');
    splitContacts(sheet, 'guardianEmail', 'guardianPhone');
    for (const line of sheet.lines) {
      line.section ??= firstSection;
      const { values, section } = line;
      const full = fullName(line) ?? '';
      const written = isSurnameFirst ? full.replace(/^([^,]+), ?([^,(]*[^,( ])/, '$2 $1') : full;
      const { name = written, email, phone } = cardIn(written) ?? {};
      values.personName = name && !isPlaceholder(name) ? name : undefined;
      if (headsBoth) splitAfterName(line);
      else if (!sheet.has('role') && CREW_ROLE.test(name)) splitRole(line);
      values.email ??= email;
      values.phone ??= values.otherPhone ?? phone;
      for (const field of ['callTime', 'pickUpTime', 'makeUpTime', 'onSetTime']) guessHalfOfDay(sheet, line, field);
      guessHalfOfDay(sheet, line, 'hardOut', '10:00', '10:00');
      values.department ??=
        section && inSentenceCase(callIn(section) ? entryIn(section).texts[0] : section.replace(', continued', ''));
    }
    markTalent(sheet, (section) => DEPARTMENT.test(fold(section)));
    shareRoles(sheet);
    joinSecondRows(sheet);
    putPeopleBeforeFirms(sheet);
    inferMinors(sheet);
    tidyCharacters(sheet);
    inferCalls(sheet);
    sheet.leaveOut((line) => {
      const { personName, email, phone } = line.values;
      const text = sheet.table.typed && loneText(line);
      return !personName && !email && !phone && `${text ? `“${text}”` : 'it'} names nobody`;
    });
    leaveOutNonNames(sheet);
    nameByOtherCells(sheet, nameField);
    askAboutDates(sheet);
    splitLists(sheet, nameField);
    leaveOutRepeats(sheet);
    if (!sheet.table.holds) checkNames(sheet, nameField);
    swapNamesAndRoles(sheet);
    for (const line of sheet.lines.filter(({ values }) => !values.personName)) {
      const known = String(line.values.email ?? line.values.phone ?? textOfRow(line));
      sheet.ask(line, nameField, `${known} has no name.`, [
        sheet.retyping(line, nameField, known, `Call them ${known}`),
      ]);
    }
  },
};
