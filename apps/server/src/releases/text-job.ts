import { HOUR, releaseLinkText, releaseTextJob, requireNumber, SYSTEM, step } from '@shootday/core';
import { handleDayDelivery } from '../deliveries/handle-delivery';
import type { JobHandler } from '../jobs/job-handler';
import { shortLink } from '../links/short-links';
import { refuseSampleText } from '../samples/refuse';
import type { Services } from '../services';
import { SIGNING_WAYS, signingLink } from './signing-links';

export function textReleaseLink(services: Services): JobHandler {
  return handleDayDelivery(services, releaseTextJob, {
    async prepare({ releaseId, generation }, opened) {
      const { settings } = opened.workspace;
      const { shoot, releases } = opened.day;
      const release = releases.get(releaseId);
      if (release?.status !== 'pending' || release.linkGeneration !== generation || !release.invitedPhone)
        return undefined;
      refuseSampleText(services, shoot);
      const to = requireNumber(release.invitedPhone, settings.country);
      const url = await shortLink(services, SIGNING_WAYS.link, signingLink(opened, release));
      return { to, body: releaseLinkText(settings, shoot, release, url), validMs: 10 * HOUR };
    },
    async record({ shootId, releaseId: id, generation }, workspaceLog, { status: outcome, reason }) {
      if ((await workspaceLog.day(shootId)).releases.get(id)?.linkGeneration === generation)
        await workspaceLog.perform(SYSTEM, step('release.noteMail', { id, mail: 'link', outcome, reason }, shootId));
    },
    reply: ({ shootId, releaseId: id }, workspaceLog, reply) =>
      workspaceLog.perform(SYSTEM, step('release.noteReply', { id, reply: reply.body }, shootId), reply.id),
  });
}
