import {
  FileRef,
  floatStatements,
  formatDate,
  formatMoney,
  line,
  orderedExpenses,
  owedOutOfPocket,
  type Project,
  type Shoot,
  sum,
} from '@shootday/core';
import { factList, guestPage, html } from '../layout';

const STATUS_LABELS = { waiting: 'Waiting', accepted: 'Accepted', declined: 'Declined' };

interface ReceiptsPage {
  project: Project;
  shoot: Shoot;
  personId: string;
  currency: string;
  /** Their call's page. */
  url: string;
  /** The next receipt's id, so that sending it twice adds it once. */
  nextId: string;
}

/** A person's own receipts and float, and nothing else of the books. */
export function receiptsPage({ project, shoot, personId, currency, url, nextId }: ReceiptsPage): string {
  const money = (amount: number): string => formatMoney(amount, currency);
  const floats = floatStatements(project).filter((float) => float.personId === personId);
  const owed = owedOutOfPocket(project).find(({ id }) => id === personId);
  const theirs = orderedExpenses(project.expenses).filter((expense) =>
    expense.floatId ? floats.some(({ id }) => id === expense.floatId) : expense.personId === personId,
  );
  const source =
    floats.length > 0 &&
    html`<label for="floatId">Paid with</label><select id="floatId" name="floatId">${floats.map(({ id, balance }) => html`<option value="${id}">My float (${money(balance)} left)</option>`)}<option value="">My own money</option></select>`;
  return guestPage({
    title: `Receipts: ${shoot.title}`,
    script: 'receipts',
    body: [
      html`<p class="soft">${shoot.title}</p><h1>Send a receipt</h1>`,
      html`<p id="sent" class="panel good" role="status" hidden>✓ Sent. A producer will look at it.</p>`,
      html`<form><input type="hidden" name="id" value="${nextId}"><label for="photo">Photo of the receipt</label><input id="photo" type="file" accept="${FileRef.shape.contentType.options.join()},application/pdf" required><label for="amount">Amount in ${currency}</label><input id="amount" name="amount" inputmode="decimal" required maxlength="30"><label for="note">What it was for (optional)</label><input id="note" name="note" maxlength="200">${source}<p id="problem" class="error" role="alert"></p><button disabled>Send it</button></form>`,
      html`<noscript><p class="error">Sending a photo needs JavaScript.</p></noscript>`,
      factList([
        ['Your float', floats.length > 0 && money(sum(floats, ({ balance }) => balance))],
        ['You are owed', owed && money(owed.amount)],
      ]),
      theirs.length > 0 && html`<h2>Your receipts</h2>`,
      factList(
        [...theirs]
          .reverse()
          .map(({ date, vendor, note, amount, status, repaid }) => [
            line(formatDate(date, 'short'), vendor, note),
            line(money(amount), repaid === amount ? 'Paid back' : STATUS_LABELS[status]),
          ]),
      ),
      html`<a class="button quiet" href="${url}">Back to my call</a>`,
    ],
  });
}
