import { randomUUID } from 'node:crypto';
import { DAY_EXPORT_NAMES, step } from '@shootday/core';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { attachmentOf, pageOf } from '../support/callsheets';
import { pdfText } from '../support/pdf';
import { MEMBERS } from '../support/plans';
import { expect, test } from '../support/server-test';
import { signature, upload } from '../support/signing';

// A formula, markup, a path, a query, a mail header and a calendar line.
const TEXT = '=1+1 "\'><kbd>&amp; ../..\\ $ne .* {{x}} %s\r\nBcc: spy@example.test\rEND:VEVENT\n\t;,';

test('what people type stays text in pages, mail, PDFs, calendars, spreadsheets, file names and queries', async ({
  site,
}) => {
  const typed = (fields) => Object.fromEntries(fields.split(' ').map((field) => [field, TEXT]));
  await site.act('workspace.edit', { id: site.workspaceId, set: typed('name') });
  for (const { id } of [MEMBERS.owner, MEMBERS.ad]) await site.act('member.edit', { id, set: typed('name') });
  await site.act('member.invite', { id: randomUUID(), name: TEXT, email: 'new@example.test', role: 'ad' });
  const shoot = await site.plan({
    title: TEXT,
    locations: [typed('name address parking hospital onSiteContactName')],
    blocks: [['09:00', 60, TEXT, { notes: TEXT, cast: [TEXT], shots: [[TEXT, 5, typed('description notes')]] }]],
    people: [[TEXT, '08:00', { ...typed('role department notes'), email: 'ines@example.test', keyContact: true }]],
  });
  const [id, shotId] = [randomUUID(), (await shoot.day()).shots.all()[0].id];
  const signed = { ...typed('signerName terms'), signerContact: 'signer@example.test', consent: true };
  const actions = [
    step('take.roll', { id, shotId }),
    step('take.edit', { id, set: typed('note') }),
    step('delay.add', { id, minutes: 5, reason: 'client', note: TEXT }),
    step('incident.add', { id, note: TEXT }),
    step('budgetCategory.add', { id, name: TEXT }),
    step('budgetChange.request', { id, categoryId: id, amount: 100, payer: 'client', ...typed('reason payerNote') }),
    step('release.sign', { ...signed, id, signature: await upload(site, await signature()) }),
    step('release.invite', { id: randomUUID(), signerName: TEXT, email: 'walk-on@example.test' }),
    step('callsheet.note', { kind: 'general', text: TEXT }),
    step('callsheet.send', typed('message')),
  ];
  await shoot.act('batch', { actions }, { by: 'owner' });
  await site.mails();
  await shoot.act('budgetChange.decide', { id, decision: 'approved' }, { by: 'owner' });
  const copies = { clientCopyTo: ['client@example.test'], editorCopyTo: ['editor@example.test'] };
  await shoot.act('shoot.lock', { ...copies, overrideWarnings: true }, { by: 'owner' });

  const mails = await site.mails();
  const call = await site.mailTo('ines@example.test');
  const links = [
    pageOf(call),
    /\S+\/sign\/\S+/.exec((await site.mailTo('walk-on@example.test')).text)[0],
    (await site.call('owner', 'GET', `/budget-changes/${id}/client-link`)).body.url,
  ];
  const pages = await Promise.all(links.map(async (link) => (await fetch(link)).text()));
  for (const markup of [...pages, ...mails.map(({ html }) => html)]) {
    expect(markup).toContain('&quot;&#39;&gt;&lt;kbd&gt;&amp;amp;');
    expect(markup).not.toContain('<kbd');
  }
  for (const { headerLines, from, to, subject } of mails) {
    expect(headerLines.map(({ key }) => key)).not.toEqual(expect.arrayContaining([expect.stringMatching(/bcc|end$/)]));
    expect([from.value.map(({ address }) => address), to.value.length]).toEqual([['shootday@example.test'], 1]);
    expect(subject + from.value[0].name).not.toMatch(/[\r\n]/);
  }
  expect(String(attachmentOf(call, '.ics')).match(/^(?:END:VEVENT|Bcc).*/gm)).toEqual(['END:VEVENT']);

  const files = mails.flatMap(({ attachments }) => attachments.map(({ filename, content }) => [filename, content]));
  const headers = { authorization: `Bearer ${(await site.session('owner')).token}` };
  const papers = [
    'schedule/pdf',
    'shot-list/pdf',
    'releases.zip',
    ...DAY_EXPORT_NAMES.map((name) => `exports/${name}`),
  ];
  for (const url of [...papers.map((path) => `${site.url}/shoots/${shoot.id}/${path}`), `${links[2]}/pdf`]) {
    const reply = await fetch(url, { headers });
    const [, name] = /^attachment; filename="(.*?)"(?:;|$)/.exec(reply.headers.get('content-disposition'));
    const content = new Uint8Array(await reply.arrayBuffer());
    files.push([name, content], ...(name.endsWith('.zip') ? Object.entries(unzipSync(content)) : []));
  }
  expect(new Set(files.map(([name]) => name.slice(-3)))).toEqual(new Set(['pdf', 'ics', 'csv', 'ale', 'zip']));
  for (const [name, content] of new Map(files)) {
    expect.soft(name).not.toMatch(/[\\/:*"<>|\r\n\t]|^\./);
    if (name.endsWith('.pdf')) expect.soft(pdfText(content), name).toContain('<kbd>&amp;');
    if (name.endsWith('.ale')) expect.soft(strFromU8(content), name).not.toMatch(/^(?:Bcc|END)/m);
    if (!name.endsWith('.csv')) continue;
    const cells = Papa.parse(strFromU8(content)).data.flat();
    expect.soft(cells, name).toContain(`'${TEXT}`);
    expect
      .soft(
        cells.filter((cell) => cell.startsWith('=')),
        name,
      )
      .toEqual([]);
  }

  await shoot.act('release.sign', {
    ...signed,
    id: randomUUID(),
    signerName: 'Tom',
    signature: actions[6].args.signature,
  });
  const found = async (search) =>
    (await site.call('owner', 'GET', `/personal-data?${new URLSearchParams({ search })}`)).body.total;
  expect([await found(TEXT), await found('T.m|(zz')]).toEqual([5, 0]);
  expect((await site.call('owner', 'GET', '/personal-data?search[$ne]=')).status).toBe(400);
  expect((await site.send('owner', { ...step('booking.remove', { id }), shootId: { $ne: null } })).code).toBe(
    'invalid',
  );
});
