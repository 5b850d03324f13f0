import { count } from '../text';

export const SIGN_IN_TEXT = {
  signIn: 'Sign in',
  address: 'Email or phone',
  typeCode: (address: string): string => `Type the 8 digits that were sent to ${address.trim()}.`,
  sendCode: 'Send me a code',
  haveCode: 'I have a code',
  codeInstead: 'Use a code instead',
  anotherCode: 'Ask for another code',
  signOut: 'Sign out',
  unsent: (changes: number, device: 'phone' | 'browser'): string =>
    `The server does not have ${count(changes, 'change')} of yours. This ${device} keeps them for your next sign-in.`,
} as const;
