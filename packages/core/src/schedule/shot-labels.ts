import type { Day } from '../records/scopes';
import { count, isolate } from '../text';
import type { Block } from './block';
import { shotsOf } from './running-order';
import type { Shot } from './shot';

// Slates skip I and O, which read as digits.
const SLATE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** The label that a script supervisor would give a shot added to this block: 4D after 4C, 13 after 12. */
export function nextShotLabel(day: Day, block: Block): string {
  const unused = (label: string): boolean => day.shots.where('label', label).length === 0;
  const last = shotsOf(day, block.id).pop()?.label ?? `${block.sceneNumber}A`;
  const [, scene, letter = ''] = /^(.*\d)([A-Z])$/.exec(last) ?? [];
  const lettered =
    scene &&
    [...SLATE_LETTERS]
      .filter((next) => next >= letter)
      .map((next) => scene + next)
      .find(unused);
  if (lettered) return lettered;

  const [, stem = 'Extra ', digits = '0'] = /^(.*?)(\d{1,6})$/.exec(last) ?? [];
  for (let number = Number(digits) + 1; ; number++) {
    const label = stem + String(number).padStart(digits.length, '0');
    if (unused(label)) return label;
  }
}

/** "4B, 4C", or for many, "7 shots". */
export function shotNames(shots: readonly Shot[]): string {
  return shots.length > 3 ? count(shots.length, 'shot') : shots.map(({ label }) => isolate(label)).join(', ');
}
