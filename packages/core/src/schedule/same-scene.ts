import type { Matcher } from '../records/pair-up';
import { fold } from '../text';
import { type Block, blockTitle } from './block';

/** A block, or a row of a file that describes one. */
type BlockRow = Readonly<Record<string, unknown>>;

/** A scene's or a shot's name for matching. Spreadsheets drop leading zeros, so "001" is "1". */
export function nameKey(name: unknown): string {
  return fold(String(name ?? ''))
    .replace(/^(scene|sc\.?)\s*(?=\d)/, '')
    .replace(/(?<![\d.])0+(?=\d)/g, '')
    .replace(/\s+/g, ' ');
}

const titleKey = ({ sceneLabel, type = 'scene' }: BlockRow): string =>
  nameKey(blockTitle({ sceneLabel, type } as Block));
const agreeOn = (field: string, a: BlockRow, b: BlockRow): boolean =>
  !a[field] || !b[field] || nameKey(a[field]) === nameKey(b[field]);

export const SAME_SCENE: readonly Matcher<BlockRow>[] = [
  { key: ({ type }) => type === 'wrap' && type },
  { key: (row) => `${titleKey(row)}/${nameKey(row.sceneNumber)}/${row.plannedStart}/${row.setting}/${row.timeOfDay}` },
  {
    key: (row) => `${titleKey(row)}/${nameKey(row.sceneNumber)}/${row.setting}/${row.timeOfDay}`,
    provided: (_, known) => known.type !== 'wrap',
  },
  {
    key: titleKey,
    provided: (a, b) =>
      b.type !== 'wrap' && ['sceneNumber', 'setting', 'timeOfDay'].every((field) => agreeOn(field, a, b)),
  },
  { key: ({ sceneNumber }) => nameKey(sceneNumber) },
  { key: ({ type }) => type === 'crew_call' && type },
];
