import { type UseFormReturnType, useForm } from '@mantine/form';
import { describeIssue } from '@shootday/core';
import type { z } from 'zod';

export type Form<Typed, Checked> = UseFormReturnType<Typed, Checked>;

/** A form that is checked by the same schema as the action that it leads to. The first field at fault takes the focus. */
export function useSchemaForm<Typed extends Record<string, unknown>, Checked>(
  schema: z.ZodType<Checked, Typed>,
  initialValues: NoInfer<Typed>,
): Form<Typed, Checked> {
  const form: Form<Typed, Checked> = useForm<Typed, Checked>({
    initialValues,
    validate(values) {
      const issues = schema.safeParse(values).error?.issues ?? [];
      if (issues[0]) form.getInputNode(issues[0].path.join('.'))?.focus();
      return Object.fromEntries(issues.map((issue) => [issue.path.join('.'), describeIssue(issue)]));
    },
    transformValues: (values) => schema.parse(values),
  });
  return form;
}
