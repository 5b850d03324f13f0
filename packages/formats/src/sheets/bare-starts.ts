import { EARLIEST_LIKELY } from '@shootday/core';
import { clockAt, HALF_DAY, isBareTime, minutesOn } from './time-cells';

/** How far one start may lie from the last and still plainly follow it. */
const SURE_STEP = 6 * 60;
const MAX_STEP = 9 * 60;

/** A start as it was written, and the one in the row above, as minutes of the day. */
interface WrittenStart {
  text: string;
  start: number;
  previous: number;
  isWrap: boolean;
}

/** In the other half of the day, it could follow the row above. */
export function mayFollow({ text, start, previous, isWrap }: WrittenStart): boolean {
  return minutesOn(previous, start + HALF_DAY) <= (!isBareTime(text) ? SURE_STEP : isWrap ? HALF_DAY - 1 : MAX_STEP);
}

/** It surely does: "1:00" after "12:00" is 13:00. */
export function followsInOtherHalf(written: WrittenStart, has24Hours = false): boolean {
  const { text, start, previous, isWrap } = written;
  // In a list on the 24-hour clock, an earlier "9:00" may start another room or unit, so it is not moved.
  const isNear = minutesOn(previous, start + HALF_DAY) <= SURE_STEP && !has24Hours;
  return isBareTime(text) && mayFollow(written) && (clockAt(start) < EARLIEST_LIKELY || isWrap || isNear);
}
