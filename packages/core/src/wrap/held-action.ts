import { z } from 'zod';
import type { Envelope } from '../actions/envelope';
import { ACTOR_ROLES } from '../members/roles';
import { defineCollection } from '../records/collection';
import { Id, Instant, Order, oneOf, recordFields } from '../records/fields';
import { SentBack } from './sent-back';

/** A permitted change that reached a locked day: not applied, and never dropped. */
export const HeldAction = z.object({
  ...recordFields,
  /** The action as it arrived, kept as text: its arguments may have any shape. */
  actionJson: z.string(),
  actor: z.object({ id: Id, role: oneOf(ACTOR_ROLES) }),
  summary: z.string(),
  order: Order,
  arrivedAt: Instant,
  status: oneOf(['held', 'applied', 'dismissed']),
  /** It came back after a restore, and did not fit. */
  sentBack: SentBack.optional(),
});
export type HeldAction = z.infer<typeof HeldAction>;

/** It is empty on an AD's device, since an action may hold a rate. */
export function heldEnvelope({ actionJson = '{}' }: HeldAction): Envelope {
  return JSON.parse(actionJson);
}

export const heldActions = defineCollection({
  scope: 'shoot',
  noun: 'held change',
  schema: HeldAction,
  producersOnly: ['actionJson'],
});
