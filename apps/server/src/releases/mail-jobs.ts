import {
  linkExpiry,
  type Office,
  Refusal,
  type Release,
  releaseCopyJob,
  releaseEmail,
  releaseLinkJob,
  type Shoot,
  SYSTEM,
  step,
} from '@shootday/core';
import { fileName, releaseCopyMail, releaseLinkMail, releaseTitle } from '@shootday/documents';
import { handleJob, type JobHandler } from '../jobs/job-handler';
import type { Mail } from '../mail/mailer';
import { PDF } from '../pdf/printer';
import type { Services } from '../services';
import type { Ledger } from '../sync/ledger';
import { signingUrl } from './signing-links';

async function note(
  ledger: Ledger,
  { shootId, releaseId }: { shootId: string; releaseId: string },
  mail: 'link' | 'copy',
  outcome: 'sent' | 'waiting' | 'failed',
  { to, reason }: { to?: string; reason?: string },
): Promise<void> {
  await ledger.perform(SYSTEM, step('release.noteMail', { id: releaseId, mail, outcome, to, reason }, shootId));
}

function senderOf({ workspace, members }: Office, { witness }: Release): Pick<Mail, 'fromName' | 'replyTo'> {
  return { fromName: workspace.name, replyTo: (members.get(witness?.id) ?? members.where('role', 'owner')[0])?.email };
}

function refuseInvented({ localMail }: Services, { sample }: Shoot, to: string): void {
  if (sample && !localMail && to.endsWith('.test'))
    throw new Refusal('blocked', 'A sample’s invented people get no real mail.');
}

export function mailReleaseLink(services: Services): JobHandler {
  return handleJob(releaseLinkJob, {
    async run(job, ledger) {
      const { shootId, releaseId, generation } = job;
      const office = await ledger.office();
      const { shoot, releases } = await ledger.day(shootId);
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
        workspaceId: ledger.workspaceId,
        shootId,
        recordId: releaseId,
        generation,
        expiresAt: linkExpiry(shoot),
      });
      await services.mailer.send({
        ...releaseLinkMail(office, shoot, release, url),
        ...senderOf(office, release),
        to: release.invitedEmail,
      });
      await note(ledger, job, 'link', 'sent', { to: release.invitedEmail });
    },
    delayed: (job, ledger, reason) => note(ledger, job, 'link', 'waiting', { reason }),
    giveUp: (job, ledger, reason) => note(ledger, job, 'link', 'failed', { reason }),
  });
}

export function mailReleaseCopy(services: Services): JobHandler {
  const { mailer, storage } = services;
  return handleJob(releaseCopyJob, {
    async run(job, ledger) {
      const office = await ledger.office();
      const { shoot, releases } = await ledger.day(job.shootId);
      const release = releases.get(job.releaseId);
      const to = release && releaseEmail(release);
      if (!to || !release.pdfKey || release.copySentAt) return;
      refuseInvented(services, shoot, to);
      const content = await storage.read(release.pdfKey);
      if (!content) throw new Error('A release’s PDF is missing from storage.');
      await mailer.send({
        ...releaseCopyMail(office, shoot, release),
        ...senderOf(office, release),
        to,
        attachments: [{ filename: fileName(releaseTitle(shoot, release), 'pdf'), contentType: PDF, content }],
      });
      await note(ledger, job, 'copy', 'sent', { to });
    },
    delayed: (job, ledger, reason) => note(ledger, job, 'copy', 'waiting', { reason }),
    giveUp: (job, ledger, reason) => note(ledger, job, 'copy', 'failed', { reason }),
  });
}
