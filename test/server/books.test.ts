import { createHash, randomUUID } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { pageOf } from '../support/callsheets';
import { PAID_DAY, paidDayTaps } from '../support/paid-day';
import { pdfText } from '../support/pdf';
import { MEMBERS } from '../support/plans';
import { expect, test } from '../support/server-test';
import { signature } from '../support/signing';

async function workedDay(site) {
  site.setTime('2026-10-15T03:00:00Z');
  const shoot = await site.plan(PAID_DAY);
  const day = await shoot.day();
  const act = (type, args, at) => shoot.act(type, args, { by: 'producer', at });
  for (const [at, { type, args }] of paidDayTaps({ ...day, id: shoot.id })) await act(type, args, at);
  const [categoryId, { projectId }] = [randomUUID(), day.shoot];
  await act('budgetCategory.add', { id: categoryId, name: 'Catering', planned: 120_000 });
  await act('project.editDetails', { id: projectId, set: { client: 'Kite Foods', purchaseOrder: '88104' } });
  const get = async (path, who = 'producer') => (await site.call(who, 'GET', path)).body;
  async function bytes(path, who = 'producer') {
    const headers = { authorization: `Bearer ${(await site.session(who)).token}` };
    return Buffer.from(await (await fetch(site.url + path, { headers })).arrayBuffer());
  }
  return {
    shoot,
    act,
    get,
    bytes,
    categoryId,
    projectId,
    person: day.person,
    budget: (who) => get(`/projects/${projectId}/budget`, who),
  };
}

const linkIn = (mail) => /http\S+/.exec(mail.text)[0];

test('a person disputes and then agrees to their own card, and its link ends with their address', async ({ site }) => {
  const { shoot, act, get, person, budget } = await workedDay(site);
  const { id } = person('Gus');
  const cards = async () => (await get(`/shoots/${shoot.id}/time-cards`)).cards;
  expect(await cards()).toMatchObject([{ bookingId: id, workedMinutes: 750, pay: 89_000 }, { workedMinutes: 630 }]);
  await act('timeCard.send', { ids: [id] });
  const [url] = (await site.mails()).map(linkIn);
  const [{ status, key }] = await cards();
  const answer = async (fields) =>
    (await fetch(url, { method: 'POST', body: new URLSearchParams({ key, ...fields }) })).text();
  expect([status, await (await fetch(url)).text()]).toEqual(['Sent', expect.stringContaining('$890.00')]);

  expect(await answer({ answer: 'disputed', message: ' ' })).toContain('Please say what is wrong.');
  expect(await answer({ answer: 'disputed', message: '<b>No lunch' })).toContain('&lt;b&gt;No lunch');
  expect((await get('/outbox')).records.notices).toMatchObject([{ kind: 'time_card_disputed' }]);
  expect(await answer({ answer: 'agreed' })).toContain('You agreed');
  await act('timeCard.approve', { ids: [id] });
  expect((await budget()).categories[1]).toMatchObject({ name: 'Crew', spent: 89_000 });
  await act('booking.edit', { id, set: { email: 'gustav@example.test' } });
  expect((await fetch(url)).status).toBe(410);
});

test('no rate or pay reaches an AD by pull, history, notice, mail or export', async ({ site }) => {
  const { shoot, act, bytes, person, projectId } = await workedDay(site);
  const line = () => ({ id: randomUUID(), category: 'Catering', description: 'Gaffer', quantity: 2, rate: 60_000 });
  await act('budgetLine.add', line());
  await act('budgetLine.add', { ...line(), rate: 1 });
  await act('timeCard.approve', { ids: [person('Gus').id] });
  await act('shoot.lock', { overrideWarnings: true, sendTo: [MEMBERS.ad.email, MEMBERS.producer.email] });
  expect((await site.send('producer', { type: 'budgetLine.add', shootId: shoot.id, args: line() })).status).toBe(
    'held',
  );

  const PAY = /[":,$ ](600|890)\.?00\b(?!-)/;
  const paths = [
    ...[
      '',
      '/history',
      '/time-cards',
      '/time-cards.csv',
      '/time-cards.pdf',
      '/wrap-preview.pdf',
      '/exports/budget.csv',
    ].map((path) => `/shoots/${shoot.id}${path}`),
    ...['', '/budget'].map((path) => `/projects/${projectId}${path}`),
    '/outbox',
  ];
  async function showingPay(who) {
    const texts = await Promise.all(
      paths.map((path) => bytes(path, who).then(path.endsWith('.pdf') ? pdfText : String)),
    );
    return paths.filter((_, index) => PAY.test(texts[index])).length;
  }
  expect([await showingPay('ad'), await showingPay('producer')]).toEqual([0, 6]);
  expect((await site.mailTo(MEMBERS.ad.email)).text.match(/\$\S+/g)).toEqual(['$2,400.02', '$0.00', '$2,400.02']);
  expect((await site.mailTo(MEMBERS.producer.email)).text).toMatch(
    /The day cost: \$890.00\s+\$1,510.02 under the day’s plan.*Overtime: \$240.00/s,
  );
});

test('a rate that a change of currency rounded is not in an AD’s pull or history', async ({ site }) => {
  const { shoot, act, bytes } = await workedDay(site);
  await act('budgetLine.add', { id: randomUUID(), category: 'Catering', description: 'Gaffer', rate: 61_250 });
  await act('shoot.edit', { id: shoot.id, set: { currency: 'JPY' } });
  expect(String(await bytes(`/shoots/${shoot.id}`))).toContain(':6125000');
  for (const path of ['/shoots', `/shoots/${shoot.id}`, `/shoots/${shoot.id}/history`])
    expect(String(await bytes(path, 'ad'))).not.toContain(':6125000');
});

test('receipts come from a person’s page and the planner, and one ZIP holds the books', async ({ site }) => {
  const { shoot, act, get, bytes, person, categoryId, projectId, budget } = await workedDay(site);
  const [id, floatId, { personId }] = [randomUUID(), randomUUID(), person('Rue')];
  await act('float.add', { id: floatId, personId, amount: 50_000 });
  await act('callsheet.send', {});
  const [gus, rue, vera] = await Promise.all(
    ['gus', 'rue', 'vera'].map(async (name) => `${pageOf(await site.mailTo(`${name}@example.test`))}/receipts`),
  );
  await act('shoot.lock', { overrideWarnings: true });
  const photo = await signature();
  const send = async (url, fields, body = photo) =>
    (
      await fetch(`${url}?${new URLSearchParams({ id, amount: '42', note: '=Coffee', floatId, ...fields })}`, {
        method: 'POST',
        body,
        headers: { 'content-type': 'image/png' },
      })
    ).status;
  expect([
    await send(vera),
    await send(gus),
    await send(rue, { amount: 'lots' }),
    await send(rue, {}, 'no image'),
  ]).toEqual([404, 404, 400, 400]);
  expect([await send(rue), await send(rue)]).toEqual([204, 204]);
  expect((await budget()).categories[0].spent).toBe(0);
  await act('expense.accept', { id, categoryId });
  expect(await (await fetch(rue)).text()).toContain('$458.00');
  expect(await (await fetch(gus)).text()).not.toMatch(/\$\d/);

  const invoice = await bytes(`/shoots/${shoot.id}/time-cards.pdf`);
  const receipt = {
    sha256: createHash('sha256').update(invoice).digest('hex'),
    contentType: 'application/pdf',
    size: invoice.length,
  };
  const { url } = (await site.call('producer', 'POST', '/uploads', receipt)).body;
  await fetch(site.url + url, { method: 'PUT', body: invoice, headers: { 'content-type': receipt.contentType } });
  await site.act(
    'expense.add',
    { id: randomUUID(), categoryId, amount: 90_000, vendor: '../Juniper', receipt, date: '2026-10-20' },
    { projectId },
  );
  await act('expense.add', {
    id: randomUUID(),
    categoryId,
    amount: 100,
    date: '2026-10-21',
    receipt: { ...receipt, sha256: 'f'.repeat(64) },
  });
  expect((await bytes((await get(`/uploads/${receipt.sha256}`)).url)).equals(invoice)).toBe(true);
  expect(await budget()).toMatchObject({
    categories: [{ id: categoryId, actual: 120_000, spent: 94_300, left: 25_700 }],
    floats: [{ id: floatId, balance: 45_800 }],
  });

  const files = unzipSync(await bytes(`/projects/${projectId}/books.zip`));
  expect(Object.keys(files)).toEqual([
    'Cost report.pdf',
    'Cost report.xlsx',
    'Float statements.pdf',
    'Receipts/0001 2026-10-14.png',
    'Receipts/0002 2026-10-20 .. Juniper.pdf',
    'Expenses.csv',
    'Time cards/1 2026-10-14.pdf',
    'Payroll.csv',
  ]);
  expect(await pdfText(Buffer.from(files['Cost report.pdf']))).toMatch(
    /Kite Foods.*PO 88104.*Total\s+\$1,200.00\s+\$1,200.00\s+\$943.00\s+\$257.00/s,
  );
  expect(strFromU8(files['Expenses.csv'])).toMatch(/'=Coffee",42.00.*Still on a device/s);
  expect(strFromU8(files['Payroll.csv'])).toMatch(/Gus.*,12.50,600.00,10,2.00,180.00,0.50,60.00,2,50.00,890.00/);
  expect(strFromU8(unzipSync(files['Cost report.xlsx'])['xl/worksheets/sheet1.xml'])).toContain('<v>943</v>');
});

test('an overage is mailed to the agency’s producer, and the next one as it is approved', async ({ site }) => {
  const { shoot, act, person, categoryId } = await workedDay(site);
  const [first, second] = [randomUUID(), randomUUID()];
  const change = {
    categoryId,
    payer: 'client',
    reason: 'Crane',
    amount: 11_500,
    markupPercent: 15,
    lines: [{ description: 'Hire', amount: 10_000 }],
  };
  for (const id of [first, second]) await act('budgetChange.request', { ...change, id });
  await act('budgetChange.mailClient', { id: first, personId: person('Vera').personId });
  for (const id of [first, second]) await act('budgetChange.decide', { id, decision: 'approved' });
  const mails = (await site.mails()).filter(({ to }) => to.text === 'vera@example.test');
  expect(mails.map(({ subject }) => subject.split(':')[0]).sort()).toEqual(['Overage 1', 'Overage 2']);
  const { attachments } = await site.mailTo('vera@example.test', /Overage 2/);
  expect(await pdfText(attachments[0].content)).toMatch(/PO 88104.*Markup, 15%\s+\$15.00.*Running total.*\$230.00/s);
  expect((await shoot.day()).budgetChanges.get(second).clientMail.status).toBe('sent');
});
