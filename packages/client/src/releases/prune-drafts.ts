import { DAY, type Day, isSameName, isSignedBy, linkExpiry } from '@shootday/core';
import type { Client } from '../client';
import { discardDrafts, loadDrafts, type SigningDraft } from './signing-drafts';

/** Its person has signed some other way, or was removed or erased. */
function isObsolete(day: Day, { id, kind, bookingId, signerName, wasPending, signedBefore }: SigningDraft): boolean {
  const release = day.releases.get(id);
  if (release ? release.status !== 'pending' : wasPending) return true;
  const booking = day.bookings.get(bookingId);
  if (bookingId && (!booking || booking.erasedAt)) return true;
  return day.releases
    .where('status', 'signed')
    .filter((signed) => signed.kind === kind && !signedBefore?.includes(signed.id))
    .some((signed) =>
      booking
        ? signed.bookingId === bookingId && isSignedBy(signed, booking)
        : isSameName(signed.signerName, signerName),
    );
}

function isSpent(client: Client, draft: SigningDraft): boolean {
  const day = client.day(draft.shootId);
  const shoot = day?.shoot ?? client.shoots().find(({ id }) => id === draft.shootId);
  if (client.actor.role === 'shooter' || client.isGone(draft.shootId)) return true;
  return (
    (shoot !== undefined && client.now() > Math.max(linkExpiry(shoot), (draft.begunAt ?? 0) + DAY)) ||
    (day !== undefined && isObsolete(day, draft))
  );
}

/** A half-finished form holds an address and a date of birth, so it stays only while someone may finish it. */
export async function pruneDrafts(client: Client): Promise<SigningDraft[]> {
  const kept: SigningDraft[] = [];
  for (const draft of await loadDrafts(client.store)) {
    if (isSpent(client, draft)) await discardDrafts(client.store, draft.id);
    else kept.push(draft);
  }
  return kept;
}

/** Prunes whenever a shoot's people or releases change, until the returned function is called. */
export function keepDraftsPruned(client: Client): () => void {
  let seen: unknown[] = [];
  return client.subscribe(() => {
    const days = client.shootsInUse().map((id) => client.day(id));
    const latest = [client.actor.role, ...days.flatMap((day) => [day?.shoot, day?.releases, day?.bookings.size])];
    if (latest.length === seen.length && latest.every((each, index) => each === seen[index])) return;
    seen = latest;
    pruneDrafts(client).catch(() => {
      seen = [];
    });
  });
}
