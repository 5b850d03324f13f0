import { mailAddressOf, signInAddress } from '@shootday/core';
import { useState } from 'react';
import { requestCode, signIn } from '../members/sign-in';
import { useAccount } from './account';
import { useTask } from './use-task';

export interface SignInFlow {
  /** Or a phone number. */
  email: string;
  setEmail(email: string): void;
  /** Whether the form is asking for the code. */
  askingCode: boolean;
  setAskingCode(asking: boolean): void;
  busy: boolean;
  error?: string;
  sendCode(): void;
  enterCode(code: string): void;
  followLink(link: string): void;
}

/** The state of the sign-in form, for both apps. `serverUrl` may throw, to say what is wrong with a typed address. */
export function useSignIn(app: 'phone' | 'planner', serverUrl: () => string, invitedEmail?: string): SignInFlow {
  const { enter, ended } = useAccount();
  const [email, setEmail] = useState(invitedEmail ?? mailAddressOf(ended?.session ?? {}) ?? '');
  const [askingCode, setAskingCode] = useState(false);
  const { busy, error, run } = useTask();
  return {
    email,
    setEmail,
    askingCode,
    setAskingCode: (asking) =>
      run(() => {
        // A code is good only with its email and its server, and the next form has no field for either.
        if (asking) {
          serverUrl();
          signInAddress(email);
        }
        setAskingCode(asking);
      }),
    busy,
    error,
    sendCode: () => run(() => requestCode(serverUrl(), email, app).then(() => setAskingCode(true))),
    enterCode: (code) => run(() => signIn(serverUrl(), { ...signInAddress(email), code }).then(enter)),
    followLink: (link) => run(() => signIn(serverUrl(), { link }).then(enter)),
  };
}
