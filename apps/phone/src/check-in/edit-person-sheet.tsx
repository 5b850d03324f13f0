import { type Booking, isMinor, pick, typedOverQuestion, type Values, withEmptyAs } from '@shootday/core';
import type { ReactNode } from 'react';
import { Button, Row, Sheet, Text, useSchemaForm, useSheets } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { useEdit } from '../sync/use-edit';
import { PersonFields, TypedPerson, typedPerson } from './person-fields';

export function EditPersonSheet({ booking }: { booking: Booking }): ReactNode {
  const act = useAct();
  const day = useDay();
  const { open } = useSheets();
  const form = useSchemaForm(TypedPerson, typedPerson(booking));
  const current = day.bookings.get(booking.id) ?? booking;
  const { warning, save: saveChanged } = useEdit({ ...current, isMinor: isMinor(current) });
  function send(changed: Values): unknown {
    const set = withEmptyAs(null, changed);
    const edit = { id: booking.id, set, was: withEmptyAs(null, pick<Values, string>(current, Object.keys(set))) };
    const question = typedOverQuestion(day, booking.id, set);
    if (!question) return act('booking.edit', edit);
    return open(
      <Sheet title={question.title}>
        {question.answers.map(({ type, label, detail }) => (
          <Row key={type} title={label} onPress={() => act(type, edit)}>
            <Text kind="small" colour="soft">
              {detail}
            </Text>
          </Row>
        ))}
      </Sheet>,
    );
  }
  const save = form.handleSubmit((typed) =>
    // Unticking Minor clears the age too, since an age under 18 would keep them a minor.
    saveChanged({ ...typed, age: isMinor(booking) && !typed.isMinor ? undefined : typed.age }, send),
  );
  return (
    <Sheet
      title={`Correct ${booking.personName}`}
      warning={warning}
      footer={<Button kind="solid" label="Save" onPress={save} />}
    >
      <PersonFields form={form} />
    </Sheet>
  );
}
