import { CALL_STATUSES, type CallRecipient, line, statusDetail, type Tone } from '@shootday/core';
import { memo, type ReactNode } from 'react';
import { Row, type Signal, Tag, Text, useSheets } from '../kit';
import { useClock } from '../shoots/shoot-context';
import { RecipientSheet } from './recipient-sheet';

const SIGNALS: Record<Tone, Signal | undefined> = {
  late: 'red',
  'at risk': 'amber',
  good: 'green',
  neutral: undefined,
};

export const RecipientRow = memo(function RecipientRow({ person }: { person: CallRecipient }): ReactNode {
  const clock = useClock();
  const { open } = useSheets();
  const { booking, status, send } = person;
  const { label, tone } = CALL_STATUSES[status];
  const detail = statusDetail(person, clock);
  return (
    <Row
      title={booking.personName}
      detail={line(booking.role, `Call ${clock(booking.callTime)}`)}
      trailing={<Tag label={label} colour={status === 'opened' ? 'accent' : SIGNALS[tone]} />}
      onPress={() => open(<RecipientSheet id={booking.id} />)}
    >
      {!!detail && (
        <Text kind="small" colour={send?.lateMinutes ? 'amber' : (SIGNALS[tone] ?? 'soft')} numberOfLines={3}>
          {detail}
        </Text>
      )}
    </Row>
  );
});
