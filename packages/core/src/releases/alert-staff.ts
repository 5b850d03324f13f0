import type { ActionContext } from '../actions/context';
import { membersWith } from '../members/access';
import { STAFF } from '../members/roles';
import type { Day } from '../records/scopes';
import type { Release } from './release';

export function alertStaff(
  day: Day,
  { id, problem = '' }: Pick<Release, 'id' | 'problem'>,
  { workspace, notify }: ActionContext,
): void {
  notify(
    membersWith(workspace, STAFF, day.shoot).map((member) => member.id),
    {
      kind: 'release_problem',
      replaces: id,
      shootId: day.shoot.id,
      subjectId: id,
      // No name, since a notice shows on a locked screen.
      title: 'A release needs attention',
      body: problem,
    },
  );
}
