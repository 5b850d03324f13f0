import { type Booking, BookingFields, Email, Flag, isMinor, Name, orBlank, Phone } from '@shootday/core';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormField, FormTickBox, Stack } from '../kit';

export const TypedPerson = z.object({
  personName: Name,
  role: orBlank(Name),
  phone: orBlank(Phone),
  email: orBlank(Email),
  isTalent: Flag,
  isMinor: Flag,
  age: orBlank(z.string().transform(Number).pipe(BookingFields.shape.age.unwrap())),
});
type PersonForm = UseFormReturn<z.input<typeof TypedPerson>, unknown, z.output<typeof TypedPerson>>;

export function typedPerson(booking: Partial<Booking>): z.input<typeof TypedPerson> {
  const { personName = '', role = '', phone = '', email = '', isTalent = false, age } = booking;
  return { personName, role, phone, email, isTalent, isMinor: isMinor(booking), age: String(age ?? '') };
}

export function PersonFields({ form, children }: { form: PersonForm; children?: ReactNode }): ReactNode {
  return (
    <Stack padded gap="m">
      <FormField form={form} name="personName" label="Name" autoCapitalize="words" autoCorrect={false} />
      <FormField form={form} name="role" label="Role" />
      <FormField form={form} name="phone" label="Phone" inputMode="tel" />
      <FormField form={form} name="email" label="Email" inputMode="email" autoCapitalize="none" autoCorrect={false} />
      <Stack gap="none">
        <FormTickBox form={form} name="isTalent" label="On camera" />
        {children}
        <FormTickBox form={form} name="isMinor" label="Under 18" />
      </Stack>
      {useWatch({ control: form.control, name: 'isMinor' }) && (
        <FormField form={form} name="age" label="Age, for their hours" inputMode="decimal" />
      )}
    </Stack>
  );
}
