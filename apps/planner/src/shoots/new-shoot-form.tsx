import { Button, Group, Modal, NativeSelect, Radio, Stack, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useClient, useShoots, useTask } from '@shootday/client/react';
import {
  dateIn,
  formatDate,
  isSameTitle,
  latestDaysOfProjects,
  likelyCallAndWrap,
  line,
  projectScope,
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

function NewShootForm(): ReactNode {
  const client = useClient();
  const [, navigate] = useLocation();
  const { settings } = useLoadedWorkspace();
  const shoots = useShoots();
  const { error, run } = useTask();
  const form = useSchemaForm(NewShoot, {
    title: '',
    date: dateIn(client.now(), settings.timeZone),
    type: 'production',
    call: shownClock('07:00'),
    wrap: shownClock('18:00'),
  });
  const [chosenId, choose] = useState<string>();
  const recent = latestDaysOfProjects(shoots, form.values);
  const follows = recent.find(({ id, title }) =>
    chosenId === undefined ? isSameTitle(title, form.values.title) : id === chosenId,
  );
  useDays(shootsOfProject(shoots, follows?.projectId ?? '').slice(-1));
  const [chosenZone, chooseZone] = useState<string | null>(null);
  const timeZone = chosenZone ?? (follows ?? settings).timeZone;

  async function create({ call, wrap, ...typed }: z.output<typeof NewShoot>): Promise<void> {
    const shoot = { ...typed, timeZone };
    const { callTime, wrapTime } = likelyCallAndWrap(shoot, call, wrap);
    const shootId = client.newId();
    const actions = follows?.projectId
      ? [
          step(
            'project.addDays',
            { days: [{ ...shoot, id: shootId, callTime, wrapTime }] },
            projectScope(follows.projectId),
          ),
        ]
      : [
          step('shoot.create', { ...shoot, wrapTime }),
          step('block.add', { id: client.newId(), type: 'crew_call', plannedStart: callTime }),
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
            description="It starts with that project’s crew, notes, limits and usual shape."
            value={follows?.id ?? ''}
            onChange={({ target }) => choose(target.value)}
            data={[
              { value: '', label: 'Nothing: it is a new project' },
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

export function NewShootButton(): ReactNode {
  const [creating, { open, close }] = useDisclosure();
  return (
    <>
      <Button leftSection={<Plus size={16} />} onClick={open}>
        New shoot
      </Button>
      <Modal title="New shoot" opened={creating} onClose={close}>
        <NewShootForm />
      </Modal>
    </>
  );
}
