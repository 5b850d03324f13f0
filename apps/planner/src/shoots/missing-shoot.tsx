import { Anchor, Text } from '@mantine/core';
import { useIsSlow, useLive } from '@shootday/client/react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { Page } from '../kit/page';

export function MissingShoot({ shootId }: { shootId: string }): ReactNode {
  const gone = useLive((client) => client.isGone(shootId));
  const offline = useLive((client) => client.connection === 'offline');
  const slow = useIsSlow();
  if (gone)
    return (
      <Page title="This shoot is not there">
        <Text>
          It may have been removed.{' '}
          <Anchor component={Link} href="/shoots" underline="always">
            See all shoots
          </Anchor>
        </Text>
      </Page>
    );
  if (!slow) return null;
  return (
    <Page title={offline ? 'This shoot is not in this browser yet' : 'Fetching the shoot…'}>
      {offline && <Text>It opens as soon as you have a connection.</Text>}
    </Page>
  );
}
