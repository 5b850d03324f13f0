import {
  announcementsToTextByHand,
  DAY,
  notAllowed,
  reachOf,
  readPhone,
  releasesToTextByHand,
  STAFF,
  SYSTEM,
  sendsToTextByHand,
  step,
} from '@shootday/core';
import { z } from 'zod';
import { announcementUrl } from '../announcements/links';
import { shortCallUrl } from '../callsheet/call-link';
import { reportDelivery, unlessRefused } from '../deliveries/tracking';
import { IdParams } from '../http/params';
import { shortLinkRoute } from '../links/short-links';
import { shortSigningUrl } from '../releases/signing-links';
import type { App, Services, Subject } from '../services';
import { haveOptedOut } from './opt-outs';
import { takeReply } from './replies';
import { TEXT_EVENTS_PATH } from './sms-provider';

function eventsRoute(app: App, services: Services): void {
  // A signature covers the body exactly as it was sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_, body, done) => done(null, body));
  app.post(
    TEXT_EVENTS_PATH,
    {
      config: { access: 'link' },
      schema: {
        summary: 'Takes the text provider’s signed reports and replies',
        returns: ['text/xml'],
        refuses: ['forbidden'],
      },
    },
    async ({ url, headers, body }, reply) => {
      if (!services.sms?.hear) throw notAllowed();
      const event = services.sms.hear({ query: url.replace(/^[^?]*/, ''), headers, body: String(body ?? '') });
      if (event && 'deliveryId' in event) await reportDelivery(services, event.deliveryId, event.state);
      else if (event) await takeReply(services, event).catch(unlessRefused);
      // Twilio wants TwiML in answer to a reply, and the gateway looks only at the status.
      return reply.type('text/xml').send('<Response/>');
    },
  );
}

function linksRoute(app: App, services: Services): void {
  app.get(
    '/shoots/:id/text-links',
    {
      config: { access: STAFF },
      schema: {
        summary: 'A short link for each text that waits to be sent from a phone, by its record’s id',
        params: IdParams,
        response: { 200: z.object({ urls: z.record(z.string(), z.string()) }) },
      },
    },
    async ({ caller: { workspaceLog }, params }) => {
      const day = await workspaceLog.day(params.id);
      const calls = sendsToTextByHand(day).map(async (send) => [
        send.id,
        await shortCallUrl(services, workspaceLog, params.id, send),
      ]);
      const announcements = announcementsToTextByHand(day).map(async ({ receipt: { id } }) => [
        id,
        await announcementUrl(services, workspaceLog, params.id, id),
      ]);
      const releases = releasesToTextByHand(day).map(async (release) => [
        release.id,
        await shortSigningUrl(services, workspaceLog, day.shoot, release),
      ]);
      return { urls: Object.fromEntries(await Promise.all([...calls, ...announcements, ...releases])) };
    },
  );
}

function stoppedRoute(app: App, services: Services): void {
  app.get(
    '/shoots/:id/stopped-texts',
    {
      config: { access: STAFF },
      schema: {
        summary: 'The phones on this day that have replied STOP to any text, as their bookings write them',
        params: IdParams,
        response: { 200: z.object({ phones: z.array(z.string()) }) },
      },
    },
    async ({ caller: { workspaceLog }, params }) => {
      const { country } = (await workspaceLog.workspace()).settings;
      const day = await workspaceLog.day(params.id);
      const phones = day.bookings.all().flatMap((booking) => reachOf(day, booking).phone ?? []);
      const numbers = phones.map((phone) => readPhone(phone, country).number ?? phone);
      const stopped = await haveOptedOut(services, numbers);
      return { phones: phones.filter((_, index) => stopped[index]) };
    },
  );
}

/** Rules run on devices too, so each workspace's own record says whether the server has a provider. */
export async function tellWorkspacesOfProvider({ database, workspaceLogs, sms }: Services): Promise<void> {
  for (const workspaceId of await database
    .records('workspaces')
    .distinct('workspaceId', { textProvider: { $exists: !sms } }))
    await workspaceLogs.of(workspaceId).perform(SYSTEM, step('workspace.noteTextProvider', { present: !!sms }));
}

export const texts: Subject = {
  routes(app, services) {
    void app.register(async (own: App) => eventsRoute(own, services));
    linksRoute(app, services);
    stoppedRoute(app, services);
    shortLinkRoute(app, services);
  },
  async watch({ sms }) {
    await sms?.listen?.();
    return DAY;
  },
};
