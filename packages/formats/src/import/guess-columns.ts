import type { Table } from '../files/table';
import { SHEETS, type SheetKind } from '../sheets/sheets';
import { ADULT, CREW_ROLE, MINOR, NUMBERED_SCENE, SHOT_SIZE } from '../sheets/trade-words';
import type { TextTest } from '../sheets/words';
import { hasDigit, hasLetter, isWholeNumber, oneOf, wordsOf } from '../sheets/words';
import { isName } from './facts';
import type { Mapping } from './reading';
import { most, samplesBelow } from './samples';

const GIVEAWAYS: [RegExp | TextTest, string[]][] = [
  [/@[^\s@]+\./, ['email']],
  [new RegExp(`^(${MINOR}|${ADULT})$`, 'i'), ['isMinor']],
  [/^\d\d?([:h]\d\d|\s*[ap]m?$)/i, ['callTime', 'plannedStart', 'end']],
  [/^(?!\d{4}-\d\d-\d\d$)[\d\s()+.-]{9,}$/, ['phone', 'onSiteContactPhone', 'planned']],
  [NUMBERED_SCENE, ['sceneNumber', 'sceneLabel']],
  [oneOf('int, ext, int., ext., i/e, int/ext, int./ext.'), ['setting']],
  [oneOf('day, night, dawn, dusk, morning, evening, d, n'), ['timeOfDay']],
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

/** The fields that a column could be, by its cells alone. */
export function couldHold(table: Table, headerRow: number, index: number): string[] {
  const texts = samplesBelow(table, headerRow, index);
  if (texts.length === 0) return [];
  // "1300" or "13.00" alone could be any number, but not below "0700".
  const areClocks = texts.some((text) => /^0[5-9]\.?[0-5][05]$/.test(text));
  const shapes = areClocks ? texts.map((text) => text.replace(/^(\d\d)\.?(\d\d)$/, '$1:$2')) : texts;
  return GIVEAWAYS.find(([sign]) => most(shapes, sign instanceof RegExp ? (text) => sign.test(text) : sign))?.[1] ?? [];
}

/** For cells with no headings that are known: a first guess from what they hold, for a person to confirm. */
export function guessColumns(table: Table, kind: SheetKind, headerRow: number, width: number): Mapping {
  const mapping: Mapping = [];
  const free = (field: string): boolean =>
    !mapping.includes(field) && SHEETS[kind].some((column) => column.field === field);
  const roles = [...Array(width).keys()].find((index) => couldHold(table, headerRow, index)[0] === 'role');
  for (let index = 0; index < width; index++) {
    const texts = kind === 'shots' ? samplesBelow(table, headerRow, index) : [];
    const own = Object.entries(SHOT_GIVEAWAYS).flatMap(([field, fits]) => (texts[0] && most(texts, fits) ? field : []));
    // A shot's scene stands before its description.
    const isInOrder = (field: string): boolean =>
      field === 'role' ? index === (roles ?? index) : field !== 'sceneLabel' || !mapping.includes('description');
    mapping.push([...own, ...couldHold(table, headerRow, index)].filter(isInOrder).find(free));
  }
  // A line's amount follows what it was worked out from.
  const amounts = mapping.findLastIndex(
    (_, index) => kind === 'budget' && couldHold(table, headerRow, index).includes('planned'),
  );
  if (amounts >= 0)
    return mapping.map((field, index) => (index === amounts ? 'planned' : field === 'planned' ? undefined : field));
  // Beside pages or INT and EXT, the first figures are the scene's number, and any later ones its cast's.
  if (!mapping.includes('pageEighths') && !mapping.includes('setting')) return mapping;
  const figures = [...mapping.keys()].filter((index) => couldHold(table, headerRow, index).includes('plannedMinutes'));
  const fields = ['sceneNumber', 'cast'].filter(free);
  return mapping.map((field, index) => (figures.includes(index) ? fields[figures.indexOf(index)] : field));
}

/** Whether a table with no headings can be read only one way: a stripboard, a timeline, costs, or people with roles and contacts. */
export function isSureGuess(table: Table, mapping: Mapping): boolean {
  const columns = mapping.map((_, index) => samplesBelow(table, -1, index));
  const textsOf = (field: string): string[] => columns[mapping.indexOf(field)] ?? [];
  const hasOnly = (...fields: string[]): boolean =>
    mapping.every((field = '', index) => fields.includes(field) || !columns[index]?.[0]);
  if (mapping.includes('setting') && mapping.includes('pageEighths'))
    return hasOnly('sceneNumber', 'setting', 'sceneLabel', 'timeOfDay', 'pageEighths', 'cast', 'notes');
  if (mapping.includes('plannedStart')) return hasOnly('plannedStart', 'sceneLabel') && mapping.includes('sceneLabel');
  if (mapping.includes('planned')) return hasOnly('name', 'planned') && mapping.includes('name');
  return (
    hasOnly('personName', 'role', 'phone', 'email') &&
    ['phone', 'email'].some((field) => mapping.includes(field)) &&
    textsOf('personName').every(isName) &&
    mapping.includes('role') &&
    most(textsOf('role'), (text) => CREW_ROLE.test(text))
  );
}
