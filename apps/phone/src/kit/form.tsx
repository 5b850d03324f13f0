import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { describeProblem } from '@shootday/core';
import type { ReactNode } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
  useController,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';
import { ChoiceField, Field, type FieldProps, TickBox } from './fields';
import { useKeepsTyping } from './sheet';

export type Form<Typed extends FieldValues, Checked = FieldValues> = UseFormReturn<Typed, unknown, Checked>;

/** A form that is checked by the same schema as the action that it leads to. */
export function useSchemaForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues?: DefaultValues<Typed>,
): Form<Typed, Checked> {
  const form = useForm<Typed, unknown, Checked>({ resolver: standardSchemaResolver(schema), defaultValues });
  useKeepsTyping(form.formState.isDirty);
  return form;
}

interface Bound<Typed extends FieldValues, Checked> {
  form: Form<Typed, Checked>;
  name: Path<Typed>;
  label: string;
}

export function FormField<Typed extends FieldValues, Checked>({
  form,
  name,
  ...props
}: Bound<Typed, Checked> & FieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const problem = fieldState.error?.message;
  return (
    <Field
      {...props}
      // This lets a refused form focus its first invalid field, which may be out of sight.
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={problem && describeProblem(props.label, problem)}
    />
  );
}

export function FormTickBox<Typed extends FieldValues, Checked>({
  form,
  name,
  label,
}: Bound<Typed, Checked>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return <TickBox label={label} value={field.value ?? false} onChange={field.onChange} />;
}

export function FormChoice<Typed extends FieldValues, Checked>({
  form,
  name,
  label,
  options,
}: Bound<Typed, Checked> & { options: Record<string, string> }): ReactNode {
  const {
    field,
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <ChoiceField
      label={label}
      error={error && `${label} is required.`}
      value={field.value}
      onChange={field.onChange}
      options={options}
    />
  );
}
