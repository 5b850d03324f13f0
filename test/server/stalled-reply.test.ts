import { step } from '@shootday/core';
import { vi } from 'vitest';
import { FIVE_CALLS } from '../support/callsheets';
import { expect, test } from '../support/server-test';

test('a reply that stalls after its headers shows as offline within 10 s, and sync resumes', async ({
  site,
  device,
  onTestFinished,
}) => {
  const shoot = await site.plan(FIVE_CALLS);
  let stalls = false;
  // As on Android, the body does not even answer to an abort.
  const stalling = async (...request) => (stalls ? new Response(new ReadableStream()) : fetch(...request));
  const phone = await device('ad', { fetch: stalling });

  stalls = true;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  onTestFinished(vi.useRealTimers);
  const reading = vi.spyOn(Response.prototype, 'json');
  onTestFinished(() => reading.mockRestore());
  void phone.refresh();
  while (reading.mock.calls.length === 0) await new Promise(setImmediate);
  await phone.dispatch(
    step('booking.checkIn', { id: phone.day(shoot.id).bookings.where('personName', 'Tom')[0].id }, shoot.id),
  );
  await vi.advanceTimersByTimeAsync(10_000);
  expect(phone.connection).toBe('offline');

  vi.useRealTimers();
  stalls = false;
  await phone.flush();
  expect((await shoot.day()).person('Tom').checkedInAt).toBeDefined();
});
