import { randomUUID } from 'node:crypto';
import * as core from '@shootday/core';
import { addressOf, emailOf, loadPage, pageOf } from '../../support/callsheets';
import { pdfText } from '../../support/pdf';
import { MEMBERS } from '../../support/plans';
import { expect, test } from '../../support/server-test';
import { signature, upload } from '../../support/signing';
import { LETS_IN } from './roles';
import { ROUTES } from './route-table';
import { MAIL, MAIL_JOBS, NOTICES, PAGES } from './told-table';

const words = (text) => text.match(/\S+/g)?.sort() ?? [];

/** A value that can be told from all others, wherever it turns up. */
const fact = (name) => `x${name}x`;
const FACTS = [...Object.values({ PAGES, MAIL }).flatMap(Object.values), 'ownPhone privateNote answer'].flatMap(words);
const factsIn = (text) => [...new Set(FACTS)].filter((name) => text.includes(fact(name))).sort();
const asFacts = (table, read) => Object.fromEntries(Object.entries(table).map(([who, text]) => [who, read(text)]));
const textOf = (type, bytes) => (type.includes('pdf') ? pdfText(bytes) : String(bytes));

test('every kind of notice and of mail has an entry', () => {
  expect(words(Object.values(NOTICES).join(' '))).toEqual([...core.Notice.shape.kind.options].sort());
  expect(MAIL_JOBS).toEqual(
    Object.values(core)
      .flatMap((each) => (core.LANES_PAUSED_BY_RESTORE.includes(each?.lane) ? each.name : []))
      .sort(),
  );
});

test('notices follow their member’s role, on a device that has them already', async ({ site, device }) => {
  const { workspaceId } = site;
  const memberId = MEMBERS.producer.id;
  const about = { workspaceId, memberId, version: 1, shootId: randomUUID(), title: 'News', body: 'In hospital, $500' };
  await site.database.records('notices').insertMany(
    core.Notice.shape.kind.options.map((kind) => ({
      ...about,
      _id: `${workspaceId}/${kind}`,
      id: randomUUID(),
      kind,
    })),
  );
  const phone = await device('producer');
  for (const role of ['ad', 'shooter', 'owner', 'producer']) {
    await site.act('member.edit', { id: memberId, set: { role } });
    await phone.refresh();
    const theirs = Object.entries(NOTICES).flatMap(([heading, kinds]) =>
      LETS_IN[heading].includes(role) ? kinds : [],
    );
    expect(
      phone
        .notices()
        .map(({ kind }) => kind)
        .sort(),
      role,
    ).toEqual(words(theirs.join(' ')));
    const dismissal = phone.notices().find(({ kind }) => kind === 'held_change_dismissed');
    expect(dismissal.body, role).toBe(role === 'shooter' ? '' : about.body);
  }
});

const attachmentId = randomUUID();

/** A day on which every kind of mail goes out. It returns each guest's address. */
async function playDay(site) {
  const person = (who, name, fields) => [name, '07:00', { email: emailOf(who), ...fields }];
  const guardian = { guardianName: fact('guardianName'), guardianEmail: emailOf('guardian') };
  const shoot = await site.plan({
    people: [
      person('ana', fact('talentName'), { isTalent: true, phone: fact('ownPhone'), notes: fact('privateNote') }),
      person('tom', fact('crewName'), { keyContact: true, phone: fact('keyContactPhone') }),
      person('child', fact('minorName'), { isTalent: true, age: 7, ...guardian }),
      person('removed', 'Wes'),
    ],
  });
  const [ana, tom, minor, removed] = core.orderedBookings(await shoot.day()).map(({ id }) => id);
  const act = (type, args, by) => shoot.act(type, args, { by }).then(site.mails);
  const links = {};

  await act('callsheet.note', { kind: 'general', text: fact('sentNote') });
  const file = await upload(site, await signature());
  await act('attachment.add', { id: attachmentId, file, name: fact('fileForAna'), bookingIds: [ana] });
  for (const mail of await act('callsheet.send', { message: fact('messageToAll') }))
    links[addressOf(mail).split('@')[0]] = pageOf(mail);
  await act('callsheet.send', { to: [ana], message: fact('messageToAna') });
  await (await loadPage(links.ana)).answer({ answer: 'late', minutes: 10, message: fact('answer') });
  await act('booking.remove', { id: removed });
  await act('callsheet.send', {});
  await act('callsheet.note', { kind: 'general', text: fact('draftNote') });
  const announced = await act('announcement.send', { text: fact('newsForAna'), bookingIds: [ana] });
  links.anasNews = (await fetch(/http\S+/.exec(announced.at(-1).text)[0])).url;
  await act('callsheet.remind', {});
  await act('callsheet.sendTest', {});

  const [id, categoryId, changeId] = [randomUUID(), randomUUID(), randomUUID()];
  const mails = await act('release.invite', {
    id,
    bookingId: minor,
    address: fact('homeAddress'),
    email: guardian.guardianEmail,
  });
  [links.minorsLink] = /http\S+/.exec(mails.at(-1).text);
  links.minorsCode = (await site.call('ad', 'POST', `/shoots/${shoot.id}/releases/${id}/qr`, {})).body.url;
  const signing = { terms: 'Yes.', consent: true, signature: file };
  await act('release.sign', {
    ...signing,
    id: randomUUID(),
    signerName: fact('walkOnName'),
    signerContact: emailOf('walkon'),
  });

  await act('budgetCategory.add', { id: categoryId, name: 'Food' }, 'owner');
  const change = { categoryId, amount: 500, payerNote: fact('payerNote') };
  await act('budgetChange.request', { ...change, id: changeId, reason: fact('clientsChange'), payer: 'client' });
  await act('budgetChange.request', { ...change, id, reason: fact('ownChange') });
  for (const each of [changeId, id]) await act('budgetChange.decide', { id: each, decision: 'approved' }, 'owner');
  links.client = (await site.call('owner', 'GET', `/budget-changes/${changeId}/client-link`)).body.url;

  await act('booking.checkIn', { id: tom });
  await act('booking.checkOut', { ids: [tom] });
  [links.tomsCard] = /http\S+/.exec((await act('timeCard.send', { ids: [tom] }, 'owner')).at(-1).text);

  await act('member.invite', { id, email: emailOf('invited'), role: 'shooter' }, 'owner');
  await act('member.edit', { id: MEMBERS.producer.id, set: { role: 'shooter' } }, 'owner');
  const readers = {
    sendToMembers: [MEMBERS.owner.id, MEMBERS.producer.id],
    clientCopyTo: [emailOf('client')],
    editorCopyTo: [emailOf('editor')],
  };
  await act('shoot.lock', { ...readers, overrideWarnings: true }, 'owner');
  return links;
}

test('each guest’s page, and each address’s mail, holds its own facts and no others', async ({ site }) => {
  const links = await playDay(site);
  const guestRoutes = ROUTES.linkHolders.match(/(?<=GET )\/(?!files|callsheets)\w+\/:token\S*/g);
  const [pages, mail, visited] = [{}, {}, new Set()];
  for (const [who, url] of Object.entries(links)) {
    const [, prefix] = new URL(url).pathname.split('/');
    for (const route of guestRoutes.filter((each) => each.startsWith(`/${prefix}/`))) {
      const reply = await fetch(url + route.replace(':attachmentId', attachmentId).split(':token')[1]);
      pages[who] += textOf(reply.headers.get('content-type'), Buffer.from(await reply.arrayBuffer()));
      if (reply.ok) visited.add(route);
    }
  }
  for (const each of await site.mails()) {
    const attached = each.attachments.map(({ contentType, content }) => textOf(contentType, content));
    mail[addressOf(each).split('@')[0]] += [each.subject, each.text, each.html, ...attached].join();
  }

  expect([...visited].sort()).toEqual(guestRoutes.sort());
  expect.soft(asFacts(pages, factsIn)).toEqual(asFacts(PAGES, words));
  expect(asFacts(mail, factsIn)).toEqual(asFacts(MAIL, words));
});
