import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { dateIn } from '@shootday/core';
import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { ScrollView } from 'react-native';
import { App } from '../src/app';
import { startRemoteSite } from './remote-site';
import { phoneSystem, tap } from './steps';

jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: async () => ({ granted: false }) }));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: async () => ({ granted: false }) }));

// Drawn in another process, since Jest's phone presets cannot load the image library.
const DRAW =
  "import { dataUri, signature } from './test/support/signing'; process.stdout.write(dataUri(await signature()));";
const drawn = () =>
  String(
    execFileSync(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', DRAW], {
      cwd: join(__dirname, '../../..'),
    }),
  );

let site;
beforeAll(async () => {
  site = await startRemoteSite();
});
afterAll(() => site.close());

test('signs and shares a release offline with camera and location denied, then uploads it for sealing', async () => {
  const { id } = await site.ask('plan', { date: dateIn(Date.now(), 'America/Los_Angeles') });
  phoneSystem.keychain.set('shootday.session', JSON.stringify(await site.ask('session', 'ad')));
  render(<App />);
  await tap(/Test shoot/);
  await tap(/^Releases/, 'tab');
  phoneSystem.airplaneMode = true;
  await tap('New release');
  await tap(/^Walk-on, 18/);
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Ines Okoro');
  await tap(/^Add a photo/);
  await screen.findByText(/does not let Shootday use the camera/);
  await tap('Read the terms');
  await tap(/I agree/, 'checkbox');
  await tap('Go on to sign');

  const pad = await screen.findByLabelText('Signature');
  const scrolls = () => screen.UNSAFE_getAllByType(ScrollView).at(-1).props.scrollEnabled;
  fireEvent(pad, 'touchStart');
  await waitFor(() => expect(scrolls()).toBe(false));
  fireEvent(pad, 'touchEnd');
  fireEvent(within(pad).UNSAFE_getByType('WebView'), 'message', { nativeEvent: { data: drawn() } });
  await waitFor(() => expect(scrolls()).toBe(true));
  await tap('Finish');
  await tap('Crew: back to Releases');
  await tap('Share PDF');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining('Release%20Ines%20Okoro'), expect.anything()),
  );
  expect(printToFileAsync.mock.calls[0][0].html).toContain('src="data:image/png;base64,');

  phoneSystem.airplaneMode = false;
  screen.unmount();
  render(<App />);
  await screen.findByText('Ines Okoro');
  await waitFor(
    async () => {
      const { body } = await site.ask('call', 'ad', 'GET', `/shoots/${id}`);
      expect(body.records.releases).toMatchObject([{ pdfSha256: expect.stringMatching(/^[0-9a-f]{64}$/) }]);
    },
    { interval: 300 },
  );
});
