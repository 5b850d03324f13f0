import { type UseFormReturnType, useForm } from '@mantine/form';
import { useAccount } from '@shootday/client/react';
import { describeIssue } from '@shootday/core';
import { use, useEffect, useState } from 'react';
import type { z } from 'zod';
import { isClosed, ScopeContext } from '../sync/use-act';
import { useTextKeeper } from './unsaved-text';

export type Form<Typed, Checked> = UseFormReturnType<Typed, Checked>;

/** Keeps a form's text for when a reload or the day's lock takes the form away. Closing the form drops it. */
export function useFormKeeper(): (where: string, text: string) => void {
  const { client } = useAccount();
  const scope = use(ScopeContext);
  const [name] = useState(() => client?.newId());
  const keeper = useTextKeeper(name);
  useEffect(() => {
    const isOpen = (): boolean => client !== undefined && !isClosed(client, scope);
    const wasOpen = isOpen();
    return () => {
      if (isOpen() || !wasOpen) keeper.keep(undefined);
    };
  }, [keeper, client, scope]);
  return (where, text) => keeper.keep({ where, text });
}

const TEXT_FIELD = 'textarea, input:not([type]), input[type=text], input[type=email]';

/** A form that is checked by the same schema as the action that it leads to. The first field at fault takes the focus. */
export function useSchemaForm<Typed extends Record<string, unknown>, Checked>(
  schema: z.ZodType<Checked, Typed>,
  initialValues: NoInfer<Typed>,
): Form<Typed, Checked> {
  const keep = useFormKeeper();
  const form: Form<Typed, Checked> = useForm<Typed, Checked>({
    initialValues,
    onValuesChange(values) {
      const typed = Object.entries(values).flatMap(([name, value]) => {
        const field = form.getInputNode<HTMLInputElement, string>(name);
        return value !== initialValues[name] && field?.matches(TEXT_FIELD) ? [{ field, value }] : [];
      });
      keep(
        typed.map(({ field }) => field.labels?.[0]?.textContent).join(', '),
        typed.map(({ value }) => value).join('\n'),
      );
    },
    validate(values) {
      const issues = schema.safeParse(values).error?.issues ?? [];
      if (issues[0]) form.getInputNode(issues[0].path.join('.'))?.focus();
      else keep('', '');
      return Object.fromEntries(issues.map((issue) => [issue.path.join('.'), describeIssue(issue)]));
    },
    transformValues: (values) => schema.parse(values),
  });
  return form;
}
