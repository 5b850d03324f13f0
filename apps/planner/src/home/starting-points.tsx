import { Box, Button, Group, Modal, Paper, Stack, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useIsOneOf } from '@shootday/client/react';
import { OWNERS } from '@shootday/core';
import { DAY_TEMPLATES } from '@shootday/formats';
import type { FocusEventHandler, ReactNode } from 'react';
import { Problem } from '../kit/problem';
import { StripPicture } from '../kit/strip-picture';
import { useSamples } from '../members/use-samples';
import { NewProjectForm } from '../projects/new-project-form';
import { FROM_A_FILE, NewShootButton } from '../shoots/new-shoot-form';
import { useMay } from '../sync/use-act';
import styles from './home.module.css';
import { CallsheetPicture, PhonePicture, ScriptPicture } from './pictures';

function Card({
  title,
  about,
  picture,
  children,
}: Record<'title' | 'about', string> & Record<'picture' | 'children', ReactNode>): ReactNode {
  return (
    <Paper withBorder radius="md" display="flex" style={{ flexDirection: 'column', overflow: 'hidden' }}>
      <div className={styles.picture}>{picture}</div>
      <Stack p="md" gap="xs" flex={1} miw={0}>
        <Title order={2}>{title}</Title>
        <Text size="sm" c="dimmed">
          {about}
        </Text>
        <Group gap={6} mt="auto">
          {children}
        </Group>
      </Stack>
    </Paper>
  );
}

/** The ways into a first shoot. */
export function StartingPoints({ onFocus }: { onFocus: FocusEventHandler }): ReactNode {
  const [naming, { open, close }] = useDisclosure();
  const samples = useSamples();
  const isOwner = useIsOneOf(OWNERS);
  return (
    <Box className={styles.startingPoints} onFocus={onFocus}>
      {useMay('project.add') && (
        <Card
          title="From a script"
          about="A PDF, Final Draft, Fountain or Word screenplay becomes scenes, cast and a stripboard."
          picture={<ScriptPicture />}
        >
          <Button variant="light" onClick={open}>
            Start from a script
          </Button>
          <Modal title="What is the project called?" opened={naming} onClose={close}>
            <NewProjectForm importsScript />
          </Modal>
        </Card>
      )}
      <Card
        title="From a timeline or callsheet"
        about="Your last one, as a PDF, Word file or spreadsheet, gives the day’s schedule, people and locations."
        picture={<CallsheetPicture />}
      >
        <NewShootButton variant="light" start={FROM_A_FILE}>
          Start from a file
        </NewShootButton>
      </Card>
      <Card
        title="From a template"
        about="A usual day, already timed, with its shots and a meal break."
        picture={<StripPicture />}
      >
        {Object.keys(DAY_TEMPLATES).map((name) => (
          <NewShootButton key={name} variant="light" px={6} flex="1 0 40%" start={name}>
            {name}
          </NewShootButton>
        ))}
      </Card>
      {isOwner && samples.offered && !samples.present && (
        <Card
          title="Look around first"
          about="A commercial, a short film and a wedding, all under way. Settings removes them again."
          picture={<PhonePicture />}
        >
          <Button variant="light" loading={samples.busy} onClick={samples.add}>
            Open the samples
          </Button>
          <Problem>{samples.error}</Problem>
        </Card>
      )}
    </Box>
  );
}
