import type { ActionType, ArgsOf } from '../actions/step';
import { type Booking, isMinor } from '../check-in/booking';

// Each of these is two actions, not a batch: if the send is refused because the sheet has changed, the change still stands.

type Act = <Type extends ActionType>(type: Type, args: ArgsOf<Type>) => Promise<boolean>;

/** Corrects where someone's mail goes, and sends it there. */
export async function resendTo(act: Act, booking: Booking, email: string): Promise<boolean> {
  const { id } = booking;
  const field = isMinor(booking) ? 'guardianEmail' : 'email';
  const addressed = booking[field] === email || (await act('booking.correct', { id, set: { [field]: email } }));
  return addressed && act('callsheet.send', { to: [id] });
}

export async function moveCallsAndSend(act: Act, move: ArgsOf<'callsheet.moveCalls'>): Promise<boolean> {
  const moved = await act('callsheet.moveCalls', move);
  return moved && act('callsheet.send', { to: move.bookingIds ?? 'affected', onlyAffected: true });
}
