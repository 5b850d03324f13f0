import { acknowledgements } from '@shootday/core';
import type { ReactNode } from 'react';
import { Row, Sheet, Text, TONE_COLOURS } from '../kit';
import { useDay } from '../shoots/shoot-context';

export function AcknowledgementsSheet({ id }: { id: string }): ReactNode {
  const day = useDay();
  const standing = acknowledgements(day, id);
  return (
    <Sheet title={standing?.headline ?? 'This message was withdrawn.'} detail={day.callsheetMessages.get(id)?.text}>
      {standing?.people.map(({ id: bookingId, name, detail, label, tone }) => (
        <Row
          key={bookingId}
          title={name}
          detail={detail}
          trailing={
            <Text kind="smallStrong" colour={TONE_COLOURS[tone]}>
              {label}
            </Text>
          }
        />
      ))}
    </Sheet>
  );
}
