import { ATTACHMENT_TEXT } from '../attachments/screen-text';
import type { Day, Project } from '../records/scopes';
import { generalCall } from '../schedule/day-time';
import { firstFew } from '../text';
import { type CallsheetSend, textFailure } from './callsheet-send';
import { needsCancelling, strandedCalls } from './cancellations';
import { isDueOnSetLate, lateCallWarning } from './cast-call';
import { callsheetGaps } from './gaps';
import { recipients } from './recipients';

const NAMED = 3;

export function naming(problem: string, names: readonly string[]): string | false {
  return names.length > 0 && `${problem} ${firstFew(names, NAMED)}.`;
}

/** What a careful 2nd AD would check before sending. None of it blocks a send. */
export function callsheetWarnings(day: Day, project?: Project): string[] {
  const people = recipients(day);
  const gaps = callsheetGaps(day, project, people);
  const afterWrap = people.flatMap(({ booking, call }) => (call.callTime < call.wrapTime ? [] : [booking.personName]));
  const tooLate = people.flatMap(({ booking }) => (lateCallWarning(day, booking) ? booking.personName : []));
  const inMakeUp = people.flatMap(({ booking }) => (isDueOnSetLate(day, booking) ? booking.personName : []));
  const removed = strandedCalls(day);
  const removedWith = (test: (send: CallsheetSend) => unknown): string[] =>
    removed.filter(test).flatMap(({ personName, to }) => personName ?? to ?? []);
  return [
    naming(
      'No longer booked, so this send cancels the call of',
      removedWith((send) => (send.to ?? send.textTo) && needsCancelling(send)),
    ),
    naming(
      'Taken off the day, and you need to tell them yourself:',
      removedWith((send) => !(send.to ?? send.textTo) || (send.call.off && (send.failure ?? textFailure(send)))),
    ),
    !day.locations.get(day.shoot.mainLocationId) && 'There is no location yet, so the sheet cannot say where to go.',
    naming('No nearest hospital for', gaps.noHospital),
    naming('No address for', gaps.noAddress),
    !generalCall(day) && 'The schedule is empty, so the sheet has no crew call.',
    naming('Called at or after wrap:', afterWrap),
    naming('Called after their first scene starts:', tooLate),
    naming('Still in make-up when their first scene starts:', inMakeUp),
    naming('Nobody is cast as', gaps.uncast),
    naming('No email or phone for', gaps.unreachable),
    gaps.noKeyPhone && 'The sheet has no phone number to ring. Make someone with a phone a key contact.',
    gaps.hasOutdatedSides && `${ATTACHMENT_TEXT.outdatedSides} Update them under ${ATTACHMENT_TEXT.title}.`,
  ].filter((warning) => warning !== false);
}
