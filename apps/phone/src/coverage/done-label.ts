import type { Client } from '@shootday/client';
import { type Shot, usualCredit } from '@shootday/core';

/** A shooter who ticks off another's shot takes the credit, so the label says so. */
export function doneLabel(client: Client, shootId: string, shot: Shot): string {
  const [workspace, day] = [client.workspace(), client.day(shootId)];
  return workspace && day && usualCredit(workspace, day, client.actor.id, shot) !== shot.shooterId
    ? 'I got it'
    : 'Done';
}
