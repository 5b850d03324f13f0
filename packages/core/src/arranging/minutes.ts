import { DAY, MINUTE, type Moment, toMs } from '../time';

/** Laying out counts time in minutes since 1970. */
export const inMinutes = (moment: Moment): number => (toMs(moment) / MINUTE) | 0;
export const MINUTES_A_DAY = DAY / MINUTE;

/** Some 1,900 years of minutes. Infinity would take the search's sums out of small integers. */
export const NEVER = 1e9;
