import { type ArgsOf, step } from '../actions/registry';
import { type Booking, isMinor } from '../check-in/booking';

/** Corrects where someone's mail goes, and sends it there. */
export function resendTo(booking: Booking, email: string): ArgsOf<'batch'> {
  const { id } = booking;
  return {
    summary: `Send the callsheet to ${email}`,
    actions: [
      step('booking.edit', { id, set: isMinor(booking) ? { guardianEmail: email } : { email } }),
      step('callsheet.send', { to: [id] }),
    ],
  };
}

export function moveCallsAndSend(move: ArgsOf<'callsheet.moveCalls'>): ArgsOf<'batch'> {
  return {
    summary: 'Move calls and tell those affected',
    actions: [step('callsheet.moveCalls', move), step('callsheet.send', { to: move.bookingIds ?? 'affected' })],
  };
}
