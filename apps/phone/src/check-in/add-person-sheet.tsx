import { useClient } from '@shootday/client/react';
import { COMMON_TEXT, floorToMinute, step, toIso } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { Button, Sheet, TickBox, useSchemaForm } from '../kit';
import { useFromDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { PersonFields, TypedPerson, typedPerson } from './person-fields';

export function AddPersonSheet({ name }: { name: string }): ReactNode {
  const client = useClient();
  const act = useAct();
  const [here, setHere] = useState(useFromDay(({ shoot }) => shoot.status === 'live'));
  const form = useSchemaForm(TypedPerson, typedPerson({ personName: name }));
  const add = form.handleSubmit(({ isMinor, age, ...fields }) => {
    const person = { ...fields, ...(isMinor && { isMinor, age }), id: client.newId() };
    if (!here) return act('booking.add', person);
    const actions = [
      step('booking.add', { ...person, callTime: toIso(floorToMinute(client.now())) }),
      step('booking.checkIn', { id: person.id }),
    ];
    return act('batch', { summary: `Add and check in ${person.personName}`, actions });
  });
  return (
    <Sheet title="Add a person" footer={<Button kind="solid" label={COMMON_TEXT.addToDay} onPress={add} />}>
      <PersonFields form={form}>
        <TickBox label="Here now: check them in" value={here} onChange={setHere} />
      </PersonFields>
    </Sheet>
  );
}
