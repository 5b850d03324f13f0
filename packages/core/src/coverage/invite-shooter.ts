import { defineAction, IdOnly } from '../actions/define-action';
import { readPhone, requireNumber } from '../deliveries/phone-number';
import { sendInvitation } from '../members/invitation';
import { authUserIdOf, mailAddressOf } from '../members/member';
import { OWNERS } from '../members/roles';
import { oneOf } from '../records/fields';
import { including, without } from '../records/lists';
import { Refusal } from '../records/refusal';
import type { MutableDay } from '../records/working-copy';
import { isUnfinished } from '../schedule/shot';
import { invitationWays, memberReachedAt, shooterIdOf } from './booked-shooters';

/** They were given shots before they became a member some other way. */
function moveLane(day: MutableDay, fromId: string, toId: string): void {
  for (const { id, shooterId, sharedWithIds } of day.shots.all().filter(isUnfinished)) {
    if (shooterId === fromId) day.shots.update(id, { shooterId: toId });
    if (sharedWithIds?.includes(fromId))
      day.shots.update(id, { sharedWithIds: including(without(sharedWithIds, fromId), toId) });
  }
  day.shoots.update(day.shoot.id, { shooterIds: including(without(day.shoot.shooterIds, fromId), toId) });
}

export const inviteShooter = defineAction({
  type: 'shooter.invite',
  allowed: OWNERS,
  final: true,
  args: IdOnly.extend({
    by: oneOf(['mail', 'text', 'hand']).describe('With `hand` nothing is sent, and you pass on their link.'),
  }).describe('The id is the booking’s.'),
  describe: (day, { id }) => `Invite ${day.bookings.require(id).personName} to shoot`,
  apply(day, { id: bookingId, by }, context) {
    const { workspace, run } = context;
    const booking = day.bookings.require(bookingId);
    if (!invitationWays(workspace, booking).includes(by))
      throw new Refusal('blocked', `${booking.personName} cannot be invited to shoot that way.`);
    const laneId = shooterIdOf(workspace, booking);
    run({ type: 'shooter.add', args: { id: laneId, bookingId } });
    const member = memberReachedAt(workspace, booking) ?? workspace.members.require(laneId);
    if (member.id !== laneId) moveLane(day, laneId, member.id);
    // Any of the staff can edit a booking, so its contacts must never become a way in to a staff member's account.
    if (member.role !== 'shooter') return;

    const { country } = workspace.settings;
    const email = by === 'text' && !member.uninvited ? member.email : (booking.email ?? member.email);
    const phone =
      by === 'text'
        ? requireNumber(booking.phone ?? '', country)
        : member.uninvited && !booking.email
          ? readPhone(booking.phone ?? '', country).number
          : member.phone;
    // Whoever got the last invitation at a wrong address must not stay signed in.
    const corrected = (member.phone ?? phone) !== phone || (mailAddressOf(member) ?? email) !== email;
    if (corrected) run({ type: 'member.signOut', args: { id: member.id } });
    const name = member.uninvited ? booking.personName : member.name;
    workspace.members.update(member.id, { name, email, phone, authUserId: authUserIdOf(email), uninvited: undefined });
    if (by !== 'hand') sendInvitation(member.id, { by, shootId: day.shoot.id }, context);
  },
});
