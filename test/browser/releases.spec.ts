import { button, downloaded, expect, tap, test, text } from '../support/browser-test';
import { pdfPages, pdfText } from '../support/pdf';
import { THREE_BLOCKS } from '../support/plans';
import { drawOn, pdfImages, pdfSeal, shownLink, sidewaysPhoto } from '../support/signing';

const pad = (page, name) => page.getByRole('img', { name, exact: true });
const photo = async () => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await sidewaysPhoto() });
const LONG_TERMS = Array.from(
  { length: 30 },
  (_, index) => `Clause ${index + 1}. {company} may use the recordings in {production}.`,
).join('\n\n');

/** A stroke that a page would take for a scroll. */
async function expectTallStrokeToHold(canvas) {
  const { moved } = await drawOn(
    canvas,
    [0.1, 0.3, 0.5, 0.7, 0.9, 0.95].map((down) => [0.5, down]),
  );
  const rowsWithoutInk = await canvas.evaluate((drawn) => {
    const hasInk = (y) =>
      drawn
        .getContext('2d')
        .getImageData(drawn.width / 2 - 10, y, 20, 1)
        .data.some(Boolean);
    return Array.from({ length: drawn.height * 0.6 }, (_, row) => drawn.height * 0.15 + row).filter((y) => !hasInk(y));
  });
  expect({ moved, rowsWithoutInk }).toEqual({ moved: 0, rowsWithoutInk: [] });
}

test('check 07: a minor’s release on the phone needs the guardian, survives an interruption, and is shared offline', async ({
  site,
  phone,
  browser,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const ad = await phone('ad', `shoots/${shoot.id}/releases`);
  await tap(ad, 'New release');
  await tap(ad, 'Walk-on, a minor');
  await ad.getByLabel('Full name').fill('Milo Hart');
  await expect(ad.getByRole('checkbox', { name: /is a minor/ })).toBeDisabled();
  const [chooser] = await Promise.all([ad.waitForEvent('filechooser'), tap(ad, 'Add a photo')]);
  await chooser.setFiles(await photo());
  await expect(button(ad, 'Retake')).toBeVisible();
  await ad.goBack();
  await tap(ad, 'Read the terms');
  await expect(ad.getByRole('tab')).toHaveCount(0);
  await tap(ad, 'Go on to sign');
  await expect(text(ad, 'Consent is required.')).toBeVisible();
  await ad.getByRole('checkbox', { name: /I agree/ }).click();
  await tap(ad, 'Go on to sign');
  await drawOn(pad(ad, 'Signature'));
  await tap(ad, 'Finish');
  await expect(text(ad, /^Guardian’s name is required for a minor. Guardian’s signature is required/)).toBeVisible();

  await ad.reload();
  await ad.getByLabel('Guardian’s name').fill('Nadia Hart');
  await ad.context().setOffline(true);
  await drawOn(pad(ad, 'Guardian’s signature'), [[0.5, 0.5]]);
  await tap(ad, 'Finish');
  await expect(text(ad, /^Guardian’s signature is only a dot/)).toBeVisible();
  await tap(ad, 'Clear: Guardian');
  await expectTallStrokeToHold(pad(ad, 'Guardian’s signature'));
  await tap(ad, 'Finish');
  await tap(ad, 'Crew: back to Releases');
  await tap(ad, 'Share PDF');

  const printer = await browser.newPage();
  await printer.setContent(await ad.locator('#paperwork').getAttribute('srcdoc'));
  const ownPdf = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();
  expect(pdfImages(ownPdf).sizes).toEqual([
    [300, 400],
    [800, 400],
    [800, 400],
  ]);
  expect(pdfPages(ownPdf)).toEqual([expect.stringMatching(/Milo Hart[\s\S]*Nadia Hart/)]);

  await tap(ad, 'Close');
  await expect(button(ad, 'Milo Hart')).toContainText('Files waiting');
  await ad.context().setOffline(false);
  await expect(button(ad, 'Milo Hart')).toContainText('Signed');
  await tap(ad, 'Milo Hart');
  expect(pdfSeal(await downloaded(ad, 'Share PDF'))).toContain('Signature is Valid');
});

test('check 07: a minor’s release by QR code needs the guardian, arrives live, and is then managed on the web', async ({
  site,
  phone,
  guest,
  planner,
}) => {
  const shoot = await site.plan(THREE_BLOCKS);
  const desk = await planner('owner', 'releases?view=terms');
  await desk.getByLabel('Appearance release for a minor').fill(LONG_TERMS);
  await desk.getByRole('tab', { name: 'All shoots' }).click();
  await desk.getByLabel('Search releases').fill('nadia');
  await expect(text(desk, 'No release matches.')).toBeVisible();

  const ad = await phone('ad', `shoots/${shoot.id}/releases`);
  await tap(ad, 'Show QR');
  const url = await shownLink(ad);
  const signer = await guest(url);
  await signer.getByLabel('Full name').fill('Milo Hart');
  await signer.getByLabel('under 18').check();
  await expect(text(signer, 'Clause 30. Kite String Pictures')).toBeVisible();
  await expectTallStrokeToHold(pad(signer, 'Signature'));
  await signer.reload();
  await signer.getByLabel('I agree').check();
  await tap(signer, 'Sign the release');
  await expect(signer.getByRole('alert')).toHaveText(/^Guardian’s name is required for a minor. Guardian’s signature/);

  await signer.getByText('Add a photo').click();
  await signer.getByLabel('Photo').setInputFiles(await photo());
  await signer.getByLabel('Guardian’s name').fill('Nadia Hart');
  await signer.getByLabel('Guardian’s email').fill('nadia@example.test');
  await drawOn(pad(signer, 'Guardian’s signature'));
  await tap(signer, 'Sign the release');
  await expect(text(signer, 'on its way to nadia@example.test')).toBeVisible();
  await expect(text(ad, 'Signed ✓')).toBeVisible();
  await tap(ad, 'Next person');
  expect(await shownLink(ad)).not.toBe(url);
  await ad.context().setOffline(true);
  await tap(ad, 'Next person');
  await expect(text(ad, 'This needs a connection.')).toBeVisible();
  await tap(ad, 'Sign on this phone instead');
  await expect(ad.getByLabel('Full name')).toBeVisible();

  await site.mailTo('nadia@example.test');
  await desk.clock.fastForward(5000);
  const pdf = await downloaded(desk, 'PDF of Milo Hart');
  expect(pdfText(pdf)).toContain('Clause 30.');
  expect(pdfImages(pdf).sizes[0]).toEqual([300, 400]);
  await tap(desk, 'Void: Milo Hart');
  await desk.getByLabel('Reason').fill('The guardian withdrew');
  await tap(desk, 'Void the release');
  await expect(desk.getByRole('row', { name: /Milo Hart/ })).toContainText('The guardian withdrew');

  await desk.getByRole('tab', { name: 'A person’s data' }).click();
  await desk.getByLabel('Name, email or phone').fill('milo');
  await desk.getByLabel('All 1').check();
  await tap(desk, 'Erase');
  await tap(desk, 'Erase 1 record');
  await expect(text(desk, 'Nothing is held that matches.')).toBeVisible();
});
