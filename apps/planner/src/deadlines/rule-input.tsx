import {
  type DeadlineRules,
  formatMinutes,
  formatMoney,
  orBlank,
  parseMoney,
  rulesOf,
  TypedHours,
  TypedMinutes,
  typed,
  validate,
} from '@shootday/core';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { SavedInput } from '../kit/saved-input';
import { useDay } from '../shoots/day-context';
import { useDispatch } from '../sync/use-act';

type NumberField = Extract<keyof DeadlineRules, `${string}${'Minutes' | 'Rate' | 'Heads'}`>;

export const TypedNumber = typed(
  (text) => (text.trim() && Number.isFinite(Number(text)) ? Number(text) : undefined),
  'a number',
);

const IN_HOURS: NumberField[] = ['firstMealMinutes', 'nextMealMinutes', 'restMinutes'];

function notation(
  field: NumberField,
  currency: string,
): { show(value: number): string; schema: z.ZodType<number, string> } {
  if (field.endsWith('Minutes'))
    return { show: formatMinutes, schema: IN_HOURS.includes(field) ? TypedHours : TypedMinutes };
  if (field.endsWith('Heads')) return { show: String, schema: TypedNumber };
  return {
    show: (amount) => formatMoney(amount, currency, { short: true }),
    schema: typed((text) => parseMoney(text, currency), 'an amount'),
  };
}

export function RuleInput({
  field,
  label,
  about,
  placeholder = 'None',
}: {
  field: NumberField;
  label: string;
  about?: string;
  placeholder?: string;
}): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  const value = rulesOf(day)[field];
  const { show, schema } = notation(field, day.shoot.currency);
  function save(text: string): Promise<unknown> {
    const read = validate(orBlank(schema), text, label);
    return dispatch('deadlines.edit', { id: day.shoot.id, set: { [field]: read ?? null } });
  }
  return (
    <SavedInput
      label={label}
      description={about}
      placeholder={placeholder}
      value={value === undefined ? '' : show(value)}
      onSave={save}
    />
  );
}
