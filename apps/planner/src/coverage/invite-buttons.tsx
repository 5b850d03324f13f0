import { Button, Text } from '@mantine/core';
import { useShooterInvitation } from '@shootday/client/react';
import { type Booking, INVITATION_WAYS } from '@shootday/core';
import type { ReactNode } from 'react';
import { LinkField } from '../kit/link-field';

export function InviteButtons({
  shootId,
  booking,
  size,
}: {
  shootId: string;
  booking: Booking;
  size?: 'xs';
}): ReactNode {
  const { ways, invite, outcome, message } = useShooterInvitation(shootId, booking);
  if (message) return <LinkField label="Their invitation, which works once" url={message} />;
  return (
    <>
      {ways.map((by) => (
        <Button key={by} variant="default" size={size} onClick={() => invite(by)}>
          {INVITATION_WAYS[by]}
        </Button>
      ))}
      {outcome && (
        <Text size="sm" role="status">
          {outcome}
        </Text>
      )}
    </>
  );
}
