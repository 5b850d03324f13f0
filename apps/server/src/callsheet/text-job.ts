import {
  callKey,
  callText,
  callTextJob,
  HOUR,
  isTextObsolete,
  requireNumber,
  SYSTEM,
  step,
  wentElsewhere,
} from '@shootday/core';
import { handleDayDelivery } from '../deliveries/handle-delivery';
import type { JobHandler } from '../jobs/job-handler';
import { shortLink } from '../links/short-links';
import { refuseSampleText } from '../samples/refuse';
import type { Services } from '../services';
import { CALL, callLink } from './call-link';

const VALID_MS = 4 * HOUR;

/** One person's call, change, reminder or cancellation. */
export function textCall(services: Services): JobHandler {
  return handleDayDelivery(services, callTextJob, {
    async prepare({ shootId, sendId: id, textId }, opened) {
      const { workspaceLog, workspace, day } = opened;
      const send = day.callsheetSends.get(id);
      if (!send?.textTo || send.text?.id !== textId || send.text.status !== 'waiting') return undefined;
      if (isTextObsolete(day, send)) {
        await workspaceLog.perform(SYSTEM, step('callsheet.recordText', { id, textId }, shootId));
        return undefined;
      }
      refuseSampleText(services, day.shoot);
      const to = requireNumber(send.textTo, workspace.settings.country);
      const url = await shortLink(services, CALL, callLink(services, opened, send));
      return { to, body: callText(workspace.settings, day, send, url), validMs: VALID_MS };
    },

    record: ({ shootId, sendId: id, textId }, workspaceLog, { status, reason }) =>
      workspaceLog.perform(SYSTEM, step('callsheet.recordText', { id, textId, status, reason }, shootId)),

    async reply({ shootId, sendId: id, saw, generation }, workspaceLog, reply) {
      const day = await workspaceLog.day(shootId);
      const send = day.callsheetSends.get(id);
      // The number has been corrected, so this is from a stranger.
      if (send?.generation !== generation || wentElsewhere(day, send)) return;
      const stands = saw === callKey(send.call) && day.shoot.status !== 'locked' && day.bookings.get(send.bookingId);
      if (stands && reply.confirms) {
        const guest = { id: send.bookingId, role: 'guest' } as const;
        await workspaceLog.perform(guest, step('callsheet.answer', { id, saw, answer: 'confirm' }, shootId), reply.id);
      } else {
        await workspaceLog.perform(SYSTEM, step('callsheet.recordReply', { id, reply: reply.body }, shootId), reply.id);
      }
    },
  });
}
