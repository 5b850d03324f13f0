import { deriveId, keywordOf } from '@shootday/core';
import type { DeliveryDocument } from '../database/database';
import { ignoreIfFinal } from '../deliveries/delivery-failure';
import { countUse, type Limit } from '../members/limits';
import type { Services } from '../services';
import { setOptedOut } from './opt-outs';
import type { IncomingText } from './sms-provider';

// Each reply alerts the staff's phones.
const REPLIES: Limit = { name: 'text replies', max: 30, minutes: 10, message: 'That was too many replies.' };
const MAX_REPLY_LENGTH = 480;
const MIN_DIGITS = 7;
const MAX_TEXTS_SEARCHED = 20;

/** The latest first. A gateway phone may give the sender as it is dialled at home. */
async function textsTo({ database }: Services, from: string): Promise<DeliveryDocument[]> {
  const digits = from.replace(/\D/g, '').replace(/^0+/, '');
  if (digits.length < MIN_DIGITS) return [];
  const to = from.startsWith('+') ? `+${digits}` : new RegExp(`^\\+\\d{0,3}${digits}$`);
  return database.deliveries
    .find({ to, $or: [{ status: { $in: ['sent', 'delivered'] } }, { status: 'waiting', unanswered: { $gt: 0 } }] })
    .sort({ createdAt: -1 })
    .limit(MAX_TEXTS_SEARCHED)
    .toArray();
}

/** One send may text a number several times, as it does a guardian of two children. Those texts share an id. */
function sendOf({ _id, payload }: DeliveryDocument): string {
  return (payload as { textId?: string }).textId ?? _id;
}

/** A reply answers the last send that went to its number. A text from a stranger is dropped unread. */
export async function takeReply(services: Services, { messageId, from, body }: IncomingText): Promise<void> {
  const texts = await textsTo(services, from);
  const number = texts[0]?.to ?? from;
  const keyword = keywordOf(body);
  if (keyword === 'stop' || keyword === 'start') await setOptedOut(services, number, keyword === 'stop');

  const latest = texts.find(({ kind }) => services.jobs.handlerOf(kind)?.reply);
  if (!latest) return;
  await countUse(services, REPLIES, latest._id);
  const workspaceLog = await services.workspaceLogs.current(latest.workspaceId);
  // An OK to a time card must not confirm an earlier call. Nobody answers a sign-in code, which has no handler.
  const confirms = keyword === 'yes' && latest === texts.find(({ kind }) => services.jobs.handlerOf(kind));
  for (const text of texts) {
    if (text.workspaceId !== latest.workspaceId || sendOf(text) !== sendOf(latest)) continue;
    const reply = {
      id: deriveId(messageId, text._id),
      body: body.trim().slice(0, MAX_REPLY_LENGTH) || '(No words)',
      confirms,
    };
    await services.jobs
      .handlerOf(text.kind)
      ?.reply?.(text.payload as never, workspaceLog, reply)
      .catch(ignoreIfFinal);
  }
}
