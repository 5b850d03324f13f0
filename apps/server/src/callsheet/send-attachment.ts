import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { Attachment } from '../mail/mailer';

export function sendAttachment(reply: FastifyReply, { filename, contentType, content }: Attachment): FastifyReply {
  return reply
    .type(contentType)
    .header('content-disposition', contentDisposition(filename, { type: 'inline' }))
    .send(content);
}
