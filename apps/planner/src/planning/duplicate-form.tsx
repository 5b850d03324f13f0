import { Button, Checkbox, Group, Stack, TextInput } from '@mantine/core';
import { useClient, useShoots, useTask } from '@shootday/client/react';
import { dayParts, daysLater, fieldLabel, ShootFields, shootsOfProject, step } from '@shootday/core';
import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import { z } from 'zod';
import { useSchemaForm } from '../kit/form';
import { Problem } from '../kit/problem';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDay } from '../shoots/day-context';

const Duplicate = ShootFields.pick({ title: true, date: true }).extend({
  parts: z.array(z.string()),
  nextDay: z.boolean(),
});

export function DuplicateForm(): ReactNode {
  const client = useClient();
  const day = useDay();
  const [, navigate] = useLocation();
  const { busy, error, run } = useTask();
  const { shoot } = day;
  const workspace = useLoadedWorkspace();
  const project = workspace.projects.get(shoot.projectId);
  const parts = dayParts(day, client.actor.role);
  const lastDate = shootsOfProject(useShoots(), shoot.projectId ?? '').at(-1)?.date ?? shoot.date;
  // A day's budget is often the whole job's, and a copy would double it.
  const form = useSchemaForm(Duplicate, {
    title: shoot.title,
    date: daysLater(lastDate, 1),
    parts: parts.filter((part) => part !== 'budget'),
    nextDay: true,
  });

  async function duplicate({ nextDay, ...choices }: z.output<typeof Duplicate>): Promise<void> {
    const shootId = client.newId();
    const actions = [step('shoot.duplicate', { ...choices, fromShootId: shoot.id, alone: !nextDay })];
    await client.dispatch(step('batch', { summary: `Duplicate ${shoot.title}`, actions }, shootId));
    navigate(`/shoots/${shootId}/schedule`);
  }
  return (
    <form noValidate onSubmit={form.onSubmit((choices) => run(() => duplicate(choices)))}>
      <Stack>
        <TextInput
          label="Date"
          type="date"
          data-autofocus
          description="Every clock time stays the same."
          {...form.getInputProps('date')}
        />
        <TextInput label="Title" {...form.getInputProps('title')} />
        <Checkbox.Group
          label="Take along"
          description="Shots bring the schedule with them. Budget plans this day’s amounts a second time. Nothing that happened on set is copied."
          {...form.getInputProps('parts')}
        >
          <Group mt="xs">
            {parts.map((part) => (
              <Checkbox key={part} value={part} label={fieldLabel(part.toLowerCase())} />
            ))}
          </Group>
        </Checkbox.Group>
        <Checkbox
          label={`It is the next day of ${project?.name ?? shoot.title}`}
          description="The days are kept together as a project."
          {...form.getInputProps('nextDay', { type: 'checkbox' })}
        />
        <Problem>{error}</Problem>
        <Button type="submit" loading={busy}>
          Create the day
        </Button>
      </Stack>
    </form>
  );
}
