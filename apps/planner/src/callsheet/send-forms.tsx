import { Button, Group, SegmentedControl, Stack, Text, Textarea } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useNow } from '@shootday/client/react';
import {
  type Audience,
  audienceChoices,
  callsheetKey,
  callsheetSummary,
  recipients,
  reminderOutlook,
  SECOND,
  sendLabel,
} from '@shootday/core';
import { type ReactNode, useMemo, useState } from 'react';
import { DeadlineWarnings } from '../deadlines/deadline-warnings';
import { Problem } from '../kit/problem';
import { LocalMailNote } from '../members/local-mail-note';
import { useClock, useDay } from '../shoots/day-context';
import { useAct } from '../sync/use-act';
import { useActAndClose } from './dialog';
import { CallsheetWarnings } from './warnings';

export function SendForm(): ReactNode {
  const day = useDay();
  const act = useAct();
  const actAndClose = useActAndClose();
  const [summary, content] = useMemo(() => [callsheetSummary(day), callsheetKey(day)], [day]);
  const [to, setTo] = useState(summary.usualAudience);
  const [seen, setSeen] = useState(content);
  const [message, setMessage] = useState('');
  const choices = audienceChoices(summary);
  async function test(): Promise<void> {
    if (await act('callsheet.sendTest', { message })) notifications.show({ message: 'A test is on its way to you.' });
  }
  return (
    <Stack>
      <Text size="sm">Each person gets their own call, the PDF and a calendar entry.</Text>
      {choices && (
        <SegmentedControl
          aria-label="Send to"
          value={to}
          onChange={(audience) => setTo(audience as Audience)}
          data={Object.entries(choices).map(([value, label]) => ({ value, label }))}
        />
      )}
      <CallsheetWarnings />
      <DeadlineWarnings />
      {summary.isDraft && (
        <Textarea
          label="Message (optional)"
          autosize
          minRows={2}
          value={message}
          onChange={({ target }) => setMessage(target.value)}
        />
      )}
      <LocalMailNote />
      {seen !== content && <Problem>Someone has just changed the callsheet.</Problem>}
      <Group justify="space-between">
        <Button variant="default" onClick={test}>
          Send a test to me
        </Button>
        {seen === content ? (
          <Button
            disabled={summary.reach[to] === 0}
            onClick={() => actAndClose('callsheet.send', { to, message, was: { callsheet: seen } })}
          >
            {sendLabel(summary.reach[to])}
          </Button>
        ) : (
          <Button variant="default" onClick={() => setSeen(content)}>
            Go on with their change
          </Button>
        )}
      </Group>
    </Stack>
  );
}

export function RemindForm(): ReactNode {
  const actAndClose = useActAndClose();
  const { due, label, whyNobody } = reminderOutlook(recipients(useDay()), useNow(5 * SECOND), useClock());
  return (
    <Stack>
      <Text size="sm">{whyNobody ?? due.map(({ booking }) => booking.personName).join(', ')}</Text>
      <LocalMailNote />
      <Button ml="auto" disabled={due.length === 0} onClick={() => actAndClose('callsheet.remind', {})}>
        {label}
      </Button>
    </Stack>
  );
}
