import { fold, parseMoney, sortBy, sum } from '@shootday/core';
import type { Table } from '../files/table';
import { SHEETS, type SheetKind } from '../sheets/sheets';
import {
  ADULT,
  CREW_ROLE,
  headsBalance,
  headsSpending,
  isEveryone,
  MINOR,
  NUMBERED_SCENE,
  SHOT_SIZE,
} from '../sheets/trade-words';
import {
  digitsOf,
  hasDigit,
  hasLetter,
  isWholeNumber,
  oneOf,
  startsInLowerCase,
  type TextTest,
  wordsOf,
} from '../sheets/words';
import { emailsIn, isName } from './facts';
import type { Mapping } from './reading';
import { areLettered, most, samplesBelow, saysSomething } from './samples';

const MIN_USUAL_ROLES = 0.25;
const MAX_PLACE_WORDS = 5;
const isTimeOfDay = oneOf('day, night, dawn, dusk, morning, evening, d, n');
const GIVEAWAYS: [RegExp | TextTest, string[]][] = [
  [/@[^\s@]+\./, ['email']],
  [new RegExp(`^(${MINOR}|${ADULT})$`, 'i'), ['isMinor']],
  [/^\d\d?([:h]\d\d|(\.\d\d)?\s*[ap]m\b|\s*[aph]$)/i, ['callTime', 'plannedStart', 'end']],
  [/^(?!\d{4}-\d\d-\d\d$)[\d\s()+.-]{9,}$/, ['phone', 'onSiteContactPhone', 'planned']],
  [/^(?:1?\d|2[0-3])\.[0-5][05]$/, ['callTime', 'plannedStart', 'end', 'planned', 'label']],
  [NUMBERED_SCENE, ['sceneNumber', 'sceneLabel']],
  [oneOf('int, ext, int., ext., i/e, int/ext, int./ext.'), ['setting']],
  [(text) => isTimeOfDay(text.replace(digitsOf(text).slice(0, 2), '')), ['timeOfDay']],
  [/\d\/8\b|\bpgs\b/, ['pageEighths']],
  [/^\d\d?(, \d\d?)+$/, ['cast']],
  [/^\W{0,2}[\d.,\s]+(\W|min|h)?$/, ['planned', 'label', 'plannedMinutes']],
  [CREW_ROLE, ['role', 'name', 'label', 'description', 'sceneLabel']],
  [
    hasLetter,
    ['personName', 'role', 'name', 'address', 'onSiteContactName', 'label', 'description', 'sceneLabel', 'notes'],
  ],
];

/** In a shot list these come first, since "4A" is no time there. */
const SHOT_GIVEAWAYS: Record<string, TextTest> = {
  label: (text) => isWholeNumber(text.slice(0, -1)) && hasLetter(text),
  size: (text) => SHOT_SIZE.test(text) && wordsOf(text).length < 4,
  lens: (text) => hasDigit(text) && text.endsWith('mm'),
};

export const joinsTimes = oneOf('to, until, till, bis');

/** The fields that a column could be, by its cells alone. */
export function couldHold(table: Table, headerRow: number, index: number): string[] {
  const texts = samplesBelow(table, headerRow, index);
  if (texts.every(joinsTimes) || areLettered(texts)) return [];
  // "1300" or "13.00" alone could be any number, but not below "0700".
  const areClocks = texts.some((text) => /^0[5-9]\.?[0-5][05]$/.test(text));
  const shapes = areClocks ? texts.map((text) => text.replace(/^(\d\d)\.?(\d\d)$/, '$1:$2')) : texts;
  return GIVEAWAYS.find(([sign]) => most(shapes, sign instanceof RegExp ? (text) => sign.test(text) : sign))?.[1] ?? [];
}

/** Where no column has whole names, two of single words that stand side by side are their halves. */
function halvesOfNames(table: Table, headerRow: number, width: number): Mapping {
  const columns = Array.from({ length: width }, (_, index) => samplesBelow(table, headerRow, index));
  const isHalf = (texts: string[] = []): boolean =>
    texts.length > 1 &&
    new Set(texts).size * 2 > texts.length &&
    texts.every((text) => !hasDigit(text) && !text.includes('@')) &&
    most(texts, (text) => !text.includes(' ') && !CREW_ROLE.test(text) && text.length > 1);
  const at = columns.findIndex((texts, index) => isHalf(texts) && isHalf(columns[index + 1]));
  if (at < 0 || columns.some((texts) => texts[0] && most(texts, isName))) return [];
  const emails = columns.flat().flatMap(emailsIn);
  // Surnames are set in capitals and sorted by, and an email opens with the first name.
  const [left = 0, right = 0] = columns
    .slice(at, at + 2)
    .map((texts) =>
      sum(
        [
          texts.every((text) => text === text.toUpperCase()),
          texts.join() === sortBy(texts, fold).join(),
          !texts.some((text) => emails.some((email) => email.startsWith(fold(text)))),
        ],
        Number,
      ),
    );
  return [...Array(at), ...(left > right ? ['lastName', 'firstName'] : ['firstName', 'lastName'])];
}

/** A line's amount follows its name, and is larger than what it was worked out from. */
function likeliestAmounts(table: Table, headerRow: number, mapping: Mapping): number {
  const names = mapping.indexOf('name');
  const textsOf = (index: number): string[] => samplesBelow(table, headerRow, index);
  const [best = -1] = sortBy(
    [...mapping.keys()].filter((index) => couldHold(table, headerRow, index).includes('planned')),
    (index) => Number([headsSpending, headsBalance].some((heads) => heads(table.rows[headerRow]?.[index] ?? ''))),
    (index) => Number(index < names || textsOf(index).length * 2 <= textsOf(names).length),
    (index) => -sum(textsOf(index), (text) => parseMoney(text.slice(0, 40), 'USD') ?? 0),
    (index) => -index,
  );
  return best;
}

/** Few of a crew's jobs may be usual ones, but none of its names is. */
function likeliestRoles(table: Table, headerRow: number, width: number): number | undefined {
  const shares = Array.from({ length: width }, (_, index) => {
    const texts = samplesBelow(table, headerRow, index);
    return texts.filter((text) => CREW_ROLE.test(text) && !text.includes('@')).length / Math.max(2, texts.length);
  });
  const best = Math.max(...shares);
  return best >= MIN_USUAL_ROLES ? shares.findIndex((share) => share >= Math.min(best, 0.5)) : undefined;
}

const mayNamePlace = (text: string): boolean =>
  wordsOf(text).length <= MAX_PLACE_WORDS &&
  !startsInLowerCase(text) &&
  !isEveryone(text) &&
  !CREW_ROLE.test(text) &&
  !text.includes(' & ');

/** For cells with no headings that are known: a first guess from what they hold, for a person to confirm. */
export function guessColumns(table: Table, kind: SheetKind, headerRow: number, width: number): Mapping {
  const mapping: Mapping = [];
  const free = (field: string): boolean =>
    !mapping.includes(field) &&
    !(field === 'personName' && halves.length > 0) &&
    SHEETS[kind].some((column) => column.field === field);
  const roles = kind === 'crew' ? likeliestRoles(table, headerRow, width) : undefined;
  const halves = kind === 'crew' ? halvesOfNames(table, headerRow, width) : [];
  for (let index = 0; index < width; index++) {
    const texts = kind === 'shots' ? samplesBelow(table, headerRow, index) : [];
    const own = Object.entries(SHOT_GIVEAWAYS).flatMap(([field, fits]) => (texts[0] && most(texts, fits) ? field : []));
    // A shot's scene stands before its description.
    const isInOrder = (field: string): boolean =>
      roles !== undefined && (field === 'role' || index === roles)
        ? field === 'role' && index === roles
        : field !== 'sceneLabel' || !mapping.includes('description');
    mapping.push(halves[index] ?? [...own, ...couldHold(table, headerRow, index)].filter(isInOrder).find(free));
  }
  // Beside an empty corner, the headings are rooms or days.
  if (mapping[0] === 'plannedStart' && table.rows[headerRow]?.[0] === '') return ['plannedStart'];
  const amounts = kind === 'budget' ? likeliestAmounts(table, headerRow, mapping) : -1;
  if (amounts >= 0)
    return mapping.map((field, index) => (index === amounts ? 'planned' : field === 'planned' ? undefined : field));
  const isOfScenes = mapping.includes('pageEighths') || mapping.includes('setting');
  if (!isOfScenes && kind !== 'schedule') return mapping;
  // Blocks share their locations, and never their synopses.
  const places = mapping.findLastIndex((field = 'notes', index) => {
    const texts = field === 'notes' ? samplesBelow(table, headerRow, index).filter(saysSomething) : [];
    return (
      new Set(texts).size < texts.length &&
      (isOfScenes || texts.every(mayNamePlace)) &&
      texts.length * 2 > samplesBelow(table, headerRow, mapping.indexOf('sceneLabel')).length
    );
  });
  if (places >= 0 && free('location')) mapping[places] = 'location';
  if (!isOfScenes) return mapping;
  // Beside pages or INT and EXT, the first figures are the scene's number, and any later ones its cast's.
  const figures = [...mapping.keys()].filter((index) => couldHold(table, headerRow, index).includes('plannedMinutes'));
  const fields = ['sceneNumber', 'cast'].filter(free);
  return mapping.map((field, index) => (figures.includes(index) ? fields[figures.indexOf(index)] : field));
}
