import { USUAL_MAKE_UP_MINUTES } from '../callsheet/cast-call';
import { isMinor } from '../check-in/booking';
import { ageBandOf } from '../deadlines/list-deadlines';
import { asBooked } from '../people/as-booked';
import type { Person } from '../people/person';
import { isInAnyScene } from '../projects/casting';
import type { DayOutline } from '../projects/day-outline';
import { memoizeRows } from '../records/memoize';
import type { Project } from '../records/scopes';
import type { Shoot } from '../shoots/shoot';
import { instantAt, nextInstantAt } from '../time';
import { inMinutes, NEVER } from './minutes';

/** When a minor, or someone with a hard out, can be on set. */
export interface Hours {
  name: string;
  from: number;
  until: number;
  /** The most minutes from the start of their first scene to the end of their last. */
  longest: number;
  /** Their call was typed or sent, so it stays wherever their scenes go. */
  hasFixedCall?: boolean;
  /** How long that call is before a minor may start. No order can mend it. */
  calledEarlyBy?: number;
  /** They are on the day for no scene, so they stay until it ends. */
  staysToWrap?: boolean;
}

type OnDate = Pick<Shoot, 'date' | 'timeZone'>;

const possibleMinors = memoizeRows((people: readonly Person[]) =>
  people.filter((each) => each.birthDate || isMinor(each)),
);

function hoursOf(project: Project, day: OnDate, outline: DayOutline, person: Person): Hours | undefined {
  const booking = outline.people.find(({ personId }) => personId === person.id);
  const { name } = person;
  const { hardOut, callTime, onSetTime, limit, hasNoScene } = booking ?? {};
  const out = hardOut ? inMinutes(hardOut) : NEVER;
  const staysToWrap = hasNoScene && !isInAnyScene(project, person.id);
  const booked = asBooked(person, day);
  const band = isMinor(booked) && ageBandOf(outline, booked.age ?? 0);
  if (!band) return hardOut ? { name, from: 0, until: out, longest: NEVER, staysToWrap } : undefined;

  const earliest = instantAt(day.date, band.earliest, day.timeZone);
  if (callTime && limit && (onSetTime || staysToWrap))
    return {
      name,
      from: inMinutes(onSetTime ?? callTime),
      until: Math.min(out, inMinutes(limit)),
      longest: NEVER,
      hasFixedCall: true,
      calledEarlyBy: inMinutes(earliest) - inMinutes(callTime),
      staysToWrap,
    };
  const makeUp = booking?.makeUpMinutes ?? project.details.makeUpMinutes ?? USUAL_MAKE_UP_MINUTES;
  return {
    name,
    from: inMinutes(earliest) + makeUp,
    until: Math.min(out, inMinutes(nextInstantAt(earliest, band.latest, day.timeZone))),
    longest: booked.age === undefined ? NEVER : band.onSiteMinutes + (outline.minorMealMinutes ?? 0) - makeUp,
  };
}

/** By person, for all whose hours would be limited on the day, whether or not they are on it yet. */
export function hoursOn(project: Project, day: OnDate, outline: DayOutline): Map<string, Hours> {
  const all = new Map<string, Hours>();
  const booked = outline.people.flatMap(({ personId }) => project.people.get(personId) ?? []);
  for (const person of new Set([...possibleMinors(project.people), ...booked])) {
    const hours = hoursOf(project, day, outline, person);
    if (hours) all.set(person.id, hours);
  }
  return all;
}
