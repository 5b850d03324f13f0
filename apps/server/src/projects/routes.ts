import { setImmediate } from 'node:timers/promises';
import {
  type Arrangement,
  arrange,
  arrangementStep,
  type Board,
  dayOutOfDays,
  Id,
  Money,
  oneOf,
  problemOf,
  STAFF,
  Step,
  sceneIdsOf,
  stripboard,
} from '@shootday/core';
import pLimit from 'p-limit';
import { z } from 'zod';
import { IdParams } from '../http/params';
import type { App, Services } from '../services';
import { readableProject } from '../sync/pulls';

const SEARCHES_AT_ONCE = 2;

const Days = z.array(z.object({ shootId: Id, sceneIds: z.array(Id) }));
const daysOf = ({ days }: Board | Arrangement): z.infer<typeof Days> =>
  days.map(({ day, strips }) => ({ shootId: day.id, sceneIds: sceneIdsOf(strips) }));

const Plans = z.object({
  plans: z.array(
    z.object({
      days: Days,
      unplaced: z.array(z.object({ sceneId: Id, reason: z.string() })),
      unmet: z
        .array(z.object({ shootId: Id, reason: z.string() }))
        .describe('Limits that a day still passes, because of work that must stay on it.'),
      cost: Money.describe('Without rates, or for an AD, each cast or location day counts one.'),
      action: Step.describe('It applies the plan.'),
    }),
  ),
});

const Stripboard = z.object({
  days: Days,
  unscheduled: z.array(Id),
  owed: z.array(Id),
  cast: z.array(
    z.object({
      characterId: Id,
      number: z.int(),
      codes: z.array(z.string()).describe('One for each day, or "".'),
      cost: Money.optional().describe('For owners and producers, where there is a rate.'),
    }),
  ),
});

export function projectRoutes(app: App, services: Services): void {
  const config = { access: STAFF };
  const inTurn = pLimit(SEARCHES_AT_ONCE);

  app.get(
    '/projects/:id/stripboard',
    {
      config,
      schema: {
        summary: 'Which scenes are on which day, and the days that the cast work',
        params: IdParams,
        response: { 200: Stripboard },
      },
    },
    async ({ caller, params }) => {
      const project = await readableProject(caller, params.id);
      const board = stripboard(project, services.clock());
      return {
        days: daysOf(board),
        unscheduled: sceneIdsOf(board.unscheduled),
        owed: sceneIdsOf(board.owed),
        cast: dayOutOfDays(project).cast.map(({ character: { id, number }, codes, cost }) => ({
          characterId: id,
          number,
          codes,
          cost,
        })),
      };
    },
  );

  app.post(
    '/projects/:id/arrangements',
    {
      config,
      schema: {
        summary: 'Finds the best arrangement of the scenes over the days. It changes nothing.',
        params: IdParams,
        body: z.object({ aim: oneOf(['cost', 'change']).default('cost') }),
        response: { 200: Plans },
      },
    },
    async ({ caller, params, body }) => {
      const project = await readableProject(caller, params.id);
      const problem = problemOf(project, stripboard(project, services.clock()), services.clock());
      const plan = await inTurn(() => arrange(problem, body.aim, () => setImmediate()));
      const unplaced = plan.unplaced.map(({ strip, reason }) => ({ sceneId: strip.scene.id, reason }));
      const unmet = plan.days.flatMap(({ day, faults }) => faults.map((reason) => ({ shootId: day.id, reason })));
      return {
        plans: [
          { days: daysOf(plan), unplaced, unmet, cost: plan.figures.cost, action: arrangementStep(params.id, plan) },
        ],
      };
    },
  );
}
