import type { SentAnnouncement } from '@shootday/core';
import { DAY, Refusal, sentAnnouncement } from '@shootday/core';
import type { GuestLink } from '../links/guest';
import type { LinkKind } from '../links/guest-links';
import { linkTo, openLink } from '../links/guest-links';
import type { Services } from '../services';
import type { OpenedDay } from '../shoots/open-day';

const LASTS_MS = 7 * DAY;
export const ANNOUNCEMENT: LinkKind = {
  path: '/a',
  purpose: 'announcement',
  advice: 'This message no longer stands. If in doubt, ring the production.',
};

export function announcementLink({ clock }: Services, opened: OpenedDay, { receipt }: SentAnnouncement): GuestLink {
  return linkTo(opened, receipt.id, clock() + LASTS_MS);
}

export async function openAnnouncement(services: Services, token: string): Promise<OpenedDay & SentAnnouncement> {
  const { link, day, ...opened } = await openLink(services, ANNOUNCEMENT, token);
  const sent = sentAnnouncement(day, day.announcementReceipts.get(link.recordId));
  if (!sent || sent.receipt.misaddressed) throw new Refusal('expired', ANNOUNCEMENT.advice);
  return { ...opened, day, ...sent };
}
