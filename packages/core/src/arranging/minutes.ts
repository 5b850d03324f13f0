import { DAY, MINUTE, type Moment, toMs } from '../time';

/** Laying out counts time in minutes since 1970. */
export const inMinutes = (moment: Moment): number => (toMs(moment) / MINUTE) | 0;
export const MINUTES_A_DAY = DAY / MINUTE;

/** About 1,900 years. Infinity would force the search's sums into slower floating point. */
export const NEVER = 1e9;
