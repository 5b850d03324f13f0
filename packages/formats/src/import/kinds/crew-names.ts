import { groupBy } from '@shootday/core';
import { describeDoubt } from '../../sheets/column';
import { isHeadingWord } from '../../sheets/headings';
import { squash } from '../../sheets/text-cells';
import { CREW_ROLE, isFirm, isParticular, isWithheldName, MINOR, STREET } from '../../sheets/trade-words';
import { hasDigit, oneOf, startsInLowerCase, wordsOf } from '../../sheets/words';
import { BARE_NAME, entryIn } from '../../typed/crew-line';
import { isName } from '../facts';
import { textOfRow } from '../left-out';
import type { Answer, Mapping } from '../reading';
import { offersFor } from '../review-columns';
import type { Line, LooseRow, Worksheet } from '../worksheet';

const CAST_NUMBER = /^\d{1,3}\. ?(?=\p{L})/u;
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

/** Beside names that stand one under another, a cell with as many lines has one for each. */
function shareOf({ values }: Line, place: number, people: number): Line['values'] {
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => {
      const lines = typeof value === 'string' ? value.split('\n') : [];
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

/** Gives each of the people in one cell a row. Unless each has a cast number, it asks first. */
export function splitLists(sheet: Worksheet, field: string): void {
  const isSurnameFirst = sheet.lines.some(({ values }) => String(values.personName).split(' ')[0]?.endsWith(','));
  sheet.lines = sheet.lines.flatMap((line) => {
    const cell = String(line.values.personName ?? '');
    const names = namesIn(cell);
    const doubt = `list ${line.row}`;
    if (CAST_NUMBER.test(cell) || sheet.isConfirmed(doubt))
      return names.map((name, place) => ({
        ...line,
        values: { ...shareOf(line, place, names.length), personName: name.replace(CAST_NUMBER, '') },
      }));
    const [personName, firm] = firmIn(cell) ?? [];
    const answers: Answer[] = [
      ...(firm ? [{ label: 'Firms follow the names', confirmed: { firms: true as const } }] : []),
      sheet.confirming(line, field, 'It is one name'),
    ];
    if (firm && sheet.isConfirmed('firms'))
      Object.assign(line.values, { personName, notes: [firm, line.values.notes].filter(Boolean).join('\n') });
    else if (names.length > 1)
      sheet.ask(line, field, describeDoubt(cell, `may be ${names.length} people`), [
        { label: 'A row for each', confirmed: { [doubt]: true } },
        ...answers,
      ]);
    else if (firm && !isSurnameFirst && !sheet.table.holds)
      sheet.ask(line, field, describeDoubt(cell, 'may be a name and a firm'), answers);
    else if (cell.includes('\n'))
      sheet.ask(
        line,
        field,
        describeDoubt(cell, 'has more lines than a name'),
        [cell.slice(0, cell.indexOf('\n')), cell.replaceAll('\n', ' ')].map((name) =>
          sheet.retyping(line, field, name),
        ),
      );
    return line;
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

/** An actor may well be called Driver and play Mae Jones, so is asked about only where a typed list's other names are full. */
export function askIfSwapped(sheet: Worksheet): void {
  const fullNames = sheet.table.typed ? sheet.lines.filter(({ values }) => isName(`${values.personName}`)) : [];
  for (const line of sheet.lines) {
    const [name, role] = [sheet.text(line, 'personName'), sheet.text(line, 'role')];
    const isOdd = !name.includes(' ') && fullNames.length * 2 > sheet.lines.length;
    if (!(isOdd || (CREW_ROLE.test(name) && !line.values.isTalent)) || !isName(role)) continue;
    const cells = { ...sheet.retyping(line, 'personName', role).cells, ...sheet.retyping(line, 'role', name).cells };
    sheet.ask(line, 'personName', describeDoubt(name, `may be the role, and “${role}” the name`), [
      { label: 'Swap them', cells },
      sheet.confirming(line, 'personName', 'Keep it'),
    ]);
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

const isParticle = oneOf(
  'van, von, de, den, der, ten, ter, te, het, t, op, in, zu, da, di, do, dos, du, del, la, le, el, al',
);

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
