import type { ChangeIn } from '../actions/define-trigger';
import type { OnDays } from '../people';
import type { Editor } from '../records/editor';
import { deriveId } from '../records/ids';
import { including, pick, without } from '../records/lists';
import type { MutableProject } from '../records/working-copy';
import { isSignedBy } from '../releases/signer';
import { coversProject } from '../releases/terms-in-force';
import { hasWorkLeft, progressOf } from '../scenes/scene-state';
import { plannedMinutesOf } from '../schedule';
import { nextFreeSlot } from '../schedule/next-free-slot';
import { workBlocks } from '../schedule/running-order';
import { fold } from '../text';
import { minutesBetween } from '../time';
import { partsOf, scenesWith } from './casting';
import { changesOutline, dayProgressOf, isOutlined, outlineOf } from './day-outline';
import { type DayInProject, defineDayInProjectTrigger, unlessRemoved } from './in-project';
import { dropUnneeded } from './show-on-day';

// The project keeps what it must know of each day, so that nobody has to open sixty days to see where it stands.

const withDay = (ids: string[] | undefined, shootId: string, isOn: boolean): string[] | undefined =>
  isOn === (ids?.includes(shootId) ?? false) ? ids : (isOn ? including : without)(ids, shootId);

/** A record that was only typed into a day is removed with its last day. Returns whether it was. */
function noteDay(
  editor: Pick<Editor<OnDays>, 'get' | 'update' | 'remove'>,
  id: string | undefined,
  shootId: string,
  isOn: boolean,
  isReleased: boolean,
): boolean {
  const record = editor.get(id);
  if (!record) return false;
  const [shootIds, releasedOn] = [
    withDay(record.shootIds, shootId, isOn),
    withDay(record.releasedOn, shootId, isReleased),
  ];
  if (shootIds !== record.shootIds || releasedOn !== record.releasedOn)
    editor.update(record.id, { shootIds, releasedOn });
  const goes = record.fromDay === true && !shootIds;
  if (goes) editor.remove(record.id);
  return goes;
}

function notePerson(
  project: MutableProject,
  personId: string | undefined,
  shootId: string,
  isOn: boolean,
  isReleased: boolean,
): void {
  if (!noteDay(project.people, personId, shootId, isOn, isReleased)) return;
  for (const part of partsOf(project, personId)) {
    if (part.fromDay && scenesWith(project, part.id).length === 0) project.characters.remove(part.id);
    else project.characters.update(part.id, { personId: undefined });
  }
}

function indexPerson({ day, project }: DayInProject, personId: string | undefined): void {
  if (!personId) return;
  const [booking] = day.bookings.where('personId', personId);
  const signed =
    booking &&
    day.releases
      .where('bookingId', booking.id)
      .some((release) => isSignedBy(release, booking) && coversProject(release));
  notePerson(project, personId, day.shoot.id, booking !== undefined, signed === true);
}

/** A location release is for the place with its address, or else for the day's main one. */
function indexLocation({ day, project }: DayInProject, projectLocationId: string | undefined): void {
  const [location] = projectLocationId ? day.locations.where('projectLocationId', projectLocationId) : [];
  const signed = day.releases.where('kind', 'location').some((release) => {
    const named = day.locations.all().find(({ address }) => address && fold(address) === fold(release.address ?? ''));
    return (
      release.status === 'signed' && coversProject(release) && (named?.id ?? day.shoot.mainLocationId) === location?.id
    );
  });
  noteDay(project.projectLocations, projectLocationId, day.shoot.id, location !== undefined, signed);
}

function dropStrip(project: MutableProject, id: string, wasMoved: boolean): void {
  const scene = project.scenes.get(project.strips.require(id).sceneId);
  project.strips.remove(id);
  if (!scene?.fromDay) return;
  if (wasMoved) project.scenes.update(scene.id, { fromDay: undefined });
  else if (
    project.strips.where('sceneId', scene.id).length + project.sceneShots.where('sceneId', scene.id).length ===
    0
  )
    project.scenes.remove(scene.id);
}

function indexBlock({ day, project }: DayInProject, blockId: string): void {
  const shootId = day.shoot.id;
  const block = day.blocks.getEvenRemoved(blockId);
  const sceneId = unlessRemoved(block)?.sceneId;
  const strip = project.strips.where('blockId', blockId).find((each) => each.shootId === shootId);
  if (strip && strip.sceneId !== sceneId) dropStrip(project, strip.id, block?.movedTo !== undefined);
  if (!block || !sceneId) return;
  const id = strip?.id ?? deriveId(shootId, blockId, 'strip');
  const { order, plannedMinutes: minutes, actualStart, actualEnd } = block;
  const shotMinutes = actualStart && actualEnd ? minutesBetween(actualStart, actualEnd) : undefined;
  const [started, progress] = [actualStart ? (true as const) : undefined, progressOf(day, block)];
  project.strips.put({ id, sceneId, shootId, blockId, order, minutes, shotMinutes, started, progress });
}

/** Scenes that it had not finished stay with the project, unless it was the only day. */
export function forgetDay(project: MutableProject, shootId: string, movesAway: boolean): void {
  if (project.projectDays.get(shootId)) project.projectDays.remove(shootId);
  for (const strip of project.strips.where('shootId', shootId))
    dropStrip(project, strip.id, !movesAway && project.projectDays.size > 0 && hasWorkLeft(strip));
  const wasOn = ({ shootIds }: OnDays): boolean | undefined => shootIds?.includes(shootId);
  for (const { id } of project.people.all().filter(wasOn)) notePerson(project, id, shootId, false, false);
  for (const { id } of project.projectLocations.all().filter(wasOn))
    noteDay(project.projectLocations, id, shootId, false, false);
}

export const tidyAfterScenes = defineDayInProjectTrigger(['blocks'], ({ day, context }, changes) => {
  for (const { before, after } of changes) {
    if (!before || before.removed || !after.removed) continue;
    for (const booking of day.bookings.all().filter(({ blockIds }) => blockIds?.includes(before.id)))
      day.bookings.update(booking.id, { blockIds: without(booking.blockIds, before.id) });
    dropUnneeded(day, before, context);
  }
});

function indexShoot({ day, project }: DayInProject): void {
  const { shoot } = day;
  const blocks = workBlocks(day);
  const others = blocks.filter(({ sceneId }) => !sceneId);
  const start = (blocks[0] ?? nextFreeSlot(day)).plannedStart;
  project.projectDays.put({
    ...pick(shoot, ['id', 'date', 'currency', 'status', 'wrapTime', 'timeZone', 'dayNumber']),
    off: shoot.calledOff && true,
    sent: day.callsheetRevisions.size > 0 || undefined,
    start,
    room: shoot.type === 'event' ? 0 : minutesBetween(start, shoot.wrapTime) - plannedMinutesOf(others),
    moves: others.filter(({ type }) => type === 'travel').length,
    ...(shoot.type !== 'event' && { outline: outlineOf(day), progress: dayProgressOf(day) }),
  });
}

const INDEXED = [
  'shoots',
  'blocks',
  'shots',
  'bookings',
  'locations',
  'releases',
  'deadlineRules',
  'callsheetRevisions',
  'callsheetSends',
] as const;

function index(within: DayInProject, { collection, before, after }: ChangeIn<(typeof INDEXED)[number]>): void {
  const { day } = within;
  const cameOrWent = before?.removed !== after.removed || !before;
  if (collection === 'shoots' && (before?.status === 'locked') !== (after.status === 'locked'))
    for (const { id } of day.blocks.all()) indexBlock(within, id);
  if (collection === 'blocks') indexBlock(within, after.id);
  if (
    collection === 'shots' &&
    (cameOrWent ||
      before.status !== after.status ||
      before.blockId !== after.blockId ||
      before.movedTo !== after.movedTo)
  )
    for (const blockId of new Set([before?.blockId ?? after.blockId, after.blockId])) indexBlock(within, blockId);
  if (
    collection === 'bookings' &&
    (cameOrWent || before.personId !== after.personId || before.personName !== after.personName)
  )
    for (const personId of new Set([after.personId, before?.personId])) indexPerson(within, personId);
  if (collection === 'locations') indexLocation(within, after.projectLocationId);
  if (collection !== 'releases') return;
  for (const bookingId of new Set([before?.bookingId, after.bookingId]))
    indexPerson(within, day.bookings.get(bookingId)?.personId);
  if (after.kind === 'location')
    for (const { projectLocationId } of day.locations.all()) indexLocation(within, projectLocationId);
}

function changesShoot(
  { day }: DayInProject,
  { collection, before, after }: ChangeIn<(typeof INDEXED)[number]>,
): boolean {
  if (collection === 'blocks') return changesOutline(before, after);
  if (collection === 'bookings') return isOutlined(day, after) || isOutlined(day, before);
  if (collection !== 'callsheetSends') return collection !== 'shots';
  return (!before || before.removed !== after.removed) && isOutlined(day, day.bookings.get(after.bookingId));
}

export const indexDay = defineDayInProjectTrigger(INDEXED, (within, changes) => {
  const { day, project } = within;
  for (const change of changes) index(within, change);
  if (changes.some((change) => changesShoot(within, change))) indexShoot(within);
  else if (changes.some(({ collection }) => collection === 'blocks') && project.projectDays.get(day.shoot.id)?.outline)
    project.projectDays.update(day.shoot.id, { progress: dayProgressOf(day) });
});
