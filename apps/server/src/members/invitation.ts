import {
  HOUR,
  Id,
  type InvitationMail,
  invitationJob,
  invitationText,
  invitationTextJob,
  type Member,
  memberName,
  OWNERS,
  pick,
  Refusal,
  SYSTEM,
  step,
} from '@shootday/core';
import { invitationMail } from '@shootday/documents';
import { z } from 'zod';
import { handleDelivery } from '../deliveries/handle-delivery';
import { IdParams } from '../http/params';
import type { DeliveryOutcome, JobHandler } from '../jobs/job-handler';
import { refuseSampleText } from '../samples/refuse';
import type { App, Services } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';
import { grantsFor } from './grants';
import { SignIns } from './sign-ins';

/** It signs them in to this workspace alone, since an owner chose where it goes. */
async function invitationUrl(
  services: Services,
  workspaceLog: WorkspaceLog,
  { email }: Member,
  shootId?: string,
): Promise<string> {
  const tab = shootId && ((await workspaceLog.day(shootId)).shoot.type === 'event' ? 'shots' : 'schedule');
  const grants = pick(await grantsFor(services.database, email), [workspaceLog.workspaceId]);
  const link = await new SignIns(services).invite({ email, grants });
  return `${services.publicUrl}/app/${tab ? `shoots/${shootId}/${tab}` : ''}#link=${link}`;
}

async function inviteeOf(
  { memberId, mailId }: InvitationMail,
  workspaceLog: WorkspaceLog,
): Promise<Member | undefined> {
  const member = (await workspaceLog.workspace()).members.get(memberId);
  return member?.invitationId === mailId ? member : undefined;
}

async function record(
  job: InvitationMail,
  workspaceLog: WorkspaceLog,
  { status, reason }: DeliveryOutcome,
): Promise<void> {
  const problem = reason ? { status, reason } : undefined;
  if (problem || (await inviteeOf(job, workspaceLog))?.invitationProblem)
    await workspaceLog.perform(
      SYSTEM,
      step('member.noteInvitation', { id: job.memberId, mailId: job.mailId, problem }),
    );
}

export function invitationJobs(services: Services): JobHandler[] {
  return [
    handleDelivery(services, invitationJob, {
      record,
      async prepare(job, workspaceLog) {
        const member = await inviteeOf(job, workspaceLog);
        if (!member) return undefined;
        const workspace = await workspaceLog.workspace();
        const content = invitationMail({
          member,
          url: await invitationUrl(services, workspaceLog, member, job.shootId),
          publicUrl: services.publicUrl,
          workspaceName: workspace.settings.name,
          invitedBy: memberName(workspace, job.invitedBy),
        });
        return { ...content, to: member.email, replyTo: workspace.members.get(job.invitedBy)?.email };
      },
    }),
    handleDelivery(services, invitationTextJob, {
      record,
      async prepare(job, workspaceLog) {
        const member = await inviteeOf(job, workspaceLog);
        if (!member) return undefined;
        if (!member.phone) throw new Refusal('blocked', 'They have no email or phone.');
        if (job.shootId) refuseSampleText(services, (await workspaceLog.day(job.shootId)).shoot);
        const url = await invitationUrl(services, workspaceLog, member, job.shootId);
        return {
          to: member.phone,
          body: invitationText((await workspaceLog.workspace()).settings.name, url),
          validMs: 10 * HOUR,
        };
      },
    }),
  ];
}

export function invitationRoute(app: App, services: Services): void {
  app.post(
    '/shoots/:id/shooters/:memberId/invitation-link',
    {
      config: { access: OWNERS },
      schema: {
        summary: 'A link that signs an invited shooter in, to pass on by hand',
        params: IdParams.extend({ memberId: Id }),
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async ({ caller: { workspaceLog }, params }) => {
      const member = (await workspaceLog.workspace()).members.get(params.memberId);
      if (member?.role !== 'shooter' || member.uninvited)
        throw new Refusal('not_found', 'That is not an invited shooter.');
      return { url: await invitationUrl(services, workspaceLog, member, params.id) };
    },
  );
}
