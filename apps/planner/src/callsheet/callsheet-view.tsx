import { Box, Flex, Group, Modal, Progress, SegmentedControl, Stack, Text, Title } from '@mantine/core';
import { useLookUp, useProject } from '@shootday/client/react';
import { callsheetSummary, line, lunchCount, outdatedSides, PEOPLE_TEXT } from '@shootday/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useDay } from '../shoots/day-context';
import { DetailsForm } from './details-form';
import { type Dialog, DialogContext } from './dialog';
import { MessageList } from './messages';
import { Preview } from './preview';
import { RecipientList } from './recipient-list';
import { Toolbar } from './toolbar';
import { UnsentMail } from './unsent-mail';

export function CallsheetView(): ReactNode {
  const day = useDay();
  const summary = useMemo(() => callsheetSummary(day), [day]);
  const { people, latest, isDraft, headline, detail, progress, confirmed } = summary;
  const project = useProject(day.shoot.projectId);
  const [pane, setPane] = useState<string>(() => (latest && !outdatedSides(day, project) ? 'people' : 'details'));
  const [dialog, show] = useState<Dialog>();
  const lookUp = useLookUp(day);
  return (
    <DialogContext value={show}>
      <Stack h={{ md: '100%' }} gap="sm">
        <Group justify="space-between">
          <Stack gap={4} miw={240}>
            <Title order={2}>{headline}</Title>
            {latest && (
              <Progress
                aria-label={progress ? 'Sending' : 'Confirmed'}
                color={progress ? 'accent' : 'green'}
                value={100 * (progress ? progress.sent / progress.of : confirmed / (people.length || 1))}
              />
            )}
            <Text size="sm" c={latest && isDraft ? 'amber' : 'dimmed'}>
              {line(detail, !day.shoot.calledOff && lunchCount(day) > 0 && PEOPLE_TEXT.lunchFor(lunchCount(day)))}
            </Text>
          </Stack>
          <Toolbar summary={summary} onSent={() => setPane('people')} />
        </Group>
        <UnsentMail />
        <Flex flex={{ md: 1 }} mih={0} gap="md" direction={{ base: 'column', md: 'row' }}>
          <Stack w={{ md: 470 }} gap="sm" style={{ flexShrink: 0 }}>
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
            <Box flex={1} mih={0} pos="relative" style={{ overflowY: 'auto' }}>
              {pane === 'people' && <MessageList />}
              {pane === 'details' ? <DetailsForm lookUp={lookUp} /> : <RecipientList people={people} />}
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
