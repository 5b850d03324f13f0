import { Anchor, Group, Stack, Text } from '@mantine/core';
import { performOnServer } from '@shootday/client';
import { useClient, useWrapWarnings } from '@shootday/client/react';
import { daySummary, keyCounts, keyTimes, latestReportsFirst, step, WRAP_TEXT, type WrapWarning } from '@shootday/core';
import { Info, OctagonX, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { DialogButton } from '../kit/dialog-button';
import { Figures } from '../kit/figures';
import { Section } from '../kit/section';
import { useClock, useDay } from '../shoots/day-context';
import { useMay } from '../sync/use-act';
import { NotesSection } from '../time-cards/notes-section';
import { TimesheetSection } from '../time-cards/timesheet-section';
import { ExportsSection } from './exports-section';
import { HeldChanges } from './held-changes';
import { LockButton } from './lock-button';
import { CopyButtons, ReportSection } from './report-section';

const LOOKS = {
  blocks: { Shape: OctagonX, colour: 'red' },
  warns: { Shape: TriangleAlert, colour: 'amber' },
  reminds: { Shape: Info, colour: 'dimmed' },
};

function FixLink({ warning: { kind, blockId } }: { warning: WrapWarning }): ReactNode {
  const shoot = `/shoots/${useDay().shoot.id}`;
  const view = kind === 'pending_changes' || kind === 'client_declined' ? 'Budget' : 'Releases';
  if (kind === 'quiet_phones' || kind === 'held_changes') return null;
  if (blockId)
    return (
      <Anchor underline="always" href={`/app${shoot}/blocks/${blockId}`}>
        Open it in the phone app
      </Anchor>
    );
  if (kind === 'not_checked_in' || kind === 'not_checked_out')
    return (
      <Anchor underline="always" href="#times">
        Go to Time cards
      </Anchor>
    );
  return (
    <Anchor underline="always" component={Link} href={`${shoot}/${view.toLowerCase()}`}>
      Open {view}
    </Anchor>
  );
}

function Checklist(): ReactNode {
  const checklist = useWrapWarnings(useDay());
  const mayLock = useMay('shoot.lock');
  return (
    <Section
      title={WRAP_TEXT.checklist}
      about={mayLock ? undefined : WRAP_TEXT.whoLocks}
      actions={mayLock && <LockButton checklist={checklist} />}
    >
      {checklist.map((warning) => {
        const { Shape, colour } = LOOKS[warning.weight];
        return (
          <Group key={warning.kind} gap="xs" c={colour} wrap="nowrap" align="start">
            <Shape size={18} style={{ flex: 'none', marginTop: 3 }} />
            <Text miw={0}>
              {warning.message} <FixLink warning={warning} />
            </Text>
          </Group>
        );
      })}
      {checklist.length === 0 && <Text c="green">{WRAP_TEXT.nothingOpen}</Text>}
      <Group gap="xs" mt="xs">
        <Text size="sm">Preview:</Text>
        <CopyButtons />
      </Group>
    </Section>
  );
}

function Locked(): ReactNode {
  const client = useClient();
  const { shoot, wrapReports } = useDay();
  const reopen = (
    <DialogButton
      label="Reopen the day"
      size="sm"
      title="Reopen the day?"
      confirm="Reopen"
      onConfirm={() => performOnServer(client, step('shoot.reopen', {}, shoot.id))}
    >
      <Text>
        It can then be changed from every device. Report {wrapReports.size} stays as it is, and locking again makes
        report {wrapReports.size + 1}.
      </Text>
    </DialogButton>
  );
  return (
    <Section
      title={WRAP_TEXT.locked}
      about="It can be read, but not changed."
      actions={useMay('shoot.reopen') && reopen}
    />
  );
}

export function WrapView(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const summary = daySummary(day);
  return (
    <Stack gap="xl" maw={1100}>
      {day.shoot.status === 'locked' ? <Locked /> : <Checklist />}
      <HeldChanges />
      {latestReportsFirst(day).map((report) => (
        <ReportSection key={report.id} report={report} />
      ))}
      <Section title={WRAP_TEXT.summary}>
        <Figures of={[...keyTimes(summary, clock), ...keyCounts(summary)]} />
      </Section>
      <ExportsSection />
      <NotesSection />
      <TimesheetSection />
    </Stack>
  );
}
