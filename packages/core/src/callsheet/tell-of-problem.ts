import type { ActionContext } from '../actions/context';
import { membersWith } from '../members/access';
import { STAFF } from '../members/roles';
import type { Day } from '../records/scopes';
import type { CallsheetSend } from './callsheet-send';

/** Short enough for a notice's title. */
export function nameOn({ personName = 'someone' }: CallsheetSend): string {
  return personName.slice(0, 150);
}

export function tellOfProblem(
  { shoot, bookings }: Day,
  { id, bookingId }: CallsheetSend,
  title: string,
  body: string,
  { workspace, notify }: ActionContext,
): void {
  notify(
    membersWith(workspace, STAFF, shoot).map((member) => member.id),
    { kind: 'callsheet_problem', replaces: id, shootId: shoot.id, subjectId: bookings.get(bookingId)?.id, title, body },
  );
}

/** One notice a shoot, however many of a send's mails or texts it is about. */
export function tellStaffOfSend({ shoot }: Day, title: string, { workspace, notify }: ActionContext): void {
  notify(
    membersWith(workspace, STAFF, shoot).map((member) => member.id),
    { kind: 'callsheet_problem', replaces: shoot.id, shootId: shoot.id, title, body: shoot.title },
  );
}
