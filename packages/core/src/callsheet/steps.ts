import type { ActionType, ArgsOf } from '../actions/step';
import { isMinor } from '../check-in/booking';
import { typedAddress } from '../deliveries/phone-number';
import type { CallRecipient } from './recipients';

// Each of these is two actions, not a batch: if the send is refused because the sheet has changed, the change still stands.

type Act = <Type extends ActionType>(type: Type, args: ArgsOf<Type>) => Promise<boolean>;

/** Corrects someone's email address or phone number, and sends their call there. */
export async function resendTo(
  act: Act,
  { booking, email: mailed, textTo }: CallRecipient,
  address: string,
): Promise<boolean> {
  const { id } = booking;
  const { email, phone } = typedAddress(address);
  const [emailField, phoneField] = isMinor(booking)
    ? (['guardianEmail', 'guardianPhone'] as const)
    : (['email', 'phone'] as const);
  const [field, value] = phone ? [phoneField, phone] : [emailField, email];
  const addsAWay = phone ? mailed && !textTo : textTo && !mailed;
  const set = { ...(booking[field] !== value && { [field]: value }), ...(addsAWay && { reachBy: 'both' as const }) };
  const addressed = Object.keys(set).length === 0 || (await act('booking.correct', { id, set }));
  return addressed && act('callsheet.send', { to: [id] });
}

export async function moveCallsAndSend(act: Act, move: ArgsOf<'callsheet.moveCalls'>): Promise<boolean> {
  const moved = await act('callsheet.moveCalls', move);
  return moved && act('callsheet.send', { to: move.bookingIds ?? 'affected', onlyAffected: true });
}
