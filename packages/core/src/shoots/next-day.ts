import { isSameProject } from './same-project';
import type { Shoot } from './shoot';
import { carryTargets } from './shoot-list';

/**
 * The project's next open day. The callsheet looks ahead to it, the crew must be rested for it, and a rescue carries
 * shots to it. Another project's never counts.
 */
export function nextShootDay(shoots: readonly Shoot[], from: Shoot): Shoot | undefined {
  return carryTargets(shoots, from).find(
    (shoot) => shoot.date > from.date && shoot.type === from.type && isSameProject(shoot, from),
  );
}
