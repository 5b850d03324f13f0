import { Button, type ButtonProps, Group, Modal, NativeSelect, Radio, Stack, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useClient, useShoots, useTask } from '@shootday/client/react';
import {
  clockIn,
  dateIn,
  formatDate,
  isSameTitle,
  latestDaysOfProjects,
  likelyCallAndWrap,
  line,
  minutesLater,
  projectScope,
  ShootFields,
  shootsOfProject,
  step,
  sum,
  TypedReadings,
} from '@shootday/core';
import { DAY_TEMPLATES, templateSteps } from '@shootday/formats';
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

export const FROM_A_FILE = 'A timeline or callsheet that I have';
const BLANK = 'A blank day';

/** The type and hours that a starting point suggests. */
function shapeOf(start: string): Pick<z.input<typeof NewShoot>, 'type' | 'call' | 'wrap'> {
  const { type = 'production', call = '07:00', blocks } = DAY_TEMPLATES[start] ?? {};
  const minutes = blocks ? sum(blocks, ({ plannedMinutes }) => plannedMinutes) : 11 * 60;
  const wrap = clockIn(minutesLater(`2000-01-01T${call}:00Z`, minutes), 'UTC');
  return { type, call: shownClock(call), wrap: shownClock(wrap) };
}

function NewShootForm({ firstStart = BLANK }: { firstStart?: string }): ReactNode {
  const [start, setStart] = useState(firstStart);
  const client = useClient();
  const [, navigate] = useLocation();
  const { settings } = useLoadedWorkspace();
  const shoots = useShoots();
  const { error, run } = useTask();
  const form = useSchemaForm(NewShoot, {
    title: '',
    date: dateIn(client.now(), settings.timeZone),
    ...shapeOf(firstStart),
  });
  const [chosenId, choose] = useState<string>();
  const template = DAY_TEMPLATES[start];
  const recent = latestDaysOfProjects(shoots, form.values);
  const follows = recent.find(({ id, title }) =>
    chosenId === undefined ? !template && isSameTitle(title, form.values.title) : id === chosenId,
  );
  useDays(shootsOfProject(shoots, follows?.projectId ?? '').slice(-1));
  const [chosenZone, chooseZone] = useState<string | null>(null);
  const timeZone = chosenZone ?? (follows ?? settings).timeZone;

  async function create({ call, wrap, ...typed }: z.output<typeof NewShoot>): Promise<void> {
    const shoot = { ...typed, timeZone };
    const { callTime, wrapTime } = likelyCallAndWrap(shoot, call, wrap);
    const shootId = client.newId();
    // The list names a project a moment before it arrives.
    if (follows && !client.project(follows.projectId)) await client.flush();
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
          ...(template
            ? templateSteps(template, callTime, () => client.newId())
            : [step('block.add', { id: client.newId(), type: 'crew_call', plannedStart: callTime })]),
        ];
    await client.dispatch(step('batch', { summary: `Create ${shoot.title}`, actions }, shootId));
    navigate(`/shoots/${shootId}/schedule${start === FROM_A_FILE ? '?import' : ''}`);
  }
  function startFrom(chosen: string): void {
    const { type, ...hours } = shapeOf(chosen);
    const { call, wrap } = shapeOf(start);
    const areHoursTyped = form.values.call !== call || form.values.wrap !== wrap;
    if (chosen in DAY_TEMPLATES) {
      form.setValues({ type, ...(!areHoursTyped && hours) });
      choose(undefined);
    }
    setStart(chosen);
  }
  return (
    <form noValidate onSubmit={form.onSubmit((shoot) => run(() => create(shoot)))}>
      <Stack>
        <TextInput label="Title" data-autofocus {...form.getInputProps('title')} />
        <NativeSelect
          label="Start from"
          data={[BLANK, FROM_A_FILE, { group: 'Templates', items: Object.keys(DAY_TEMPLATES) }]}
          value={start}
          onChange={({ target }) => startFrom(target.value)}
        />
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
        {recent.length > 0 && !template && (
          <NativeSelect
            label="Next day of"
            description="It starts with that project’s crew and notes, and its usual call, lunch and wrap."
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

export function NewShootButton({ start, children, ...button }: ButtonProps & { start?: string }): ReactNode {
  const [creating, { open, close }] = useDisclosure();
  return (
    <>
      <Button leftSection={!children && <Plus size={16} />} onClick={open} {...button}>
        {children ?? 'New shoot'}
      </Button>
      <Modal title="New shoot" opened={creating} onClose={close}>
        <NewShootForm firstStart={start} />
      </Modal>
    </>
  );
}
