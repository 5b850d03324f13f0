import { parseClock } from '@shootday/core';
import { headsField, spelling } from '../../sheets/headings';
import { splitDate } from '../../sheets/time-cells';
import { hasDigit, isWholeNumber, mentions } from '../../sheets/words';
import type { Line } from '../line';
import type { Mapping } from '../reading';
import { most, saysSomething } from '../samples';
import { headsNotes } from '../spare-notes';

const MAX_TITLE_LENGTH = 120;
const headsActions = mentions('action, activity');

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
  // With no script, a set is a place, and what is shot there is the title.
  const isPlace =
    spelling(headings[set] ?? '') === 'set' &&
    (!mapping.includes('sceneNumber') || headings.some(headsActions)) &&
    !['location', 'pageEighths', 'setting', 'timeOfDay'].some((field) => mapping.includes(field));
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
  const unheaded = mapping.findLastIndex(
    (field, index) => isPlace && !field && (index === set - 1 || fillsGaps(index)) && isFree(index),
  );
  const notes = headed < 0 ? unheaded : headed;
  const areShort = lines.every(({ cells }) => (cells[notes] ?? '').length <= MAX_TITLE_LENGTH);
  if (notes < 0 || !areShort || (set >= 0 && !isPlace)) return mapping;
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
  const at = headings.findIndex((heading, index) => !mapping[index] && spelling(heading) === 'set');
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
