import { SAME_PERSON } from '../check-in/same-person';
import { asBooked } from '../people/as-booked';
import { pairUp } from '../records/pair-up';
import type { Day, Project } from '../records/scopes';
import { formatDate } from '../time';

const cannotWork = (name: string, date: string): string => `${name} cannot work on ${formatDate(date, 'short')}.`;

/** A warning for each of a day's bookings and locations that cannot be had on its date, by id. */
export function unavailableOn(
  { shoot: { date }, bookings, locations }: Day,
  project: Project | undefined,
): Map<string, string> {
  const warnings = new Map<string, string>();
  for (const { id, personId, personName } of bookings.all())
    if (project?.people.get(personId)?.unavailable?.includes(date)) warnings.set(id, cannotWork(personName, date));
  for (const { id, projectLocationId, name } of locations.all())
    if (project?.projectLocations.get(projectLocationId)?.unavailable?.includes(date))
      warnings.set(id, `${name} is closed on ${formatDate(date, 'short')}.`);
  return warnings;
}

/** By "person's id/shoot's id": who is booked on a date that they cannot work, or on another project's shoot too. */
export function bookingWarnings(project: Project, elsewhere: readonly Day[]): Map<string, string> {
  const warnings = new Map<string, string>();
  for (const day of project.projectDays.all().filter(({ status, off }) => status !== 'locked' && !off)) {
    const { id: shootId, date } = day;
    const people = project.people.all().filter(({ shootIds }) => shootIds?.includes(shootId));
    for (const { shoot, bookings } of elsewhere.filter((other) => other.shoot.date === date)) {
      const booked = people.map((person) => ({ ...asBooked(person, day), id: person.id }));
      const twice = pairUp(booked, bookings.all(), SAME_PERSON);
      for (const { id, personName } of booked.filter((person) => twice.has(person)))
        warnings.set(
          `${id}/${shootId}`,
          `${personName} is also booked on ${shoot.title} on ${formatDate(date, 'short')}.`,
        );
    }
    for (const { id, name, unavailable } of people)
      if (unavailable?.includes(date)) warnings.set(`${id}/${shootId}`, cannotWork(name, date));
  }
  return warnings;
}
