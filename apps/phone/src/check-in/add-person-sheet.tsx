import { useClient } from '@shootday/client/react';
import { Email, Flag, floorToMinute, Name, orBlank, Phone, step, toIso } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormField, FormTickBox, Sheet, Stack, useSchemaForm } from '../kit';
import { useFromDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

const NewPerson = z.object({
  personName: Name,
  role: orBlank(Name),
  phone: orBlank(Phone),
  email: orBlank(Email),
  isTalent: Flag,
  here: Flag,
});

export function AddPersonSheet({ name }: { name: string }): ReactNode {
  const client = useClient();
  const act = useAct();
  const live = useFromDay(({ shoot }) => shoot.status === 'live');
  const form = useSchemaForm(NewPerson, {
    personName: name,
    role: '',
    phone: '',
    email: '',
    isTalent: false,
    here: live,
  });
  const add = form.handleSubmit(({ here, ...fields }) => {
    const person = { ...fields, id: client.newId() };
    if (!here) return act('booking.add', person);
    const actions = [
      step('booking.add', { ...person, callTime: toIso(floorToMinute(client.now())) }),
      step('booking.checkIn', { id: person.id }),
    ];
    return act('batch', { summary: `Add and check in ${person.personName}`, actions });
  });
  return (
    <Sheet title="Add a person" footer={<Button kind="solid" label="Add to the day" onPress={add} />}>
      <Stack padded gap="m">
        <FormField form={form} name="personName" label="Name" autoCapitalize="words" autoCorrect={false} />
        <FormField form={form} name="role" label="Role" />
        <FormField form={form} name="phone" label="Phone" inputMode="tel" />
        <FormField form={form} name="email" label="Email" inputMode="email" autoCapitalize="none" autoCorrect={false} />
        <Stack gap="none">
          <FormTickBox form={form} name="isTalent" label="On camera" />
          <FormTickBox form={form} name="here" label="Here now: check them in" />
        </Stack>
      </Stack>
    </Sheet>
  );
}
