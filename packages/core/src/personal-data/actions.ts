import { z } from 'zod';
import { defineSystemAction } from '../actions';
import type { ActionContext } from '../actions/context';
import { defineWorkspaceAction } from '../actions/define-action';
import { callsheetKey, currentRevision, printedRecords } from '../callsheet/printed';
import { timeCardId } from '../payroll/time-card';
import { GUARDIAN_FIELDS, identifiersOf, MAILED_FIELDS, mentions } from '../people/identifiers';
import { handOver } from '../projects/casting';
import { groupBy } from '../records/lists';
import { Refusal } from '../records/refusal';
import { editorOf, type MutableDay, type MutableProject, type MutableState } from '../records/working-copy';
import { ERASED_NAME } from '../text/wording';
import { heldEnvelope } from '../wrap/held-action';
import { cutDown } from './cut-down';
import { eraseAddressee, eraseFromRevisions, eraseMessage, eraseSend } from './erase-from-callsheet';
import { heldSteps } from './held-steps';
import { isOnSiteContact, withoutOnSiteContact } from './on-site-contact';
import { ERASED_SUMMARY, type PersonalCollection, PersonalRecord } from './personal-record';

// The server runs these for an owner, since files and the log must be cleared along with the records.

const Erasure = PersonalRecord.extend({ identifiers: z.array(z.string()) });
type Erasure = z.infer<typeof Erasure>;
const Erasures = z.object({ records: z.array(Erasure) });

function eraseGuardian(state: MutableState, { collection, id }: Erasure): void {
  const editor = editorOf(state, collection);
  const cleared = [...GUARDIAN_FIELDS, ...MAILED_FIELDS, 'invitedAt'].map((field) => [field, undefined]);
  const record = editor.getEvenRemoved(id) ?? editor.require(id);
  const linkGeneration = typeof record.linkGeneration === 'number' ? record.linkGeneration + 1 : undefined;
  editor.put({ ...record, ...Object.fromEntries(cleared), linkGeneration });
}

/** The rest of the record stays. */
function erasePart(state: MutableState, erasure: Erasure): void {
  if (erasure.part === 'guardian') eraseGuardian(state, erasure);
  if (!isOnSiteContact(erasure)) return;
  const editor = editorOf(state, erasure.collection);
  const record = editor.getEvenRemoved(erasure.id) ?? editor.require(erasure.id);
  editor.put(JSON.parse(withoutOnSiteContact(JSON.stringify(record), erasure.identifiers)));
}

/** Revisions and held actions keep their own copies of a location. */
function eraseOnSiteContactCopies({ callsheetRevisions, heldActions }: MutableDay, { identifiers }: Erasure): void {
  for (const { id, records } of callsheetRevisions.all())
    callsheetRevisions.update(id, { records: records && withoutOnSiteContact(records, identifiers) });
  for (const { id, actionJson } of heldActions.all())
    heldActions.update(id, { actionJson: withoutOnSiteContact(actionJson, identifiers) });
}

/** Hours that were worked stay. Someone who is still expected is taken off the day, so that nobody chases them. */
function eraseBooking(day: MutableDay, { id }: Erasure, now: string): void {
  const isRecord = day.bookings.get(id)?.checkedInAt || day.shoots.all()[0]?.status === 'locked';
  const kept = [
    'order',
    'department',
    'isTalent',
    'callTime',
    'checkedInAt',
    'checkedOutAt',
    'markedAbsent',
    'absent',
  ] as const;
  cutDown(day.bookings, id, kept, { personName: ERASED_NAME, erasedAt: now, ...(!isRecord && { removed: true }) });
  eraseSend(day, id);
}

/** What they were paid stays in the books. What they wrote about it goes. */
function eraseCardReplies(project: MutableProject | undefined, shootId: string, erasures: readonly Erasure[]): void {
  for (const { id } of erasures) {
    const card = project?.timeCards.get(timeCardId(shootId, id));
    if (card) project?.timeCards.update(card.id, { reply: undefined, delivery: undefined });
  }
}

const ERASERS: Partial<Record<PersonalCollection, (day: MutableDay, erasure: Erasure, now: string) => void>> = {
  bookings: eraseBooking,
  releases: (day, { id }, erasedAt) =>
    cutDown(day.releases, id, ['kind', 'method', 'createdAt'], { status: 'void', isMinor: false, erasedAt }),
  clientAgreements: (day, { id }) =>
    cutDown(day.clientAgreements, id, ['answer', 'words', 'amount', 'currency', 'answeredAt'], {
      name: ERASED_NAME,
      ipAddress: '',
      browser: '',
    }),
  callsheetMessages: (day, { id }) => eraseMessage(day, id),
  wrapReports({ wrapReports }, { id, email }) {
    const { deliveries, sentTo } = wrapReports.require(id);
    wrapReports.update(id, {
      deliveries: deliveries.filter(({ to }) => to !== email),
      sentTo: sentTo.filter((to) => to !== email),
    });
  },
};

/** A held batch keeps its steps about other people. */
function eraseHeldActions({ heldActions }: MutableDay, erasures: readonly Erasure[]): void {
  const ids = new Set<unknown>(erasures.flatMap(({ id, part }) => (part ? [] : id)));
  for (const held of heldActions.all()) {
    const steps = heldSteps(held);
    const kept = ids.has(held.id) ? [] : steps.filter(({ args = {} }) => !ids.has(args.id) && !ids.has(args.bookingId));
    const named = erasures.some(
      ({ id, identifiers }) => held.actionJson.includes(id) && mentions(held.summary, identifiers),
    );
    if (named) heldActions.update(held.id, { summary: ERASED_SUMMARY });
    if (kept.length === steps.length) continue;
    heldActions.update(held.id, {
      actionJson: JSON.stringify({ ...heldEnvelope(held), args: kept.length > 0 ? { actions: kept } : {} }),
      summary: ERASED_SUMMARY,
      status: held.status === 'held' && kept.length === 0 ? 'dismissed' : held.status,
    });
  }
}

function eraseOnDay(day: MutableDay, records: readonly Erasure[], { now, project }: ActionContext): void {
  const [shoot] = day.shoots.all();
  if (shoot) eraseCardReplies(project(shoot.projectId), shoot.id, records);
  const current = shoot && currentRevision(day);
  eraseHeldActions(day, records);
  for (const erasure of records) {
    const { collection, id, part, identifiers } = erasure;
    erasePart(day, erasure);
    if (isOnSiteContact(erasure)) eraseOnSiteContactCopies(day, erasure);
    else if (part) eraseAddressee(day, id, identifiers);
    else ERASERS[collection]?.(day, erasure, now);
  }
  eraseFromRevisions(day, (listed) =>
    records.some(
      ({ id, part, identifiers }) =>
        id === listed.id &&
        (!part || (part === 'earlier' && identifiersOf(listed).some((each) => identifiers.includes(each)))),
    ),
  );
  // An erasure is no reason to send the callsheet again.
  if (current) day.callsheetRevisions.update(current.id, { content: callsheetKey(day), records: printedRecords(day) });
  if (shoot) day.shoots.update(shoot.id, { lastErasureAt: now });
}

export const eraseFromDay = defineSystemAction({
  type: 'person.eraseFromDay',
  // A removed shoot still holds its records.
  missingShoot: 'creates',
  args: Erasures,
  erases: true,
  describe: () => 'Erase a person’s data',
  apply: (day, { records }, context) => eraseOnDay(day, records, context),
});

function eraseFromProject(project: MutableProject, erasure: Erasure, now: string): void {
  const { id, part } = erasure;
  erasePart(project, erasure);
  if (!part) {
    handOver(project, id);
    cutDown(project.people, id, ['kind', 'order'], { name: ERASED_NAME, removed: true });
  }
  project.projectDetails.update(project.details.id, { lastErasureAt: now });
}

/**
 * For all that belongs to no shoot, and for on-site contacts wherever they are. Triggers copy a location between its
 * project and its days, so every copy must be erased before they run.
 */
export const eraseFromWorkspace = defineWorkspaceAction({
  type: 'person.eraseFromWorkspace',
  allowed: ['system'],
  args: Erasures,
  erases: true,
  describe: () => 'Erase a person’s data',
  apply(workspace, { records }, context) {
    const { now, project: projectOf, day: dayOf } = context;
    const byDay = groupBy(records, ({ shootId }) =>
      shootId === undefined ? undefined : dayOf(shootId, { evenLocked: true, evenRemoved: true }),
    );
    for (const [day, erasures] of byDay) if (day) eraseOnDay(day, erasures, context);
    for (const erasure of byDay.get(undefined) ?? []) {
      const { collection, id, part, projectId } = erasure;
      const project = projectOf(projectId);
      if (project) eraseFromProject(project, erasure, now);
      else erasePart(workspace, erasure);
      if (part || project) continue;
      if (collection === 'contacts') cutDown(workspace.contacts, id, [], { personName: ERASED_NAME, removed: true });
      else if (workspace.members.get(id)) throw new Refusal('blocked', 'Remove the member first.');
      else
        cutDown(workspace.members, id, ['role', 'signInGeneration'], {
          name: ERASED_NAME,
          email: `${id}@erased.invalid`,
          authUserId: id,
        });
    }
    workspace.workspaces.update(workspace.settings.id, { lastErasureAt: now });
  },
});
