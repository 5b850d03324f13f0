import { EARLIEST_LIKELY, parseClock, sortBy } from '@shootday/core';
import type { Table } from '../files/table';
import { namesCrewCall } from '../sheets/trade-words';
import { hasDigit, hasLetter, mentions, oneOf, opensWith, wordsOf } from '../sheets/words';
import { clocksIn } from './facts';
import type { LooseRow } from './line';
import { textOfRow } from './quoting';
import type { Worksheet } from './worksheet';

const MAX_LABEL_WORDS = 4;
/** As in " time: 10:30 p.m.", after the word "call". */
const MAX_CALL_LENGTH = 20;
const isFiller = oneOf('at, time, break, est, approx');
const isOfShooting = oneOf('shoot, shooting');
const LABELS = {
  call: namesCrewCall,
  'first shot': mentions('shoot call, shooting call'),
  lunch: (text: string) => wordsOf(text).includes('lunch'),
  wrap: (text: string) => wordsOf(text).includes('wrap'),
};
const isSun = opensWith('sunrise, sunset');

export type KeyTime = LooseRow & { time: string };

/** The only crew call, lunch or wrap that stands above a table, with its time after its label or under it. */
export function timeAbove(sheet: Worksheet, key: keyof typeof LABELS): KeyTime | undefined {
  const [word, isLabel] = [key === 'first shot' ? 'call' : key, LABELS[key]];
  // In "Lunch TBC, wrap 17:00" the time is another label's.
  const opensWithTime = (text: string): boolean =>
    word === 'call' || hasDigit(wordsOf(text).find((each) => !isFiller(each)) ?? '');
  // A block that was added from up there has no cells.
  const top = sheet.lines.find(({ cells }) => cells.length > 0)?.row ?? 0;
  const above = [...sheet.rowsOutside(), ...sheet.dropped].filter(({ row }) => row < top);
  const [first, another] = above
    .filter((each) => isLabel(textOfRow(each)))
    .flatMap(({ row, cells }) => {
      const parts = textOfRow({ cells }).toLowerCase().split(word);
      const after = parts
        .slice(1)
        .filter((_, at) => word !== 'call' || isOfShooting(wordsOf(parts[at] ?? '').at(-1) ?? '') === (key !== 'call'));
      const beside = after.filter(opensWithTime).flatMap((text) => clocksIn(text.slice(0, MAX_CALL_LENGTH))[0] ?? []);
      const column = cells.findIndex((cell) => cell && isLabel(cell));
      const under = above.find((next) => next.row === row + 1)?.cells[column];
      return (beside[0] ? beside : [under ?? '']).map((time) => ({
        row: beside[0] ? row : row + 1,
        cells: beside[0] ? cells.slice(Math.max(0, column)) : [cells[column] ?? '', time],
        time: parseClock(time) ?? '',
      }));
    })
    .filter(({ time }) => time);
  return first && !another && first.time >= EARLIEST_LIKELY ? first : undefined;
}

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
