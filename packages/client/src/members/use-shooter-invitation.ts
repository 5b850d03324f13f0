import { type Booking, type InvitationWay, invitationText, invitationWays, shooterIdOf, step } from '@shootday/core';
import { useState } from 'react';
import { useClient, useMayIn, useWorkspace } from '../react/hooks';
import { useTask } from '../react/use-task';

export interface ShooterInvitation {
  /** None, unless an owner is asking. */
  ways: InvitationWay[];
  invite(by: InvitationWay): void;
  /** What came of it. */
  outcome?: string;
  /** The invitation, when it is to be passed on by hand. */
  message?: string;
}

/** Inviting a booked person from their row, for both apps. */
export function useShooterInvitation(shootId: string, booking: Booking): ShooterInvitation {
  const client = useClient();
  const workspace = useWorkspace();
  const mayInvite = useMayIn(shootId, 'shooter.invite');
  const [done, setDone] = useState<Pick<ShooterInvitation, 'outcome' | 'message'>>();
  const { error, run } = useTask();
  if (!workspace || !mayInvite) return { ways: [], invite: () => undefined };

  const memberId = shooterIdOf(workspace, booking);
  const invite = async (by: InvitationWay): Promise<void> => {
    await client.dispatch(step('shooter.invite', { id: booking.id, by }, shootId));
    if (by !== 'hand') return setDone({ outcome: 'Their invitation is on its way.' });
    await client.flush();
    const { url } = await client.api.post<{ url: string }>(`shoots/${shootId}/shooters/${memberId}/invitation-link`);
    setDone({ message: invitationText(workspace.settings.name, url) });
  };
  return {
    ways: invitationWays(workspace, booking),
    invite: (by) => void run(() => invite(by)),
    outcome: error ?? workspace.members.get(memberId)?.invitationProblem?.reason ?? done?.outcome,
    message: done?.message,
  };
}
