import {
  cardNotes,
  cardStanding,
  type Day,
  dayLabel,
  decimalHours,
  describeMeals,
  formatDate,
  formatMoney,
  isolate,
  line,
  type Project,
  payLines,
  sum,
  TIME_CARD_TEXT,
  type TimeCard,
  timeCardsOf,
  type Workspace,
} from '@shootday/core';
import { type Content, html, masthead, type Paperwork, paperClock, paperwork, tableSection } from '../layout';

export function timeCardsPaperwork(
  { settings }: Workspace,
  project: Project,
  day: Day,
  previous: Day | undefined,
): Paperwork {
  const { shoot } = day;
  const clock = paperClock(settings, shoot);
  const money = (amount: number): string => formatMoney(amount, shoot.currency);
  const cards = timeCardsOf(day, project, previous);
  const hours = `${decimalHours(sum(cards, ({ minutesWorked = 0 }) => minutesWorked))} hours`;
  const pay = cards.some((card) => card.pay) && money(sum(cards, (card) => card.pay?.total ?? 0));
  const working = (card: TimeCard): Content =>
    payLines(card).map(([label, amount]) => html`<p>${label}: ${money(amount)}</p>`);
  return paperwork(settings, `Time cards: ${shoot.title}, ${formatDate(shoot.date)}`, [
    masthead(settings.name, shoot, TIME_CARD_TEXT.title, line(formatDate(shoot.date, 'long'), dayLabel(shoot))),
    cards.length === 0 && html`<p>Nobody is booked.</p>`,
    pay && html`<p>${TIME_CARD_TEXT.estimate}</p>`,
    tableSection(line(hours, pay), cards, [
      {
        head: 'Name',
        width: 4.2,
        cell: ({ booking }) => html`<p><b>${isolate(booking.personName)}</b></p><p>${booking.role}</p>`,
      },
      { head: 'Call', width: 1.9, cell: ({ booking }) => clock(booking.callTime) },
      { head: 'In', width: 1.9, cell: ({ booking }) => clock(booking.checkedInAt) },
      { head: 'Meals', width: 2.4, cell: (card) => describeMeals(card, clock) },
      { head: 'Out', width: 1.9, cell: ({ booking }) => clock(booking.checkedOutAt) },
      { head: 'Hours', width: 1.5, right: true, cell: ({ minutesWorked }) => decimalHours(minutesWorked) },
      { head: 'How it adds up', width: 5, optional: true, cell: (card) => card.pay && working(card) },
      {
        head: 'Pay',
        width: 2.2,
        right: true,
        optional: true,
        cell: (card) => card.pay && html`<b>${money(card.pay.total)}</b>`,
      },
      { head: 'Status', width: 3.4, cell: (card) => line(cardStanding(card).label, cardNotes(card)) },
    ]),
  ]);
}
