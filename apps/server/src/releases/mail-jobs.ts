import {
  PDF,
  Refusal,
  type Release,
  releaseCopyJob,
  releaseEmail,
  releaseLinkJob,
  type Shoot,
  SYSTEM,
  step,
  type Workspace,
} from '@shootday/core';
import { fileName, releaseCopyMail, releaseLinkMail, releaseTitle } from '@shootday/documents';
import { handleDayDelivery } from '../deliveries/handle-delivery';
import type { DeliveryOutcome, JobHandler } from '../jobs/job-handler';
import { guestUrl } from '../links/guest-links';
import type { Mail } from '../mail/mailer';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';
import { SIGNING_WAYS, signingLink } from './signing-links';

async function note(
  workspaceLog: WorkspaceLog,
  { shootId, releaseId }: { shootId: string; releaseId: string },
  mail: 'link' | 'copy',
  { status: outcome, to, reason }: DeliveryOutcome,
): Promise<void> {
  await workspaceLog.perform(SYSTEM, step('release.noteMail', { id: releaseId, mail, outcome, to, reason }, shootId));
}

function senderOf({ settings, members }: Workspace, { witness }: Release): Pick<Mail, 'fromName' | 'replyTo'> {
  return { fromName: settings.name, replyTo: (members.get(witness?.id) ?? members.where('role', 'owner')[0])?.email };
}

function refuseInvented({ localMail }: Services, { sample }: Shoot, to: string): void {
  if (sample && !localMail && to.endsWith('.test'))
    throw new Refusal('blocked', 'A sample’s invented people get no real mail.');
}

export function mailReleaseLink(services: Services): JobHandler {
  return handleDayDelivery(services, releaseLinkJob, {
    async prepare({ releaseId, generation }, opened) {
      const { workspace, day } = opened;
      const release = day.releases.get(releaseId);
      const to = release?.invitedEmail;
      if (!to || release.status !== 'pending' || release.linkGeneration !== generation || release.invitedAt) return;
      refuseInvented(services, day.shoot, to);
      const url = guestUrl(services, SIGNING_WAYS.link, signingLink(opened, release));
      return { ...releaseLinkMail(workspace, day.shoot, release, url), ...senderOf(workspace, release), to };
    },
    record: (job, workspaceLog, outcome) => note(workspaceLog, job, 'link', outcome),
  });
}

export function mailReleaseCopy(services: Services): JobHandler {
  const { storage } = services;
  return handleDayDelivery(services, releaseCopyJob, {
    async prepare(job, { workspace, day: { shoot, releases } }) {
      const release = releases.get(job.releaseId);
      const to = release && releaseEmail(release);
      if (!to || !release.pdfKey || release.copySentAt) return;
      refuseInvented(services, shoot, to);
      const content = await storage.read(release.pdfKey);
      if (!content) throw new Error('A release’s PDF is missing from storage.');
      return {
        ...releaseCopyMail(workspace, shoot, release),
        ...senderOf(workspace, release),
        to,
        attachments: [{ filename: fileName(releaseTitle(shoot, release), 'pdf'), contentType: PDF, content }],
      };
    },
    record: (job, workspaceLog, outcome) => note(workspaceLog, job, 'copy', outcome),
  });
}
