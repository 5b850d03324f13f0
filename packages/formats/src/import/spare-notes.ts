import { parseClock, sortBy } from '@shootday/core';
import type { Table } from '../files/table';
import { BY_A_WORD, candidatesFor, headsField } from '../sheets/headings';
import type { SheetKind } from '../sheets/sheets';
import { CREW_ROLE, isEveryone } from '../sheets/trade-words';
import { hasLetter, isDash, mentions } from '../sheets/words';
import { listsNames } from './facts';
import { headingsAt } from './header';
import type { Mapping } from './reading';
import { most, samplesBelow } from './samples';

/** A second column for one of these still says something about its row. */
const WORDY_FIELDS = ['notes', 'description', 'sceneLabel', 'role', 'cast', 'people', 'location'];
export const headsDetails = mentions(
  'who, people, lead, owner, responsible, participants, featuring, angle, kit, gear, equipment, audio, sound, props, lighting, wardrobe',
);

export const headsAnAside = mentions(
  'status, priority, confirm, company, business, firm, org, timestamp, id, created, updated, modified, colour, color, web, link, url, responsab, led by, story, pronoun, shirt, screen, lx, music, video, lights, look, playback',
);
const headsContributors = mentions('contributor, interviewee');
export const headsPeople = mentions('who, with, people, participants, featuring, on stage, on camera, on screen');
export const headsNotes = mentions('note, comment, remark');
/** Any number of columns may fill it. A budget's line has details in place of notes. */
export const takesRemarks = (field?: string): boolean => field === 'notes' || field === 'detail';

/** Gives Notes the columns of words that the trade knows, and that have no field left: Description beside Notes, Who, Angle. */
export function withSpareNotes(mapping: Mapping, table: Table, kind: SheetKind, headerRow: number): Mapping {
  if (kind === 'script' || kind === 'locations' || kind === 'budget') return mapping;
  const headings = headingsAt(table, kind, headerRow);
  const holdsNames = (index: number): boolean => {
    const texts = samplesBelow(table, headerRow, index).filter((text) => !isEveryone(text));
    return (
      texts.length > 1 && texts.filter((text) => listsNames(text) && !CREW_ROLE.test(text)).length * 2 > texts.length
    );
  };
  // With no other title, a schedule's contributors are its titles.
  const lacksCast = kind === 'schedule' && mapping.includes('sceneLabel') && !mapping.includes('cast');
  const cast = headings.findIndex(
    (heading, index) =>
      lacksCast && !mapping[index] && (headsContributors(heading) || (headsPeople(heading) && holdsNames(index))),
  );
  return mapping.map((field, index) => {
    if (field) return field;
    if (index === cast) return 'cast';
    const heading = headings[index] ?? '';
    const isSecond = candidatesFor(heading, index, kind).some(
      ({ column, distance }) =>
        WORDY_FIELDS.includes(column.field) && mapping.includes(column.field) && distance < BY_A_WORD,
    );
    const texts = isSecond || (kind !== 'crew' && headsDetails(heading)) ? samplesBelow(table, headerRow, index) : [];
    return texts.some(({ length }) => length > (isSecond ? 4 : 1)) && most(texts, hasLetter) ? 'notes' : undefined;
  });
}

/** A workbook's time of day is read with its seconds. */
const withoutSeconds = (cell: string): string =>
  cell === `${parseClock(cell.slice(0, 8))}:00` ? cell.slice(0, 5) : cell;

export const labelFor = (heading: string): string => heading + ([':', '?'].includes(heading.slice(-1)) ? ' ' : ': ');

/** Each row's notes from all their columns. Those that are not headed as notes say what they are. */
export function notesOf(
  rows: readonly string[][],
  mapping: Mapping,
  headings: readonly string[],
  kind: SheetKind,
): string[] {
  const columns = mapping.flatMap((field, index) => {
    if (!takesRemarks(field)) return [];
    const heading = headings[index] ?? '';
    const isNotes = !heading || (kind === 'budget' && headsNotes(heading)) || headsField(heading, kind, field);
    return { index, label: isNotes ? '' : labelFor(heading) };
  });
  // A note that opens with an age marks a minor, so a file's own notes come first.
  const inOrder = sortBy(columns, ({ label }) => (label ? 1 : 0));
  return rows.map((cells) =>
    inOrder
      .flatMap(({ index, label }) =>
        cells[index] && !(label && isDash(cells[index])) ? label + withoutSeconds(cells[index]) : [],
      )
      .join('\n'),
  );
}
