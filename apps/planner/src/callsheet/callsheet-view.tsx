import { Box, Button, Flex, Group, Modal, Progress, SegmentedControl, Stack, Text, Title } from '@mantine/core';
import { callsheetPdfUrl } from '@shootday/client';
import { saveFile } from '@shootday/client/browser';
import { useClient, useNow, useTask } from '@shootday/client/react';
import {
  ANNOUNCEMENT_TEXT,
  CALLSHEET_TEXT,
  callsheetSummary,
  count,
  currentRevision,
  line,
  lunchCount,
  PEOPLE_TEXT,
  slipOffer,
} from '@shootday/core';
import { callsheetTitle, fileName } from '@shootday/documents';
import ky from 'ky';
import { type ReactNode, useMemo, useState } from 'react';
import { TellForm } from '../announcements/tell-form';
import { useDay } from '../shoots/day-context';
import { attempt, useAct, useMay } from '../sync/use-act';
import { BackOnForm, CallOffForm } from './call-off-forms';
import { DetailsForm } from './details-form';
import { type Dialog, DialogContext } from './dialog';
import { MessageList } from './messages';
import { MoveCallsForm } from './move-calls-form';
import { Preview } from './preview';
import { RecipientList } from './recipient-list';
import { RemindForm, SendForm } from './send-forms';
import { UnsentMail } from './unsent-mail';

function PdfButton(): ReactNode {
  const client = useClient();
  const day = useDay();
  const { busy, run } = useTask();
  async function download(): Promise<void> {
    const pdf = await ky(await callsheetPdfUrl(client, day.shoot.id), { timeout: false }).blob();
    saveFile(new File([pdf], fileName(callsheetTitle(day.shoot, currentRevision(day)), 'pdf'), { type: pdf.type }));
  }
  return (
    <Button variant="default" loading={busy} onClick={() => run(() => attempt(download))}>
      PDF
    </Button>
  );
}

export function CallsheetView(): ReactNode {
  const day = useDay();
  const act = useAct();
  const summary = useMemo(() => callsheetSummary(day), [day]);
  const { people, latest, isDraft, headline, detail, progress, confirmed, sendTitle, reach } = summary;
  const [pane, setPane] = useState(latest ? 'people' : 'details');
  const [dialog, show] = useState<Dialog>();
  const offer = slipOffer(day, useNow());
  const [locked, calledOff] = [!useMay('callsheet.send'), day.shoot.calledOff !== undefined];
  const closed = locked || people.length + reach.everyone === 0;
  return (
    <DialogContext value={show}>
      <Stack h={{ md: '100%' }} gap="sm">
        <Group justify="space-between">
          <Stack gap={4} miw={300}>
            <Title order={2}>{headline}</Title>
            <Progress
              aria-label={progress ? 'Sending' : 'Confirmed'}
              color={progress ? 'accent' : 'green'}
              value={100 * (progress ? progress.sent / progress.of : confirmed / (people.length || 1))}
            />
            <Text size="sm" c={latest && isDraft ? 'amber' : 'dimmed'}>
              {line(detail, PEOPLE_TEXT.lunchFor(lunchCount(day)))}
            </Text>
          </Stack>
          <Group gap="xs">
            <Button
              {...(offer ? { variant: 'outline', color: 'amber' } : { variant: 'default' })}
              disabled={closed || calledOff || people.length === 0}
              onClick={() => show({ title: CALLSHEET_TEXT.moveCalls, content: <MoveCallsForm offer={offer} /> })}
            >
              {offer
                ? `Move ${count(offer.bookingIds.length, 'call')} ${offer.minutes} min later?`
                : CALLSHEET_TEXT.moveCalls}
            </Button>
            <Button
              variant="default"
              disabled={locked}
              onClick={() =>
                show(
                  calledOff
                    ? { title: CALLSHEET_TEXT.putDayBackOn, content: <BackOnForm /> }
                    : { title: CALLSHEET_TEXT.callOff, content: <CallOffForm /> },
                )
              }
            >
              {calledOff ? CALLSHEET_TEXT.putBackOn : CALLSHEET_TEXT.callOff}
            </Button>
            <Button
              variant="default"
              disabled={locked}
              onClick={() => show({ title: ANNOUNCEMENT_TEXT.title, content: <TellForm /> })}
            >
              {ANNOUNCEMENT_TEXT.title}
            </Button>
            <PdfButton />
            <Button
              variant="default"
              disabled={closed || !latest}
              onClick={() => show({ title: CALLSHEET_TEXT.remind, content: <RemindForm /> })}
            >
              {CALLSHEET_TEXT.remind}
            </Button>
            {calledOff && reach.affected > 0 ? (
              <Button disabled={closed} onClick={() => act('callsheet.send', { to: 'affected' })}>
                Tell {reach.affected} more
              </Button>
            ) : (
              <Button disabled={closed || calledOff} onClick={() => show({ title: sendTitle, content: <SendForm /> })}>
                Send
              </Button>
            )}
          </Group>
        </Group>
        <UnsentMail />
        <Flex flex={{ md: 1 }} mih={0} gap="lg" direction={{ base: 'column', md: 'row' }}>
          <Stack w={{ md: 500 }} gap="sm" style={{ flexShrink: 0 }}>
            <SegmentedControl
              aria-label="Pane"
              value={pane}
              onChange={setPane}
              style={{ flexShrink: 0 }}
              data={[
                { value: 'details', label: 'On the sheet' },
                { value: 'people', label: 'Who has it' },
              ]}
            />
            <Box flex={1} mih={0} style={{ overflowY: 'auto' }}>
              {pane === 'people' && <MessageList />}
              {pane === 'details' ? <DetailsForm /> : <RecipientList people={people} />}
            </Box>
          </Stack>
          <Preview />
        </Flex>
      </Stack>
      <Modal
        opened={dialog !== undefined}
        title={dialog?.title}
        onClose={() => show(undefined)}
        transitionProps={{ duration: 0 }}
      >
        {dialog?.content}
      </Modal>
    </DialogContext>
  );
}
