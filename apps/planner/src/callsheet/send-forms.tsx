import { Button, Group, SegmentedControl, Stack, Text, Textarea } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useCallsheetSending, useNow } from '@shootday/client/react';
import {
  type Audience,
  audienceChoices,
  CALLSHEET_TEXT,
  recipients,
  reminderOutlook,
  SECOND,
  sendLabel,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { DeadlineWarnings } from '../deadlines/deadline-warnings';
import { useFormKeeper } from '../kit/form';
import { Problem } from '../kit/problem';
import { LocalMailNote } from '../members/local-mail-note';
import { useClock, useDay } from '../shoots/day-context';
import { useAct } from '../sync/use-act';
import { useActAndClose } from './dialog';
import { CallsheetWarnings } from './warnings';

export function SendForm({ onSent }: { onSent?(): void }): ReactNode {
  const day = useDay();
  const act = useAct();
  const actAndClose = useActAndClose();
  const [message, setMessage] = useState('');
  const keep = useFormKeeper();
  const { summary, to, setTo, reach, readers, texts, changedMeanwhile, acceptChange, args } = useCallsheetSending(
    day,
    message,
  );
  const choices = audienceChoices(summary);
  async function test(): Promise<void> {
    if (await act('callsheet.sendTest', { message })) notifications.show({ message: 'A test is on its way to you.' });
  }
  return (
    <Stack>
      <Text size="sm">{CALLSHEET_TEXT.aboutSending}</Text>
      {choices && (
        <SegmentedControl
          aria-label={CALLSHEET_TEXT.sendTo}
          value={to}
          onChange={(audience) => setTo(audience as Audience)}
          data={Object.entries(choices).map(([value, label]) => ({ value, label }))}
        />
      )}
      <CallsheetWarnings first={texts.doubts} />
      <DeadlineWarnings />
      <Textarea
        label={CALLSHEET_TEXT.message}
        description={readers}
        autosize
        minRows={2}
        value={message}
        onChange={({ target }) => {
          setMessage(target.value);
          keep('Message', target.value);
        }}
      />
      {texts.cost && <Text size="sm">{texts.cost}</Text>}
      <LocalMailNote />
      {changedMeanwhile && <Problem>{CALLSHEET_TEXT.changedMeanwhile}</Problem>}
      <Group justify="space-between">
        <Button variant="default" onClick={test}>
          {CALLSHEET_TEXT.sendTest}
        </Button>
        {changedMeanwhile ? (
          <Button variant="default" onClick={acceptChange}>
            {CALLSHEET_TEXT.acceptChange}
          </Button>
        ) : (
          <Button
            disabled={reach === 0}
            onClick={async () => (await actAndClose('callsheet.send', args)) && onSent?.()}
          >
            {sendLabel(reach)}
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
