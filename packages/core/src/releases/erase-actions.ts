import { z } from 'zod';
import { defineAction, defineOfficeAction, IdOnly } from '../actions/define-action';
import type { Booking } from '../check-in/booking';
import type { DayDraft } from '../records/draft';
import type { Editor } from '../records/editor';
import { Id, oneOf, type StoredRecord } from '../records/fields';
import { pick } from '../records/lists';
import { heldEnvelope } from '../wrap/held-action';
import { ERASED_NAME, eraseTracesJob, mentionsOf } from './personal-data';

// The server runs these for an owner, since files and the log must be cleared along with the records.

const BOOKING_KEEPS: (keyof Booking)[] = [
  'order',
  'department',
  'isTalent',
  'callTime',
  'checkedInAt',
  'checkedOutAt',
  'absent',
];

/** Keeps only the listed fields, so that one added later is erased without anyone having to think of it. */
function cutDown<R extends StoredRecord>(editor: Editor<R>, id: string, kept: (keyof R)[], fields: Partial<R>): void {
  const record = editor.getEvenRemoved(id) ?? editor.require(id);
  editor.put({ ...pick(record, ['id', 'removed', ...kept]), ...fields } as R);
}

function eraseHeldActions(day: DayDraft, recordId: string, mentions: string[]): void {
  const values = [recordId, ...mentions].map((value) => JSON.stringify(value));
  for (const held of day.heldActions.all()) {
    if (!values.some((value) => held.actionJson.includes(value))) continue;
    const actionJson = JSON.stringify({ ...heldEnvelope(held), args: {} });
    day.heldActions.update(held.id, {
      actionJson,
      summary: 'A change about an erased person',
      status: held.status === 'held' ? 'dismissed' : held.status,
    });
  }
}

/** A revision keeps its own copy of the people whom it listed. */
function eraseFromRevisions({ callsheetRevisions }: DayDraft, id: string): void {
  const unnamed = (_: string, value: Partial<Booking> | null): unknown =>
    value?.id === id && value.personName
      ? { ...pick(value, ['id', ...BOOKING_KEEPS]), personName: ERASED_NAME }
      : value;
  for (const revision of callsheetRevisions.all())
    if (revision.records?.includes(id))
      callsheetRevisions.update(revision.id, { records: JSON.stringify(JSON.parse(revision.records, unnamed)) });
}

export const eraseFromDay = defineAction({
  type: 'person.eraseFromDay',
  allowed: ['system'],
  afterLock: true,
  // A removed shoot still holds its records.
  missingShoot: 'creates',
  args: IdOnly.extend({ collection: oneOf(['releases', 'bookings', 'clientAgreements']) }),
  describe: () => 'Erase a person’s data',
  apply(day, { id, collection }, { now }) {
    eraseHeldActions(day, id, mentionsOf(day[collection].getEvenRemoved(id) ?? {}));
    if (collection === 'releases')
      cutDown(day.releases, id, ['kind', 'method', 'createdAt'], { status: 'void', isMinor: false, erasedAt: now });
    if (collection === 'bookings') cutDown(day.bookings, id, BOOKING_KEEPS, { personName: ERASED_NAME });
    if (collection === 'clientAgreements')
      cutDown(day.clientAgreements, id, ['answer', 'words', 'amount', 'currency', 'answeredAt'], {
        name: ERASED_NAME,
        ipAddress: '',
        browser: '',
      });
    if (collection === 'bookings') eraseFromRevisions(day, id);
    for (const send of day.callsheetSends.where('bookingId', id))
      cutDown(day.callsheetSends, send.id, ['bookingId', 'revision', 'call', 'sequence'], {
        generation: send.generation + 1,
      });
  },
});

export const eraseContact = defineOfficeAction({
  type: 'person.eraseContact',
  allowed: ['system'],
  args: IdOnly,
  describe: () => 'Erase a person’s data',
  apply: (office, { id }) => cutDown(office.contacts, id, [], { personName: ERASED_NAME, removed: true }),
});

export const eraseFromLog = defineOfficeAction({
  type: 'person.eraseFromLog',
  allowed: ['system'],
  args: z.object({ ids: z.array(Id) }),
  describe: () => 'Erase a person’s data',
  apply: (_, { ids }, { enqueue }) => enqueue(eraseTracesJob, { ids }),
});
