import { parseClock, sortBy } from '@shootday/core';
import type { Table } from '../files/table';
import { hasDigit, hasLetter, opensWith, wordsOf } from '../sheets/words';
import { clocksIn } from './facts';
import type { LooseRow } from './line';

const MAX_LABEL_WORDS = 4;
const isSun = opensWith('sunrise, sunset');

/** The schedule of a call sheet that has no table for it: each label, such as "Lunch", with a time in the next cell. */
export function readKeyTimes(table: Table, loose: readonly LooseRow[]): Table | undefined {
  const times = loose.flatMap(({ cells }) =>
    cells.filter(Boolean).flatMap((label, at, texts) => {
      const time = texts[at + 1] ?? '';
      const isLabel = hasLetter(label) && !hasDigit(label) && wordsOf(label).length <= MAX_LABEL_WORDS && !isSun(label);
      return isLabel && clocksIn(time)[0] && parseClock(time) ? [[time, label.replace(':', '')]] : [];
    }),
  );
  if (times.length < 2) return undefined;
  const rows = sortBy(times, ([time = '']) => parseClock(time) ?? '');
  return { name: table.name, rows, typed: { fields: ['plannedStart', 'sceneLabel'] } };
}
