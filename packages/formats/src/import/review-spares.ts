import { groupBy } from '@shootday/core';
import type { SheetKind } from '../sheets/sheets';
import { isFigure } from '../sheets/text-cells';
import { CREW_ROLE, isEveryone } from '../sheets/trade-words';
import { hasDigit, hasLetter, mentions } from '../sheets/words';
import { clocksIn, hasName, listsNames } from './facts';
import { listed, nameOf, quoteColumn, titleOf } from './quoting';
import { most, samplesBelow } from './samples';
import { loneText } from './sift-rows';
import { headsAnAside, headsDetails, headsPeople, takesRemarks } from './spare-notes';
import { isYesOrNo } from './unread-columns';
import type { Worksheet } from './worksheet';

/** Their cells have no look that would tell them from notes. */
const PLAIN_WORDS: Partial<Record<SheetKind, string[]>> = {
  crew: ['role'],
  schedule: ['location'],
  shots: ['sceneLabel', 'description'],
  locations: ['address'],
};

const MAX_OFFERS = 3;

/** The fields that a column in Notes could fill: one that the table otherwise lacks, or a part of the names beside it. */
function otherFieldsOf(sheet: Worksheet, index: number): string[] {
  const { mapping, headings, kind, table, headerRow, lines } = sheet;
  const textsOf = (at: number): string[] => samplesBelow(table, headerRow, at);
  const [heading = '', texts] = [headings[index], textsOf(index)];
  if (
    !takesRemarks(mapping[index]) ||
    (kind !== 'crew' && headsDetails(heading)) ||
    headsAnAside(heading) ||
    // A form's question may ask for a role, if it has a few set answers.
    (heading.endsWith('?') && (kind !== 'crew' || new Set(texts).size * 2 > texts.length))
  )
    return [];
  if (most(texts, (text) => clocksIn(text).length > 0))
    return kind === 'schedule' && !sheet.has('plannedMinutes') ? ['end'] : [];
  const standsBefore =
    index < mapping.findIndex((field) => field === (kind === 'shots' ? 'description' : 'sceneLabel'));
  if (standsBefore && texts.every((text) => hasDigit(text) && text.length < 12)) {
    if (kind === 'shots') return [new Set(texts).size < texts.length ? 'sceneLabel' : 'label'];
    // A run of show numbers every row, and a shoot only its scenes.
    if (texts.length < lines.filter((line) => !loneText(line)).length - 1) return ['sceneNumber'];
  }
  if (!most(texts, (text) => !isFigure(text) && !isYesOrNo(text) && text.length > 2)) return [];
  const isHalfAName = (at: number): boolean =>
    ['personName', 'firstName', 'lastName'].includes(mapping[at] ?? '') &&
    most(textsOf(at), (text) => hasLetter(text) && !text.includes(' '));
  const beside = [index - 1, index + 1].filter(isHalfAName).length;
  const part = sheet.has('lastName') ? (beside > 1 ? 'middleName' : 'firstName') : 'lastName';
  // A scene stands before its shots.
  const mayBeScenes =
    !lines[0]?.section &&
    index < mapping.findLastIndex((field) => field === 'label' || field === 'description') &&
    new Set(texts).size < lines.length;
  const isTown = mapping[index - 1] === 'address' && !textsOf(index - 1).some((text) => text.includes(','));
  return [...(beside ? [part] : []), ...(isTown ? ['city'] : []), ...(PLAIN_WORDS[kind] ?? [])].filter(
    (field) => field !== 'sceneLabel' || mayBeScenes,
  );
}

const headsOwners = mentions('lead, owner, responsib, responsab, crew, staff');

/** Under any heading, names may be cast. Under "Who", so may anything but the crew's roles. */
function mayBeCast({ kind, mapping, headings, table, headerRow }: Worksheet, index: number): boolean {
  const [heading = '', texts] = [headings[index], samplesBelow(table, headerRow, index)];
  if (kind !== 'schedule' || mapping[index] !== 'notes' || headsOwners(heading)) return false;
  if (headsPeople(heading)) return texts.some((text) => !CREW_ROLE.test(text) && !isEveryone(text));
  return (
    !headsDetails(heading) &&
    !headsAnAside(heading) &&
    most(texts, (text) => text.length > 2 && !isYesOrNo(text) && listsNames(text))
  );
}

/** Lists the columns in Notes that could fill a field which the table lacks. */
export function reviewSpares(sheet: Worksheet, spare: number[]): void {
  const options = spare.flatMap((index) =>
    [
      ...(mayBeCast(sheet, index) ? ['cast'] : []),
      ...(sheet.kind !== 'crew' && headsPeople(nameOf(sheet, index)) ? [] : otherFieldsOf(sheet, index)),
    ].map((field) => ({ field, index })),
  );
  for (const [field, own] of groupBy(options, (option) => option.field)) {
    if (sheet.has(field)) continue;
    sheet.guess(
      `no ${field}`,
      `No column is read as ${titleOf(sheet, field)?.replace('.', '')}. Notes take ${listed(own, ({ index }) => quoteColumn(sheet, index, field === 'cast' ? hasName : undefined), MAX_OFFERS)}.`,
      own.slice(0, MAX_OFFERS).map(({ index }) => ({
        label: `Use ${nameOf(sheet, index)} as ${titleOf(sheet, field)}`,
        mapping: sheet.mapping.with(index, field),
      })),
    );
  }
}
