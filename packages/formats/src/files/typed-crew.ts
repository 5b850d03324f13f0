import { CREW_ROLE } from '../sheets/crew-roles';
import { isTabular } from './delimited';
import { checkExtent, HEADER_DEPTH } from './limits';
import { cleanCell, type Table } from './table';

const BULLET = /^(?:[-•*]|\d+[.)]) +/;
const DASH = / -+ |(?<!\d)[–—]|[–—](?!\d)|: /;
const BEFORE_A_DETAIL = / (?=\S+@)|(?<=[\p{L},/]) (?=\+?[\d(][\d ().-]{6,}(?:$|[,/]))/u;
const LABEL = /^(?:call(?: time)?|phone|tel|cell|mobile|e-?mail)(?:$| (?=\d))/i;
const BARE_NAME = /^\p{Lu}\p{Ll}[^\s:]*( \p{Lu}\S*){1,3}( \(.*\))?$/u;
/** These are known by their shape, wherever in the line they stand. */
const DETAILS = {
  email: /^\S+@\S+$/,
  phone: /^\+?[\d(][\d ()./–-]{6,}((x|ext)\.? ?\d+)?$/,
  callTime: /^(\d\d?([:.h]\d\d)? ?[ap]\.?m?\.?|\d\d?[:.h]\d\d|0\d{3})$/i,
};

/** A line's first two texts, then its details, then the rest as notes. */
function cellsOf(line: string): string[] {
  const parts = line
    .split(DASH)
    .flatMap((part) => part.trim().split(BEFORE_A_DETAIL))
    .flatMap((part) => part.replace(LABEL, '').replace(/,$| \/$/, '') || []);
  const details = Object.values(DETAILS).map((shape) => parts.find((part) => shape.test(part)) ?? '');
  const [first = '', second = '', ...rest] = parts.filter((part) => !details.includes(part));
  return [first, second, ...details, rest.join(' - ')];
}

function isEntry(line: string): boolean {
  if (line.length > 500 || !DASH.test(line) || /[\t;|]|,\S|^(from|to|cc|subject):/i.test(line)) return false;
  // "Gaffer: Ida Moss" is a person, and "Location: The Mill" is not.
  const [first, second, email, phone] = cellsOf(line);
  return !line.startsWith(`${first}:`) || Boolean(email || phone) || CREW_ROLE.test(`${first}, ${second}`);
}

/** A crew list as it is typed in a mail, "Ida Moss - Gaffer - 555 0101", as cells. Other text gives nothing. */
export function readTypedCrew(text: string): Table | undefined {
  const tidy = (line: string): string => cleanCell(line).replace(BULLET, '');
  const top = text.split('\n', HEADER_DEPTH).map(tidy).filter(Boolean);
  const entries = top.filter(isEntry).map(cellsOf);
  const roles = (place: number): number => entries.filter((cells) => CREW_ROLE.test(cells[place] ?? '')).length;
  const reachable = entries.filter(([, , email, phone]) => email || phone).length;
  if (entries.length * 2 < top.length || (roles(0) + roles(1) + reachable) * 2 <= entries.length) return undefined;
  if (entries.every(([first]) => first?.includes(',')) || (isTabular(text) && !isEntry(top[0] ?? ''))) return undefined;

  const lines = text.trimEnd().split('\n').map(tidy);
  checkExtent(lines.filter(Boolean).length);
  if (entries[0]?.some((cell) => /^(full )?name$/i.test(cell)))
    return { rows: lines.map((line) => line.split(DASH).map(cleanCell)) };

  const texts = roles(0) > roles(1) ? ['role', 'personName'] : ['personName', 'role'];
  const fields = [...texts, ...Object.keys(DETAILS), 'notes'];
  const start = lines.findIndex(isEntry);
  const rows = lines.map((line, row) => {
    const alone = row > start && BARE_NAME.test(line) ? 'personName' : 'notes';
    // With its colon, "Here is the crew:" would head a department.
    const remark = line.split(' ').length > 2 ? line.replace(/:$/, '') : line;
    if (!isEntry(line)) return fields.map((field) => (field === alone ? remark : ''));
    const [first = '', second, ...details] = cellsOf(line);
    const lone = CREW_ROLE.test(first) ? 'role' : 'personName';
    return [...(second ? [first, second] : texts.map((field) => (field === lone ? first : ''))), ...details];
  });
  // With no role that the trade knows, a person must say which text is the name.
  return roles(0) === roles(1) && entries.some(([, second]) => second) ? { rows } : { rows, fields };
}
