import {
  announcementsToTextByHand,
  notAllowed,
  reachOf,
  readPhone,
  releasesToTextByHand,
  STAFF,
  sendsToTextByHand,
} from '@shootday/core';
import { z } from 'zod';
import { ANNOUNCEMENT, announcementLink } from '../announcements/links';
import { CALL, callLink } from '../callsheet/call-link';
import { ignoreIfFinal } from '../deliveries/delivery-failure';
import { reportDelivery } from '../deliveries/tracking';
import { IdParams } from '../http/params';
import type { GuestLink } from '../links/guest';
import type { LinkKind } from '../links/guest-links';
import { shortLink } from '../links/short-links';
import { SIGNING_WAYS, signingLink } from '../releases/signing-links';
import type { App, Services } from '../services';
import { openDay } from '../shoots/open-day';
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
    async ({ url, headers, body }) => {
      if (!services.sms?.hear) throw notAllowed();
      const event = services.sms.hear({ query: url.replace(/^[^?]*/, ''), headers, body: String(body ?? '') });
      if (event && 'deliveryId' in event) await reportDelivery(services, event.deliveryId, event.state);
      else if (event) await takeReply(services, event).catch(ignoreIfFinal);
      // Twilio wants TwiML in answer to a reply, and the gateway looks only at the status.
      return { contentType: 'text/xml', content: '<Response/>', inline: true };
    },
  );
}

export function textRoutes(app: App, services: Services): void {
  void app.register(async (own: App) => eventsRoute(own, services));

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
      const opened = await openDay(workspaceLog, params.id);
      const { day } = opened;
      const entry = async (kind: LinkKind, link: GuestLink): Promise<string[]> => [
        link.recordId,
        await shortLink(services, kind, link),
      ];
      const urls = await Promise.all([
        ...sendsToTextByHand(day).map((send) => entry(CALL, callLink(services, opened, send))),
        ...announcementsToTextByHand(day).map((sent) => entry(ANNOUNCEMENT, announcementLink(services, opened, sent))),
        ...releasesToTextByHand(day).map((release) => entry(SIGNING_WAYS.link, signingLink(opened, release))),
      ]);
      return { urls: Object.fromEntries(urls) };
    },
  );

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
