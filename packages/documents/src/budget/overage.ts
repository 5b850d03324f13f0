import {
  agreementLabel,
  type BudgetChange,
  type Day,
  formatDate,
  formatMoney,
  isOverage,
  isolate,
  line,
  memberName,
  overageText,
  type Shoot,
  type Workspace,
} from '@shootday/core';
import {
  type Content,
  factTable,
  guestPage,
  html,
  masthead,
  multiline,
  type Paperwork,
  paperMoment,
  paperwork,
} from '../layout';

const kindOf = ({ amount }: BudgetChange): string => (amount > 0 ? 'Overage' : 'Credit');

export function overageTitle(shoot: Shoot, change: BudgetChange): string {
  return `${kindOf(change)} ${change.id.slice(0, 8)}: ${shoot.title}`;
}

/** Once the client has answered, the words and the amount are those that they saw. */
function overageAsShown({ settings }: Workspace, day: Day, change: BudgetChange): { words: string; amount: string } {
  const {
    words = overageText(settings.name, day.shoot, change),
    amount = change.amount,
    currency = day.shoot.currency,
  } = day.clientAgreements.get(change.id) ?? {};
  return { words, amount: formatMoney(amount, currency) };
}

export interface OveragePageState {
  /** The page's own address. */
  path: string;
  /** An answer came after the lock, and waits for the producer. */
  held?: boolean;
  typedName?: string;
  problem?: string;
}

/** The client sees this one item, and nothing else of the budget. */
export function overagePage(workspace: Workspace, day: Day, change: BudgetChange, state: OveragePageState): string {
  const { shoot } = day;
  const { words, amount } = overageAsShown(workspace, day, change);
  const agreement = day.clientAgreements.get(change.id);
  // The disabled first button keeps Enter in the name field from agreeing.
  let ending: Content = html`<form method="post"><input type="hidden" name="words" value="${words}"><button disabled hidden></button><label for="name">Your full name</label><input id="name" name="name" required autocomplete="name" maxlength="200" value="${state.typedName}">${state.problem && html`<p class="error" role="alert">${state.problem}</p>`}<button name="answer" value="agreed">I agree</button><button name="answer" value="declined" class="quiet">Decline</button></form><h2>What is kept</h2><p class="soft">Your name and answer, these words, the time, and your network address and browser.</p>`;
  if (agreement)
    ending = html`<p class="${agreement.answer === 'agreed' ? 'good' : 'error'}" role="status">${agreementLabel(agreement)}</p><p class="soft">${paperMoment(workspace.settings, shoot)(agreement.answeredAt)}</p><a class="button quiet" href="${state.path}/pdf">Download a copy</a>`;
  else if (state.held)
    ending = html`<p class="good" role="status">Thank you. The day had already been closed, so your answer has been passed to the producer.</p>`;
  return guestPage({
    title: `${kindOf(change)}: ${shoot.title}`,
    css: `.figure { font-size: min(48px, ${Math.floor(150 / amount.length)}vw); }`,
    body: html`<h1>${kindOf(change)} on ${shoot.title}</h1><p class="soft">${line(workspace.settings.name, formatDate(shoot.date))}</p><p class="figure">${amount}</p><p>${multiline(change.reason)}</p><p class="panel">${words}</p>${ending}`,
  });
}

export function overagePaperwork(workspace: Workspace, day: Day, change: BudgetChange): Paperwork {
  const { settings } = workspace;
  const { shoot } = day;
  const when = paperMoment(settings, shoot);
  const { words, amount } = overageAsShown(workspace, day, change);
  const agreement = day.clientAgreements.get(change.id);
  const approval =
    change.status === 'approved' &&
    `Approved by ${isolate(memberName(workspace, change.decidedBy))}, ${when(change.decidedAt)}`;
  return paperwork(settings, overageTitle(shoot, change), [
    masthead(settings.name, shoot.title, kindOf(change), formatDate(shoot.date, 'long')),
    factTable([
      ['Amount', html`<p class="figure">${amount}</p>`],
      ['For', multiline(change.reason)],
      ['Raised', when(change.requestedAt)],
      ['Production', isOverage(day, change) ? approval : 'Withdrawn'],
      ['Reference', change.id],
    ]),
    html`<h2>The client’s answer</h2>`,
    factTable([
      ['Words shown', words],
      [
        'Answer',
        html`<p class="figure">${agreement ? agreementLabel({ ...agreement, name: isolate(agreement.name) }) : 'None yet'}</p>`,
      ],
      ['Answered', agreement && `${when(agreement.answeredAt)} (${shoot.timeZone}) · ${agreement.answeredAt}`],
      ['Network address', agreement?.ipAddress],
      ['Browser', agreement?.browser],
      ['Identity', agreement && 'The name was typed by whoever held the link. It was not verified.'],
    ]),
  ]);
}
