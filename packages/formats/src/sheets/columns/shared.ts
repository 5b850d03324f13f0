import type { CellType } from '../cell-type';
import { setting, timeOfDay } from '../choice-cells';
import type { Column } from '../column';
import { pages } from '../number-cells';
import { list } from '../text-cells';

type Entry = [
  title: string,
  type: CellType,
  aliases: string,
  more?: Pick<Column, 'like' | 'keywords' | 'importOnly' | 'repeats' | 'rule'>,
];

export function columnsOf(
  rules: Record<string, Column['rule']>,
  translated: Record<string, string>,
  entries: Record<string, Entry>,
): Column[] {
  return Object.entries(entries).map(([field, [title, type, aliases, more]]) => ({
    field,
    title,
    type,
    aliases: [aliases, translated[field] ?? []].flat().join(', '),
    // A record holds an instant where a sheet has a time of day.
    rule: type.look === 'clock' || type.choices ? undefined : rules[field],
    ...more,
  }));
}

export const importOnly = true;
export const NOTES = 'note, comments, comment, remarks, details, instructions';
export const PHONE =
  'mobile, cell, mobile phone, cell phone, phone, telephone, tel, ph, mob, gsm, contact number, contact no, contact phone, work phone, business phone, office phone, office, home phone';
export const LENGTH = 'mins, min, duration, length, dur, time needed, time required, time allowed, allow';
export const ANY_NOTES = /\b(notes|comments)\W*$/;
export const ANY_LENGTH =
  /^(?!.*(actual|screen|clip|focal|edit|final)).*(how long|duration|length|\bmin(ute)?s\b|allotted)/;
export const SCENE_DETAILS: Record<string, Entry> = {
  setting: ['I/E', setting, 'int/ext, interior/exterior, ext/int, int or ext'],
  timeOfDay: ['D/N', timeOfDay, 'day/night, time of day, tod, day or night'],
  pageEighths: ['Pages', pages, 'pgs, page count, page length, script pages, pages eighths, page eighths, eighths, pp'],
  cast: [
    'Cast',
    list,
    'characters, talent, actors, artistes, artists, models, model, cast ids, cast id, speakers, speaker, presenters, presenter',
    { like: /^(cast|talent) (needed|required|involved|members)/ },
  ],
};
