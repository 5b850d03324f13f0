import type { Values } from '../actions/field-changes';
import { correctionOrReplacement } from '../bookings';
import type { TypedOverQuestion } from '../bookings/typed-over';
import type { Project } from '../records/scopes';
import { isolate, isSameName } from '../text';

/** What a screen asks before it saves a new name over someone who is booked. */
export function typedOverPerson(project: Project, id: string, { name }: Values): TypedOverQuestion | undefined {
  const person = project.people.get(id);
  if (!person?.shootIds || typeof name !== 'string' || isSameName(person.name, name)) return undefined;
  const [former, typed] = [isolate(person.name), isolate(name)];
  return correctionOrReplacement('person', former, {
    correct: `${former} and ${typed} are the same person. Every day that is not locked follows.`,
    replace: `${typed} takes over the role and the days still to come, and nothing else. ${former} keeps the days already worked.`,
  });
}
