import {
  ActionResult,
  alreadyDecided,
  type BudgetChange,
  Decision,
  Instant,
  isOverage,
  memberName,
  PDF,
  PRODUCERS,
  Refusal,
  STAFF,
  step,
} from '@shootday/core';
import { z } from 'zod';
import { IdParams } from '../http/params';
import { projectOf } from '../projects/project-of';
import type { App, Caller, Services } from '../services';
import type { OpenedDay } from '../shoots/open-day';
import { readableDay } from '../sync/pulls';
import { overageLink } from './overage-routes';

export function budgetRoutes(app: App, services: Services): void {
  async function find(caller: Caller, id: string): Promise<OpenedDay & { change: BudgetChange }> {
    const { workspaceLog } = caller;
    const stored = await (await workspaceLog.records('budgetChanges')).findOne({
      workspaceId: workspaceLog.workspaceId,
      id,
    });
    const workspace = await workspaceLog.workspace();
    const day = stored?.shootId ? await readableDay(caller, stored.shootId) : undefined;
    const change = day?.budgetChanges.get(id);
    if (!day || !change) throw new Refusal('not_found', 'That budget change is not there.');
    return { workspaceLog, workspace, day, change };
  }

  app.post(
    '/budget-changes/:id/decision',
    {
      config: { access: PRODUCERS },
      schema: {
        summary: 'Approves or rejects a pending budget change. The first decision stands.',
        refuses: ['blocked', 'conflict', 'locked'],
        params: IdParams,
        body: z.object({ decision: Decision }),
        response: { 200: ActionResult },
      },
    },
    async ({ caller, params: { id }, body: { decision } }) => {
      const { workspace, day, change } = await find(caller, id);
      // The action checks this too, but on a locked day it would be held before it could say so.
      if (change.status !== 'pending') throw alreadyDecided(change, memberName(workspace, change.decidedBy));
      return caller.workspaceLog.perform(caller.member, step('budgetChange.decide', { id, decision }, day.shoot.id));
    },
  );

  app.get(
    '/budget-changes/:id/client-link',
    {
      config: { access: PRODUCERS },
      schema: {
        summary: 'The link on which the client agrees to a change, or declines it',
        refuses: ['blocked'],
        params: IdParams,
        response: { 200: z.object({ url: z.string(), expiresAt: Instant }) },
      },
    },
    async ({ caller, params }) => {
      const found = await find(caller, params.id);
      if (!isOverage(found.day, found.change))
        throw new Refusal('blocked', 'The client is not being asked to pay for that change.');
      return overageLink(services, found, params.id);
    },
  );

  app.get(
    '/budget-changes/:id/overage.pdf',
    {
      config: { access: STAFF },
      schema: {
        summary: 'A change that the client pays, with their answer',
        returns: [PDF],
        refuses: ['blocked'],
        params: IdParams,
      },
    },
    async ({ caller, params }) => {
      const { workspaceLog, workspace, day, change } = await find(caller, params.id);
      if (change.payer !== 'client') throw new Refusal('blocked', 'The client does not pay for that change.');
      return services.printer.print('overage', workspace, await projectOf(workspaceLog, day), day, change);
    },
  );
}
