import { parseMinutes } from '@shootday/core';
import { checkExtent, HEADER_DEPTH } from './limits';
import { cleanCell, type Table } from './table';

const TIME = String.raw`\d{1,2}(?:[:.h]\d\d(?: ?[ap]\.?m\b\.?| uhr)?| ?[ap]\.?m\b\.?)`;
const ENTRY = new RegExp(
  String.raw`^(?:[-•*] )?(${TIME}(?: ?(?:[-–—]|to) ?${TIME})?)(?::| ?[-–—])? +(?![ap]\.?m\b|uhr|to \d)(\p{L}[^\t;|]*)$`,
  'iu',
);

function cellsOf(line: string): string[] {
  const [, time = '', title = line] = ENTRY.exec(line) ?? [];
  const [, name = '', length = ''] = /^(.+) \((\d[^()]{0,20}\p{L}[^()]{0,5})\)$/u.exec(title) ?? [];
  return time && parseMinutes(length) ? [time, name, length] : [time, title];
}

/** A timeline as it is typed in a mail, "2:00 PM - First look", as cells. Other text gives nothing. */
export function readTypedTimeline(text: string): Table | undefined {
  const top = text.split('\n', HEADER_DEPTH).map(cleanCell).filter(Boolean);
  const entries = top.filter((line) => ENTRY.test(line));
  // "9:00 AM EST,Interview" starts like an entry too.
  if (entries.length * 2 <= top.length || entries.every((line) => line.includes(','))) return undefined;
  const lines = text.trimEnd().split('\n');
  checkExtent(lines.filter(Boolean).length);
  return { rows: lines.map(cleanCell).map(cellsOf), fields: ['plannedStart', 'sceneLabel', 'plannedMinutes'] };
}
