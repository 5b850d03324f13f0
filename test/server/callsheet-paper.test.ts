import { step } from '@shootday/core';
import { attachmentOf, crewOf, FIVE_CALLS, HOUSE, loadPage, pageOf } from '../support/callsheets';
import { pdfPages, pdfText } from '../support/pdf';
import { REFERENCE_DAY, SECOND_DAY } from '../support/plans';
import { expect, test } from '../support/server-test';

async function firstMail(site, shoot) {
  await shoot.act('callsheet.send', { to: [(await shoot.day()).bookings.all()[0].id] });
  const [mail] = await site.mails();
  return { mail, pages: pdfPages(attachmentOf(mail, '.pdf')), page: (await loadPage(pageOf(mail))).html };
}

async function staffPdf(site, shoot) {
  const { body } = await site.call('ad', 'GET', `/shoots/${shoot.id}/callsheet/pdf`);
  return (await fetch(site.url + body.url)).arrayBuffer();
}

test('a Los Angeles call at 07:00 says 07:00 in the mail, on the page and in the PDF', async ({ site }) => {
  const { mail, pages, page } = await firstMail(site, await site.plan(FIVE_CALLS));
  expect(pages[0]).toMatch(/Ines\s+07:00/);
  for (const text of [mail.subject, mail.text, mail.html, page, pages[0]]) {
    expect(text).toContain('07:00');
    expect(text).not.toContain('14:00');
  }
  expect(pages[0]).not.toMatch(/cast|background|weather|radio|safety|next day/i);
});

test('the reference day fits two pages, with every script legible and nothing private', async ({ site }) => {
  await site.plan(SECOND_DAY);
  const shoot = await site.plan(REFERENCE_DAY);
  await shoot.act('booking.edit', { id: (await shoot.day()).person('Zoë Müller').id, set: { keyContact: true } });
  for (const kind of ['weather', 'safety', 'general', 'departments', 'radio', 'nextDay'])
    await shoot.act('callsheet.note', { kind, text: `About ${kind}` });
  const { pages, page } = await firstMail(site, shoot);
  const text = pages.join('\n').normalize('NFKC');
  expect(pages).toHaveLength(2);
  for (const name of ['张伟', '김민준', 'Łukasz Żółć', 'Nguyễn Thị Ánh', 'محمد', 'علي']) expect(text).toContain(name);
  for (const fact of [
    /Day 1 of 2/,
    /Lunch\s+12:45/,
    /Wrap\s+18:30/,
    /Sunset\s+18:20/,
    /Lunch count\s+60/,
    /About radio/,
    /Bedroom/,
    /Minor\s+Child/,
  ])
    expect(text).toMatch(fact);
  expect(text).not.toMatch(/Greta Ashgrove|@/);
  // The one key contact, the hospital, and the two locations.
  expect(text.match(/555 01\d\d/g).sort()).toEqual(['555 0103', '555 0180', '555 0181', '555 0190']);
  expect(Buffer.byteLength(page)).toBeLessThan(50_000);
});

test('no travel block shows the main location’s contact, in the mail, on the page or in the PDF', async ({ site }) => {
  const shoot = await site.plan({
    ...FIVE_CALLS,
    locations: [HOUSE, { name: 'Park', onSiteContactName: 'Pat' }],
    blocks: [
      ['09:00', 30, 'Drive out', { type: 'travel', location: 'Park' }],
      ['10:00', 30, 'Drive about', { type: 'travel' }],
      ['11:00', 30, 'Drive home', { type: 'travel', location: 'House' }],
    ],
  });
  const { mail, pages, page } = await firstMail(site, shoot);
  for (const text of [page, pages[0]]) {
    const [above, schedule] = text.split('Drive out');
    expect(above).toContain('Hattie Holt');
    expect(schedule).toMatch(/To Park · Pat.*To House/s);
    expect(schedule).not.toMatch(/Hattie|0180/);
  }
  expect(mail.text + mail.html).not.toMatch(/Hattie Holt|555 0180/);
});

test('300 people are each printed once, on numbered pages', async ({ site }) => {
  const pages = pdfPages(await staffPdf(site, await site.plan(crewOf(300))));
  const names = pages.join('\n').match(/Crew Member \d+/g);
  expect([names.length, new Set(names).size]).toEqual([300, 300]);
  expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
});

test('what people type stays text', async ({ site }) => {
  const typed = '<b>Tom & "Jo"</b>';
  const shoot = await site.plan({
    ...FIVE_CALLS,
    title: `${typed}\nTake two`,
    people: [[typed, '07:00', { email: 'tom@example.test' }]],
  });
  await shoot.act('callsheet.note', { kind: 'general', text: typed });
  const { mail, page } = await firstMail(site, shoot);
  expect(mail.html + page).not.toContain('<b>Tom');
  expect(mail.subject).toContain(`${typed} Take two`);
  expect(pdfText(await staffPdf(site, shoot))).toContain(typed);
});

test('a revision’s PDF is the draft that was sent, though the plan moves on before it is printed', async ({ site }) => {
  const shoot = await site.plan(REFERENCE_DAY);
  const belowTheHeading = (text) => text.slice(text.indexOf('GENERAL CALL')).replace(/, draft|\s+/g, '');
  const draft = pdfText(await staffPdf(site, shoot));
  const to = [(await shoot.day()).person('Zoë Müller').id];
  await shoot.act('batch', { actions: [step('callsheet.send', { to }), step('callsheet.moveCalls', { minutes: 7 })] });
  const [mail] = await site.mails();
  expect(belowTheHeading(pdfText(attachmentOf(mail, '.pdf')))).toBe(belowTheHeading(draft));
  expect(belowTheHeading(draft)).toContain('ZoëMüller06:30');
});

test('a safety note longer than a page starts on the first, and loses no line', async ({ site }) => {
  const shoot = await site.plan(FIVE_CALLS);
  const rules = Array.from({ length: 90 }, (_, index) => `Rule ${index}`);
  await shoot.act('callsheet.note', { kind: 'safety', text: rules.join('\n') });
  const pages = pdfPages(await staffPdf(site, shoot));
  expect(pages[0]).toContain('Rule 0');
  expect(pages.join('\n').match(/Rule \d+/g)).toEqual(rules);
});

test('a time after midnight has its date, and emoji print', async ({ site }) => {
  const shoot = await site.plan({
    title: 'Night 🎬',
    wrap: '04:00',
    blocks: [
      ['22:00', 150, 'Platform'],
      ['00:30', 60, 'Rooftop'],
    ],
    people: [
      ['Ines', '22:00'],
      ['Tom', '00:15'],
      ['Noor', '00:20', { isTalent: true }],
    ],
  });
  const text = pdfText(await staffPdf(site, shoot));
  expect(text.match(/\d\d:\d\d(?=[^:]*Thu 15 Oct)/g)).toEqual(['00:30', '04:00', '00:20', '00:15']);
  expect(text).toContain('🎬');
});

test('a title with no spaces stays on the page, and a box of notes never splits', async ({ site }) => {
  const shoot = await site.plan({ ...FIVE_CALLS, title: 'Ж'.repeat(200) });
  const lines = (word, length) => Array.from({ length }, (_, index) => `${word} ${index}`).join('\n');
  await shoot.act('callsheet.note', { kind: 'departments', text: lines('Art', 12) });
  const found = new Set();
  for (const length of [1, 8, 14, 20]) {
    await shoot.act('callsheet.note', { kind: 'safety', text: lines('Rule', length) });
    const pages = pdfPages(await staffPdf(site, shoot));
    const index = pages.findIndex((page) => page.includes('DEPARTMENT NOTES'));
    found.add(index);
    expect(pages[index].match(/Art \d+/g)).toHaveLength(12);
    expect(pages[0].split('GENERAL CALL')[0].match(/Ж/g)).toHaveLength(200);
  }
  expect([...found]).toEqual([0, 1]);
});
