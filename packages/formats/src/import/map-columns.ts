import { sortBy } from '@shootday/core';
import type { Table } from '../files/table';
import { Doubt } from '../sheets/cell-type';
import { wholeDateIn } from '../sheets/dates';
import { type Candidate, candidatesFor, spelling } from '../sheets/headings';
import type { SheetKind } from '../sheets/sheets';
import { cardIn, phone, squash } from '../sheets/text-cells';
import { IN_SECONDS } from '../sheets/time-cells';
import { CREW_ROLE, isCameraMove, isHonorific, namesAThirdParty, SHOT_SIZE } from '../sheets/trade-words';
import { hasDigit, mentions, oneOf } from '../sheets/words';
import { hasName, phonesIn } from './facts';
import { headingsAt } from './header';
import type { Mapping } from './reading';
import { most, samplesBelow } from './samples';

const headsDuration = mentions('dur, length');
const headsVendors = oneOf('vendor, vendors, supplier, suppliers');
const headsMovement = mentions('mov, mot, mouv, cameramo, bewegung, kamerabewegung');

const isCode = (text: string): boolean => /^\S{0,3}\d\S{0,4}$/.test(text);

/** Under "Contact", each cell may give a name and then how to reach them. */
const holdsCards = (texts: string[]): boolean =>
  texts.length > 0 && most(texts, (text) => Boolean(cardIn(text)?.name.includes(' ')));

/** Whether a column's cells bear its heading out: "Time" may hold lengths, and "Scene" numbers or titles. */
function fitsHeading({ column, distance }: Candidate, heading: string, texts: string[], kind: SheetKind): boolean {
  if (texts.length === 0) return true;
  // A shot's seconds are its time on screen, not the time that it takes to shoot.
  if (kind === 'shots' && column.field === 'plannedMinutes' && distance > 0)
    if (
      IN_SECONDS.test(heading) ||
      (headsDuration(heading) && most(texts, (text) => /^0?:0\d$/.test(text))) ||
      most(texts, (text) => /\d\s*(s|secs?|seconds?|[ap]m)$|^(0?[6-9]|1\d):\d\d(:00)?$|^0?0:00:\d\d/i.test(text))
    )
      return false;
  // A start from zero is a shot's place in the finished film.
  if (kind === 'shots' && column.field === 'start')
    return most(texts, (text) => /^(0?[5-9]|[12]\d|[1-4])[:h]\d\d/.test(text)) && !/^0?0:/.test(texts[0] ?? '');
  if (column.field === 'sceneNumber' && distance > 2 && spelling(heading) !== 'sc')
    return (
      most(texts, isCode) || (!/^scene(?!number)/.test(spelling(heading)) && texts.every(({ length }) => length <= 20))
    );
  if (column.field === 'sceneLabel' && kind !== 'shots' && distance > 1) return !most(texts, isCode);
  if (column.field === 'role' && most(texts, (text) => isHonorific(squash(text)))) return false;
  if (column.type === phone && spelling(heading) === 'number') return most(texts, (text) => Boolean(phonesIn(text)[0]));
  if (column.field === 'timeOfDay' && spelling(heading).endsWith('time')) return !texts.some(hasDigit);
  // "Grade" may head jobs, or years at school.
  if (column.field === 'role' && spelling(heading) === 'grade') return most(texts, (text) => !isCode(text));
  // "Vendor" may head their trades or their firms.
  if (column.field === 'role' && headsVendors(spelling(heading))) return most(texts, (text) => CREW_ROLE.test(text));
  // A birthday is often noted without its year, and "Born" may head places.
  if (column.field === 'birthDate' && ['birthday', 'born'].includes(spelling(heading)))
    return most(texts, (text) => Boolean(wholeDateIn(text)));
  if (column.field === 'label' && spelling(heading).startsWith('est')) return false;
  // "Frame" may head a storyboard's numbers, or sizes.
  if (column.field === 'label' && spelling(heading) === 'frame') return most(texts, isCode);
  if (column.field === 'size' && spelling(heading) === 'frame')
    return most(texts, (text) => SHOT_SIZE.test(text) && text.length < 16);
  // "Camera" may head how it moves, or which one it is.
  if (column.field === 'movement' && !headsMovement(heading)) return most(texts, isCameraMove);
  // "Contact" may head names, addresses or numbers.
  if (spelling(heading).includes('contact') && (column.type === phone || column.field === 'personName'))
    return most(texts, (text) => !text.includes('@') && /\d{2}/.test(text) === (column.type === phone));
  if (distance === 0 && column.field !== 'isTalent') return true;
  const read = column.type.reader({ heading, texts, currency: 'USD' });
  return most(texts, (text) => {
    const value = read(text);
    return (
      !(value instanceof Doubt) || (value.offers.length > 0 && column.type.look !== 'flag' && !column.type.choices)
    );
  });
}

/** In "Name, Cell, Agent, Phone", the contacts that start again after the agent are the agent's. */
function withOwners(headings: string[]): string[] {
  const contacts = headings.map((heading, index) =>
    candidatesFor(heading, index, 'crew')
      .map(({ column }) => column.field)
      .find((field) => field === 'phone' || field === 'email'),
  );
  const owners = contacts.map((contact, index) => (contact ? contacts.lastIndexOf(undefined, index) : -1));
  const startsAgain = (owner: number): boolean =>
    contacts.some((contact, index) => owners[index] === owner && contacts.indexOf(contact) < owner);
  return headings.map((heading, index) => {
    const owner = owners[index] ?? -1;
    const party = headings[owner]?.split(' ').find(namesAThirdParty);
    return party && startsAgain(owner) ? `${party} ${heading}` : heading;
  });
}

/** Matches headings to fields, the surest first. */
export function mapColumns(table: Table, kind: SheetKind, headerRow: number): Mapping {
  const written = headingsAt(table, kind, headerRow);
  const headings = kind === 'crew' ? withOwners(written) : written;
  const mapping: Mapping = headings.map(() => undefined);
  const samples = headings.map((_, index) => samplesBelow(table, headerRow, index));
  const areCards = samples.map((texts) => kind === 'crew' && holdsCards(texts));
  const candidates = sortBy(
    headings.flatMap((heading, index) => candidatesFor(heading, index, kind)),
    ({ index, distance }) => (samples[index]?.length === 0 && distance > 0 ? 1 : 0),
    // Under "Who", a list may say who each person is.
    ({ column, index, distance }) =>
      Number(column.field === 'personName' && distance > 1 && !areCards[index] && !most(samples[index] ?? [], hasName)),
    // A column of contacts is read as phones or emails only once it is known that another gives the names.
    ({ column, index }) => (column.field !== 'personName' && areCards[index] ? 1 : 0),
    ({ distance }) => distance,
  );
  const hasFirstNames = candidates.some(({ column }) => column.field === 'firstName');
  const hasBothHalves = hasFirstNames && candidates.some(({ column }) => column.field === 'lastName');
  for (const candidate of candidates) {
    const { column, index } = candidate;
    if (mapping[index] || (!column.repeats && mapping.includes(column.field))) continue;
    if (column.field === 'personName' && hasBothHalves && candidate.distance > 1) continue;
    const givesNames = column.field === 'personName' && areCards[index] && !hasFirstNames;
    if (givesNames || fitsHeading(candidate, headings[index] ?? '', samples[index] ?? [], kind))
      mapping[index] = column.field;
  }
  // Under any heading, names with their contacts are the people, unless another column names those.
  const cards = areCards.findIndex(
    (is, index) => is && !namesAThirdParty(headings[index] ?? '') && mapping[index] !== 'notes',
  );
  return cards < 0 || hasFirstNames || mapping.includes('personName') ? mapping : mapping.with(cards, 'personName');
}
