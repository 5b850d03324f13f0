import type { Day } from '../records/scopes';
import { count, line } from '../text';
import type { Moment } from '../time';
import { isOnItsWay } from './callsheet-send';
import { callsToCancel } from './cancellations';
import { currentRevision, latestRevision } from './printed';
import {
  type Audience,
  audienceOf,
  type CallRecipient,
  mayRemind,
  recipients,
  remindableFrom,
  usualAudience,
} from './recipients';
import type { CallsheetRevision } from './revision';

/** Where the callsheet stands, as the phone and the planner both say it. */
export interface CallsheetSummary {
  people: CallRecipient[];
  latest?: CallsheetRevision;
  /** The next send makes a new revision. */
  isDraft: boolean;
  headline: string;
  /** The sending in progress, or else the state of the revision. */
  detail: string;
  /** Mails that have gone, out of those in the send that is under way. */
  progress?: { sent: number; of: number };
  confirmed: number;
  sendTitle: string;
  reach: Record<Audience, number>;
  /** People who were taken off the day, and whom the next send tells. */
  cancellations: number;
  usualAudience: Audience;
}

export function callsheetSummary(day: Day): CallsheetSummary {
  const people = recipients(day);
  const latest = latestRevision(day);
  const current = currentRevision(day);
  const confirmed = people.filter(({ status }) => status === 'confirmed').length;
  const batch = people.filter(
    ({ send }) => (send?.to || send?.textTo) && (isOnItsWay(send) || send.revision === latest?.number),
  );
  const waiting = batch.filter(({ send }) => send && isOnItsWay(send)).length;
  const number = current?.number ?? day.callsheetRevisions.size + 1;
  const cancellations = callsToCancel(day).length;
  const behind = audienceOf(people, 'everyone', current).length;
  const reach = {
    affected: audienceOf(people, 'affected', current).length + cancellations,
    everyone: behind + cancellations,
  };
  const state = current
    ? behind > 0 && `Sent to ${people.length - behind} of ${people.length}`
    : 'New changes not sent';
  const edition = latest
    ? line(`Revision ${latest.number}`, cancellations > 0 ? `${count(cancellations, 'call')} to cancel` : state)
    : 'Draft';
  const [headline, standing] = day.shoot.calledOff
    ? [
        'Called off',
        line(
          `${confirmed} of ${people.length} know not to come`,
          reach.affected > 0 && `${reach.affected} not told yet`,
        ),
      ]
    : [latest ? `${confirmed} of ${people.length} confirmed` : 'Not sent yet', edition];
  return {
    people,
    latest,
    isDraft: !current,
    headline,
    detail: waiting > 0 ? `${waiting} of ${batch.length} waiting to be sent` : standing,
    progress: waiting > 0 ? { sent: batch.length - waiting, of: batch.length } : undefined,
    confirmed,
    sendTitle: number > 1 ? `Send revision ${number}` : 'Send the callsheet',
    reach,
    cancellations,
    usualAudience: reach.affected === 0 ? 'everyone' : usualAudience(people, cancellations, current),
  };
}

export function sendLabel(people: number): string {
  return people > 0 ? `Send to ${count(people, 'person', 'people')}` : 'Nothing new to send';
}

/** The audiences to choose between, where they differ. */
export function audienceChoices({ reach }: CallsheetSummary): Record<Audience, string> | undefined {
  if (reach.affected === 0 || reach.affected === reach.everyone) return undefined;
  return { affected: `Only those affected (${reach.affected})`, everyone: `Everyone (${reach.everyone})` };
}

/** Who "Remind unopened" would reach now, and if nobody, why. */
export function reminderOutlook(
  people: readonly CallRecipient[],
  now: Moment,
  clock: (moment: Moment) => string,
): { due: CallRecipient[]; label: string; whyNobody?: string } {
  const due = people.filter((person) => mayRemind(person, now));
  if (due.length > 0) return { due, label: `Send ${count(due.length, 'reminder')}` };
  const next = Math.min(...people.flatMap((person) => remindableFrom(person) ?? []));
  const whyNobody = Number.isFinite(next)
    ? `They were reminded within the last half hour. You can remind them again after ${clock(next)}.`
    : 'Nobody has an unopened callsheet.';
  return { due, label: 'Nobody to remind', whyNobody };
}
