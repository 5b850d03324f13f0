import type { Booking } from '../check-in/booking';
import { personKey, SAME_PERSON, SURELY_SAME_PERSON } from '../check-in/same-person';
import { asPerson } from '../people/as-booked';
import { OWN_DETAILS, type Person } from '../people/person';
import { deriveId } from '../records/ids';
import { defined, pick } from '../records/lists';
import { memoize } from '../records/memoize';
import { pairUp } from '../records/pair-up';
import { castBooking } from './casting';
import {
  agree,
  changedValues,
  type DayInProject,
  defineDayInProjectTrigger,
  isUnattended,
  nextOrder,
  unlessRemoved,
} from './in-project';
import { showPerson } from './show-on-day';

const asEntry = memoize((person: Person) => ({ ...person, personName: person.name }));
const nameKey = (person: Person): string => personKey(asEntry(person));

/** The one place where a name becomes a person. From then on they are known by id. */
function match(within: DayInProject, booking: Booking): Person | undefined {
  const {
    day,
    project: { people },
  } = within;
  const alike = [
    ...people.whereKey(nameKey, personKey(booking)),
    ...(booking.email ? people.where('email', booking.email) : []),
  ];
  const free = alike
    .filter(({ id }) => day.bookings.where('personId', id).length === 0)
    .filter((person) => !isUnattended(within) || agree(pick(booking, OWN_DETAILS), person))
    .map(asEntry);
  const entry = pick(booking, ['personName', 'role', 'email', 'phone']);
  return people.get(pairUp([entry], free, isUnattended(within) ? SURELY_SAME_PERSON : SAME_PERSON).get(entry)?.id);
}

function link(within: DayInProject, booking: Booking): Person {
  const { day, project } = within;
  const typed = asPerson(booking);
  const found = match(within, booking);
  // What was typed for one day's job fills a blank, and does not change the other days.
  if (found) return project.people.put({ ...typed, ...found, ...defined(pick(typed, OWN_DETAILS)) });
  const id = booking.personId ?? deriveId(day.shoot.id, booking.id);
  return project.people.put({ ...typed, id, order: nextOrder(project), fromDay: true });
}

function correct({ project }: DayInProject, person: Person, before: Booking, after: Booking): void {
  const { role, department, keyContact, kind, ...own } = changedValues(asPerson(before), asPerson(after));
  const changed = (person.shootIds?.length ?? 0) > 1 ? own : changedValues(asPerson(before), asPerson(after));
  if (Object.keys(changed).length > 0)
    project.people.update(person.id, { ...changed, ...('age' in changed && { birthDate: undefined }) });
}

/** Someone who is typed into a day is found or made in the project, and a correction reaches the project's person. */
export const linkPeople = defineDayInProjectTrigger(['bookings'], (within, changes) => {
  const { day, project } = within;
  for (const change of changes) {
    const [before, booking] = [unlessRemoved(change.before), unlessRemoved(change.after)];
    const linked = project.people.get(change.after.personId);
    // Someone who was typed over gets their own details back as they go.
    if (!booking && before && linked) correct(within, linked, before, change.after);
    if (!booking || booking.erasedAt) continue;
    const isNew = !linked || before?.personId !== linked.id;
    if (before && !isNew) correct(within, linked, before, booking);
    if (
      !isNew &&
      before?.role === booking.role &&
      before?.isTalent === booking.isTalent &&
      before.department === booking.department
    )
      continue;

    if (isNew && linked?.replacedById && !booking.checkedInAt)
      project.people.update(linked.id, { replacedById: undefined });
    const person = linked ?? link(within, booking);
    const shown = isNew
      ? showPerson(within, day.bookings.update(booking.id, { personId: person.id }), person)
      : booking;
    castBooking(within, shown, before);
    const current = project.people.require(person.id);
    showPerson(within, day.bookings.require(booking.id), current, current);
  }
});
