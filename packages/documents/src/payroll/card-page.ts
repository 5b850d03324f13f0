import {
  billingLine,
  cardNotes,
  type Day,
  decimalHours,
  describeMeals,
  formatDate,
  formatMinutes,
  formatMoney,
  isApproved,
  line,
  payLines,
  replyTo,
  TIME_CARD_TEXT,
  type TimeCard,
  type WorkspaceSettings,
} from '@shootday/core';
import { type Content, factList, guestPage, html, type MailContent, mail, paperClock } from '../layout';

export interface OwnCard {
  settings: WorkspaceSettings;
  day: Day;
  card: TimeCard;
}

/** Payroll counts in hundredths, and 5.43 would be read as 5 h 43. */
function hoursWorked({ minutesWorked }: TimeCard): string {
  const hours = decimalHours(minutesWorked);
  return minutesWorked && minutesWorked % 60 > 0 ? `${hours} (${formatMinutes(minutesWorked)})` : hours;
}

function times({ settings, day, card }: OwnCard): [string, string][] {
  const clock = paperClock(settings, day.shoot);
  const { callTime, checkedInAt, checkedOutAt } = card.booking;
  return Object.entries({
    Call: clock(callTime),
    In: clock(checkedInAt),
    Meals: describeMeals(card, clock),
    Out: clock(checkedOutAt),
    'Hours worked': hoursWorked(card),
    Notes: cardNotes(card),
  });
}

function answerForms(card: TimeCard, typed: string | undefined): Content {
  if (isApproved(card)) return html`<p class="panel good" role="status">✓ The production has approved this card.</p>`;
  if (card.missing) return html`<p class="panel">This card is not complete yet: ${card.missing.toLowerCase()}.</p>`;
  const reply = replyTo(card);
  const form = (answer: string, fields: Content): Content =>
    html`<form method="post"><input type="hidden" name="answer" value="${answer}"><input type="hidden" name="key" value="${card.key}">${fields}</form>`;
  return [
    reply?.answer === 'agreed' && html`<p class="panel good" role="status">✓ You agreed to this card. Thank you.</p>`,
    reply?.answer === 'disputed' && html`<p class="panel" role="status">You told the producer: ${reply.message}</p>`,
    reply?.answer !== 'agreed' && form('agreed', html`<button>This is right</button>`),
    form(
      'disputed',
      html`<label for="message">If something is wrong, say what</label><input id="message" name="message" required maxlength="500" value="${typed}"><button class="quiet">Dispute this card</button>`,
    ),
  ];
}

/** One person's own card, and nobody else's. */
export function timeCardPage(own: OwnCard, { problem, typed }: { problem?: string; typed?: string } = {}): string {
  const {
    settings,
    day: { shoot },
    card,
  } = own;
  const money = (amount: number): string => formatMoney(amount, shoot.currency);
  return guestPage({
    title: `Time card: ${shoot.title}`,
    body: [
      html`<p class="soft">${line(settings.name, formatDate(shoot.date), billingLine(shoot.billing))}</p><h1>Time card: ${shoot.title}</h1>`,
      html`<p>${line(card.booking.personName, card.booking.role)}</p>`,
      problem && html`<p class="panel error" role="alert">${problem}</p>`,
      factList(times(own)),
      card.pay && [
        html`<h2>Pay</h2><p class="figure">${money(card.pay.total)}</p>`,
        factList(payLines(card).map(([label, amount]) => [label, money(amount)])),
        html`<p class="soft">${TIME_CARD_TEXT.estimate}</p>`,
      ],
      answerForms(card, typed),
    ],
  });
}

/** Pay stays behind the link, which ends if the address turns out to be wrong. */
export function timeCardMail(own: OwnCard, url: string): MailContent {
  const { shoot } = own.day;
  return mail(`Your time card: ${shoot.title}, ${formatDate(shoot.date, 'short')}`, shoot.title, [
    `Please check the hours of ${own.card.booking.personName} for ${formatDate(shoot.date, 'long')}.`,
    { facts: times(own) },
    { button: 'Agree or dispute', url },
  ]);
}

export function timeCardSms({ day: { shoot }, card }: OwnCard, url: string): string {
  return `${shoot.title.slice(0, 40)}: ${decimalHours(card.minutesWorked)} hours on ${formatDate(shoot.date, 'short')}. Agree or dispute your time card: ${url}`;
}
