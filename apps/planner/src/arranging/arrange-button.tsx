import { Button, type ButtonProps, Group, Loader, Modal, SegmentedControl, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useArrangement, useClient, useTask } from '@shootday/client/react';
import {
  AIM_LABELS,
  type Aim,
  ARRANGE_THE_DAYS,
  arrangementStep,
  arrangementText,
  changesAnything,
  currencyOf,
  daysNeededText,
  type Project,
} from '@shootday/core';
import { WandSparkles } from 'lucide-react';
import type { ReactNode } from 'react';
import { Problem } from '../kit/problem';
import { ToolButton } from '../kit/tool-button';
import { useLoadedWorkspace } from '../members/workspace-context';
import { SetLocationsOffer } from '../projects/set-locations-offer';

function Plans({ project, onDone }: { project: Project; onDone(): void }): ReactNode {
  const client = useClient();
  const workspace = useLoadedWorkspace();
  const { problem, aims, aim, setAim, plan } = useArrangement(project);
  const { busy, error, run } = useTask();
  const text = plan && arrangementText(plan, currencyOf(workspace, project));
  return (
    <Stack>
      <SetLocationsOffer project={project} />
      {aims.length > 1 && (
        <SegmentedControl
          aria-label="Aim"
          data={aims.map((value) => ({ value, label: AIM_LABELS[value] }))}
          value={aim}
          onChange={(value) => setAim(value as Aim)}
        />
      )}
      <div role="status">
        <Text fz={22} fw={700}>
          {text?.headline ?? 'Looking for the best order…'}
        </Text>
        {text ? <Text c="dimmed">{text.detail}</Text> : <Loader size="sm" />}
      </div>
      <Stack gap="sm" mah="50dvh" tabIndex={0} style={{ overflow: 'auto' }}>
        {text?.sections.map(({ title, lines, warns }) => (
          <div key={title}>
            <Text fw={600} c={warns ? 'amber' : undefined}>
              {title}
            </Text>
            <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
              {lines.join('\n')}
            </Text>
          </div>
        ))}
      </Stack>
      <Problem>{error}</Problem>
      <Group justify="space-between">
        <Text size="sm" c="dimmed">
          {daysNeededText(problem)}
        </Text>
        <Button
          disabled={!plan || !changesAnything(plan)}
          loading={busy}
          onClick={() => plan && run(() => client.dispatch(arrangementStep(project.details.id, plan)).then(onDone))}
        >
          Apply this plan
        </Button>
      </Group>
    </Stack>
  );
}

export function ArrangeButton({ project, ...button }: ButtonProps & { project: Project }): ReactNode {
  const [opened, { open, close }] = useDisclosure();
  return (
    <>
      <ToolButton icon={WandSparkles} onClick={open} {...button}>
        {ARRANGE_THE_DAYS}
      </ToolButton>
      <Modal title={ARRANGE_THE_DAYS} size="lg" opened={opened} onClose={close}>
        <Plans project={project} onDone={close} />
      </Modal>
    </>
  );
}
