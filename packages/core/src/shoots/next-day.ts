import { isOwnProject, isSameTitle } from './same-project';
import type { Shoot } from './shoot';
import { carryTargets } from './shoot-list';

/** Days that a script made one by one, under one title. */
function isNumberedAfter(shoot: Shoot, from: Shoot): boolean {
  const areAlone = [shoot, from].every(isOwnProject);
  return shoot.dayNumber === (from.dayNumber ?? 1) + 1 && areAlone && isSameTitle(shoot.title, from.title);
}

/**
 * The project's next open day. The callsheet looks ahead to it, the crew must be rested for it, and a rescue carries
 * shots to it. Another project's never counts.
 */
export function nextShootDay(shoots: readonly Shoot[], from: Shoot): Shoot | undefined {
  return carryTargets(shoots, from).find(
    (shoot) =>
      shoot.date > from.date &&
      shoot.type === from.type &&
      ((!!from.projectId && shoot.projectId === from.projectId) || isNumberedAfter(shoot, from)),
  );
}
