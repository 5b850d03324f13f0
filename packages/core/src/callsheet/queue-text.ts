import type { ActionContext } from '../actions/context';
import { urgently } from '../actions/jobs';
import { defined } from '../records';
import type { MutableDay } from '../records/working-copy';
import { callKey } from './call';
import { type CallsheetSend, callTextJob } from './callsheet-send';

type TextOptions = Pick<NonNullable<CallsheetSend['text']>, 'reminder' | 'messageId'>;

/** It takes the place of any text that was waiting. With no provider, it waits for a member to send from their phone. */
export function queueText(
  day: MutableDay,
  sendId: string,
  { reminder, messageId }: TextOptions,
  context: ActionContext,
): void {
  const { textTo, call, generation } = day.callsheetSends.require(sendId);
  const id = context.newId('text');
  const byHand = context.workspace.settings.textProvider ? undefined : (true as const);
  const text = { ...defined({ reminder, messageId, byHand }), id, status: 'waiting', queuedAt: context.at } as const;
  day.callsheetSends.update(sendId, { text: textTo ? text : undefined });
  if (textTo && !byHand)
    context.enqueue(call.off ? urgently(callTextJob) : callTextJob, {
      shootId: day.shoot.id,
      sendId,
      textId: id,
      generation,
      saw: callKey(call),
    });
}
