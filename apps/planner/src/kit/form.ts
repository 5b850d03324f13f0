import { type UseFormReturnType, useForm } from '@mantine/form';
import { describeIssue } from '@shootday/core';
import type { z } from 'zod';

export type Form<Typed, Checked> = UseFormReturnType<Typed, Checked>;

/** A form that is checked by the same schema as the action that it leads to. */
export function useSchemaForm<Typed extends Record<string, unknown>, Checked>(
  schema: z.ZodType<Checked, Typed>,
  initialValues: NoInfer<Typed>,
): Form<Typed, Checked> {
  return useForm<Typed, Checked>({
    initialValues,
    validate: (values) =>
      Object.fromEntries(
        schema.safeParse(values).error?.issues.map((issue) => [issue.path.join('.'), describeIssue(issue)]) ?? [],
      ),
    transformValues: (values) => schema.parse(values),
  });
}
