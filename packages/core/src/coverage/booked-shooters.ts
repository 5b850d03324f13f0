import { orderedBookings } from '../check-in/arrivals';
import type { Booking } from '../check-in/booking';
import { isMinor } from '../check-in/booking';
import { readPhone } from '../deliveries/phone-number';
import { type Member, mailAddressOf } from '../members/member';
import { deriveId } from '../records/ids';
import type { Day, Workspace } from '../records/scopes';

/** The member with their email, or with no email and their phone. */
export function memberReachedAt({ members, settings }: Workspace, { email, phone = '' }: Booking): Member | undefined {
  const { number } = readPhone(phone, settings.country);
  return [
    ...(email ? members.where('email', email) : []),
    ...(number ? members.where('phone', number).filter((member) => !mailAddressOf(member)) : []),
  ][0];
}

/** The id of the member who is made from a booking. */
export const ownShooterId = ({ id, personId }: Booking): string => deriveId('shooter', personId ?? id);

/** The id that a booked person's shots are given to, whether or not they are a member yet. */
export function shooterIdOf(workspace: Workspace, booking: Booking): string {
  const own = ownShooterId(booking);
  return (workspace.members.get(own) ?? memberReachedAt(workspace, booking))?.id ?? own;
}

export const mayShoot = (booking: Booking): boolean => !booking.isTalent && !isMinor(booking) && !booking.erasedAt;

/** Booked crew who have not been invited, and could be given shots here. */
export function bookedWithoutLane(workspace: Workspace, day: Day): Booking[] {
  return orderedBookings(day)
    .filter(mayShoot)
    .filter((booking) => {
      const member = workspace.members.get(shooterIdOf(workspace, booking));
      return !member || (member.uninvited && !day.shoot.shooterIds?.includes(member.id));
    });
}

export const INVITATION_WAYS = {
  mail: 'Invite to shoot, by mail',
  text: 'Invite to shoot, by text',
  hand: 'Invite to shoot, with a link',
};
export type InvitationWay = keyof typeof INVITATION_WAYS;

/** How an owner can invite a booked person to the app as a shooter. */
export function invitationWays(workspace: Workspace, booking: Booking): InvitationWay[] {
  const { role = 'shooter' } = workspace.members.get(shooterIdOf(workspace, booking)) ?? {};
  if (!mayShoot(booking) || role !== 'shooter') return [];
  const byPhone = booking.phone && workspace.settings.textProvider ? 'text' : 'hand';
  return booking.email ? ['mail', byPhone] : [byPhone];
}
