import type { Client } from '@shootday/client';
import { assigneesOf, type Shot, usualCredit } from '@shootday/core';

/** A shooter who ticks off another's shot takes the credit, so the label says so. */
export function doneLabel(client: Client, shootId: string, shot: Shot): string {
  const [workspace, day] = [client.workspace(), client.day(shootId)];
  const credit = workspace && day && usualCredit(workspace, day, client.actor.id, shot);
  return credit && !assigneesOf(shot).includes(credit) ? 'I got it' : 'Done';
}
