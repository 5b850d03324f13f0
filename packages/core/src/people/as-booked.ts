import { type Booking, isBackground } from '../check-in/booking';
import { pick } from '../records/lists';
import type { Shoot } from '../shoots/shoot';
import { OWN_DETAILS, type Person, USUAL_POSITION } from './person';

type Shared = (typeof OWN_DETAILS)[number] | (typeof USUAL_POSITION)[number];

/** In whole years, or for a baby, in half years, which is as fine as minors' limits go. */
function ageOn(date: string, birthDate: string): number {
  const months = (text: string): number => Number(text.slice(0, 4)) * 12 + Number(text.slice(5, 7));
  const age = Math.max(0, months(date) - months(birthDate) - Number(date.slice(8) < birthDate.slice(8)));
  return age < 12 ? Math.floor(age / 6) / 2 : Math.floor(age / 12);
}

/** A person as a day's booking has them. */
export function asBooked(
  person: Person,
  { date }: Pick<Shoot, 'date'>,
): Pick<Booking, Shared | 'personName' | 'isTalent'> {
  const { name, kind, birthDate, age, department } = person;
  return {
    ...pick(person, [...OWN_DETAILS, ...USUAL_POSITION]),
    personName: name,
    isTalent: kind === 'cast' || kind === 'background',
    age: birthDate ? ageOn(date, birthDate) : age,
    department: kind === 'background' && !isBackground({ ...person, isTalent: true }) ? 'Background' : department,
  };
}

type Someone = Pick<Booking, Shared | 'personName' | 'isTalent'>;

function kindOf(booking: Someone): Person['kind'] {
  if (booking.isTalent) return isBackground(booking) ? 'background' : 'cast';
  return /\b(?:client|agency)\b/i.test(`${booking.department} ${booking.role}`) ? 'client' : 'crew';
}

/** A booking as the project's person has it. */
export function asPerson(booking: Someone): Pick<Person, Shared | 'name' | 'kind'> {
  return { ...pick(booking, [...OWN_DETAILS, ...USUAL_POSITION]), name: booking.personName, kind: kindOf(booking) };
}
