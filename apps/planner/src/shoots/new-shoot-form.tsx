import { Button, Group, Radio, Stack, TextInput } from '@mantine/core';
import { useClient, useTask } from '@shootday/client/react';
import { dateIn, ShootFields, step, TypedClock, wrapAfterCall } from '@shootday/core';
import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import type { z } from 'zod';
import { useSchemaForm } from '../kit/form';
import { Problem } from '../kit/problem';
import { TimeZoneSelect } from '../kit/selects';
import { useLoadedOffice } from '../members/office-context';

const NewShoot = ShootFields.pick({ title: true, date: true, type: true, timeZone: true }).extend({
  call: TypedClock,
  wrap: TypedClock,
});

export function NewShootForm(): ReactNode {
  const client = useClient();
  const [, navigate] = useLocation();
  const { timeZone } = useLoadedOffice().workspace;
  const { error, run } = useTask();
  const form = useSchemaForm(NewShoot, {
    title: '',
    date: dateIn(client.now(), timeZone),
    type: 'production',
    timeZone,
    call: '07:00',
    wrap: '18:00',
  });
  async function create({ call, wrap, ...shoot }: z.output<typeof NewShoot>): Promise<void> {
    const shootId = client.newId();
    await client.dispatch(step('shoot.create', { ...shoot, wrapTime: wrapAfterCall(shoot, call, wrap) }, shootId));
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
        <Group grow align="start" preventGrowOverflow={false} wrap="nowrap">
          <TextInput label="Date" type="date" {...form.getInputProps('date')} />
          <TextInput label="Call" {...form.getInputProps('call')} />
          <TextInput label="Wrap" {...form.getInputProps('wrap')} />
        </Group>
        <TimeZoneSelect {...form.getInputProps('timeZone')} />
        <Problem>{error}</Problem>
        <Button type="submit">Create shoot</Button>
      </Stack>
    </form>
  );
}
