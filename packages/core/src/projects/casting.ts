import { type Booking, isBackground } from '../check-in/booking';
import { deriveId } from '../records/ids';
import { idsOf, including, sortBy, without } from '../records/lists';
import type { Project } from '../records/scopes';
import type { MutableProject } from '../records/working-copy';
import type { Character } from '../scenes/character';
import type { Scene } from '../scenes/scene';
import { sceneLine } from '../scenes/scene-line';
import { fold } from '../text';
import type { DayInProject } from './in-project';

const foldedName = ({ name }: Character): string => fold(name);

export function charactersNamed(project: Project, name: string | undefined): Character[] {
  return name ? sortBy(project.characters.whereKey(foldedName, fold(name)), 'number') : [];
}

export function partsOf(project: Project, personId: string | undefined): Character[] {
  return personId ? sortBy(project.characters.where('personId', personId), 'number') : [];
}

export function charactersIn(project: Pick<Project, 'characters'>, { characterIds = [] }: Scene): Character[] {
  return sortBy(
    characterIds.flatMap((id) => project.characters.get(id) ?? []),
    'number',
  );
}

/** Its cast, and the others whom it needs. */
export function peopleIn(project: Project, scene: Scene): string[] {
  const cast = charactersIn(project, scene).flatMap(({ personId }) => personId ?? []);
  return [...new Set([...cast, ...(scene.extraIds ?? [])])].filter((id) => project.people.get(id));
}

export function isInAnyScene(project: Project, personId = ''): boolean {
  const partIds = idsOf(partsOf(project, personId));
  return project.scenes
    .all()
    .some(
      ({ characterIds, extraIds }) => extraIds?.includes(personId) || characterIds?.some((id) => partIds.includes(id)),
    );
}

export function scenesWith(project: Project, characterId: string): Scene[] {
  return project.scenes.all().filter(({ characterIds }) => characterIds?.includes(characterId));
}

/** A schedule gave its number, and nothing has named it yet. */
export const isUnnamedCharacter = ({ name, number }: Character): boolean => Number(name) === number;

/** The name that each cast number stands for, where it has one. */
export function castByNumber(project: Project): Map<number, string> {
  return new Map(
    project.characters.all().flatMap((each) => (isUnnamedCharacter(each) ? [] : [[each.number, each.name]])),
  );
}

export function nextCastNumber(project: Project): number {
  return project.characters.all().reduce((last, { number }) => Math.max(last, number), 0) + 1;
}

/** `key` makes its id the same on every device. */
function addCharacterFromDay(
  project: MutableProject,
  key: string,
  name: string | undefined,
  { personId, number = nextCastNumber(project) }: Partial<Character>,
): Character {
  // Nobody's own name stands in for a part, since a part's name is printed for a minor too.
  return project.characters.put({
    id: deriveId(project.details.id, key, number),
    name: name ?? `Cast ${number}`,
    number,
    personId,
    fromDay: true,
  });
}

/** Characters as people type them, by name or number. One that is not known is made, and keeps a typed number. */
export function characterIdsOf(
  project: MutableProject,
  cast: readonly string[] = [],
  scene?: Scene,
): string[] | undefined {
  const inScene = scene ? charactersIn(project, scene) : [];
  const ids = cast.flatMap((name) => {
    const named = charactersNamed(project, name);
    const kept = named.filter((character) => inScene.includes(character));
    const number = /^0*[1-9]\d{0,3}$/.test(name) ? Number(name) : undefined;
    const [known] = [...named, ...(number ? project.characters.where('number', number) : [])];
    return kept.length > 0 ? idsOf(kept) : (known ?? addCharacterFromDay(project, fold(name), name, { number })).id;
  });
  return ids.length > 0 ? [...new Set(ids)] : undefined;
}

/** Removes a character. Its successor, if it has one, takes over its scenes. */
export function retire(project: MutableProject, part: Character, successor?: Character): void {
  for (const { id, characterIds } of scenesWith(project, part.id)) {
    const others = without(characterIds, part.id);
    project.scenes.update(id, { characterIds: successor ? including(others, successor.id) : others });
  }
  project.characters.remove(part.id);
}

/** No scene would miss it, since each of its scenes has another character of that name. */
export function isSpare(project: Project, part: Character): boolean {
  const namesakeIds = idsOf(charactersNamed(project, part.name)).filter((id) => id !== part.id);
  return scenesWith(project, part.id).every(({ characterIds }) => namesakeIds.some((id) => characterIds?.includes(id)));
}

/** Where someone else plays a part on some days, the scenes that are on those days alone no longer need the first. */
export function handOverScenes(
  project: MutableProject,
  fromId: string,
  toId: string,
  shootIds: readonly string[],
): void {
  const [[part, ...otherParts], [successor]] = [partsOf(project, fromId), partsOf(project, toId)];
  if (!part || !successor || otherParts.length > 0) return;
  for (const { id, characterIds } of scenesWith(project, part.id)) {
    const strips = project.strips.where('sceneId', id);
    if (strips.length > 0 && strips.every(({ shootId }) => shootIds.includes(shootId)))
      project.scenes.update(id, { characterIds: including(without(characterIds, part.id), successor.id) });
  }
}

/** Hands a person's parts and scenes to another, or to nobody. */
export function handOver(project: MutableProject, fromId: string, toId?: string): void {
  for (const { id } of partsOf(project, fromId)) project.characters.update(id, { personId: toId });
  for (const { id, extraIds } of project.scenes.all().filter((scene) => scene.extraIds?.includes(fromId))) {
    const others = without(extraIds, fromId);
    project.scenes.update(id, { extraIds: toId ? including(others, toId) : others });
  }
}

/** Talent who are typed into a day play the character that their role names. */
export function castBooking(
  { day, project }: Pick<DayInProject, 'day' | 'project'>,
  booking: Booking,
  before: Booking | undefined,
): void {
  const { personId, role, personName } = booking;
  const [part] = partsOf(project, personId);
  const isOnlyHere = (id: string | undefined): boolean =>
    (project.people.get(id)?.shootIds ?? []).every((shootId) => shootId === day.shoot.id);
  const madeHere = part?.fromDay && isOnlyHere(personId) ? part : undefined;
  if (!booking.isTalent || isBackground(booking)) {
    if (madeHere && scenesWith(project, madeHere.id).length === 0) retire(project, madeHere);
    return;
  }
  if (!personId || (part && (!madeHere || !before || before.role === role))) return;

  function isFree({ personId: actorId, fromDay }: Character): boolean {
    if (!actorId) return true;
    if (!isOnlyHere(actorId) || day.bookings.where('personId', actorId).length > 0) return false;
    // The project still lists this day for someone whom this very action replaces.
    return fromDay === true || project.people.get(actorId)?.shootIds !== undefined;
  }
  const free = [...charactersNamed(project, role), ...charactersNamed(project, personName)].find(isFree);
  if (free) project.characters.update(free.id, { personId });
  if (free && part) retire(project, part, free);
  else if (part) project.characters.update(part.id, { name: role ?? part.name });
  else if (!free) addCharacterFromDay(project, personId, role, { personId });

  const formerId = !before && booking.replacesId && day.bookings.getEvenRemoved(booking.replacesId)?.personId;
  if (formerId) handOverScenes(project, formerId, personId, [day.shoot.id]);
}

/** "INT Day · 1 3/8 pages · Cast 1, 3". */
export function sceneDetails(project: Project, scene: Scene): string {
  return sceneLine({ ...scene, castNumbers: charactersIn(project, scene).map(({ number }) => number) });
}
