import type { Table } from '../files/table';
import { ROUGHLY } from '../sheets/trade-words';
import { splitLength } from './lengths';
import { isMostlyList, isNestedUnder, type TypedLine } from './lines';

const HALF = String.raw`(?: ?[ap]\.?m\b\.?|[ap]\b)`;
/** As in "07.30 h", and not in "07.30 H & MU". */
const HOURS = String.raw` ?h(?:rs)?(?=$|[:,]|\s(?![&/+]))`;
const TIME = String.raw`(?:(?:12(?::00)? )?(?:noon|midnight)\b|\d\d?(?:[:.h]\d\d(?:${HALF}| uhr|${HOURS})?|${HALF}|h\b| uhr|(?=-?ish))(?:-?ish)?|[0-2]\d[0-5][05]\b)`;
const TO = ' ?(?:[-–—]|to|until|till|bis) ?';
const SPAN = String.raw`(?:${ROUGHLY})?(?:(?:${TIME}|\d\d?)${TO}${TIME}|${TIME}(?:[-–]\d\d?(?![:.]?\d))?)(?: onwards?| sharp)?`;
const JOINT = '(?:[:,] +| ?[-–—=]+>? *| +)';
const TIME_FIRST = new RegExp(
  String.raw`^(?:at |from |ab |[[(])?(?<time>${SPAN})[\])]?(?::?$|${JOINT}(?![ap]\.?m\b|uhr|to \d)(?<title>.+))`,
  'iu',
);
const TIME_LAST = new RegExp(
  String.raw`^(?<title>\p{L}.*?)(?: at | by | from | ?@ ?| ?\.{2,} ?| \(|${JOINT})(?<time>${SPAN})\)?(?<more>(?: [-–—(@]|,| at | in ).*)?\.?$`,
  'iu',
);
const HOUR_FIRST = new RegExp(String.raw`^(?<time>(?:1[0-2]|[1-9])(?: ?[-–] ?\d\d?)?)${JOINT}(?<title>\p{L}.*)`, 'u');

interface Entry {
  time: string;
  title: string;
  notes: string[];
}

function entryIn({ text }: TypedLine, shape: RegExp): Entry | undefined {
  const { time, title = '', more = '' } = shape.exec(text)?.groups ?? {};
  return time ? { time, title: title + more, notes: [] } : undefined;
}

export const opensWithTime = (line: TypedLine): boolean => Boolean(entryIn(line, TIME_FIRST)?.title);

/** Among times that are written another way, "2025" is a year and "1200" a house's number. */
function withoutStrays(entries: (Entry | undefined)[]): (Entry | undefined)[] {
  const isNumber = (entry?: Entry): boolean => /^[12]\d{3}$/.test(entry?.time ?? '');
  const areStray =
    entries.filter(isNumber).length < entries.filter((entry) => /^(?!\d{4})./.test(entry?.time ?? '')).length;
  return entries.map((entry) => (areStray && isNumber(entry) ? undefined : entry));
}

/** A list keeps its times on one side, so "Sunset is at 8:40" in one that leads with them is a remark. */
function entriesIn(lines: TypedLine[]): (Entry | undefined)[] {
  const [first = [], last = []] = [TIME_FIRST, TIME_LAST].map((shape) =>
    withoutStrays(lines.map((line) => entryIn(line, shape))),
  );
  if (last.filter(Boolean).length > first.filter(Boolean).length) return last.map((entry, row) => first[row] ?? entry);
  // In a list without AM and PM, a bare hour counts as a time too.
  const isCasual = first.some((entry) => /^[1-9][:.]\d\d$/.test(entry?.time ?? ''));
  const [start, end] = [first.findIndex(Boolean), first.findLastIndex(Boolean)];
  const top = lines.findLastIndex(({ isListed }, row) => row < start && !isListed);
  const bottom = [...lines, undefined].findIndex((line, row) => row > end && !line?.isListed);
  return lines.map((line, row) => {
    // Amid the list, "Ceremony: 4pm" is one of its lines all the same. So is any of its own bullets.
    const isAmid = row > start && row < end && !isNestedUnder(line, lines[start] ?? line);
    const isItem =
      line.isListed && lines[start]?.isListed && line.indent === lines[start].indent && row >= top && row < bottom;
    const isRemark = last[row]?.title.endsWith(' is') || line.text.toLowerCase().startsWith('sun');
    const labelled =
      (isItem && !isRemark) || (isAmid && line.text.startsWith(`${last[row]?.title}:`)) ? last[row] : undefined;
    return (
      first[row] ??
      labelled ??
      (isCasual && line.indent <= (lines[start]?.indent ?? 0) ? entryIn(line, HOUR_FIRST) : undefined)
    );
  });
}

function cellsOf({ time, title, notes }: Entry): string[] {
  const [heading = '', ...rest] = title ? [title, ...notes] : notes;
  const [text, length] = splitLength(heading.replace(/:$/, ''));
  const [name = '', ...place] = text.split(' @ ');
  return [time, name, length, place.join(' @ '), rest.join('\n')];
}

/** "2:00 PM - First look", "Ceremony: 4pm", or a time with its title on the next line. */
export function readTypedSchedule(lines: TypedLine[]): Table | undefined {
  const entries = entriesIn(lines);
  if (!isMostlyList(entries, lines)) return undefined;
  let open: { entry: Entry; line: TypedLine } | undefined;
  const remarks = lines.map((line, row) => {
    const entry = entries[row];
    if (entry) open = { entry, line };
    else if (open && (isNestedUnder(line, open.line) || (line.text && !open.entry.title)))
      open.entry.notes.push(line.text);
    else if (line.text || open?.entry.notes.length) open = undefined;
    return open ? [] : ['', line.text];
  });
  return {
    rows: entries.map((entry, row) => (entry ? cellsOf(entry) : (remarks[row] ?? []))),
    typed: { fields: ['plannedStart', 'sceneLabel', 'plannedMinutes', 'location', 'notes'] },
  };
}
