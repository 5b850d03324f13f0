import type { ActionContext } from '../actions/context';
import { keywordOf } from '../deliveries';
import { notifyAll } from '../members';
import { STAFF } from '../members/roles';
import type { NoticeContent } from '../outbox';
import type { Day } from '../records/scopes';
import type { CallsheetSend } from './callsheet-send';

/** Short enough for a notice's title. */
export function nameOn({ personName = 'someone' }: Pick<CallsheetSend, 'personName'>): string {
  return personName.slice(0, 150);
}

export function tellStaff(day: Day, notice: Omit<NoticeContent, 'kind'>, context: ActionContext): void {
  notifyAll(STAFF, day, context, { kind: 'callsheet_problem', ...notice });
}

/** It replaces any earlier notice about the same send or receipt. */
export function tellStaffOfPerson(
  day: Day,
  { id, bookingId }: Pick<CallsheetSend, 'id' | 'bookingId'>,
  title: string,
  body: string,
  context: ActionContext,
): void {
  tellStaff(day, { replaces: id, subjectId: day.bookings.get(bookingId)?.id, title, body }, context);
}

/** One notice a shoot, however many of a send's mails or texts it is about. */
export function tellStaffOfSend(day: Day, title: string, context: ActionContext): void {
  tellStaff(day, { replaces: day.shoot.id, title, body: day.shoot.title }, context);
}

export function replyTitle(person: Pick<CallsheetSend, 'personName'>, reply: string): string {
  return `${nameOn(person)} ${keywordOf(reply) === 'stop' ? 'has stopped texts' : 'replied'}`;
}
