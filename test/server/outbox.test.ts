import { NoticeMarks } from '@shootday/client';
import { FIVE_CALLS, loadPage, pageOf } from '../support/callsheets';
import { expect, test } from '../support/server-test';

test('many confirmations make one notice, raised once across restarts, and again only after it is read', async ({
  site,
  device,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  await shoot.act('callsheet.send', {});
  const pages = await Promise.all((await site.mails()).map((mail) => loadPage(pageOf(mail))));
  let marks;
  async function raisedAfter(fields) {
    await pages.pop().answer(fields);
    marks = NoticeMarks.of(await device('ad', { disk: `outbox of ${shoot.id}` }));
    return (await marks.claimDue()).map(({ title }) => title);
  }

  expect(await raisedAfter({ answer: 'confirm' })).toEqual(['1 of 5 confirmed their call']);
  expect(await raisedAfter({ answer: 'confirm' })).toEqual([]);
  expect(marks.unread().map(({ title }) => title)).toEqual(['2 of 5 confirmed their call']);
  expect(await raisedAfter({ answer: 'late', minutes: '20' })).toEqual([
    expect.stringContaining('is running 20 min late'),
  ]);
  await marks.markRead(marks.unread());
  expect(marks.unread()).toEqual([]);
  expect(await raisedAfter({ answer: 'confirm' })).toEqual(['4 of 5 confirmed their call']);
});
