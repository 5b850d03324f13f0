import type { Table } from '../files/table';
import { isLight } from '../sheets/trade-words';
import { hasLetter, oneOf, opensWith } from '../sheets/words';
import { PAGES } from '../typed/one-liner';

const FIELDS = ['sceneNumber', 'sceneLabel', 'setting', 'timeOfDay', 'pageEighths', 'cast', 'notes'];
const isSetting = oneOf('int, ext, i/e, int/ext');
const isLabel = opensWith('sheet, est time');

/** The cell that has INT or EXT over the time of day. */
function settingAndLight(cell: string): string[] | undefined {
  const [setting = '', ...light] = cell.replace('\n', ' ').split(' ');
  return isSetting(setting) && light.length > 0 && light.length < 3 && light.some(isLight)
    ? [setting, light.join(' ')]
    : undefined;
}

function cellsOfStrip(cells: string[]): string[] | undefined {
  const at = cells.findIndex(settingAndLight);
  const [setting = '', light = ''] = settingAndLight(cells[at] ?? '') ?? [];
  const [set = '', ...after] = cells.slice(at + 1).filter(Boolean);
  const [title = '', ...synopsis] = set.split('\n');
  const before = cells.slice(0, Math.max(0, at)).map((cell) => cell.replaceAll('\n', ' '));
  // The sheet's number stands just before the pages.
  const withoutSheet = (cell: string): string =>
    isLabel(cell)
      ? cell
          .slice(cell.indexOf(':') + 1)
          .trim()
          .split(' ')
          .slice(1)
          .join(' ')
      : cell;
  const [pages = ''] = [...before, ...after].flatMap((cell) => PAGES.exec(withoutSheet(cell))?.[0] ?? []);
  const rest = (own: string[]): string[] =>
    own.filter((cell) => !isLabel(cell)).flatMap((cell) => cell.replace(pages, '').trim() || []);
  const [number] = rest(before).map((cell) => cell.slice(cell.indexOf(':') + 1).trim());
  const others = rest(after.flatMap((cell) => cell.split('\n')));
  const cast = others.find((text) => !hasLetter(text)) ?? '';
  return number && title
    ? [number, title, setting, light, pages, cast, [...synopsis, ...others.filter((text) => text !== cast)].join('\n')]
    : undefined;
}

/** A scheduling program prints each strip on two lines, with labels in place of headings. This gives each a plain row. */
export function readStrips(source: Table): Table | undefined {
  const strips = source.rows.map((cells) => (cells.length > 2 ? cellsOfStrip(cells) : undefined));
  const wide = source.rows.filter((cells) => cells.filter(Boolean).length > 2);
  if (strips.filter(Boolean).length < Math.max(2, wide.length * 0.7)) return undefined;
  return {
    name: source.name,
    rows: source.rows.map((cells, row) => strips[row] ?? ['', cells.filter(Boolean).join(' ')]),
    typed: { fields: FIELDS },
  };
}
