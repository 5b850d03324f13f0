import { clockReadings, type Day, likelyCall, likelyClock } from '@shootday/core';
import { followsInOtherHalf } from '../sheets/bare-starts';
import { typeFromTitle } from '../sheets/choice-cells';
import { minuteOfDay, timeIn } from '../sheets/time-cells';
import type { PlanSheet, RowEdit } from './plan-sheet';

type TypedRow = RowEdit & { text(field: string): string };

const CALLS = ['plannedStart', 'callTime', 'pickUpTime', 'makeUpTime', 'onSetTime'];

/** Puts each bare time, such as "1:00", in its half of the day. A start follows the row above, as it does in a file. */
export function placeBareClocks(day: Day, { columns, rows }: PlanSheet, typed: readonly TypedRow[]): void {
  const fields = columns.flatMap(({ field, type }) => (type.look === 'clock' ? field : []));
  const listed = rows.filter(({ type }) => type !== 'wrap');
  const first = listed.findIndex(({ id }) => id === typed[0]?.id);
  let above = listed[(first < 0 ? listed.length : first) - 1]?.plannedStart;
  for (const { values, text } of typed) {
    for (const field of fields.filter((each) => values[each])) {
      const readings = clockReadings(timeIn(text(field)), String(values[field]));
      const [literal, otherHalf] = readings;
      if (!otherHalf) continue;
      if (field === 'plannedStart' && above) {
        const [start, previous] = [minuteOfDay(literal), minuteOfDay(String(above))];
        const isWrap = typeFromTitle(values.sceneLabel, true) === 'wrap';
        if (followsInOtherHalf({ text: text(field), start, previous, isWrap })) values[field] = otherHalf;
      } else values[field] = CALLS.includes(field) ? likelyCall(day, readings) : likelyClock(day, readings);
    }
    above = values.plannedStart ?? above;
  }
}
