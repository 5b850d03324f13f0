import { defineTrigger } from '../actions/define-trigger';
import type { Booking } from '../check-in/booking';
import { readPhone } from '../deliveries/phone-number';
import { uninvitedIdentity } from '../members';
import { endEverySignIn } from '../members/end-every-sign-in';
import type { Member } from '../members/member';
import { idsOf } from '../records/lists';
import type { Workspace } from '../records/scopes';
import { ownShooterId } from './booked-shooters';

function lostAnAddress({ settings }: Workspace, member: Member, before: Booking, after: Booking): boolean {
  const hasPhone = ({ phone = '' }: Booking): boolean =>
    !!member.phone && readPhone(phone, settings.country).number === member.phone;
  const hasEmail = ({ email }: Booking): boolean => email === member.email;
  return [hasPhone, hasEmail].some((has) => has(before) && !has(after));
}

/** An address that has been corrected may be a stranger's, who could otherwise sign in with it for good. */
export const withdrawMisaddressedInvitations = defineTrigger({
  on: ['bookings'],
  run(day, changes, { workspace, notify }) {
    for (const { before, after } of changes) {
      const member = workspace.members.get(ownShooterId(after));
      if (!before || after.removed || after.erasedAt || member?.role !== 'shooter' || member.uninvited) continue;
      if (!lostAnAddress(workspace, member, before, after)) continue;
      endEverySignIn(workspace, member.id);
      workspace.members.update(member.id, {
        ...uninvitedIdentity(member.id),
        phone: undefined,
        invitationId: undefined,
        invitationProblem: undefined,
      });
      notify(idsOf(workspace.members.where('role', 'owner')), {
        kind: 'invitation_problem',
        replaces: member.id,
        title: 'A shooter needs a new invitation',
        body: `Their phone or email on ${day.shoot.title} was corrected, which signed them out.`,
      });
    }
  },
});
