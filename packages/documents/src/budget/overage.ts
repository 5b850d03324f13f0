import {
  agreementLabel,
  type BudgetChange,
  billingLine,
  type Day,
  formatDate,
  formatMoney,
  isOverage,
  isolate,
  line,
  memberName,
  overageName,
  overagesSoFar,
  overageText,
  type Project,
  priceOf,
  reasonForClient,
  type Shoot,
  type Workspace,
} from '@shootday/core';
import {
  type Content,
  factList,
  factTable,
  guestPage,
  html,
  type MailContent,
  mail,
  masthead,
  multiline,
  type Paperwork,
  paperMoment,
  paperwork,
  section,
  tableSection,
} from '../layout';

export interface Overage {
  workspace: Workspace;
  project: Project | undefined;
  day: Day;
  change: BudgetChange;
}

export function overageTitle(shoot: Shoot, change: BudgetChange): string {
  return `${overageName(change)}: ${shoot.title}`;
}

/** Its lines, its markup and the project's running total. */
function priceRows({ project, day: { shoot }, change }: Overage): [label: string, amount: string][] {
  const { lines = [], markupPercent, amount, overageNumber = 0 } = change;
  const soFar = overagesSoFar(project, change, shoot.currency);
  const rows = lines.map((each): [string, number] => [each.description, each.amount]);
  if (markupPercent) rows.push([`Markup, ${markupPercent}%`, priceOf(change).markup]);
  if (rows.length > 0) rows.push([`Total of ${overageName(change).toLowerCase()}`, amount]);
  if (soFar !== undefined && overageNumber > 1) rows.push([`Running total, overages 1 to ${overageNumber}`, soFar]);
  return rows.map(([label, figure]) => [label, formatMoney(figure, shoot.currency)]);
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
export function overagePage(overage: Overage, state: OveragePageState): string {
  const { workspace, project, day, change } = overage;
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
    title: overageTitle(shoot, change),
    css: `.figure { font-size: min(48px, ${Math.floor(150 / amount.length)}vw); }`,
    body: html`<h1>${overageName(change)} on ${shoot.title}</h1><p class="soft">${line(workspace.settings.name, formatDate(shoot.date), billingLine(project?.details))}</p><p class="figure">${amount}</p><p>${multiline(reasonForClient(day, change))}</p>${factList(priceRows(overage))}<p class="panel">${words}</p>${ending}`,
  });
}

export function overageMail(overage: Overage, url: string): MailContent {
  const { workspace, project, day, change } = overage;
  return mail(overageTitle(day.shoot, change), day.shoot.title, [
    `${isolate(workspace.settings.name)} asks you to agree to this extra cost.`,
    { label: overageName(change), figure: overageAsShown(workspace, day, change).amount },
    reasonForClient(day, change),
    { facts: priceRows(overage) },
    { button: 'Agree or decline', url },
    { small: line(workspace.settings.name, formatDate(day.shoot.date), billingLine(project?.details)) },
  ]);
}

export function overagePaperwork(
  workspace: Workspace,
  project: Project | undefined,
  day: Day,
  change: BudgetChange,
): Paperwork {
  const { settings } = workspace;
  const { shoot } = day;
  const when = paperMoment(settings, shoot);
  const { words, amount } = overageAsShown(workspace, day, change);
  const agreement = day.clientAgreements.get(change.id);
  const approval =
    change.status === 'approved' &&
    `Approved by ${isolate(memberName(workspace, change.decidedBy))}, ${when(change.decidedAt)}`;
  const heading = (kind: string): Content =>
    masthead(settings.name, { title: shoot.title, billing: project?.details }, kind, formatDate(shoot.date, 'long'));
  const audit = agreement && [
    heading('Audit page'),
    factTable([
      ['Reference', change.id],
      ['Answered', `${agreement.answeredAt} (${shoot.timeZone} on set)`],
      ['Network address', agreement.ipAddress],
      ['Browser', agreement.browser],
      ['Identity', 'The name was typed by whoever held the link. It was not verified.'],
    ]),
  ];
  return paperwork(settings, overageTitle(shoot, change), [
    heading(overageName(change)),
    factTable([
      ['Amount', html`<p class="figure">${amount}</p>`],
      ['For', multiline(reasonForClient(day, change))],
      ['Requested', when(change.requestedAt)],
      ['Status', isOverage(day, change) ? approval : 'Withdrawn'],
    ]),
    tableSection('How it adds up', priceRows({ workspace, project, day, change }), [
      { head: 'Item', width: 4, cell: ([label]) => label },
      { head: 'Amount', width: 1, right: true, cell: ([, figure]) => figure },
    ]),
    section(
      'The client’s answer',
      factTable([
        ['What they were asked', words],
        [
          'Answer',
          html`<p class="figure">${agreement ? agreementLabel({ ...agreement, name: isolate(agreement.name) }) : 'None yet'}</p>`,
        ],
        ['Answered', when(agreement?.answeredAt)],
      ]),
    ),
    audit && html`<div class="new-page">${audit}</div>`,
  ]);
}
