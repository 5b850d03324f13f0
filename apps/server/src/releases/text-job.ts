import { HOUR, releaseLinkText, releaseTextJob, requireNumber, SYSTEM, step } from '@shootday/core';
import { handleDelivery } from '../deliveries/handle-delivery';
import type { JobHandler } from '../jobs/job-handler';
import type { Services } from '../services';
import { refuseSample } from '../texts/refuse-sample';
import { shortSigningUrl } from './signing-links';

export function textReleaseLink(services: Services): JobHandler {
  return handleDelivery(services, releaseTextJob, {
    async prepare({ shootId, releaseId, generation }, workspaceLog) {
      const workspace = await workspaceLog.workspace();
      const { shoot, releases } = await workspaceLog.day(shootId);
      const release = releases.get(releaseId);
      if (release?.status !== 'pending' || release.linkGeneration !== generation || !release.invitedPhone)
        return undefined;
      refuseSample(services, shoot);
      const to = requireNumber(release.invitedPhone, workspace.settings.country);
      const url = await shortSigningUrl(services, workspaceLog, shoot, release);
      return { to, body: releaseLinkText(workspace.settings, shoot, release, url), validMs: 10 * HOUR };
    },
    async record({ shootId, releaseId: id, generation }, workspaceLog, { status: outcome, reason }) {
      if ((await workspaceLog.day(shootId)).releases.get(id)?.linkGeneration === generation)
        await workspaceLog.perform(SYSTEM, step('release.noteMail', { id, mail: 'link', outcome, reason }, shootId));
    },
    reply: ({ shootId, releaseId: id }, workspaceLog, reply) =>
      workspaceLog.perform(SYSTEM, step('release.noteReply', { id, reply: reply.body }, shootId), reply.id),
  });
}
