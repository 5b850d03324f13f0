import { button, expect, openTab, tap, test, text } from '../support/browser-test';
import { cell, expectAccessible } from '../support/planner-steps';
import { DAY_IDS, idOf, PROJECT_ID, shortFilmSteps } from '../support/short-film';
import { upTo } from '../support/up-to';

const strip = (page, name) => page.getByRole('option', { name });
const stripsOn = (page, day) => page.getByRole('listbox', { name: `Day ${day}` }).getByRole('option');

test('a 25-scene script becomes five days with cast booked and a callsheet ready, in under 25 clicks', async ({
  planner,
}) => {
  const script = upTo(25).map(
    (n) =>
      `INT. ROOM ${n % 6} - DAY\n\n${'They wait and listen.\n\n'.repeat(22)}${['NORA', 'WALT', 'ELI'][n % 3]}\nLine ${n}.\n`,
  );
  const desk = await planner('producer');
  await desk.evaluate(() =>
    addEventListener(
      'pointerdown',
      () => sessionStorage.setItem('clicks', Number(sessionStorage.getItem('clicks')) + 1),
      true,
    ),
  );
  await desk.getByRole('link', { name: 'Projects' }).click();
  await desk.getByLabel('Name of a new project').fill('Waiting');
  await tap(desk, 'New project');
  await tap(desk, 'Import');
  await desk
    .getByLabel('File to import')
    .setInputFiles({ name: 'waiting.fountain', mimeType: 'text/plain', buffer: Buffer.from(script.join('\n')) });
  await tap(desk, 'Import 25 scenes');
  await openTab(desk, 'Cast');
  await cell(desk, 'NORA').click();
  await desk.keyboard.press('ArrowRight');
  await desk.keyboard.press('ArrowRight');
  await desk.keyboard.type('Ava\nMarcus\nLuis\n');
  await tap(desk, 'Add days');
  await tap(desk, 'Add 5 days');
  await openTab(desk, 'Stripboard');
  await tap(desk, 'Arrange the days');
  await expect(text(desk, /^Saves .* over script order/)).toBeVisible();
  await tap(desk, 'Apply this plan');
  await expect(desk.getByRole('listbox', { name: /^Day/ }).getByRole('option')).toHaveCount(25);
  await desk
    .getByRole('main')
    .getByRole('link', { name: /^Day 1/ })
    .click();
  await openTab(desk, 'Callsheet');
  await expect(desk.frameLocator('iframe').locator('body')).toContainText(/Ava|Marcus|Luis/);
  expect(Number(await desk.evaluate('sessionStorage.clicks'))).toBeLessThan(25);
});

test('strips are dragged and moved by keyboard, live for a colleague, and a phone re-plans after rain', async ({
  site,
  planner,
  phone,
}) => {
  site.setTime('2026-10-12T13:00:00Z');
  await site.act('batch', { actions: shortFilmSteps() });
  await site.act('scene.setScript', { id: idOf('1'), text: 'A kettle sings.' }, { projectId: PROJECT_ID });
  const [desk, colleague] = await Promise.all(
    ['producer', 'ad'].map((who) => planner(who, `projects/${PROJECT_ID}/stripboard`)),
  );
  await strip(desk, /Counter/).hover();
  await desk.mouse.down();
  for (const _ of ['starts the drag', 'is over it']) await strip(desk, /Window/).hover();
  await expect(text(desk, 'Fits · +2 hold days · +$300')).toBeVisible();
  await desk.mouse.up();
  await expect(stripsOn(colleague, 5)).toHaveText([/Counter/, /Window/]);

  await strip(desk, /Counter/).click();
  await desk.keyboard.press('Shift+ArrowDown');
  await desk.keyboard.press('Alt+ArrowUp');
  await expect(stripsOn(desk, 4)).toHaveText([/Counter/, /Window/]);
  await desk.keyboard.press('Alt+ArrowUp');
  await expect(stripsOn(colleague, 3)).toHaveText([/Booth/, /Counter/, /Window/]);
  await tap(desk, 'Undo');
  await expect(stripsOn(colleague, 3)).toHaveText([/Booth/]);
  await expectAccessible(desk);

  await strip(desk, /Kitchen/).dblclick();
  await text(desk, 'A kettle sings.').dblclick({ position: { x: 40, y: 8 } });
  await tap(desk, 'Props');
  await expect(button(desk, 'Untag kettle')).toBeVisible();

  await site.act('callsheet.callOff', { reason: 'Rain' }, { shootId: DAY_IDS[0] });
  const onSet = await phone('ad', `shoots/${DAY_IDS[0]}/schedule`);
  await expect(button(onSet, 'Arrange the days')).toBeVisible();
  await onSet.context().setOffline(true);
  await tap(onSet, 'Sides');
  await expect(text(onSet, 'A kettle sings.')).toBeVisible();
  await tap(onSet, 'Close');
  await tap(onSet, 'Arrange the days');
  await tap(onSet, 'Apply this plan');
  await onSet.context().setOffline(false);
  await expect(colleague.getByRole('listbox', { name: /^Day/ }).getByRole('option')).toHaveCount(8);
});
