import { Button, Group, Modal, NativeSelect, Radio, Stack, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useClient, useShoots, useTask } from '@shootday/client/react';
import {
  dateIn,
  daysLater,
  daysOfProject,
  formatDate,
  isSameTitle,
  joinProjectSteps,
  latestDaysOfProjects,
  likelyCallAndWrap,
  line,
  newDaySteps,
  ShootFields,
  shootsOfProject,
  step,
  TypedReadings,
} from '@shootday/core';
import { Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useLocation } from 'wouter';
import type { z } from 'zod';
import { useSchemaForm } from '../kit/form';
import { Problem } from '../kit/problem';
import { TimeZoneSelect } from '../kit/selects';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDays } from '../planning/use-days';
import { shownClock } from './day-context';

const NewShoot = ShootFields.pick({ title: true, date: true, type: true }).extend({
  call: TypedReadings,
  wrap: TypedReadings,
});

function NewShootForm({ projectId }: { projectId?: string }): ReactNode {
  const client = useClient();
  const [, navigate] = useLocation();
  const workspace = useLoadedWorkspace();
  const { settings, projects } = workspace;
  const shoots = useShoots();
  const last = shootsOfProject(shoots, projectId ?? '').at(-1);
  const { error, run } = useTask();
  const form = useSchemaForm(NewShoot, {
    title: projects.get(projectId)?.name ?? '',
    date: last ? daysLater(last.date, 1) : dateIn(client.now(), settings.timeZone),
    type: last?.type ?? 'production',
    call: shownClock('07:00'),
    wrap: shownClock('18:00'),
  });
  const [chosenId, choose] = useState<string>();
  const recent = projectId ? [] : latestDaysOfProjects(shoots, form.values);
  const follows =
    last ??
    recent.find(({ id, title }) => (chosenId === undefined ? isSameTitle(title, form.values.title) : id === chosenId));
  const job = follows ? daysOfProject(workspace, shoots, follows) : [];
  useDays(job);
  const [chosenZone, chooseZone] = useState<string | null>(null);
  const timeZone = chosenZone ?? (follows ?? settings).timeZone;

  async function create({ call, wrap, ...typed }: z.output<typeof NewShoot>): Promise<void> {
    const shoot = { ...typed, timeZone };
    const { callTime, wrapTime } = likelyCallAndWrap(shoot, call, wrap);
    const shootId = client.newId();
    const dayNumber = projectId ? 1 : undefined;
    const actions = [
      ...newDaySteps({ ...shoot, id: shootId, dayNumber, wrapTime }, follows),
      step('shoot.setProject', { projectId }),
      step('block.add', {
        id: client.newId(),
        type: 'crew_call',
        plannedStart: callTime,
      }),
      ...joinProjectSteps(workspace, job, { id: shootId, date: shoot.date }, client.newId()),
    ];
    await client.dispatch(step('batch', { summary: `Create ${shoot.title}`, actions }, shootId));
    navigate(`/shoots/${shootId}/schedule`);
  }
  return (
    <form noValidate onSubmit={form.onSubmit((shoot) => run(() => create(shoot)))}>
      <Stack>
        <TextInput label="Title" data-autofocus {...form.getInputProps('title')} />
        <Radio.Group label="Type" {...form.getInputProps('type')}>
          <Group grow align="start" mt={4}>
            <Radio value="production" label="Production" description="One shot at a time, with takes" />
            <Radio value="event" label="Event" description="Shooters work side by side" />
          </Group>
        </Radio.Group>
        <Group align="start">
          <TextInput label="Date" type="date" flex={{ base: '100%', xs: 1.3 }} {...form.getInputProps('date')} />
          <TextInput label="Call" flex={1} {...form.getInputProps('call')} />
          <TextInput label="Wrap" flex={1} {...form.getInputProps('wrap')} />
        </Group>
        {recent.length > 0 && (
          <NativeSelect
            label="Next day of"
            description="It takes that day’s time zone, currency, limits and rates, and shots carry over to it."
            value={follows?.id ?? ''}
            onChange={({ target }) => choose(target.value)}
            data={[
              { value: '', label: 'Nothing: it is a new job' },
              ...recent.map(({ id, title, date }) => ({ value: id, label: line(title, formatDate(date, 'short')) })),
            ]}
          />
        )}
        <TimeZoneSelect value={timeZone} onChange={chooseZone} />
        <Problem>{error}</Problem>
        <Button type="submit">Create shoot</Button>
      </Stack>
    </form>
  );
}

/** With a project, it adds that project's next day. */
export function NewShootButton({ projectId }: { projectId?: string }): ReactNode {
  const [creating, { open, close }] = useDisclosure();
  const title = projectId ? 'New day' : 'New shoot';
  return (
    <>
      <Button leftSection={<Plus size={16} />} onClick={open}>
        {title}
      </Button>
      <Modal title={title} opened={creating} onClose={close}>
        <NewShootForm projectId={projectId} />
      </Modal>
    </>
  );
}
