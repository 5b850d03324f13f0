import { Alert, Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface OfferProps {
  children: ReactNode;
  color?: string;
  label: string;
  /** Without it, there is no button. */
  onAccept?: () => unknown;
}

/** Something to know, with the one click that deals with it. */
export function Offer({ children, color = 'amber', label, onAccept }: OfferProps): ReactNode {
  return (
    <Alert role="note" color={color} py="xs" radius="md" flex="none">
      <Group justify="space-between" gap="xs">
        <Text size="sm" flex={1} miw="min(100%, 320px)" style={{ overflowWrap: 'anywhere' }}>
          {children}
        </Text>
        {onAccept && (
          <Button size="xs" variant="default" onClick={onAccept}>
            {label}
          </Button>
        )}
      </Group>
    </Alert>
  );
}
