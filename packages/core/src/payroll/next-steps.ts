import { orderedCategories } from '../budget/totals';
import { reachOf } from '../callsheet/personal-call';
import type { Booking } from '../check-in/booking';
import type { Day, Project, Workspace } from '../records/scopes';
import { isApproved, replyTo, type TimeCard } from './cards';

/** A card goes once: by mail, unless they have no email or have asked for texts. */
export function cardRoute(
  { settings }: Workspace,
  day: Day,
  booking: Booking,
): { by: 'mail' | 'text'; to: string } | undefined {
  const { email, phone } = reachOf(day, booking);
  if (phone && settings.textProvider && (!email || booking.reachBy === 'text')) return { by: 'text', to: phone };
  return email ? { by: 'mail', to: email } : undefined;
}

/** The cards that are complete, and that their person has not been given as they now stand. */
export function cardsToSend(workspace: Workspace, day: Day, cards: readonly TimeCard[]): TimeCard[] {
  return cards.filter((card) => {
    const { delivery } = card.record ?? {};
    const isSent = delivery?.key === card.key && delivery.status !== 'failed';
    return !card.missing && !isSent && !isApproved(card) && !replyTo(card) && cardRoute(workspace, day, card.booking);
  });
}

/** A disputed card is approved by itself, never among the rest. */
export function cardsToApprove(cards: readonly TimeCard[]): TimeCard[] {
  return cards.filter((card) => !card.missing && !isApproved(card) && replyTo(card)?.answer !== 'disputed');
}

const CATEGORY_NAMES = {
  Talent: [/^(\w )?(talent|cast)$/i, /talent|cast/i],
  Crew: [/shoot\w* crew|^crew$/i, /crew|labou?r|wages|payroll/i],
};

/** The category that a card is charged to, unless the producer chooses one. */
export function usualCategoryName(project: Project, { booking }: TimeCard): string {
  const kind = booking.isTalent ? 'Talent' : 'Crew';
  const names = orderedCategories(project.projectCategories).map(({ name }) => name);
  return CATEGORY_NAMES[kind].flatMap((pattern) => names.filter((name) => pattern.test(name)))[0] ?? kind;
}
