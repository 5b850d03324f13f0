import { type Actor, CallAnswer, DocumentRef, Id, PDF, Refusal, step } from '@shootday/core';
import { callPage, removedCallPage } from '@shootday/documents';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { attachedFile } from '../attachments/attached-file';
import { TokenParams } from '../http/params';
import { sendPage } from '../http/send-page';
import { countUse, type Limit } from '../members/limits';
import type { App, Services } from '../services';
import { CallRemoved, type OpenedCall, openCall } from './call-link';
import { revisionPdf } from './callsheet-pdf';
import { calendarAttachment } from './jobs';

// Each answer alerts the staff's phones.
const ANSWERS: Limit = { name: 'call answers', max: 30, minutes: 10, message: 'That was too many answers.' };

const AnswerForm = CallAnswer.extend({ minutes: z.coerce.number('must be a number').optional() });

const guestOf = ({ booking }: OpenedCall): Actor => ({ id: booking.id, role: 'guest' });

/** Mail scanners fetch every link, so only a POST changes anything. */
export function callRoutes(app: App, services: Services): void {
  const config = { access: 'link', page: true } as const;
  const params = TokenParams;

  function errorHandler(error: Error, _: FastifyRequest, reply: FastifyReply): void {
    if (!(error instanceof CallRemoved)) throw error;
    sendPage(reply.code(410), removedCallPage(error.call));
  }

  app.get(
    '/call/:token',
    { config, errorHandler, schema: { summary: 'One person’s call', params } },
    async (request, reply) => {
      const call = await openCall(services, request.params.token);
      return sendPage(reply, callPage(call, call.progress));
    },
  );

  app.post(
    '/call/:token',
    {
      config,
      errorHandler,
      schema: {
        summary: 'Confirms or declines a call, or warns of being late',
        returns: 303,
        refuses: ['conflict'],
        params,
        body: AnswerForm,
      },
    },
    async (request, reply) => {
      const call = await openCall(services, request.params.token);
      await countUse(services, ANSWERS, `${call.workspaceLog.workspaceId}/${call.send.id}`);
      const answer = step('callsheet.answer', { ...request.body, id: call.send.id }, call.day.shoot.id);
      try {
        await call.workspaceLog.perform(guestOf(call), answer);
      } catch (error) {
        if (!(error instanceof Refusal) || error.code !== 'conflict') throw error;
        const changed = await openCall(services, request.params.token);
        return sendPage(reply.code(409), callPage(changed, changed.progress, error.message));
      }
      return reply.redirect(call.url, 303);
    },
  );

  app.post(
    '/call/:token/opened',
    {
      config,
      schema: {
        summary: 'Notes that a person touched their page',
        returns: 204,
        params,
        body: CallAnswer.pick({ saw: true }),
      },
    },
    async (request) => {
      const call = await openCall(services, request.params.token);
      const opened = step('callsheet.markOpened', { ...request.body, id: call.send.id }, call.day.shoot.id);
      if (!call.send.openedAt) await call.workspaceLog.perform(guestOf(call), opened);
    },
  );

  app.get(
    '/call/:token/pdf',
    {
      config,
      schema: { summary: 'The PDF of the revision that they were sent', returns: [PDF], params },
    },
    async (request) => {
      const { workspaceLog, day, send, revision, copy } = await openCall(services, request.params.token);
      // A cancellation can be someone's first mail, and must not give them a draft of the sheet.
      if (send.call.off) throw new Refusal('expired', 'This call is cancelled, so it has no callsheet.');
      return revisionPdf(services, workspaceLog, day.shoot, revision, copy);
    },
  );

  app.get(
    '/call/:token/attachments/:attachmentId',
    {
      config,
      schema: {
        summary: 'A file that was attached for them',
        returns: DocumentRef.shape.contentType.options,
        params: params.extend({ attachmentId: Id }),
      },
    },
    async (request) => {
      const { workspaceLog, attachments } = await openCall(services, request.params.token);
      const attachment = attachments.find(({ id }) => id === request.params.attachmentId);
      if (!attachment) throw new Refusal('not_found', 'This file is no longer attached to your callsheet.');
      return attachedFile(services, workspaceLog.workspaceId, attachment);
    },
  );

  app.get(
    '/call/:token/calendar',
    { config, schema: { summary: 'One person’s call as a calendar entry', returns: ['text/calendar'], params } },
    async (request) => {
      const call = await openCall(services, request.params.token);
      return calendarAttachment({ ...call, url: services.publicUrl + call.url }, call.sender);
    },
  );
}
