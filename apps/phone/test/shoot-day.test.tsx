import { setTimeout as sleep } from 'node:timers/promises';
import { dateIn } from '@shootday/core';
import { render, screen, waitFor, within } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { setNotificationChannelAsync } from 'expo-notifications';
import { Modal, Platform, ScrollView } from 'react-native';
import { App } from '../src/app';
import '../src/platform/set-up';
import { startRemoteSite } from './remote-site';
import { AD, followInvitation, phoneSystem, resize, tap } from './steps';

const lateAlerts = () => [...phoneSystem.scheduled.values()].filter(({ identifier }) => identifier.startsWith('late/'));
const minutesToAlerts = () => lateAlerts().map(({ trigger }) => Math.round((trigger.date - Date.now()) / 60_000));
let site;
let shootId;

beforeAll(async () => {
  site = await startRemoteSite();
  const plan = {
    date: dateIn(Date.now(), 'America/Los_Angeles'),
    blocks: [['09:00', 60, 'Kitchen', { shots: [['1A', 10]] }]],
    people: [['Ines Park'], ['Tom Reed']],
  };
  shootId = (await site.ask('plan', plan)).id;
});
afterAll(() => site.close());

async function restart() {
  screen.unmount();
  await sleep(100);
  render(<App />);
}

// One day on one phone: each test goes on from the one before.

test('signs in to the server that an invitation link names, and keeps the session in the keychain', async () => {
  await followInvitation(site);
  expect(await screen.findByText('9:00 AM')).toBeTruthy();
  expect(JSON.parse(phoneSystem.keychain.get('shootday.session'))).toMatchObject({ email: AD, serverUrl: site.url });
});

test('keeps check-ins made offline in SQLite across a restart, and sends them later', async () => {
  phoneSystem.airplaneMode = true;
  render(<App />);
  await tap(/^Check-in/);
  for (const name of [/^Ines Park/, /^Tom Reed/]) await tap(name);
  await screen.findByText('Offline — 2 changes waiting.');

  await restart();
  await screen.findByText('2 of 2 in');
  await tap('Offline — 2 changes waiting.');
  phoneSystem.airplaneMode = false;
  await tap('Sync now');
  await screen.findByText('Everything you did is on the server.');
  const { body } = await site.ask('call', 'ad', 'GET', `/shoots/${shootId}`);
  expect(body.records.bookings.filter(({ checkedInAt }) => checkedInAt)).toHaveLength(2);
  await tap('Back');
  await tap('Back');
});

test('hands the system one silent late alert, which follows an extension and a restart, and goes with the shot', async () => {
  render(<App />);
  await tap('On Set', 'tab');
  selectionAsync.mockClear();
  await tap(/^Roll take 1/);
  await waitFor(() => expect(minutesToAlerts()).toEqual([10]));
  expect(lateAlerts()[0]).toMatchObject({ content: { title: '1A is running late' }, audible: false });
  expect(setNotificationChannelAsync.mock.calls[0]?.[1]).toEqual(
    Platform.OS === 'android' ? expect.objectContaining({ sound: null, enableVibrate: false }) : undefined,
  );

  await tap(/^\+5 min/);
  await waitFor(() => expect(minutesToAlerts()).toEqual([15]));
  expect(selectionAsync).not.toHaveBeenCalled();
  await restart();
  await screen.findByRole('button', { name: 'Cut' });
  expect(minutesToAlerts()).toEqual([15]);

  // As if someone had finished the shot while the app slept, and undone that.
  const [{ identifier: id, content }] = lateAlerts();
  await phoneSystem.push({ change: { id, claimedFor: content.data.claimedFor } });
  await restart();
  await waitFor(() => expect(minutesToAlerts()).toEqual([15]));

  await tap('Cut');
  await tap('Approve', 'checkbox');
  await waitFor(() => expect(minutesToAlerts()).toEqual([]));
  expect(selectionAsync).toHaveBeenCalled();
});

test('counts a camera’s clips, and shows the slate', async () => {
  render(<App />);
  await tap('On Set', 'tab');
  for (const name of ['More', 'Cameras and slate', /^Add a camera/, 'Add']) await tap(name);
  await screen.findByText('A001C001');
  for (const name of ['Cameras and sound', 'Show the slate']) await tap(name);
  expect(await screen.findByText(/^\d\d:\d\d:\d\d$/)).toBeTruthy();
  await tap('Close the slate');
});

test('draws every tab', async () => {
  render(<App />);
  for (const name of [/^Schedule/, /^Callsheet/, /^Releases/, /^Budget/]) {
    await tap(name, 'tab');
    expect(await screen.findByRole('tab', { name, selected: true })).toBeTruthy();
  }
});

test('puts On Set beside the other tabs on a tablet, but not on a phone on its side', async () => {
  render(<App />);
  await tap(/^Schedule/, 'tab');
  resize(1180, 820);
  await screen.findByRole('button', { name: /^Roll take/ });
  expect(screen.getByRole('button', { name: /^Check-in/ })).toBeTruthy();
  expect(screen.queryByRole('tab', { name: 'On Set' })).toBeNull();

  resize(932, 430);
  await screen.findByRole('tab', { name: 'On Set' });
  expect(screen.queryByRole('button', { name: /^Roll take/ })).toBeNull();
});

test('lets a sheet’s title scroll with it when text is large, which leaves room above the keyboard', async () => {
  resize(320, 568);
  render(<App />);
  await tap(/^Check-in/);
  await tap('Add a person');
  await screen.findByText('Add a person');
  const scrolled = () => within(within(screen.UNSAFE_getByType(Modal)).UNSAFE_getByType(ScrollView));
  expect(scrolled().queryByText('Add a person')).toBeNull();
  resize(320, 568, 2);
  await waitFor(() => scrolled().getByText('Add a person'));
});
