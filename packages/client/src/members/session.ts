import { deriveId, type SignedIn } from '@shootday/core';

export interface Session extends SignedIn {
  serverUrl: string;
  /** Which of the person's workspaces is open. */
  workspaceId: string;
}

export function membershipOf({ members, workspaceId }: Session): SignedIn['members'][number] {
  const member = members.find((candidate) => candidate.workspaceId === workspaceId);
  if (!member) throw new Error('The session does not belong to its workspace.');
  return member;
}

/** Each person has their own store, so a queue left at sign-out waits for them alone. */
export function storeName({ workspaceId, email }: Session): string {
  return `shootday-${deriveId(workspaceId, email)}`;
}
