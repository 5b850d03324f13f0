import { Anchor, Text } from '@mantine/core';
import { useIsSlow, useLive } from '@shootday/client/react';
import { idOfScope, scopeType } from '@shootday/core';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { Page } from '../kit/page';

/** In place of a shoot or a project that this browser does not hold. */
export function MissingScope({ scope }: { scope: string }): ReactNode {
  const noun = scopeType(scope);
  const gone = useLive((client) => client.isGone(scope));
  const offline = useLive((client) => client.connection === 'offline');
  const isListed = useLive((client) =>
    noun === 'shoot'
      ? client.shoots().some(({ id }) => id === scope)
      : !!client.workspace()?.projects.get(idOfScope(scope)),
  );
  const slow = useIsSlow();
  if (gone || (offline && !isListed))
    return (
      <Page title={`This ${noun} is not there`}>
        <Text>
          It may have been removed{gone ? '' : ' or undone, or made since this browser lost its connection'}.{' '}
          <Anchor component={Link} href="/shoots" underline="always">
            See all shoots
          </Anchor>
        </Text>
      </Page>
    );
  if (!slow) return null;
  return (
    <Page title={offline ? `This ${noun} is not in this browser yet` : `Fetching the ${noun}…`}>
      {offline && <Text>It opens as soon as you have a connection.</Text>}
    </Page>
  );
}
