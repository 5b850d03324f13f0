import type { Actor, Shot } from '@shootday/core';

/** A shooter who ticks off someone else's shot takes the credit, and the button says so. */
export function doneLabel({ id, role }: Actor, { shooterId }: Shot): string {
  return role === 'shooter' && shooterId !== id ? 'I got it' : 'Done';
}
