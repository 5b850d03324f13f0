import type { ActionContext } from '../actions/context';
import { membersWith } from '../members/access';
import { STAFF } from '../members/roles';
import { idsOf } from '../records/lists';
import type { Day } from '../records/scopes';
import type { CallsheetSend } from './callsheet-send';

/** Short enough for a notice's title. */
export function nameOn({ personName = 'someone' }: Pick<CallsheetSend, 'personName'>): string {
  return personName.slice(0, 150);
}

type ProblemNotice = Omit<Parameters<ActionContext['notify']>[1], 'kind' | 'shootId'>;

export function tellStaff({ shoot }: Day, notice: ProblemNotice, { workspace, notify }: ActionContext): void {
  notify(idsOf(membersWith(workspace, STAFF, shoot)), { kind: 'callsheet_problem', shootId: shoot.id, ...notice });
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
