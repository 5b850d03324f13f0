import { dateIn, daysLater } from '@shootday/core';
import { waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { startRemoteSite } from './remote-site';
import { followInvitation, phoneSystem, tap } from './steps';

let site;

beforeAll(async () => {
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

  await followInvitation(site);
  await tap('Callsheet, 1 waiting', 'tab');
  await waitFor(() => {
    expect(phoneSystem.raised).toMatchObject([{ content: { title: 'Ines Park can’t make it' }, audible: false }]);
    expect(requests.mock.calls.map(([request]) => request._bodyInit).join()).toContain(
      '"expoToken":"ExponentPushToken[phone]"',
    );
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
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/Callsheet%20Test%20shoot.*\.pdf$/),
      expect.anything(),
    ),
  );
  expect(printToFileAsync.mock.lastCall[0].html).toMatch(/Revision 1.*Ines Park.*07:00/s);
});
