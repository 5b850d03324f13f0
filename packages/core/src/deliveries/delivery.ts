import { z } from 'zod';
import { oneOf, ShortText } from '../records/fields';

/** In order. Reports may arrive in any order, so a delivery takes the furthest status that it has heard of. */
const DELIVERY_STATUSES = ['waiting', 'sent', 'delivered', 'failed'] as const;

export const DeliveryState = z.object({
  status: oneOf(DELIVERY_STATUSES),
  /** Why it failed, or why it is still waiting. */
  reason: ShortText.optional(),
});
export type DeliveryState = z.infer<typeof DeliveryState>;
export type DeliveryStatus = DeliveryState['status'];

export const DELIVERY_LABELS: Record<DeliveryStatus, string> = {
  waiting: 'Waiting',
  sent: 'Sent',
  delivered: 'Delivered',
  failed: 'Failed',
};

export function statusesBefore(status: DeliveryStatus): DeliveryStatus[] {
  return DELIVERY_STATUSES.slice(0, DELIVERY_STATUSES.indexOf(status));
}

/** A delivery that waits may change its reason. Any other only moves forward. */
export function supersedes(next: DeliveryState, { status }: DeliveryState): boolean {
  return status === 'waiting' || statusesBefore(next.status).includes(status);
}
