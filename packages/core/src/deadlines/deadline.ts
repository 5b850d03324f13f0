import type { Booking } from '../check-in/booking';
import { LONG_AGO } from '../schedule/workload';
import { MINUTE } from '../time';

/** What a rescue minimises, in order. Money comes between the hard times and the soft ones. */
export const RANKS = ['minor', 'hard', 'soft'] as const;
export type Rank = (typeof RANKS)[number];

export const RANK_OF = {
  minor: 'minor',
  hard_out: 'hard',
  fixed: 'hard',
  must_end: 'hard',
  light: 'hard',
  rest: 'hard',
  meal: 'soft',
  wrap: 'soft',
} as const satisfies Record<string, Rank>;

/** Blocks are named by their place in the day's remaining work. The place after the last is the end of the day. */
export interface Deadline {
  id: string;
  kind: keyof typeof RANK_OF;
  /** The meal, person or block that it is about. */
  name: string;
  /** Those whom it is about, unless that is everyone. */
  people?: Booking[];
  /** A meal that has no block, so the day must end by its time. */
  unplanned?: boolean;
  /** An instant, or with `afterEndOf`, the time allowed from then. */
  due: number;
  afterEndOf?: number;
  /** The block that must start in time. */
  startOf?: number;
  /** Or the blocks that must end in time: the last of them that is still being shot. */
  endOf?: number[];
  /** What is on record shows that it falls no earlier. */
  notBefore?: number;
  /** Unless more work comes, `notBefore` is when it happened. */
  recorded?: boolean;
  /** Only this meal's start, or this minor's check-out, can meet it, and that is not on record. */
  awaits?: { blockId?: string; bookingId?: string };
  price?: { amount: number; periodMinutes: number };
}

/** The earliest that it can fall, whatever is cut. A meal that is not on record has not been had. */
export function earliestOf({ kind, awaits, notBefore = LONG_AGO }: Deadline, minute: number): number {
  return kind === 'meal' && awaits ? minute : notBefore;
}

export function minutesPast(due: number, at: number): number {
  return at > due ? (at - due) / MINUTE : 0;
}

export function costOf({ price }: Deadline, minutesOver: number): number {
  return price ? price.amount * Math.ceil(minutesOver / price.periodMinutes) : 0;
}
