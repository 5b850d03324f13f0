import { Button } from '@mantine/core';
import { useAccount } from '@shootday/client/react';
import { SIGN_IN_TEXT } from '@shootday/core';
import type { ReactNode } from 'react';
import { SignedOutPage } from '../kit/page';

export function ShooterPage(): ReactNode {
  return (
    <SignedOutPage
      title="Your shots are in the phone app"
      about="The planner is for producers and assistant directors."
    >
      <Button component="a" href="/app/">
        Open the phone app
      </Button>
      <Button variant="subtle" onClick={useAccount().signOut}>
        {SIGN_IN_TEXT.signOut}
      </Button>
    </SignedOutPage>
  );
}
