import { type DeliveryState, statusesBefore } from '@shootday/core';
import type { DeliveryDocument, JobDocument } from '../database/database';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';
import { ignoreIfFinal, MAX_REASON_LENGTH } from './delivery-failure';

export type Delivery = Pick<DeliveryDocument, '_id' | 'workspaceId' | 'kind' | 'payload'>;

/** Its id is the same at each attempt, and cannot be guessed. Job ids come round again after a restore, and it does not. */
export function deliveryOf({ keys }: Services, { cache }: WorkspaceLog, job: JobDocument): Delivery {
  const { workspaceId, kind, payload } = job;
  return {
    _id: keys.hash('delivery', `${cache.counter.epoch} ${job._id}`).toString('hex', 0, 16),
    workspaceId,
    kind,
    payload,
  };
}

/** Takes what a provider says of a mail or text after it has left. It is safe to repeat, and the order does not matter. */
export async function reportDelivery(services: Services, _id: string, state: DeliveryState): Promise<void> {
  const { status } = state;
  const reason = state.reason?.slice(0, MAX_REASON_LENGTH);
  const delivery = await services.database.deliveries.findOne({ _id, status: { $in: statusesBefore(status) } });
  if (!delivery) return;
  const { workspaceId, kind, payload, to } = delivery;
  const workspaceLog = await services.workspaceLogs.current(workspaceId);
  // The record first: if the process dies between the two, the provider's repeat still finds work to do.
  await services.jobs
    .handlerOf(kind)
    ?.record?.(payload as never, workspaceLog, { status, reason, to })
    .catch(ignoreIfFinal);
  await services.database.deliveries.updateOne({ _id, status: { $in: statusesBefore(status) } }, { $set: { status } });
}
