import { contactOf, EVERYONE, Id, Instant, standing, toIso, toMs } from '@shootday/core';
import { z } from 'zod';
import { AtQuery, IdParams } from '../http/params';
import type { App, Services } from '../services';
import { readableDay } from '../sync/pulls';

const Contact = z.object({ name: z.string().optional(), phone: z.string().optional() });

const Schedule = z.object({
  blocks: z.array(z.object({ id: Id, projectedStart: Instant, forecastStart: Instant, contact: Contact.nullable() })),
  projectedWrap: Instant,
  minutesBehind: z.int(),
  forecastWrap: Instant,
});

export function scheduleRoute(app: App, { clock }: Services): void {
  app.get(
    '/shoots/:id/schedule',
    {
      config: { access: EVERYONE },
      schema: {
        summary: 'The projected schedule and the forecast',
        params: IdParams,
        querystring: AtQuery,
        response: { 200: Schedule },
      },
    },
    async ({ caller, params, query }) => {
      const day = await readableDay(caller, params.id);
      const { projection, forecast } = standing(day, toMs(query.at ?? clock()));
      return {
        blocks: projection.slots.map(({ block, start }, index) => ({
          id: block.id,
          projectedStart: toIso(start),
          forecastStart: toIso(forecast.slots[index]?.start ?? start),
          contact: contactOf(day, block) ?? null,
        })),
        projectedWrap: toIso(projection.wrap),
        minutesBehind: projection.minutesBehind,
        forecastWrap: toIso(forecast.wrap),
      };
    },
  );
}
