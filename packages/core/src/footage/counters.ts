import { sortBy } from '../records/lists';
import { memoize, memoizeRows } from '../records/memoize';
import type { Day } from '../records/scopes';
import { slatedLabel } from '../takes/slate';
import type { Take } from '../takes/take';
import { twoDigits } from '../time';
import { type Camera, type CameraChange, orderedCameras } from './camera';
import { countedUp, firstOnNextCard, nextClipName, reelIn } from './clip-names';

export interface Counter {
  card: string;
  /** Without it, the file is named after the slate. */
  clip?: string;
  sittingOut?: boolean;
  /** The card was changed, and nothing has been shot since. */
  newCard?: boolean;
}

function changed(counter: Counter, change: Partial<CameraChange>): Counter {
  // Two people may each log the same change of card.
  if (change.newCard && !counter.newCard)
    return {
      ...counter,
      card: countedUp(counter.card),
      clip: counter.clip && firstOnNextCard(counter.clip),
      newCard: true,
    };
  const { clip = counter.clip, card = counter.card, sittingOut = counter.sittingOut } = change;
  return { clip, card: reelIn(clip ?? '') ?? card, sittingOut, newCard: counter.newCard && !change.clip };
}

interface Counted {
  byTake: Map<string, Counter>;
  next: Counter;
}

// Names are derived and never stored, so Roll writes nothing more, and a late or undone take moves those after it.
function count(camera: Camera, takes: readonly Take[], allChanges: readonly CameraChange[]): Counted {
  const changes = allChanges.filter(({ cameraId }) => cameraId === camera.id);
  const corrections = new Map(changes.map((change) => [change.takeId, change]));
  const joining = { id: '', at: camera.since, clip: camera.firstClip, sittingOut: false };
  const events = sortBy<Take | (Partial<CameraChange> & { id: string })>(
    [joining, ...changes.filter(({ takeId }) => !takeId), ...takes],
    (event) => ('rolledAt' in event ? event.rolledAt : (event.at ?? '')),
    (event) => ('rolledAt' in event ? event.number : 0),
    'id',
  );
  const byTake = new Map<string, Counter>();
  let next: Counter = { card: camera.card ?? '1', clip: camera.firstClip, sittingOut: true };
  for (const event of events) {
    if (!('rolledAt' in event)) {
      next = changed(next, event);
      continue;
    }
    const correction = corrections.get(event.id);
    if (correction?.sittingOut ?? (next.sittingOut || (camera.sound ? event.noSound : event.wildTrack))) continue;
    const used = changed(next, { clip: correction?.clip });
    byTake.set(event.id, used);
    next = { ...used, clip: next.clip && used.clip && nextClipName(used.clip), newCard: false };
  }
  return { byTake, next };
}

const remembered = memoize((camera: Camera) =>
  memoizeRows((takes: readonly Take[]) =>
    memoizeRows((changes: readonly CameraChange[]) => count(camera, takes, changes)),
  ),
);
const counted = (day: Day, camera: Camera): Counted => remembered(camera)(day.takes)(day.cameraChanges);

/** Where a camera stands for the next take. */
export function counterOf(day: Day, camera: Camera): Counter {
  return counted(day, camera).next;
}

export function onNextCard(counter: Counter): Counter {
  return changed(counter, { newCard: true });
}

/** A recorder's name for a file, from the slate: 4AT01. */
export function slateName(shotLabel: string, takeNumber: number): string {
  return `${shotLabel}T${twoDigits(takeNumber)}`;
}

export interface CountedClip {
  camera: Camera;
  card: string;
  name: string;
}

/** What the counters call a take, for each camera that rolled on it. */
export function countedClips(day: Day, take: Take): CountedClip[] {
  return orderedCameras(day).flatMap((camera) => {
    const counter = counted(day, camera).byTake.get(take.id);
    const name = counter?.clip ?? slateName(slatedLabel(day, take), take.number);
    return counter ? { camera, card: counter.card, name } : [];
  });
}

/** The names that a person typed for this very take. */
export function typedClips(day: Day, take: Take): string[] {
  const corrections = day.cameraChanges.where('takeId', take.id).filter(({ cameraId }) => day.cameras.get(cameraId));
  return [...(take.clips ?? []), ...corrections.flatMap(({ clip }) => clip ?? [])];
}
