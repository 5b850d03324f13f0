import { z } from 'zod';
import { keysOf } from '../records';
import { defineCollection, type Invariants } from '../records/collection';
import { Flag, Id, Instant, Name, Note, oneOf, recordFields, wholeNumber } from '../records/fields';
import type { Rows } from '../records/table';
import { uncutTakes } from '../schedule/open-take';

export const TakeFields = z.object({
  note: Note.optional(),
  /** One clip name for each camera that rolled. */
  clips: z.array(Name).max(26, 'must be at most 26').optional(),
  rolledAt: Instant,
  cutAt: Instant,
});

export const TakeNumber = wholeNumber(1, 9999);
export const TakeMark = oneOf(['hold', 'no_good']);
export const TAKE_FLAGS = {
  noSound: 'No sound',
  wildTrack: 'Wild track',
  pickup: 'Pickup',
  falseStart: 'False start',
};
export const TakeFlag = oneOf(keysOf(TAKE_FLAGS));
export type TakeFlag = z.infer<typeof TakeFlag>;

export const Take = TakeFields.extend({
  ...recordFields,
  shotId: Id,
  number: TakeNumber,
  /** Its shot's label when it rolled, if that has changed since. */
  slatedAs: Name.optional(),
  cutAt: Instant.optional(),
  approved: Flag,
  mark: TakeMark.optional(),
  noSound: z.literal(true).optional(),
  wildTrack: z.literal(true).optional(),
  pickup: z.literal(true).optional(),
  falseStart: z.literal(true).optional(),
  /** Something else ended it, and its own cut has not arrived. */
  cutEstimated: z.literal(true).optional(),
});
export type Take = z.infer<typeof Take>;

export function takeVerdict({ approved, mark }: Take): string | undefined {
  return approved ? 'Approved' : mark && { hold: 'Hold', no_good: 'No good' }[mark];
}

export function takeFlags(take: Take): string[] {
  return TakeFlag.options.filter((flag) => take[flag]).map((flag) => TAKE_FLAGS[flag]);
}

const invariants: Invariants<Take, { takes: Rows<Take> }> = {
  oneOpen(take, day) {
    const other = take.cutAt ? undefined : uncutTakes(day).find(({ id }) => id !== take.id);
    return other && `Take ${other.number} is rolling now, and one take rolls at a time.`;
  },
  soundOrPicture: ({ number, noSound, wildTrack }) =>
    noSound && wildTrack && `Take ${number} cannot be a wild track with no sound.`,
  oneApproved(take, day) {
    if (!take.approved) return undefined;
    const other = day.takes.where('shotId', take.shotId).find(({ id, approved }) => approved && id !== take.id);
    return other && `Take ${other.number} is approved now, and a shot has one approved take.`;
  },
};

export const takes = defineCollection({
  scope: 'shoot',
  noun: 'take',
  schema: Take,
  references: { shotId: 'shots' },
  problem: ({ number, rolledAt, cutAt }) =>
    cutAt && cutAt < rolledAt ? `Take ${number} cannot be cut before it rolls.` : undefined,
  invariants,
});
