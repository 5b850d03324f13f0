import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../src/app';
import { press } from './finger';

export function resize(width, height, fontScale = 1) {
  const size = { width, height, scale: 2, fontScale };
  Dimensions.set({ window: size, screen: size });
}

configure({ asyncUtilTimeout: 30_000 });
beforeAll(() => {
  resize(390, 844);
  // A real server answers when it will, so updates cannot all be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export const { phoneSystem } = globalThis;
export const AD = 'ad@example.test';
export const tap = async (name, role = 'button') => press(await screen.findByRole(role, { name }));

/** Opens the app from the AD's invitation link, signs in, and opens the shoot. */
export async function followInvitation(site) {
  phoneSystem.openedBy = `shootday://app/sign-in#server=${encodeURIComponent(site.url)}&email=${AD}`;
  render(<App />);
  await tap('Send me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), (await site.ask('mailTo', AD)).subject.slice(0, 8));
  await tap('Sign in');
  await tap(/Test shoot/);
}
