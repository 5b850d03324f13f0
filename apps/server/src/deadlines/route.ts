import {
  DEADLINE_STATES,
  deadlineText,
  Id,
  Instant,
  idsOf,
  keysOf,
  Money,
  outlook,
  RANK_OF,
  STAFF,
  toIso,
  toMs,
} from '@shootday/core';
import { z } from 'zod';
import { AtQuery, IdParams } from '../http/params';
import type { App, Services } from '../services';
import { nextDayOf } from '../shoots/next-day';

const Deadlines = z.object({
  deadlines: z
    .array(
      z.object({
        id: z.string(),
        kind: z.enum(keysOf(RANK_OF)),
        title: z.string(),
        bookingIds: z.array(Id).describe('Those whom it is about, unless that is everyone.'),
        due: Instant,
        expected: Instant.describe('When it is heading for, or happened.'),
        state: z.enum(DEADLINE_STATES),
        cost: Money,
      }),
    )
    .describe('The gravest first.'),
});

export function deadlinesRoute(app: App, services: Services): void {
  app.get(
    '/shoots/:id/deadlines',
    {
      config: { access: STAFF },
      schema: {
        summary: 'Meals, minors and other deadlines, read against the forecast',
        params: IdParams,
        querystring: AtQuery,
        response: { 200: Deadlines },
      },
    },
    async ({ caller: { workspaceLog }, params, query }) => {
      const nextDay = await nextDayOf(workspaceLog, (await workspaceLog.day(params.id)).shoot);
      const { prospects } = outlook({
        day: await workspaceLog.day(params.id),
        nextDay,
        now: toMs(query.at ?? services.clock()),
      });
      return {
        deadlines: prospects.map(({ deadline, dueAt, at, state, cost }) => ({
          id: deadline.id,
          kind: deadline.kind,
          title: deadlineText(deadline).title,
          bookingIds: idsOf(deadline.people ?? []),
          due: toIso(dueAt),
          expected: toIso(at),
          state,
          cost,
        })),
      };
    },
  );
}
