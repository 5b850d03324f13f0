import { randomUUID } from 'node:crypto';
import { spaceOutClicks } from '../../scripts/space-out-clicks';
import { FIVE_CALLS } from '../support/callsheets';
import { ENGINES } from '../support/engines';
import { MEMBERS } from '../support/plans';
import { expect, test } from '../support/server-test';
import { until } from '../support/until';

const PATIENCE = { timeout: 40_000 };

/** Runs in the page: the box of the uncovered control whose name starts with the pattern `name`. */
function boxOf(name) {
  for (const control of document.querySelectorAll(
    'button, a, input, canvas, [role=tab], [role=checkbox], [role=button]',
  )) {
    const label = control.getAttribute('aria-label') ?? control.labels?.[0]?.textContent ?? control.textContent;
    if (!label.trim().match(`^${name}`) || control.matches(':disabled, [aria-disabled=true]')) continue;
    control.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = control.getBoundingClientRect();
    if (control.contains(document.elementFromPoint(x + width / 2, y + height / 2))) return [x, y, width, height];
  }
  return null;
}

function personAt(browser) {
  /** Points are shares of the control's width and height. */
  async function press(name, points = [[0.5, 0.5]]) {
    let last;
    const atRest = async () => {
      const before = last;
      last = await browser.run(boxOf, name);
      return String(last) === String(before) && last;
    };
    const [x, y, width, height] = await until(name, atRest, PATIENCE.timeout);
    await browser.press(...points.map(([across, down]) => [x + across * width, y + down * height]));
  }
  return {
    press,
    async open(url) {
      await browser.open(url);
      await browser.run(spaceOutClicks);
    },
    async fill(name, text) {
      await press(name);
      await browser.type(text);
    },
    sees: (words) =>
      // biome-ignore lint/performance/useDomNodeTextContent: only what is shown counts
      expect.poll(() => browser.run(() => document.body.innerText.replace(/\s+/g, ' ')), PATIENCE).toMatch(words),
  };
}

test.for(Object.keys(ENGINES))(
  'in %s: sign in, work offline, take a signature, and read the same time and amount in both apps',
  async (engine, { site, onTestFinished }) => {
    const shoot = await site.plan({
      ...FIVE_CALLS,
      date: '2027-01-15',
      timeZone: 'America/Vancouver',
      currency: 'HUF',
    });
    await shoot.act('budgetCategory.add', { id: randomUUID(), name: 'Catering', planned: 500_000 }, { by: 'producer' });
    site.setTime(shoot.time('06:30'));
    const browser = await ENGINES[engine]();
    onTestFinished(browser.close);
    const { open, press, fill, sees } = personAt(browser);

    await browser.resize(500, 900);
    await open(`${site.url}/app/`);
    await fill('Email', MEMBERS.producer.email);
    await press('Send me a code');
    await fill('Code', /\d{8}/.exec((await site.mailTo(MEMBERS.producer.email)).subject)[0]);
    await press('Sign in');
    await sees('Test shoot');
    await open(`${site.url}/app/shoots/${shoot.id}/budget`);
    await sees('HUF 500,000');
    await until('the service worker', () => browser.run(() => navigator.serviceWorker.controller !== null));

    await site.stop();
    await open(`${site.url}/app/shoots/${shoot.id}/schedule`);
    await press('Check-in');
    await sees(/Call 0?7:00/);
    await press('Tom');
    await sees('Offline — 1 change waiting.');
    await open(`${site.url}/app/shoots/${shoot.id}/releases`);
    await press('New release');
    await press('Walk-on');
    await fill('Full name', 'Milo Hart');
    await press('Read the terms');
    await press('.*I agree');
    await press('Go on to sign');
    await press('Signature', [
      [0.1, 0.7],
      [0.3, 0.2],
      [0.5, 0.8],
      [0.9, 0.3],
    ]);
    await press('Finish');
    await press('Crew: back to Releases');

    await site.startAgain();
    await expect.poll(async () => (await shoot.day()).releases.all()[0]?.pdfKey, PATIENCE).toBeDefined();
    expect((await shoot.day()).person('Tom').checkedInAt).toBeDefined();

    await browser.resize(1360, 900);
    await open(`${site.url}/plan/shoots/${shoot.id}/people`);
    await sees(/Tom.{0,60}\b0?7:00/);
    await press('Budget');
    await sees('HUF 500,000');
  },
);
