import { randomUUID } from 'node:crypto';
import { confirmedBudget } from '@shootday/client';
import { budgetOf, DAY, step } from '@shootday/core';
import { pdfText } from '../support/pdf';
import { MEMBERS, THREE_BLOCKS } from '../support/plans';
import { expect, test } from '../support/server-test';

async function withPendingChange(site) {
  const shoot = await site.plan(THREE_BLOCKS);
  const [categoryId, id] = [randomUUID(), randomUUID()];
  await shoot.act('budgetCategory.add', { id: categoryId, name: 'Catering', planned: 200_000 }, { by: 'producer' });
  await shoot.act('budgetChange.request', {
    id,
    categoryId,
    amount: 50_000,
    reason: 'Twelve more\nlunches',
    payer: 'client',
    payerNote: 'Mark it up',
  });
  return {
    shoot,
    id,
    decide: (who, decision) => site.call(who, 'POST', `/budget-changes/${id}/decision`, { decision }),
    async clientPage() {
      const { url } = (await site.call('producer', 'GET', `/budget-changes/${id}/client-link`)).body;
      const page = await (await fetch(url)).text();
      const words = /name="words" value="([^"]+)"/.exec(page)[1];
      const answer = async (fields) =>
        (
          await fetch(url, {
            method: 'POST',
            body: new URLSearchParams({ words, name: 'Vera Northway', answer: 'agreed', ...fields }),
          })
        ).text();
      return { url, page, words, answer };
    },
  };
}

test('producers are told of a request by notice and mail, and of two racing decisions one wins', async ({ site }) => {
  const { shoot, id, decide } = await withPendingChange(site);
  const mails = await site.mails();
  expect(mails.map(({ to }) => to.text).sort()).toEqual([MEMBERS.owner.email, MEMBERS.producer.email]);
  expect(mails[0].subject).toContain('+$500.00 to Catering');
  expect((await site.call('owner', 'GET', '/outbox')).body.records.notices).toMatchObject([
    { kind: 'budget_change_pending', subjectId: id },
  ]);

  expect((await decide('ad', 'approved')).status).toBe(403);
  const [owner, producer] = await Promise.all([decide('owner', 'approved'), decide('producer', 'rejected')]);
  expect([owner.status, producer.status].sort()).toEqual([200, 409]);
  expect(owner.body.message ?? producer.body.message).toMatch(
    /(Odile Marsh has already approved|Priya Raman has already rejected)/,
  );
  expect(budgetOf(await shoot.day()).total.actual).toBe(owner.status === 200 ? 250_000 : 200_000);
});

test('a decision made offline reads as waiting, and its maker is told if another came first', async ({
  site,
  device,
}) => {
  const { shoot, id, decide } = await withPendingChange(site);
  const phone = await device('producer');
  await phone.dispatch(step('budgetChange.decide', { id, decision: 'approved' }, shoot.id));
  const shown = () => confirmedBudget(phone.day(shoot.id), phone.waiting);
  expect(shown()).toMatchObject({ total: { actual: 200_000, pending: 50_000 }, waiting: new Map([[id, 'decision']]) });

  await decide('owner', 'rejected');
  await phone.refresh();
  expect(shown().changes).toMatchObject([{ status: 'rejected' }]);
  expect(phone.notApplied[0].message).toContain('Odile Marsh has already rejected');
});

test('the client sees only their item, answers once, and the exact words are kept and printed', async ({ site }) => {
  const { shoot, id, clientPage } = await withPendingChange(site);
  expect((await site.call('ad', 'GET', `/budget-changes/${id}/client-link`)).status).toBe(403);
  const { url, page, words, answer } = await clientPage();
  expect(page).not.toMatch(/Catering|2,000|Mark it up/);
  expect(await answer({ name: ' ' })).toContain('Name is required.');
  expect(await answer({ words: 'I agree to pay $5.' })).toContain('The wording has changed');
  expect((await shoot.day()).clientAgreements.size).toBe(0);

  expect(await answer()).toContain('Agreed by Vera Northway');
  expect(await answer({ answer: 'declined', name: 'Someone Else' })).toContain('Agreed by Vera Northway');
  const { clientAgreements, budgetChanges } = await shoot.day();
  expect(clientAgreements.get(id)).toMatchObject({ words, amount: 50_000, currency: 'USD', answer: 'agreed' });
  expect(budgetChanges.get(id).status).toBe('pending');
  expect(pdfText(await (await fetch(`${url}/pdf`)).arrayBuffer())).toMatch(
    /\$500\.00[\s\S]*I agree to pay[\s\S]*Agreed by Vera Northway[\s\S]*06:00/,
  );

  site.setTime(site.now() + 15 * DAY);
  expect((await fetch(url)).status).toBe(410);
});

test('neither a decision nor the client’s page alters a locked day: the client’s answer is held, once', async ({
  site,
}) => {
  const { shoot, id, decide, clientPage } = await withPendingChange(site);
  const { answer } = await clientPage();
  await decide('producer', 'approved');
  await shoot.act('shoot.lock', {}, { by: 'producer' });

  expect((await decide('owner', 'rejected')).status).toBe(409);
  for (const name of ['Vera Northway', 'Someone Else'])
    expect(await answer({ name })).toContain('passed to the producer');
  const { heldActions, clientAgreements } = await shoot.day();
  expect([heldActions.size, clientAgreements.size]).toEqual([1, 0]);

  await site.mails();
  await shoot.act('shoot.reopen', {}, { by: 'producer' });
  await shoot.act('heldAction.apply', { id: heldActions.all()[0].id }, { by: 'producer' });
  expect((await shoot.day()).clientAgreements.get(id).name).toBe('Vera Northway');
});

test('a change that the client declined warns before the lock, and is set apart from what they pay', async ({
  site,
}) => {
  const { shoot, id, decide, clientPage } = await withPendingChange(site);
  await decide('producer', 'approved');
  await (await clientPage()).answer({ answer: 'declined' });
  const lock = (more) =>
    shoot.act('shoot.lock', { clientCopyTo: ['client@example.test'], ...more }, { by: 'producer' });
  await expect(lock()).rejects.toThrow('Declined by the client, so left out of what they pay: $500.00');
  await lock({ overrideWarnings: ['client_declined'] });

  const reportTo = async (to) =>
    pdfText((await site.mailTo(to, /Wrap report/)).attachments[0].content).replace(/\s/g, '');
  expect(await reportTo('client@example.test')).toMatch(/DeclinedByTheClient,AndNotCharged:\+\$500\.00/i);
  expect(await reportTo('client@example.test')).not.toMatch(/TheClientPays/i);
  expect(await reportTo('owner@example.test')).toMatch(/\$2,500\.00.*Client\$0\.00.*Declinedbytheclient\+\$500\.00/);

  await shoot.act('shoot.reopen', {}, { by: 'producer' });
  await shoot.act('budgetChange.reverse', { id }, { by: 'producer' });
  expect(budgetOf(await shoot.day()).payers[1]).toMatchObject({ approved: 0, declined: 0 });
});
