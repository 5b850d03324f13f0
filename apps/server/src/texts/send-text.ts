import { REPEAT_PREFIX, Refusal, SECOND, segmentsOf, TEXTS_STOPPED } from '@shootday/core';
import { DeliveryFailure } from '../deliveries/delivery-failure';
import { NO_ANSWER } from '../deliveries/provider-http';
import type { Delivery } from '../deliveries/tracking';
import type { DeliveryOutcome } from '../jobs/job-handler';
import { countUse } from '../members/limits';
import type { Services } from '../services';
import { haveOptedOut, setOptedOut } from './opt-outs';
import { OPTED_OUT } from './sms-provider';

export interface Text {
  /** In international form. */
  to: string;
  body: string;
  /** After this long, it is no use to them. */
  validMs: number;
}

const USUAL_DAILY_CAP = 1000;
// Each of them may have reached the phone, and the bill.
const MAX_UNANSWERED = 3;

function countAgainstCap(services: Services, body: string): Promise<void> {
  const max = services.dailyTextCap ?? USUAL_DAILY_CAP;
  const cap = { name: 'texts', max, minutes: 24 * 60, message: `The server’s cap of ${max} texts a day is used up.` };
  return countUse(services, cap, 'all', segmentsOf(body));
}

/**
 * Each attempt is written down before it is made. One that got no answer, or was cut short by a crash, may have gone,
 * so the next says that it is a repeat.
 */
export async function sendText(
  services: Services,
  text: Text,
  { _id, ...delivery }: Delivery,
): Promise<DeliveryOutcome> {
  const { sms, database } = services;
  const { to } = text;
  if (!sms) throw new Refusal('blocked', 'This server sends no texts.');
  const [earlier, [optedOut]] = await Promise.all([database.deliveries.findOne({ _id }), haveOptedOut(services, [to])]);
  if (earlier && earlier.status !== 'waiting') return { status: 'sent', to };
  if (optedOut) throw new Refusal('blocked', TEXTS_STOPPED);
  if (!earlier) await countAgainstCap(services, text.body);
  const unanswered = earlier?.unanswered ?? 0;
  if (unanswered >= MAX_UNANSWERED)
    throw new Refusal('blocked', 'The provider never answered, so it may have gone or not.');

  await database.deliveries.updateOne(
    { _id },
    {
      $setOnInsert: { ...delivery, channel: 'text', to, status: 'waiting', createdAt: new Date() },
      $inc: { unanswered: 1 },
    },
    { upsert: true },
  );
  try {
    const body = unanswered > 0 ? REPEAT_PREFIX + text.body : text.body;
    await sms.send({ id: _id, to, body, validSeconds: Math.ceil(text.validMs / SECOND) });
  } catch (error) {
    if (!(error instanceof DeliveryFailure) || error.code === NO_ANSWER) throw error;
    await database.deliveries.updateOne({ _id }, { $inc: { unanswered: -1 } });
    if (error.code !== OPTED_OUT) throw error;
    await setOptedOut(services, to, true);
    throw new Refusal('blocked', TEXTS_STOPPED);
  }
  await database.deliveries.updateOne(
    { _id, status: 'waiting' },
    { $set: { status: 'sent' } },
    { writeConcern: { w: 1, journal: false } },
  );
  return { status: 'sent', to };
}
