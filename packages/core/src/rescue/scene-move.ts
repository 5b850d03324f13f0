import { type ArgsOf, step } from '../actions/step';
import { outlook } from '../deadlines/outlook';
import { describeLateness } from '../deadlines/wording';
import { unavailableOn } from '../projects/unavailable';
import type { Day } from '../records/scopes';
import { line, type Tone } from '../text';
import { formatMinutes, minutesBetween } from '../time';
import { type Situation, whatIf } from './what-if';

export interface Remark {
  text: string;
  tone: Tone;
}

/** What a move does to one of its two days. */
function remarksOn(situation: Situation, before: Day, after: Day): Remark[] {
  const was = outlook({ day: before, now: situation.now });
  const is = outlook({ day: after, now: situation.now });
  const over = minutesBetween(after.shoot.wrapTime, is.timing.wrap);
  const change = minutesBetween(was.timing.wrap, is.timing.wrap);
  const ends =
    over === 0 ? 'Ends at wrap' : `Ends ${formatMinutes(Math.abs(over))} ${over > 0 ? 'past' : 'before'} wrap`;
  const isNew = ({ id }: { id: string }): boolean => !before.bookings.get(id) && !before.locations.get(id);
  const booked = after.bookings
    .all()
    .filter(isNew)
    .map(({ personName }) => personName);
  const places = after.locations
    .all()
    .filter(isNew)
    .map(({ name }) => name);
  const atRisk = is.atRisk.filter(
    ({ deadline }) => deadline.kind !== 'wrap' && !was.atRisk.some((other) => other.deadline.id === deadline.id),
  );
  const unavailable = [...unavailableOn(after, situation.project)].flatMap(([id, text]) => (isNew({ id }) ? text : []));
  const remarks = (tone: Tone, ...texts: (string | false)[]): Remark[] =>
    texts.flatMap((text) => (text ? { text, tone } : []));
  return [
    ...remarks(over > 0 ? 'late' : 'neutral', line(ends, change < 0 && `Gains ${formatMinutes(-change)}`)),
    ...remarks(
      'neutral',
      booked.length > 0 && `Books ${booked.join(', ')}`,
      places.length > 0 && `Adds ${places.join(', ')}`,
    ),
    ...remarks('late', ...unavailable, ...atRisk.map(describeLateness)),
  ];
}

/** What it does to the situation's day, and to the other one. Nothing, if it would be refused. */
export function previewSceneMove(
  situation: Situation,
  other: Day | undefined,
  args: ArgsOf<'scene.move'>,
): { day: Day; here: Remark[]; there: Remark[] } | undefined {
  const after = whatIf({ ...situation, nextDay: other }, step('scene.move', args));
  return (
    after && {
      day: after.day,
      here: remarksOn(situation, situation.day, after.day),
      there: other && after.nextDay ? remarksOn(situation, other, after.nextDay) : [],
    }
  );
}
