import type { Delivery } from '../deliveries/tracking';
import type { DeliveryOutcome } from '../jobs/job-handler';
import type { Services } from '../services';
import type { Mail } from './mailer';

/** A bounce quotes the Message-ID, which leads back to the delivery. */
export const OUR_MESSAGE_ID = /<shootday\.([0-9a-f]{32})@/;

export async function sendMail(
  { database, mailer, publicUrl }: Services,
  mail: Mail,
  { _id, ...delivery }: Delivery,
): Promise<DeliveryOutcome> {
  const { to } = mail;
  await mailer.send({ ...mail, messageId: `<shootday.${_id}@${new URL(publicUrl).hostname}>` });
  // The journalled write that records the outcome comes next, and takes this one to disk with it.
  await database.deliveries.updateOne(
    { _id },
    { $set: { ...delivery, channel: 'mail', to, status: 'sent', createdAt: new Date() } },
    { upsert: true, writeConcern: { w: 1, journal: false } },
  );
  return { status: 'sent', to };
}
