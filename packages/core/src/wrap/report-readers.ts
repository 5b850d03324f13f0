import type { z } from 'zod';
import { membersWith } from '../members/access';
import { PRODUCERS, STAFF } from '../members/roles';
import type { Day, Workspace } from '../records/scopes';
import type { Shoot } from '../shoots/shoot';
import type { LockRequest, TypedRecipients } from './lock-request';
import { latestReportsFirst } from './report-list';
import type { Recipient, ReportCopy, ReportDelivery } from './wrap-report';

export function waitingDelivery(workspace: Workspace, shoot: Shoot, recipient: Recipient): ReportDelivery {
  const member = membersWith(workspace, STAFF, shoot).find(({ email }) => email === recipient.to);
  return { ...recipient, status: 'waiting', ...(member && { memberId: member.id }) };
}

export function hasLeftStaff(workspace: Workspace, shoot: Shoot, { memberId }: ReportDelivery): boolean {
  return memberId !== undefined && !membersWith(workspace, STAFF, shoot).some(({ id }) => id === memberId);
}

export function deliveriesFor(workspace: Workspace, shoot: Shoot, request: LockRequest): ReportDelivery[] {
  const { sendTo, sendToMembers, clientCopyTo, editorCopyTo } = request;
  const producers = membersWith(workspace, PRODUCERS, shoot).filter(({ id }) => sendToMembers?.includes(id) ?? !sendTo);
  const each = (copy: ReportCopy, addresses: string[] = []): ReportDelivery[] =>
    [...new Set(addresses)].map((to) => waitingDelivery(workspace, shoot, { to, copy }));
  return [
    ...each('full', [...producers.map(({ email }) => email), ...(sendTo ?? [])]),
    ...each('client', clientCopyTo),
    ...each('editor', editorCopyTo),
  ];
}

interface OfferedReaders {
  /** Owners and producers who start unticked. */
  leftOutIds: string[];
  typed: z.input<typeof TypedRecipients>;
  note?: string;
}

/** Whoever has the last report should get the one that replaces it. */
export function offeredReaders(workspace: Workspace, day: Day): OfferedReaders {
  const { shoot } = day;
  const [last] = latestReportsFirst(day);
  const producers = membersWith(workspace, PRODUCERS, shoot);
  const addresses = (copy: ReportCopy): string[] =>
    (last?.deliveries ?? []).flatMap((delivery) =>
      delivery.copy === copy && delivery.status !== 'failed' && !hasLeftStaff(workspace, shoot, delivery)
        ? delivery.to
        : [],
    );
  const leftOut = producers.filter(({ email }) => last?.deliveries.every(({ to }) => to !== email));
  return {
    leftOutIds: leftOut.map(({ id }) => id),
    typed: {
      alsoTo: addresses('full')
        .filter((to) => producers.every(({ email }) => email !== to))
        .join(', '),
      clientCopyTo: addresses('client').join(', '),
      editorCopyTo: addresses('editor').join(', '),
    },
    note: last && `These are the readers of report ${last.number}, which this one replaces.`,
  };
}
