import type { ActionContext } from '../actions/context';
import { invitationJob, invitationTextJob } from './invitation';
import { mailAddressOf } from './member';

/** It takes the place of any that was waiting. With `shootId`, its button opens that shoot. */
export function sendInvitation(
  memberId: string,
  { by, shootId }: { by?: 'mail' | 'text'; shootId?: string },
  { workspace, actor, newId, enqueue }: ActionContext,
): void {
  const mailId = newId('invitation');
  const member = workspace.members.update(memberId, { invitationId: mailId, invitationProblem: undefined });
  enqueue(by === 'text' || !mailAddressOf(member) ? invitationTextJob : invitationJob, {
    memberId,
    invitedBy: actor.id,
    mailId,
    shootId,
  });
}
