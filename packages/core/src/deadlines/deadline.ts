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

/** Blocks are named by their place among the day's work blocks. The place after the last is the end of the day. */
export interface Deadline {
  id: string;
  kind: keyof typeof RANK_OF;
  /** The meal, person or block that it is about. */
  name: string;
  /** An instant, or with `afterEndOf`, the time allowed from then. */
  due: number;
  afterEndOf?: number;
  /** The block that must start in time. */
  startOf?: number;
  /** Or the blocks that must end in time: the last of them that is still being shot. */
  endOf?: number[];
  /** When the person really left, which settles it. */
  leftAt?: number;
  price?: { amount: number; periodMinutes: number };
}

export function minutesPast(due: number, at: number): number {
  return at > due ? (at - due) / MINUTE : 0;
}

export function costOf({ price }: Deadline, minutesOver: number): number {
  return price ? price.amount * Math.ceil(minutesOver / price.periodMinutes) : 0;
}
