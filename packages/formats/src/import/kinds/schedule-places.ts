import { HEADER_DEPTH } from '../../files/limits';
import { once } from '../../sheets/once';
import { isParticular } from '../../sheets/trade-words';
import { hasLetter, isWholeNumber, oneOf, wordsOf } from '../../sheets/words';
import { DASH } from '../../typed/lines';
import { clocksIn } from '../facts';
import { labelledAs } from '../labelled-lines';
import type { LooseRow } from '../line';
import { listed, quoted } from '../quoting';
import { loneText } from '../sift-rows';
import type { Worksheet } from '../worksheet';
import { marksADay } from './schedule-days';

function placeIn(text = ''): string | undefined {
  const [place = text.split(' @ ')[1] ?? ''] = isParticular(text.split(':')[0]?.split(' ').at(-1) ?? '')
    ? labelledAs('name', [{ row: 0, cells: [text] }])
    : [];
  return hasLetter(place) && !clocksIn(place)[0] ? place.split(', ')[0]?.slice(0, 200) : undefined;
}

/** With no column for it, a line under a block may give its place, or a head that of the blocks below: "Portraits @ The Mill". */
export function inferPlaces(sheet: Worksheet): void {
  const { lines, table } = sheet;
  if (sheet.isExport || lines.some(({ values }) => values.location)) return;
  const around = sheet.rowsLeftOut().slice(0, HEADER_DEPTH);
  // "Ceremony - The Mill" heads a section as its title does the file, which no block follows.
  const afterDash = (line: LooseRow): string | undefined => {
    const [text = '', next] = [loneText(line), lines.some(({ row }) => row === line.row + 1)];
    const [, after = ''] = text.split(DASH);
    const place = after.startsWith('at ') ? after.slice(3) : !marksADay(text) && after;
    return next && table.emphasised?.has(text) && place ? placeIn(` @ ${place}`) : undefined;
  };
  const named = around
    .map((line) => ({ ...line, place: placeIn(loneText(line)) ?? afterDash(line) ?? '' }))
    .filter(({ place }) => place);
  const hasRows = (from: number, to = Infinity): boolean => lines.some(({ row }) => row > from && row < to);
  const areHeads = named.every(({ row }, at) => hasRows(row, named[at + 1]?.row)) && !hasRows(-1, named[0]?.row);
  // The only location of a call sheet is imported by itself, and is then the day's main one.
  const heads = areHeads && (named[1] || marksADay(table.name ?? '')) ? named : [];
  const places = lines.map(({ row, values: { notes = '' } }) => {
    const own = String(notes)
      .split('\n')
      .find((text) => text.includes(': ') && placeIn(text) && !text.includes(' @ '));
    const below = areHeads ? undefined : named.find((line) => line.row === row + 1);
    return placeIn(own) ?? (below ?? heads.findLast((head) => head.row < row))?.place;
  });
  const distinct = [...new Set(places)].flatMap((place) => place ?? []);
  const message = `Locations are taken from the lines ${heads[0] ? 'above' : 'under'} the blocks: ${listed(distinct, quoted)}.`;
  if (distinct[0] && sheet.assume('places', message, 'Give them no location'))
    for (const [at, { values }] of lines.entries()) values.location = places[at];
}

const isNumberLabel = oneOf('loc, location, l, venue, site, no');

const wordsOfPlace = (text: string): string[] => wordsOf(text).filter((word) => !isNumberLabel(word) && word !== 'the');

/** "2" or "Loc 2". */
export function numberOfPlace(text = ''): number | undefined {
  const words = wordsOfPlace(text).join();
  return isWholeNumber(words) ? Number(words) : undefined;
}

/** A call sheet's schedule gives its locations by their numbers, or by a part of their names. */
export function namePlaces(sheet: Worksheet): void {
  const { places = [] } = sheet.options;
  const placeOf = once((text: string): string | undefined => {
    const [words, wanted] = [wordsOfPlace(text), numberOfPlace(text)];
    const [place, another] = places.filter(({ name, number }) =>
      wanted ? number === wanted : words[0] && words.every((word) => wordsOf(name).includes(word)),
    );
    return another ? undefined : place?.name;
  });
  for (const line of places[0] ? sheet.lines : []) {
    const place = placeOf(String(line.values.location ?? ''));
    if (!place) continue;
    line.values.location = place;
    line.cells = line.cells.map((cell, index) => (sheet.mapping[index] === 'location' ? place : cell));
  }
}
