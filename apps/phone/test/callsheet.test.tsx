import '../src/platform/set-up';
import { dateIn, daysLater } from '@shootday/core';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { App } from '../src/app';
import { startRemoteSite } from './remote-site';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///printed.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => ({ uri: parts.join('/'), move() {} })),
}));

configure({ asyncUtilTimeout: 30_000 });
const { phoneSystem } = globalThis;
const AD = 'ad@example.test';
const tap = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
let site;

beforeAll(async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  site = await startRemoteSite();
});
afterAll(() => site.close());

test('registers its push token, raises a notice silently, texts a link, and shares the callsheet with no signal', async () => {
  const { id: shootId } = await site.ask('plan', {
    date: daysLater(dateIn(Date.now(), 'America/Los_Angeles'), 1),
    people: [['Ines Park', '07:00', { email: 'ines@example.test', phone: '+1 213 555 0100' }]],
  });
  await site.ask('act', 'callsheet.send', {}, { shootId });
  const [page] = /\/call\/\S+/.exec((await site.ask('mailTo', 'ines@example.test')).text);
  const [, saw] = /data-saw="([^"]+)"/.exec((await site.ask('call', '', 'GET', page)).body);
  await site.ask('call', '', 'POST', page, { saw, answer: 'decline' });
  const requests = jest.spyOn(globalThis, 'fetch');

  phoneSystem.openedBy = `shootday://app/sign-in#server=${encodeURIComponent(site.url)}&email=${AD}`;
  render(<App />);
  await tap('Send me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), (await site.ask('mailTo', AD)).subject.slice(0, 8));
  await tap('Sign in');
  await tap(/Test shoot/);
  await tap('Callsheet, 1 waiting', 'tab');
  await waitFor(() => {
    expect(phoneSystem.raised).toMatchObject([{ content: { title: 'Ines Park can’t make it', sound: false } }]);
    expect(requests.mock.calls.map(([request]) => request._bodyInit).join()).toContain('"pushToken":"device-token"');
  });

  await tap(/^Ines Park/);
  await tap('Text their link');
  const [sms] = Linking.openURL.mock.lastCall;
  expect(sms).toContain(`sms:+12135550100${Platform.OS === 'ios' ? '&' : '?'}body=`);
  expect(decodeURIComponent(sms)).toContain(page);
  await tap('Close');

  phoneSystem.airplaneMode = true;
  await tap('PDF');
  await tap('Share');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Callsheet Test shoot.*\.pdf$/), expect.anything()),
  );
  expect(printToFileAsync.mock.lastCall[0].html).toMatch(/Revision 1.*Ines Park.*07:00/s);
});
