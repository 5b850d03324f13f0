import { typeFromTitle } from '../../sheets/choice-cells';
import { squash } from '../../sheets/text-cells';
import type { KindRules, Line, Worksheet } from '../worksheet';
import { marksADay } from './schedule-days';

const SETTING = /^(?:(INT\.?\s*[/-]\s*EXT|EXT\.?\s*[/-]\s*INT|I\.?\/E|E\/I)|(INT)|EXT|EST)\b[.\s:-]*/i;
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
  /(?:\s+[-–—]+|\s*--|[.,])\s*((?:(?:early|late|next|that|the|same|moments?|minutes|a|few|mid|(?:mon|tues|wednes|thurs|fri|satur|sun)day)[ -]?)*(?:day|night|morning|afternoon|evening|noon|dawn|dusk|sunrise|sunset|twilight|magic hour|golden hour|continuous|later|same|same time|tag|nacht|morgen|abend|jour|nuit|matin|soir|d[ií]a|noche|tarde))\b\.?(?=\s*(?:$|[-–—([]))/i;

/** Puts each character's name for its number, where the file's cast list gives it. */
export function nameCast({ lines, options: { characters } }: Worksheet): void {
  for (const { values } of lines)
    if (Array.isArray(values.cast))
      values.cast = values.cast.map((name) => characters?.get(name.split(' ')[0] ?? '') ?? name);
}

/** A call sheet gives each scene a second row, with its synopsis under its set. */
export function joinSynopses(sheet: Worksheet): void {
  // A document or a one-liner may also set it in the title's own cell.
  for (const { values } of sheet.lines.filter((line) => sheet.table.indents || line.values.pageEighths)) {
    const [title, ...rest] = String(values.sceneLabel).split('\n');
    if (rest.length > 0)
      Object.assign(values, { sceneLabel: title, notes: [...rest, values.notes].filter(Boolean).join('\n') });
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
    above.values.notes = [text, above.values.notes].filter(Boolean).join('\n');
    synopses.add(line);
  }
  sheet.setAside((line) => synopses.has(line) && 'it is read as the synopsis of the scene above');
}

export const script: KindRules = {
  names: ['sceneLabel'],
  telling: ['sceneNumber', 'pageEighths', 'setting', 'timeOfDay'],
  otherRow: ({ cells }) => cells.filter(Boolean).length < 3 && marksADay(cells.find(Boolean) ?? '') && 'it marks a day',
  finish(sheet) {
    nameCast(sheet);
    joinSynopses(sheet);
    sheet.leaveOut((line) => {
      const heading = sheet.text(line, 'sceneLabel');
      return heading ? ['omit', 'omitted'].includes(squash(heading)) && 'the scene is omitted' : 'it has no heading';
    });
    for (const { values } of sheet.lines) {
      const heading = String(values.sceneLabel ?? '');
      const [prefix = '', both, inside] = SETTING.exec(heading) ?? [];
      const [suffix = '', timeOfDay] = (!values.timeOfDay && TIME_OF_DAY.exec(heading)) || [];
      if (prefix) values.setting ??= both ? 'INT/EXT' : inside ? 'INT' : 'EXT';
      values.timeOfDay ??= timeOfDay?.toUpperCase();
      values.set = heading.slice(prefix.length).replace(suffix, '').trim() || heading;
    }
  },
};
