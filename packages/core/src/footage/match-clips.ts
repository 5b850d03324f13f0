import { groupByEach } from '../records';
import { groupBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { slatedLabel } from '../takes/slate';
import type { Take } from '../takes/take';
import { type Clip, isFromCamera } from './clip';
import { clipKey, isSamePattern } from './clip-names';
import { countedClips, slateName, typedClips } from './counters';
import { lengthDensity, type Recording, type TakeSpan } from './fit';
import { matchTimes, type TimeMatch } from './match-times';
import { clipsByCamera, recordingOf, spanOfTake, takesInOrderRolled } from './spans';

export type ClipMatch = Pick<Clip, 'takeId' | 'matchedBy' | 'offeredTakeId'>;

/** A recording with its files. A recorder may write one for each track. */
interface Files extends Recording {
  clips: [Clip, ...Clip[]];
  keys: string[];
  match: ClipMatch;
}

type TakesByName = Map<string, TakeSpan[]>;

const theOnly = <Item>(items: readonly Item[] = []): Item | undefined => (items.length === 1 ? items[0] : undefined);

function asRecordings(clips: readonly Clip[]): Files[] {
  const together = groupBy(clips, ({ id, sound, startedAt, seconds, chosen }) =>
    sound ? `${startedAt} ${seconds} ${chosen}` : id,
  );
  return ([...together.values()] as Files['clips'][]).map((files) => ({
    ...recordingOf(files[0]),
    clips: files,
    keys: [...new Set(files.map(({ name }) => clipKey(name)))],
    match: {},
  }));
}

/** A mixer types the shot as the slate has it, which may be with its scene's number before it. */
function slateNames(day: Day, take: Take): string[] {
  const label = slatedLabel(day, take);
  const scene = day.blocks.get(day.shots.get(take.shotId)?.blockId)?.sceneNumber ?? '';
  return [label, label.startsWith(scene) ? label : `${scene} ${label}`].map((shot) => slateName(shot, take.number));
}

function slatedTake({ clips: [{ slateScene, slateTake }] }: Files, slated: TakesByName): TakeSpan | undefined {
  const number = Number(/\d+/.exec(slateTake ?? '')?.[0]);
  return slateScene && number ? theOnly(slated.get(clipKey(slateName(slateScene, number)))) : undefined;
}

/** The recorder's slate settles a doubt, and raises one where it disagrees with the times. */
function weigh({ seconds }: Files, byTime: TimeMatch | undefined, bySlate: TakeSpan | undefined): ClipMatch {
  if (byTime?.sure)
    return !bySlate || bySlate === byTime.take
      ? { takeId: byTime.take.id, matchedBy: 'time' }
      : { offeredTakeId: byTime.take.id };
  if (bySlate && lengthDensity(seconds - bySlate.seconds) > 0.002) return { takeId: bySlate.id, matchedBy: 'slate' };
  return { offeredTakeId: (bySlate ?? byTime?.take)?.id };
}

/** Whether the set said that a clip's camera did not roll on a take. */
function satOut(day: Day, clip: Clip | undefined, { id }: TakeSpan): boolean {
  const camera = clip && day.cameras.all().find((each) => isFromCamera(clip, each));
  const take = day.takes.get(id);
  return !!camera && !!take && !countedClips(day, take).some((counted) => counted.camera === camera);
}

function matchCamera(day: Day, recordings: Files[], takes: TakeSpan[], slated: TakesByName, named: TakesByName): void {
  const timed = matchTimes(recordings, takes, (take) => satOut(day, recordings[0]?.clips[0], take));
  const byTime = new Map(timed.map((match) => [match.recording, match]));
  const open = recordings.filter(({ known, clips }) => !known && clips[0].chosen !== 'none');
  for (const each of open) each.match = weigh(each, byTime.get(each), slatedTake(each, slated));

  // A camera makes one recording of a take, so only the best grounded claim to it stands.
  const taken = new Set(recordings.map(({ known }) => known?.id));
  for (const ground of ['time', 'slate']) {
    const claims = open.filter(({ match }) => match.matchedBy === ground);
    for (const [takeId, rivals] of groupBy(claims, ({ match }) => match.takeId)) {
      if (taken.has(takeId) || rivals.length > 1) for (const each of rivals) each.match = { offeredTakeId: takeId };
      taken.add(takeId);
    }
  }

  // One test roll puts a counter out, so its name is only ever offered, and only where the times say little.
  if ([...byTime.values()].some(({ sure }) => sure)) return;
  for (const each of open) {
    const take = theOnly(each.keys.flatMap((key) => named.get(key) ?? []));
    if (take && !each.match.takeId && !taken.has(take.id)) each.match = { offeredTakeId: take.id };
  }
}

/** A take whose typed name has not been found may not be given another clip of that camera. */
function yieldToTypedNames(day: Day, recordings: readonly Files[]): void {
  for (const [takeId, matched] of groupBy(recordings, ({ match }) => match.takeId)) {
    const take = day.takes.get(takeId);
    if (!take) continue;
    const unfound = typedClips(day, take).filter((name) => !matched.some(({ keys }) => keys.includes(clipKey(name))));
    for (const each of matched)
      if (!each.known && unfound.some((name) => isSamePattern(name, each.clips[0].name)))
        each.match = { offeredTakeId: takeId };
  }
}

/** Each clip's take, by the clip's id. A person's choice comes first, then a typed name, then the times. */
export function matchClips(day: Day): Map<string, ClipMatch> {
  const takes = new Map(takesInOrderRolled(day).map((take) => [spanOfTake(take), take]));
  const spans = [...takes.keys()];
  const byName = (namesOf: (take: Take) => string[]): TakesByName =>
    groupByEach(spans, (span) => namesOf(takes.get(span) as Take).map(clipKey));
  const typed = byName((take) => typedClips(day, take));
  const slated = byName((take) => slateNames(day, take));
  const named = byName((take) => [...typedClips(day, take), ...countedClips(day, take).map(({ name }) => name)]);

  const cameras = [...clipsByCamera(day).values()].map(asRecordings);
  const all = cameras.flat();
  const namesakes = groupByEach(all, ({ keys }) => keys);
  for (const each of all) {
    const { chosen } = each.clips[0];
    const byHand = chosen ? spans.find(({ id }) => id === chosen) : undefined;
    // Two cameras may each have a C0001, and then the name alone settles nothing.
    const ownKeys = each.keys.filter((key) => chosen !== 'none' && theOnly(namesakes.get(key)));
    each.known = byHand ?? theOnly(ownKeys.flatMap((key) => typed.get(key) ?? []));
    if (each.known) each.match = { takeId: each.known.id, matchedBy: byHand ? 'hand' : 'name' };
  }
  for (const recordings of cameras) matchCamera(day, recordings, spans, slated, named);
  yieldToTypedNames(day, all);
  return new Map(all.flatMap(({ clips, match }) => clips.map(({ id }) => [id, match])));
}
