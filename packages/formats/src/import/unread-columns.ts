import { parseMinutes } from '@shootday/core';
import { candidatesFor } from '../sheets/headings';
import { SHEETS, type SheetKind } from '../sheets/sheets';
import { isFigure } from '../sheets/text-cells';
import { namesAThirdParty } from '../sheets/trade-words';
import { hasLetter, isTickBox, mentions } from '../sheets/words';
import { clocksIn, emailsIn, hasAmount, hasName, hasStreet, isName, phonesIn } from './facts';
import { isTelling, most } from './samples';
import type { Worksheet } from './worksheet';

/** A column that is not imported, though it holds what should not be lost unasked. */
export interface UnreadColumn {
  index: number;
  /** Such as "times". */
  worth: string;
  /** The field that could take it. */
  field?: string;
}

const FIELDS: Partial<Record<string, string[]>> = {
  addresses: ['address'],
  emails: ['email'],
  numbers: ['sceneLabel'],
  words: ['description', 'detail'],
  'phone numbers': ['phone', 'onSiteContactPhone'],
};
/** A list seldom lacks these, so where no heading names one, any column that is not read may be it. */
const USUAL: Record<Exclude<SheetKind, 'budget'>, string[]> = {
  crew: ['role'],
  schedule: ['sceneLabel', 'location'],
  shots: ['sceneLabel', 'description'],
  script: ['cast', 'notes'],
  locations: ['address'],
};
const headsTimes = mentions('time, est, min, call');

/** The name of the doubt about a column, which is confirmed once a person has passed it over. */
export const passedOver = (index: number): string => `column ${index}`;
export const passingOver = (indexes: number[]): Record<string, true> =>
  Object.fromEntries(indexes.map((index) => [passedOver(index), true]));

function worthOf({ kind, headings, mapping, lines }: Worksheet, index: number, texts: string[]): string | undefined {
  const heading = headings[index] ?? '';
  const heads = (other: SheetKind, ...fields: string[]): boolean =>
    candidatesFor(heading, index, other).some(({ column }) => fields.includes(column.field));
  const any = (find: (text: string) => string[]): boolean => texts.some((text) => find(text).length > 0);
  // Figures before the first column that is read only number the rows.
  const areFigures = most(texts, isFigure) && index > mapping.findIndex(Boolean);

  if (any(emailsIn)) return 'emails';
  if (texts.some(hasAmount) || (areFigures && (kind === 'budget' || heads('budget', 'planned', 'rate'))))
    return 'amounts';
  if (any(phonesIn)) return 'phone numbers';
  // A beach or a park has no house number.
  if (texts.filter((text) => hasStreet(text) && hasName(text)).length * 3 >= texts.length) return 'addresses';
  if (any(clocksIn) || (areFigures && headsTimes(heading))) return 'times';
  if (most(texts, (text) => text.length < 20 && text.includes('min') && Boolean(parseMinutes(text)))) return 'lengths';
  if (most(texts, (text) => text.split(', ').some(isName)) || (heads('crew', 'personName') && most(texts, hasLetter)))
    return 'names';
  const lacksScenes = kind === 'shots' && !mapping.includes('sceneLabel');
  if (lacksScenes && index < mapping.findIndex(Boolean) && texts.length < lines.length && most(texts, isFigure))
    return 'numbers';
  const areWords = heading && most(texts, (text) => text.length > 3 && !isFigure(text) && !isTickBox(text));
  return areWords && texts.length > 1 ? 'words' : undefined;
}

/** Whether the rows lack what a column of words would give. A category's lines need something to tell them apart. */
function lacksWords({ kind, mapping, lines }: Worksheet): boolean {
  if (kind !== 'budget') return !USUAL[kind].every((field) => mapping.includes(field));
  const bare = lines.flatMap(({ values }) => (values.description ? [] : [values.name]));
  return new Set(bare).size < bare.length;
}

export function unreadColumns(sheet: Worksheet): UnreadColumn[] {
  const free = new Set(
    SHEETS[sheet.kind].map(({ field }) => field).filter((field) => field === 'notes' || !sheet.has(field)),
  );
  const columns = [...sheet.unmatched].flatMap((index) => {
    const heading = sheet.headings[index] ?? '';
    if (sheet.isConfirmed(passedOver(index))) return [];
    const texts = [...new Set(sheet.lines.map(({ cells }) => cells[index] ?? ''))].filter(isTelling);
    const worth = texts.length > 0 && worthOf(sheet, index, texts);
    if (!worth) return [];
    const own = namesAThirdParty(heading) ? undefined : FIELDS[worth]?.find((field) => free.delete(field));
    return { index, worth, field: own ?? (free.has('notes') ? 'notes' : undefined) };
  });
  // A question that named only some of the columns would suggest that the others are kept.
  return lacksWords(sheet) || columns.some(({ worth }) => worth !== 'words') ? columns : [];
}
