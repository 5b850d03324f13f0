import { type Booking, isMinor, pick, sameValue, typedOverQuestion, withEmptyAs } from '@shootday/core';
import type { ReactNode } from 'react';
import { Button, Row, Sheet, useSchemaForm, useSheets } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { PersonFields, TypedPerson, typedPerson } from './person-fields';

/** `booking` is the record as it was when the sheet opened, so only what is typed here is sent. */
export function EditPersonSheet({ booking }: { booking: Booking }): ReactNode {
  const act = useAct();
  const day = useDay();
  const { open, close } = useSheets();
  const form = useSchemaForm(TypedPerson, typedPerson(booking));
  const save = form.handleSubmit((typed) => {
    const before = { ...booking, isMinor: isMinor(booking) };
    // An age under 18 would keep them a minor.
    const after = { ...typed, age: before.isMinor && !typed.isMinor ? undefined : typed.age };
    const fields = TypedPerson.keyof().options.filter((field) => !sameValue(before[field], after[field]));
    if (fields.length === 0) return close();
    const [set, was] = [withEmptyAs(null, pick(after, fields)), withEmptyAs(null, pick(booking, fields))];
    const edit = { id: booking.id, set, was };
    const question = typedOverQuestion(day, booking.id, set);
    if (!question) return act('booking.edit', edit);
    return open(
      <Sheet title={question.title}>
        {question.answers.map(({ type, label, detail }) => (
          <Row key={type} title={label} detail={detail} onPress={() => act(type, edit)} />
        ))}
      </Sheet>,
    );
  });
  return (
    <Sheet title={`Correct ${booking.personName}`} footer={<Button kind="solid" label="Save" onPress={save} />}>
      <PersonFields form={form} />
    </Sheet>
  );
}
