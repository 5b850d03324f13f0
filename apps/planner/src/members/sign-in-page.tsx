import { Button, Stack, TextInput } from '@mantine/core';
import { useAccount, useSignIn } from '@shootday/client/react';
import { SIGN_IN_TEXT } from '@shootday/core';
import { type ReactNode, type SubmitEvent, useState } from 'react';
import { SignedOutPage } from '../kit/page';
import { Problem } from '../kit/problem';
import { LocalMailNote } from './local-mail-note';
import { useLinkPart } from './use-link-part';

export function SignInPage(): ReactNode {
  const { ended } = useAccount();
  const link = useLinkPart('link');
  const flow = useSignIn('planner', () => location.origin, useLinkPart('email'));
  const [code, setCode] = useState('');
  const { askingCode, email } = flow;
  function submit(event: SubmitEvent): void {
    event.preventDefault();
    if (link) flow.followLink(link);
    else if (askingCode) flow.enterCode(code);
    else flow.sendCode();
  }
  return (
    <SignedOutPage
      title="Sign in"
      about={
        link
          ? 'This link signs you in on this browser.'
          : askingCode
            ? SIGN_IN_TEXT.typeCode(email)
            : 'There is no password. You get a code by mail or text.'
      }
    >
      <form noValidate onSubmit={submit}>
        <Stack>
          {!link && !askingCode && (
            <TextInput
              label={SIGN_IN_TEXT.address}
              inputMode="email"
              autoComplete="email"
              autoFocus
              value={email}
              onChange={({ target }) => flow.setEmail(target.value)}
            />
          )}
          {!link && askingCode && (
            <TextInput
              label="Code"
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
              value={code}
              onChange={({ target }) => setCode(target.value)}
            />
          )}
          <Problem>{flow.error ?? ended?.message}</Problem>
          <Button type="submit" loading={flow.busy}>
            {link || askingCode ? SIGN_IN_TEXT.signIn : SIGN_IN_TEXT.sendCode}
          </Button>
          {link ? (
            <Button variant="subtle" component="a" href="#code">
              {SIGN_IN_TEXT.codeInstead}
            </Button>
          ) : (
            <Button variant="subtle" onClick={() => flow.setAskingCode(!askingCode)}>
              {askingCode ? SIGN_IN_TEXT.anotherCode : SIGN_IN_TEXT.haveCode}
            </Button>
          )}
          {askingCode && <LocalMailNote />}
        </Stack>
      </form>
    </SignedOutPage>
  );
}
