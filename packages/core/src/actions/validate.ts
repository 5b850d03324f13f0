import type { z } from 'zod';
import { Refusal } from '../records/refusal';
import { fieldLabel } from '../text';

/** "Planned minutes must be a whole number." Our own messages continue the field's name; zod's follow a colon. */
export function describeProblem(label: string, message: string): string {
  return /^[a-z]/.test(message) ? `${label} ${message}.` : `${label}: ${message}.`;
}

export function describeIssue(issue: z.core.$ZodIssue, label?: string): string {
  const field = issue.path.filter((part) => typeof part === 'string').pop();
  const name = label ?? (field && fieldLabel(field));
  if (issue.code === 'unrecognized_keys') return `${issue.keys.slice(0, 5).map(fieldLabel).join(', ')} cannot be set.`;
  return name ? describeProblem(name, issue.message) : `${issue.message}.`;
}

export function validate<T>(schema: z.ZodType<T>, input: unknown, label?: string): T {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const messages = parsed.error.issues.slice(0, 5).map((issue) => describeIssue(issue, label));
  throw new Refusal('invalid', [...new Set(messages)].join(' '));
}
