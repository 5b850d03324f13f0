import { parseClock } from '@shootday/core';
import { typeFromTitle } from '../../sheets/choice-cells';
import { SET } from '../../sheets/columns/translations';
import { headsField, spelling } from '../../sheets/headings';
import { splitDate } from '../../sheets/time-cells';
import { hasDigit, isWholeNumber, mentions, oneOf } from '../../sheets/words';
import type { Line } from '../line';
import { nameOf, quoteColumn } from '../quoting';
import type { Mapping } from '../reading';
import { most, saysSomething } from '../samples';
import { headsAnAside, headsDetails, headsNotes, notesOf } from '../spare-notes';
import type { Worksheet } from '../worksheet';
import { isPreparation, isStrip } from './schedule-types';
import { opensWithSetting } from './script';

const MAX_TITLE_LENGTH = 120;
const MIN_SHARING = 1.25;
const MIN_DISTINCT = 0.7;
const headsActions = mentions('action, activity');
const isWordForSet = oneOf(`set, ${SET}`);
const headsSets = (heading = ''): boolean => isWordForSet(spelling(heading));
/** With these, a set is a part of its scene's heading. */
const isOfStrips = (mapping: Mapping): boolean =>
  ['pageEighths', 'setting', 'timeOfDay'].some((field) => mapping.includes(field));

const areShort = (lines: readonly Line[], index: number): boolean =>
  lines.every(({ cells }) => (cells[index] ?? '').length <= MAX_TITLE_LENGTH);

/** Whether the blocks share the texts of one column, as they do places, and each has its own in the other. */
function tellsApart(lines: readonly Line[], shared: number, own: number): boolean {
  const rows = lines.filter(({ cells }) => cells[shared]);
  const variety = (index: number): number =>
    new Set(rows.map(({ cells }) => cells[index] ?? '').filter(index === own ? saysSomething : Boolean)).size;
  return variety(own) >= Math.max(variety(shared) * MIN_SHARING, rows.length * MIN_DISTINCT);
}

/** "Time" is often merged over a start and an end. */
function findEnds(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  const start = mapping.indexOf('plannedStart');
  const holdsTimes = (index: number): boolean =>
    lines.slice(0, 20).some(({ cells }) => !isWholeNumber(cells[index] ?? '') && parseClock(cells[index] ?? ''));
  const end = [start + 1, start + 2].find(
    (index) => headings[start + 1] === '' && headings[index] === '' && holdsTimes(index),
  );
  return start < 0 || !end || mapping.includes('end') ? mapping : mapping.with(end, 'end');
}

/** "Description" holds the notes beside a title, and otherwise the titles, if it is short enough. */
function findTitles(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  const set = mapping.indexOf('sceneLabel');
  const isFree = (index: number): boolean =>
    mapping[index] === 'notes' ||
    (!mapping[index] &&
      most(
        lines.map(({ cells }) => cells[index] ?? ''),
        saysSomething,
      ));
  const headed = headings.findLastIndex(
    (heading, index) => isFree(index) && headsField(heading, 'schedule', 'sceneLabel'),
  );
  // Lunch has a title, but no set.
  const fillsGaps = (index: number): boolean =>
    lines.some(({ cells }) => cells[index] && !cells[set]) && lines.every(({ cells }) => cells[index] || !cells[set]);
  // With no script, a set is a place, and what is shot there is the title.
  const isPlace =
    headsSets(headings[set]) &&
    (!mapping.includes('sceneNumber') ||
      headings.some(headsActions) ||
      (fillsGaps(headed) && tellsApart(lines, set, headed))) &&
    !mapping.includes('location') &&
    !isOfStrips(mapping);
  const unheaded = mapping.findLastIndex(
    (field, index) => isPlace && !field && (index === set - 1 || fillsGaps(index)) && isFree(index),
  );
  const notes = headed < 0 ? unheaded : headed;
  if (notes < 0 || !areShort(lines, notes) || (set >= 0 && !isPlace)) return mapping;
  const other = headings.findIndex((heading, index) => !mapping[index] && headsNotes(heading));
  const fields = { [notes]: 'sceneLabel', [other]: 'notes', [set]: 'location' };
  return mapping.map((field, index) => fields[index] ?? field);
}

/** A lookbook's blocks go by their looks, where nothing else names them. */
function findLooks(mapping: Mapping, headings: string[]): Mapping {
  const at = headings.findIndex((heading) => spelling(heading) === 'look');
  return at < 0 || mapping.includes('sceneLabel') ? mapping : mapping.with(at, 'sceneLabel');
}

/** A calendar gives each time with its date. */
function findDatedStarts(mapping: Mapping, _: string[], lines: readonly Line[]): Mapping {
  const at = mapping.indexOf('date');
  const hasTimes = !mapping.includes('plannedStart') && lines.some(({ cells }) => splitDate(cells[at] ?? '').date);
  return hasTimes ? mapping.with(at, 'plannedStart') : mapping;
}

/** Beside a title of its own, a block's set is its place. */
function findSets(mapping: Mapping, headings: string[]): Mapping {
  const at = headings.findIndex((heading, index) => !mapping[index] && headsSets(heading));
  return at < 0 || mapping.includes('location') ? mapping : mapping.with(at, 'location');
}

/** Under "#", a run of show counts its rows, breaks and all. */
function withoutRowNumbers(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  const at = mapping.indexOf('sceneNumber');
  const timed = lines.filter(({ cells }) => hasDigit(cells[mapping.indexOf('plannedStart')] ?? ''));
  const counts = timed.length > 3 && timed.every(({ cells }, place) => cells[at] === String(place + 1));
  return counts && spelling(headings[at] ?? '') === 'number' && mapping.includes('sceneLabel')
    ? mapping.with(at, undefined)
    : mapping;
}

export function adjustColumns(matched: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  const steps = [findDatedStarts, findEnds, findTitles, findLooks, findSets, withoutRowNumbers];
  return steps.reduce((mapping, adjust) => adjust(mapping, headings, lines), matched);
}

/** The columns in Notes that could hold the titles. */
const descriptionsIn = ({ mapping, headings }: Worksheet): number[] =>
  [...mapping.keys()].filter(
    (index) =>
      mapping[index] === 'notes' &&
      ![headsNotes, headsDetails, headsAnAside].some((heads) => heads(headings[index] ?? '')),
  );

/** Among strips, a row that is none goes by its description, and its set is its place. */
export function titleOtherRows(sheet: Worksheet): void {
  const { mapping, headings, lines, kind } = sheet;
  const at = descriptionsIn(sheet).find((index) => headsField(headings[index], kind, 'sceneLabel', 'notes'));
  if (at === undefined || !headsSets(sheet.heading('sceneLabel')) || !lines.some(isStrip)) return;
  for (const { cells, values } of lines.filter((line) => !isStrip(line))) {
    const [set, title] = [String(values.sceneLabel ?? ''), cells[at] ?? ''];
    // A stripboard writes "LUNCH" where the set would be.
    const isTitled = typeFromTitle(set, true) !== 'scene' || isPreparation(set) || opensWithSetting(values);
    const isBlock = set || values.plannedStart;
    if (isTitled || !isBlock || !saysSomething(title) || title.length > MAX_TITLE_LENGTH) continue;
    values.sceneLabel = title;
    values.location ??= set || undefined;
    const spare = values.location === set ? undefined : 'notes';
    const rest = mapping.with(at, undefined).with(mapping.indexOf('sceneLabel'), spare);
    values.notes = notesOf([cells], rest, headings, kind)[0] || undefined;
  }
}

/** Under any headings, titles that repeat may be places, and a column in Notes the titles. */
export function reviewTitles(sheet: Worksheet): void {
  const { mapping, lines, options, guesses } = sheet;
  const [name, titles] = ['column of sceneLabel', mapping.indexOf('sceneLabel')];
  const areTimedSets =
    sheet.has('plannedStart') && !lines.some(({ cells }) => opensWithSetting({ sceneLabel: cells[titles] }));
  const areHeadings = !areTimedSets && (isOfStrips(mapping) || lines.some(({ values }) => values.setting));
  if (options.mapping || sheet.table.typed || areHeadings || guesses.some((guess) => guess.name === name)) return;
  const rival = descriptionsIn(sheet).find(
    (index) =>
      areShort(lines, index) &&
      [lines, lines.filter(isStrip)].some((rows) => rows[0] && tellsApart(rows, titles, index)),
  );
  if (rival === undefined) return;
  const isTitle = (text: string): boolean => lines.some(({ values }) => values.sceneLabel === text);
  const swapped = mapping.with(rival, 'sceneLabel').with(titles, sheet.has('location') ? 'notes' : 'location');
  guesses.push({
    name,
    message: `Title is read from ${quoteColumn(sheet, titles, isTitle)}, and not from ${quoteColumn(sheet, rival, (text) => !isTitle(text))}.`,
    places: [],
    answers: [{ label: `Use ${nameOf(sheet, rival)}`, mapping: swapped }],
    // Pages come from a script, whose scenes go by their sets.
    isAccepted: sheet.has('pageEighths'),
  });
}
