import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { notifier } from '../src/platform/notifications';
import { presentFile } from '../src/platform/pdf';
import '../src/platform/set-up';

const LATE = { id: 'late', title: '4B is late', body: '', path: '/', dueAt: 2000 };

test('a fresh install is asked once, and a refusal is respected', async () => {
  expect(await notifier.permission()).toBe('undetermined');
  phoneSystem.allows = false;
  expect([await notifier.requestPermission(), await notifier.permission()]).toEqual(['denied', 'denied']);
  phoneSystem.allows = true;
  expect(await notifier.permission()).toBe('granted');
});

test('an alert shows a banner and makes no sound', async () => {
  await notifier.requestPermission();
  await notifier.raise(LATE);
  await notifier.later.schedule(LATE, 60_000);
  for (const alert of [phoneSystem.raised.pop(), phoneSystem.scheduled.get('late')])
    expect(alert).toMatchObject({ banner: true, audible: false });
});

test('a push moves or cancels a scheduled alert, unless the app has moved it since', async () => {
  const push = (claimedFor, to) => phoneSystem.push({ change: { id: 'late', claimedFor, to } });
  await notifier.later.schedule(LATE, 60_000);
  const { date } = phoneSystem.scheduled.get('late').trigger;
  await phoneSystem.push({ path: 'settings' });
  await push(1000);
  await push(2000, { dueAt: 5000, body: 'Later' });
  await push(2000, { dueAt: 9000, body: 'Later still' });
  expect(phoneSystem.scheduled.get('late')).toMatchObject({
    content: { title: LATE.title, body: 'Later still', data: { path: '/' } },
    trigger: { date: date + 7000 },
    audible: false,
  });
  await push(2000);
  expect(phoneSystem.scheduled.has('late')).toBe(false);
});

test('Android 7, which has no channels, stays silent too', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(25);
  await notifier.raise(LATE);
  expect(phoneSystem.raised.pop().audible).toBe(false);
});

test('a file can be shared whatever its title holds', async () => {
  await presentFile(new Uint8Array(), 'Kite [v2] ^ {100%} #1 `é`.pdf', 'share');
  expect(decodeURIComponent(shareAsync.mock.lastCall[0])).toBe('file:///cache/Kite (v2) - {100%} #1 `é`.pdf');
});
