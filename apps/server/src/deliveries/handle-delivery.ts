import type { Channel, DeliveryKind } from '@shootday/core';
import { type DeliveryOutcome, handleJob, type JobHandler } from '../jobs/job-handler';
import type { Mail } from '../mail/mailer';
import { sendMail } from '../mail/send-mail';
import { type ExpoPush, sendExpoPush } from '../push/expo-push';
import { sendWebPush, type WebPush } from '../push/web-push';
import type { Services } from '../services';
import type { OpenedDay } from '../shoots/open-day';
import { openDay } from '../shoots/open-day';
import type { WorkspaceLog } from '../sync/workspace-log';
import { sendText, type Text } from '../texts/send-text';
import { type Delivery, deliveryOf } from './tracking';

interface Messages {
  mail: Mail;
  text: Text;
  'web push': WebPush;
  'expo push': ExpoPush;
}

/** It throws a `DeliveryFailure` or a `Refusal` if the message did not go. */
type Adapter<Message> = (services: Services, message: Message, delivery: Delivery) => Promise<DeliveryOutcome>;

const ADAPTERS: { [On in Channel]: Adapter<Messages[On]> } = {
  mail: sendMail,
  text: sendText,
  'web push': sendWebPush,
  'expo push': sendExpoPush,
};

interface DeliveryHandler<Payload, Message> extends Pick<JobHandler<Payload>, 'record' | 'reply'> {
  /** Writes the message from the records as they are now. Nothing, if it is no longer owed. */
  prepare(payload: Payload, workspaceLog: WorkspaceLog): Promise<Message | undefined>;
}

/** Everything that leaves the server for a person goes through here. */
export function handleDelivery<Payload, On extends Channel>(
  services: Services,
  kind: DeliveryKind<Payload, On>,
  { prepare, record, reply }: DeliveryHandler<Payload, Messages[On]>,
): JobHandler {
  return handleJob(kind, {
    record,
    reply,
    async run(payload, workspaceLog, job) {
      const message = await prepare(payload, workspaceLog);
      if (!message) return;
      const outcome = await ADAPTERS[kind.lane](services, message, deliveryOf(services, workspaceLog, job));
      await record?.(payload, workspaceLog, outcome);
    },
  });
}

interface DayDeliveryHandler<Payload, Message> extends Omit<DeliveryHandler<Payload, Message>, 'prepare'> {
  prepare(payload: Payload, opened: OpenedDay): Promise<Message | undefined>;
}

/** A delivery that is about one shoot. */
export function handleDayDelivery<Payload extends { shootId: string }, On extends Channel>(
  services: Services,
  kind: DeliveryKind<Payload, On>,
  handler: DayDeliveryHandler<Payload, Messages[On]>,
): JobHandler {
  return handleDelivery(services, kind, {
    ...handler,
    prepare: async (payload, workspaceLog) => handler.prepare(payload, await openDay(workspaceLog, payload.shootId)),
  });
}
