import { Alert, Button, Group, Text } from '@mantine/core';
import { unsentMailOffer } from '@shootday/core';
import type { ReactNode } from 'react';
import { useDay } from '../shoots/day-context';
import { useAct } from '../sync/use-act';

export function UnsentMail(): ReactNode {
  const act = useAct();
  const offer = unsentMailOffer(useDay());
  if (!offer) return null;
  return (
    <Alert color="amber" py="xs" style={{ flexShrink: 0 }}>
      <Group justify="space-between">
        <Text size="sm" flex={1} miw={200} style={{ overflowWrap: 'anywhere' }}>
          {offer.reason}
        </Text>
        <Button size="xs" variant="default" onClick={() => act('callsheet.retry', {})}>
          {offer.label}
        </Button>
      </Group>
    </Alert>
  );
}
