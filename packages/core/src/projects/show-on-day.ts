import type { Trace } from '../actions/context';
import type { TriggerContext } from '../actions/define-trigger';
import { correctName, defaultBooking } from '../bookings/booking-changes';
import { sendOf } from '../callsheet/personal-call';
import type { Booking } from '../check-in/booking';
import { asBooked } from '../people/as-booked';
import { OWN_DETAILS, type Person, USUAL_POSITION } from '../people/person';
import { deriveId } from '../records/ids';
import { idsOf, including, pick, sortBy, without } from '../records/lists';
import type { MutableDay } from '../records/working-copy';
import { isStillToShoot } from '../scenes';
import type { ProjectLocation } from '../scenes/project-location';
import type { Scene } from '../scenes/scene';
import type { Block } from '../schedule/block';
import { placeOf } from '../schedule/place';
import { type Location, LocationFields } from '../shoots/location';
import { charactersIn, partsOf, peopleIn } from './casting';
import type { DayInProject } from './in-project';

// A day holds its own copy of what it uses, so that it works alone and keeps what it had once it is locked.

type Within = Pick<DayInProject, 'day' | 'project'>;
const isLocked = ({ shoot }: MutableDay): boolean => shoot.status === 'locked';
const unlessEmpty = <T>(list: T[]): T[] | undefined => (list.length > 0 ? list : undefined);

export function showLocation(day: MutableDay, { id }: Location, place: ProjectLocation): void {
  if (!isLocked(day))
    day.locations.update(id, {
      ...pick(place, LocationFields.keyof().options),
      releasedInProject: place.releasedOn && true,
    });
}

/** `was` is the person as the booking last followed them. A role that the day changed for itself stays. */
export function showPerson({ day, project }: Within, booking: Booking, person: Person, was?: Person): Booking {
  if (isLocked(day)) return booking;
  const [now, earlier] = [asBooked(person, day.shoot), was && asBooked(was, day.shoot)];
  const following = [...USUAL_POSITION, 'isTalent' as const].filter((field) =>
    earlier ? booking[field] === earlier[field] : !booking[field],
  );
  const inScenes = was ? [] : idsOf(day.blocks.all().filter(({ personIds }) => personIds?.includes(person.id)));
  const shown = day.bookings.update(booking.id, {
    ...pick(now, ['personName', ...OWN_DETAILS, ...following]),
    ...(inScenes.length > 0 && { blockIds: [...new Set([...(booking.blockIds ?? []), ...inScenes])] }),
    castNumber: partsOf(project, person.id)[0]?.number,
    releasedInProject: person.releasedOn && true,
    isClient: person.kind === 'client' || undefined,
  });
  if (was && (['personName', ...OWN_DETAILS] as const).some((field) => booking[field] !== shown[field]))
    correctName(day, booking, shown);
  return shown;
}

/** What a booking passes to whoever takes it over. */
export const HANDED_OVER = ['order', 'callTime', 'locationId', 'makeUpTime', 'onSetTime', 'followsSchedule'] as const;

export function book({ day, project }: Within, person: Person, fields: Partial<Booking> = {}): Booking {
  // Derived, so that two phones which each need them make the same booking.
  const id = deriveId(day.shoot.id, person.id, 'booking');
  const booking = day.bookings.put({
    ...defaultBooking(day, fields),
    ...asBooked(person, day.shoot),
    ...fields,
    id,
    personId: person.id,
  });
  return showPerson({ day, project }, booking, person);
}

function bringLocation(day: MutableDay, place: ProjectLocation): string {
  const [known] = day.locations.where('projectLocationId', place.id);
  if (known) return known.id;
  const id = deriveId(day.shoot.id, place.id, 'location');
  showLocation(day, day.locations.put({ id, name: place.name, projectLocationId: place.id, forScenes: true }), place);
  if (!day.shoot.mainLocationId) day.shoots.update(day.shoot.id, { mainLocationId: id });
  return id;
}

export const sceneAsBlock = (
  scene: Scene,
): Pick<Block, 'sceneNumber' | 'sceneLabel' | 'notes' | 'setting' | 'timeOfDay' | 'pageEighths' | 'endsBySunset'> => ({
  ...pick(scene, ['setting', 'timeOfDay', 'pageEighths', 'endsBySunset']),
  sceneNumber: scene.number,
  sceneLabel: scene.title,
  notes: scene.synopsis,
});

/** So that a scene which leaves and comes back does not change the callsheet. */
function inRunningOrder({ blocks }: MutableDay, blockIds: string[] | undefined): string[] | undefined {
  return blockIds && sortBy(blockIds, (id) => blocks.get(id)?.order ?? 0);
}

/** Scheduling a scene books its cast and brings its location. `hadIds` are the people whom the block already needed. */
export function showScene(within: Within, block: Block, scene: Scene, hadIds = block.personIds ?? []): void {
  const { day, project } = within;
  if (isLocked(day)) return;
  const characters = charactersIn(project, scene);
  const personIds = peopleIn(project, scene);
  const place = project.projectLocations.get(scene.locationId);
  day.blocks.update(block.id, {
    ...sceneAsBlock(scene),
    cast: unlessEmpty(characters.map(({ name }) => name)),
    castNumbers: unlessEmpty(characters.map(({ number }) => number)),
    personIds: unlessEmpty(personIds),
    elements: scene.elements,
    ...(placeOf(day, block)?.projectLocationId !== place?.id && { locationId: place && bringLocation(day, place) }),
  });

  for (const personId of new Set([...hadIds, ...personIds])) {
    const needed = personIds.includes(personId);
    if (needed && hadIds.includes(personId)) continue;
    const [booking] = day.bookings.where('personId', personId);
    if (booking)
      day.bookings.update(booking.id, {
        blockIds: inRunningOrder(day, (needed ? including : without)(booking.blockIds, block.id)),
      });
    else if (needed && isStillToShoot(day, block)) book(within, project.people.require(personId), { forScenes: true });
  }
}

/** A redo takes back an undo, and must not drop anyone whom the first action left booked. */
function mayHaveBooked({ undoes, changes }: Trace, bookingId: string): boolean {
  return !undoes?.length || changes.some(({ id, before }) => id === bookingId && (!before || before.removed));
}

/** What came only for scenes goes when they do. A booking goes only if what made it is undone, and nothing has come of it. */
export function dropUnneeded(day: MutableDay, { personIds = [], locationId }: Block, { undone }: TriggerContext): void {
  const blocks = day.blocks.all();
  for (const { id, personId = '', forScenes, checkedInAt } of personIds.flatMap((each) =>
    day.bookings.where('personId', each),
  )) {
    const unneeded = forScenes && !blocks.some((block) => block.personIds?.includes(personId));
    if (unneeded && !checkedInAt && !sendOf(day, id) && undone.some((trace) => mayHaveBooked(trace, id)))
      day.bookings.remove(id);
  }
  const location = day.locations.get(locationId);
  const followsScenes = ({ type }: Block): boolean =>
    day.shoot.status === 'planned' && (type === 'lunch' || type === 'travel');
  const inUse = ({ id }: Location): boolean =>
    blocks.some(
      (block) => !followsScenes(block) && (block.sceneId ? placeOf(day, block)?.id : block.locationId) === id,
    ) || day.bookings.where('locationId', id).length > 0;
  if (!location?.forScenes || inUse(location)) return;
  // People have been told to come there.
  if (location.id === day.shoot.mainLocationId && day.callsheetSends.size > 0) return;
  for (const { id } of day.blocks.where('locationId', location.id)) day.blocks.update(id, { locationId: undefined });
  day.locations.remove(location.id);
  if (location.id === day.shoot.mainLocationId)
    day.shoots.update(day.shoot.id, { mainLocationId: day.locations.all()[0]?.id });
}
