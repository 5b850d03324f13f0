import { BLOCK_TYPE_LABELS, type Block, blockTitle, formatPages } from '../schedule/block';
import { count, line } from '../text';
import type { SceneCount } from './scene-state';

/** "11 Miller House". */
export function numberedTitle(block: Block): string {
  return [block.sceneNumber, blockTitle(block)].filter(Boolean).join(' ');
}

export const pagesText = (eighths: number): string => `${formatPages(eighths)} ${eighths > 8 ? 'pages' : 'page'}`;

/** "INT Day · 1 3/8 pages · Cast 1, 3". */
export function sceneLine({
  setting,
  timeOfDay,
  pageEighths,
  castNumbers,
}: Pick<Block, 'setting' | 'timeOfDay' | 'pageEighths' | 'castNumbers'>): string {
  return line(
    [setting, timeOfDay].filter(Boolean).join(' '),
    !!pageEighths && pagesText(pageEighths),
    !!castNumbers?.length && `Cast ${castNumbers.join(', ')}`,
  );
}

/** "3 scenes, 4 1/8 pages". */
export function sceneCountText({ scenes, pageEighths }: SceneCount): string {
  return count(scenes, 'scene') + (pageEighths > 0 ? `, ${pagesText(pageEighths)}` : '');
}

/** "1 Nora, 3 Eli". */
export function numberedCast({ cast = [], castNumbers }: Block): string {
  return cast.map((name, index) => [castNumbers?.[index], name].join(' ').trim()).join(', ');
}

/** "Scene 11", or "Lunch". */
export function numberedKind({ type, sceneNumber }: Block): string {
  return [BLOCK_TYPE_LABELS[type], sceneNumber].join(' ').trim();
}
