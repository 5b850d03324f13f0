import { currentRevision, dayWeather, HOUR, toMs, zoneOffer } from '@shootday/core';
import { lookUpComingDays } from '../../apps/server/src/places/look-up-day';
import { attachmentOf, emailOf, FIVE_CALLS, loadPage, pageOf } from '../support/callsheets';
import { pdfText } from '../support/pdf';
import { expect, test } from '../support/server-test';

async function stage(site, { allowed = true, ...description } = {}) {
  const shoot = await site.plan({ ...FIVE_CALLS, ...description });
  const allow = (lookUps) => site.act('workspace.edit', { id: site.workspaceId, set: { lookUps } });
  await allow(allowed);
  const place = async () => (await shoot.day()).locations.all()[0];
  const { id } = await place();
  return {
    shoot,
    allow,
    place,
    edit: (set) => shoot.act('location.edit', { id, set }),
    lookUp: async () => (await site.call('ad', 'POST', `/shoots/${shoot.id}/look-ups`, {})).body,
    list: async (name) => (await site.call('ad', 'GET', `/shoots/${shoot.id}/locations/${id}/${name}`)).body,
  };
}

test('nothing leaves the server until the owner agrees, and a map link gives its zone all the same', async ({
  site,
}) => {
  const { shoot, edit, lookUp, list } = await stage(site, { allowed: false });
  await lookUp();
  await edit({ address: 'https://maps.google.com/?q=39.7392,-104.9903' });
  const { timeZone } = await lookUp();
  await lookUpComingDays(site.server.services);
  for (const name of ['hospitals', 'matches']) expect((await list(name)).problem).toContain('Look-ups are off');
  expect([timeZone, site.lookUps.requests]).toEqual(['America/Denver', []]);
  await shoot.act('shoot.edit', zoneOffer(await shoot.day(), timeZone).args);
  expect((await shoot.day()).person('Tom').callTime).toBe('2026-10-14T13:00:00.000Z');
});

test('an address gives the pin, hospitals and a forecast that the mail, page and PDF credit', async ({ site }) => {
  const { shoot, place, lookUp, list } = await stage(site);
  site.lookUps.rainsAt = (time) => time === toMs(shoot.time('10:00'));
  expect(await lookUp()).toMatchObject({ timeZone: 'America/Los_Angeles' });
  await lookUp();
  expect(site.lookUps.requests.map(({ search }) => search)).toEqual([
    '?q=14+Example+Terrace&limit=5',
    '?lat=34.05&lon=-118.24',
  ]);
  expect((await place()).lookUp.match).toBe('14 Example Terrace, Sampleton, California, United States');
  expect((await list('hospitals')).places[1].label).toBe('Example General Hospital, 200 Sample Avenue, Sampleton');
  expect((await place()).hospital).toBe('Example General');

  await shoot.act('callsheet.send', {});
  const mail = await site.mailTo(emailOf('Tom'));
  const pdf = pdfText(attachmentOf(mail, '.pdf'));
  for (const text of [mail.text, (await loadPage(pageOf(mail))).html, pdf]) {
    expect(text).toMatch(/10:00\s+to\s+11:00/);
    expect(text).toContain('Forecast by 127.0.0.1, Wed 14 Oct, 06:00');
  }
  expect(pdf).toMatch(/Sunset\s*18:2\d/);

  const mailed = (await site.mails()).length;
  site.lookUps.rainsAt = () => false;
  site.setTime(site.now() + 2 * HOUR);
  await lookUpComingDays(site.server.services);
  const day = await shoot.day();
  expect([dayWeather(day).wet, currentRevision(day).number, (await site.mails()).length]).toEqual([[], 1, mailed]);
  expect((await loadPage(pageOf(mail))).html).toMatch(/10:00 to 11:00.*Latest:.*08:00/);
});

test('a day next week is forecast in spans of six hours, and one next month is not asked about', async ({ site }) => {
  const far = await stage(site, { date: '2026-11-14' });
  await far.lookUp();
  expect(site.lookUps.requests.map(({ pathname }) => pathname)).toEqual(['/places/api']);
  const { shoot, lookUp } = await stage(site, { date: '2026-10-20' });
  site.lookUps.rainsAt = (time) => time === toMs(shoot.time('10:00'));
  await lookUp();
  expect(dayWeather(await shoot.day()).wet).toMatchObject([{ start: shoot.time('05:00'), end: shoot.time('11:00') }]);
});

test('an address that the map lacks is asked about once, and a link is never sent', async ({ site }) => {
  const { edit, place, lookUp } = await stage(site);
  for (const address of ['1 Nowhere Lane', '1 Nowhere Lane', 'https://maps.app.goo.gl/abc123']) {
    await edit({ address });
    await lookUp();
  }
  expect([(await place()).lat, site.lookUps.requests.length]).toEqual([undefined, 1]);
});

test('a service that fails says so, blocks no send, and leaves the last forecast', async ({ site }) => {
  const { shoot, lookUp } = await stage(site);
  for (const [reply, problem] of [
    [[429, {}], 'The map service answered with error 429.'],
    [[200, { features: 'none' }], 'The map service gave an answer that could not be read.'],
    [[302, {}, { location: `${site.lookUps.services.placesUrl}/elsewhere` }], 'The map service did not answer.'],
  ]) {
    site.lookUps.fault = () => reply;
    expect(await lookUp()).toMatchObject({ problem });
  }
  await shoot.act('callsheet.send', {});
  expect(await site.mails()).toHaveLength(5);

  site.lookUps.fault = () => undefined;
  await lookUp();
  const weather = dayWeather(await shoot.day());
  site.lookUps.fault = () => [500, {}];
  site.setTime(site.now() + 2 * HOUR);
  expect((await lookUp()).problem).toBe('The weather service answered with error 500.');
  expect(dayWeather(await shoot.day())).toMatchObject(weather);
});
