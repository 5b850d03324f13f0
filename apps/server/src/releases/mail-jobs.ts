import {
  linkExpiry,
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
import { handleDelivery } from '../deliveries/handle-delivery';
import type { DeliveryOutcome, JobHandler } from '../jobs/job-handler';
import type { Mail } from '../mail/mailer';
import type { Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';
import { signingUrl } from './signing-links';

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
  return handleDelivery(services, releaseLinkJob, {
    async prepare(job, workspaceLog) {
      const { shootId, releaseId, generation } = job;
      const workspace = await workspaceLog.workspace();
      const { shoot, releases } = await workspaceLog.day(shootId);
      const release = releases.get(releaseId);
      if (
        release?.status !== 'pending' ||
        release.linkGeneration !== generation ||
        !release.invitedEmail ||
        release.invitedAt
      )
        return;
      refuseInvented(services, shoot, release.invitedEmail);
      const url = signingUrl(services, 'link', {
        workspaceId: workspaceLog.workspaceId,
        shootId,
        recordId: releaseId,
        generation,
        expiresAt: linkExpiry(shoot),
      });
      return {
        ...releaseLinkMail(workspace, shoot, release, url),
        ...senderOf(workspace, release),
        to: release.invitedEmail,
      };
    },
    record: (job, workspaceLog, outcome) => note(workspaceLog, job, 'link', outcome),
  });
}

export function mailReleaseCopy(services: Services): JobHandler {
  const { storage } = services;
  return handleDelivery(services, releaseCopyJob, {
    async prepare(job, workspaceLog) {
      const workspace = await workspaceLog.workspace();
      const { shoot, releases } = await workspaceLog.day(job.shootId);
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
