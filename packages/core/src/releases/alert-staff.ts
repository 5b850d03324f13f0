import type { ActionContext } from '../actions/context';
import { notifyAll } from '../members';
import { STAFF } from '../members/roles';
import type { Day } from '../records/scopes';
import type { Release } from './release';

export function alertStaff(
  day: Day,
  { id, problem = '' }: Pick<Release, 'id' | 'problem'>,
  context: ActionContext,
): void {
  notifyAll(STAFF, day, context, {
    kind: 'release_problem',
    replaces: id,
    subjectId: id,
    // No name, since a notice shows on a locked screen.
    title: 'A release needs attention',
    body: problem,
  });
}
