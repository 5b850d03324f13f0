import { DAY, type Day, Refusal, type SentAnnouncement, sentAnnouncement } from '@shootday/core';
import { openGuestLink } from '../links/guest-links';
import { shortLink } from '../links/short-links';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';

const PURPOSE = 'announcement';
const LASTS_MS = 7 * DAY;
const ADVICE = 'This message no longer stands. If in doubt, ring the production.';

export function announcementUrl(
  services: Services,
  { workspaceId }: WorkspaceLog,
  shootId: string,
  recordId: string,
): Promise<string> {
  const expiresAt = services.clock() + LASTS_MS;
  return shortLink(services, {
    path: '/a',
    purpose: PURPOSE,
    workspaceId,
    shootId,
    recordId,
    generation: 0,
    expiresAt,
  });
}

export async function openAnnouncement(
  services: Services,
  token: string,
): Promise<{ workspaceLog: WorkspaceLog; day: Day; sent: SentAnnouncement }> {
  const { workspaceId, shootId, recordId } = openGuestLink(services, PURPOSE, token, ADVICE);
  const workspaceLog = await services.workspaceLogs.current(workspaceId);
  const day = await workspaceLog.day(shootId);
  const sent = sentAnnouncement(day, day.announcementReceipts.get(recordId));
  if (!sent || sent.receipt.misaddressed) throw new Refusal('expired', ADVICE);
  return { workspaceLog, day, sent };
}
