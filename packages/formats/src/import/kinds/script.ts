import { fold } from '@shootday/core';
import { namesInCue } from '../../files/screenplay';
import { typeFromTitle } from '../../sheets/choice-cells';
import type { SheetRow } from '../../sheets/column';
import { once } from '../../sheets/once';
import { isShouted, squash } from '../../sheets/text-cells';
import { isEveryone, SCENE_TITLE } from '../../sheets/trade-words';
import { joinLines, startsInLowerCase } from '../../sheets/words';
import type { Line } from '../line';
import { listed, quoted } from '../quoting';
import type { KindRules, Worksheet } from '../worksheet';
import { joinBreakdowns } from './breakdowns';
import { nameCast } from './scene-cast';
import { marksADay } from './schedule-days';

const SETTING = /^(?:(INT\.?\s*[/-]\s*EXT|EXT\.?\s*[/-]\s*INT|I\.?\/E|E\/I)|(INT)|EXT|EST)\b[.\s:-]*/i;
const MAX_SPEAKERS_NAMED = 6;
const OWN_DETAILS = [
  'sceneNumber',
  'pageEighths',
  'setting',
  'timeOfDay',
  'plannedStart',
  'end',
  'plannedMinutes',
  'type',
];
const TIME_OF_DAY =
  /(?:\s+[-–—]+|\s*--|[.,])\s*((?:(?:early|late|next|that|the|same|moments?|minutes|a|few|mid|(?:mon|tues|wednes|thurs|fri|satur|sun)day)[ -]?)*(?:day|night|morning|afternoon|evening|noon|dawn|dusk|sunrise|sunset|twilight|magic hour|golden hour|continuous|later|same|same time|tag|nacht|morgen|abend|jour|nuit|matin|soir|d[ií]a|noche|tarde))\b(?: \d\d?\b)?\.?(?: \d\d[:.]?\d\d)?(?=\s*(?:$|[-–—([])|([.,]))/gi;

/** A call sheet gives each scene a second row, with its synopsis under its set. */
export function joinSynopses(sheet: Worksheet): void {
  // A document or a one-liner may also set it in the title's own cell.
  for (const { values } of sheet.lines.filter((line) => sheet.table.indents || line.values.pageEighths)) {
    const [title, ...rest] = String(values.sceneLabel).split('\n');
    if (rest.length > 0) Object.assign(values, { sceneLabel: title, notes: joinLines(...rest, values.notes) });
  }
  const synopses = new Set<Line>();
  for (const [index, line] of sheet.lines.entries()) {
    const [above, text] = [sheet.lines[index - 1], sheet.text(line, 'sceneLabel')];
    const standsAlone = OWN_DETAILS.some((field) => sheet.text(line, field)) || SETTING.test(text);
    if (!text || standsAlone || typeFromTitle(text, true) !== 'scene') continue;
    if (
      above?.row !== line.row - 1 ||
      !above.values.sceneNumber ||
      !(above.values.pageEighths || above.values.timeOfDay)
    )
      continue;
    if (
      !sheet.assumeAt(
        above,
        undefined,
        'second rows',
        `Its synopsis, ${quoted(text)}, is taken from the row below.`,
        'Keep the rows apart',
      )
    )
      continue;
    above.values.notes = joinLines(text, above.values.notes);
    synopses.add(line);
  }
  sheet.setAside((line) => synopses.has(line) && 'it is read as the synopsis of the scene above');
  if (!sheet.isExport && !sheet.table.holds) joinBreakdowns(sheet);
}

/** "Int. barn" is a scene's heading, where "Est. wrap" and "Ext shots" are not. */
export function opensWithSetting({ sceneLabel = '' }: SheetRow): boolean {
  const [prefix = ''] = SETTING.exec(String(sceneLabel)) ?? [];
  return (prefix.includes('.') || prefix.includes('/') || isShouted(prefix)) && squash(prefix) !== 'est';
}

/** Fills a scene's I/E and D/N from its heading, and gives the set. */
export function readHeading(values: SheetRow): string {
  const heading = String(values.sceneLabel ?? '');
  const [prefix = '', both, inside] = SETTING.exec(heading) ?? [];
  const lights = [...heading.matchAll(TIME_OF_DAY)];
  // Before a stop or a comma it may be a part of the set, as in "MRS. DAY, KITCHEN - NIGHT".
  const [suffix = '', light = ''] = lights.find(([, , stop]) => !stop) ?? lights[0] ?? [];
  if (prefix) values.setting ??= both ? 'INT/EXT' : inside ? 'INT' : 'EXT';
  values.timeOfDay ??= light.toUpperCase() || undefined;
  return (
    heading
      .slice(prefix.length)
      .replace(fold(String(values.timeOfDay)) === fold(light) ? suffix : '', '')
      .trim() || heading
  );
}

/** A title may hold a whole scene: "Sc 3 INT. SHED - DAY (Maud, Pip)". */
export function splitSceneTitles(sheet: Worksheet): void {
  for (const line of sheet.has('sceneNumber') ? [] : sheet.lines) {
    const [, sceneNumber, sceneLabel = ''] = SCENE_TITLE.exec(String(line.values.sceneLabel)) ?? [];
    if (!sceneNumber || startsInLowerCase(sceneLabel)) continue;
    Object.assign(line.values, { sceneNumber, sceneLabel });
    const [, heading, names] = /^(.+) \((\p{Lu}[^()]*)\)$/u.exec(sceneLabel) ?? [];
    if (!names || sheet.has('cast')) continue;
    if (sheet.assumeAt(line, 'sceneLabel', 'cast in title', `${quoted(names)} is read as its cast.`, 'That is no cast'))
      Object.assign(line.values, { sceneLabel: heading, cast: names.split(/, | & | and /) });
  }
}

/** "All" would otherwise become a character. */
export function noteEveryone(sheet: Worksheet): void {
  for (const { values } of sheet.isExport ? [] : sheet.lines) {
    if (!Array.isArray(values.cast) || !values.cast.some(isEveryone)) continue;
    const note = `${sheet.heading('cast') || 'Cast'}: ${values.cast.join(', ')}`;
    values.notes = joinLines(values.notes, note);
    values.cast = values.cast.every(isEveryone) ? undefined : values.cast.filter((name) => !isEveryone(name));
  }
}

function reviewCast(sheet: Worksheet): void {
  const all = sheet.table.guessedCast ?? [];
  const isDropped = (name: string): boolean => sheet.isUndone(`speaker ${name}`);
  const names = all.filter((name) => !isDropped(name));
  for (const { values } of sheet.lines)
    if (Array.isArray(values.cast)) values.cast = values.cast.filter((name) => !isDropped(name));
  if (names[0])
    sheet.guess(
      'cast',
      `These are taken for speakers by the look of their lines: ${listed(names, quoted, MAX_SPEAKERS_NAMED)}.`,
      names
        .slice(0, MAX_SPEAKERS_NAMED)
        .map((name) => ({ label: `Not ${name}`, undone: { [`speaker ${name}`]: true } })),
    );
}

/** "AL AND BO" is likely two even if they never speak alone. "R&B SINGER" is one. */
function splitSpeakers(sheet: Worksheet): void {
  const split = once((cue: string): string[] => {
    const names = namesInCue(cue);
    const message = `${quoted(cue)} is read as ${names.length} characters: ${listed(names, quoted)}.`;
    const areSeveral = names.length > 1 && names.every(({ length }) => length > 1);
    return areSeveral && sheet.assume(`speakers ${cue}`, message, 'It is one character') ? names : [cue];
  });
  for (const { values } of sheet.lines)
    if (Array.isArray(values.cast)) values.cast = [...new Set(values.cast.flatMap(split))];
}

export const script: KindRules = {
  names: ['sceneLabel'],
  telling: ['sceneNumber', 'pageEighths', 'setting', 'timeOfDay'],
  otherRow: ({ cells }) => cells.filter(Boolean).length < 3 && marksADay(cells.find(Boolean) ?? '') && 'it marks a day',
  finish(sheet) {
    nameCast(sheet);
    joinSynopses(sheet);
    sheet.setAside(
      (line) => ['omit', 'omitted'].includes(squash(sheet.text(line, 'sceneLabel'))) && 'the scene is omitted',
    );
    sheet.leaveOut((line) => !sheet.text(line, 'sceneLabel') && 'it has no heading');
    for (const { values } of sheet.lines) values.set = readHeading(values);
    reviewCast(sheet);
    if (sheet.table.holds) splitSpeakers(sheet);
  },
};
