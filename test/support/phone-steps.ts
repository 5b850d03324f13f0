import { expect, openTab, tap, text } from './browser-test';

/** Rolls, cuts and approves. */
export async function shootOneTake(page) {
  await tap(page, 'Roll take');
  await tap(page, 'Cut');
  await page.getByRole('checkbox', { name: 'Approve' }).click();
}

/** From Schedule, one tap for each person, from the top of the list down. */
export async function checkInEveryone(page, booked) {
  await tap(page, 'Check-in');
  for (let present = 1; present <= booked; present++) {
    const next = await page.waitForFunction(
      () =>
        [...document.querySelectorAll('button')].find(
          (row) => row.checkVisibility() && /Call\s\d\d:\d\d(?!.*In\s\d)/.test(row.textContent),
        )?.textContent,
    );
    await page
      .locator('button', { hasText: await next.jsonValue() })
      .first()
      .click();
    await expect(text(page, new RegExp(`^${present} of ${booked} in`))).toBeVisible();
  }
  await tap(page, 'Back');
}

export async function lockTheDay(page) {
  await openTab(page, 'Schedule');
  await tap(page, 'Wrap the day');
  await tap(page, 'Lock day');
  await tap(page, /^Lock (anyway )?and send/);
  // After the clock's jump, the server may know of a quiet phone before the sheet does, and ask once more.
  const [locked, askedAgain] = [
    text(page, 'This day is locked.'),
    page.getByRole('alert').filter({ hasText: 'Not heard from lately' }),
  ];
  await expect(locked.or(askedAgain).first()).toBeVisible();
  if (await askedAgain.isVisible()) await tap(page, 'Lock anyway and send');
  await expect(locked).toBeVisible();
}
