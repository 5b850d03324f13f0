import { randomUUID } from 'node:crypto';
import {
  currencyOf,
  Id,
  MAX_UPLOAD_BYTES,
  orBlank,
  type Project,
  Refusal,
  ShortText,
  step,
  typedCash,
  validate,
} from '@shootday/core';
import { receiptsPage } from '@shootday/documents';
import { z } from 'zod';
import { type OpenedCall, openCall } from '../callsheet/call-link';
import { keepDocument } from '../files/uploads';
import { TokenParams } from '../http/params';
import { sendPage } from '../http/send-page';
import { countUse, type Limit } from '../members/limits';
import { projectOf } from '../projects/project-of';
import type { App, Services } from '../services';
import { openDay } from '../shoots/open-day';

const RECEIPTS: Limit = { name: 'receipts', max: 40, minutes: 60, message: 'That was too many receipts at once.' };

const ReceiptFields = z.object({
  id: Id,
  amount: z.string(),
  note: z.string().optional(),
  floatId: z.string().optional(),
});

type Sender = OpenedCall & { project: Project; personId: string; currency: string };

async function open(services: Services, token: string): Promise<Sender> {
  const call = await openCall(services, token);
  const { workspaceLog, workspace, day } = await openDay(call.workspaceLog, call.day.shoot.id);
  const project = await projectOf(workspaceLog, day);
  const personId = day.bookings.get(call.booking.id)?.personId;
  if (!call.sendsReceipts || !project || !personId) throw new Refusal('not_found', 'This page takes no receipts.');
  return { ...call, day, project, personId, currency: currencyOf(workspace, project) };
}

/** Someone with no account sends receipts from the page of their call. */
export function receiptRoutes(app: App, services: Services): void {
  app.get(
    '/call/:token/receipts',
    {
      config: { access: 'link', page: true },
      schema: { summary: 'One person’s receipts and float', params: TokenParams },
    },
    async ({ params }, reply) => {
      const sender = await open(services, params.token);
      return sendPage(reply, receiptsPage({ ...sender, shoot: sender.day.shoot, nextId: randomUUID() }));
    },
  );

  app.post(
    '/call/:token/receipts',
    {
      config: { access: 'link' },
      bodyLimit: MAX_UPLOAD_BYTES,
      // Before the body, so that nobody without a link can make the server take one in.
      async onRequest({ params }) {
        const { workspaceLog, booking } = await open(services, params.token);
        await countUse(services, RECEIPTS, `${workspaceLog.workspaceId}/${booking.id}`);
      },
      schema: {
        summary: 'Sends one receipt, whose image or PDF is the body',
        returns: 204,
        params: TokenParams,
        querystring: ReceiptFields,
      },
    },
    async ({ params, query, headers, body }) => {
      const { workspaceLog, booking, day, project, personId, currency } = await open(services, params.token);
      const fields = validate(
        z.object({ id: Id, amount: typedCash(currency), note: orBlank(ShortText), floatId: orBlank(Id) }),
        query,
      );
      const receipt =
        Buffer.isBuffer(body) &&
        (await keepDocument(services, workspaceLog.workspaceId, body, headers['content-type']));
      if (!receipt) throw new Refusal('invalid', 'That file is not a PDF, or a JPEG, PNG or WebP image.');
      const isRepeat = project.expenses.get(fields.id)?.receipt?.sha256 === receipt.sha256;
      if (!isRepeat)
        await workspaceLog.perform(
          { id: booking.id, role: 'guest' },
          step('expense.send', { ...fields, personId, receipt }, day.shoot.id),
        );
    },
  );
}
