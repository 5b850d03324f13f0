import { z } from 'zod';
import { defineAction } from '../actions/define-action';
import { membersWith } from '../members/access';
import { STAFF } from '../members/roles';
import { Flag, Id } from '../records/fields';
import { withMailStopped } from './callsheet-send';

export const recordDelivery = defineAction({
  type: 'callsheet.recordDelivery',
  allowed: ['system'],
  afterLock: true,
  args: z.object({
    id: Id,
    mailId: Id,
    failure: z.string().optional(),
    willRetry: Flag.optional(),
    stopped: Flag.optional(),
  }),
  describe: () => 'Record a callsheet’s delivery',
  apply(day, { id, mailId, failure: reason, willRetry, stopped }, { at, office, notify }) {
    const send = day.callsheetSends.require(id);
    const { waitingMail, waitingReminder, bookingId, call, to, personName = to } = send;
    if (mailId !== waitingMail && mailId !== waitingReminder) return;
    if (stopped) return void day.callsheetSends.put(withMailStopped(send));
    const failure = reason?.slice(0, 300);
    day.callsheetSends.update(id, { holdUp: willRetry ? failure : undefined });
    if (willRetry) return;
    // They are on no list any more, where a failure would show in red.
    if (failure && call.off && !day.bookings.get(bookingId))
      notify(
        membersWith(office, STAFF).map((member) => member.id),
        {
          kind: 'callsheet_problem',
          shootId: day.shoot.id,
          title: 'A cancellation did not go',
          body: `Tell ${personName} yourself that their call is off.`,
        },
      );
    if (mailId === waitingMail)
      day.callsheetSends.update(id, { waitingMail: undefined, failure, ...(!failure && { sentAt: at }) });
    // A reminder that failed does not use up the half hour.
    else
      day.callsheetSends.update(id, {
        waitingReminder: undefined,
        ...(failure && { failure, lastRemindedAt: undefined }),
      });
  },
});
