import { Refusal } from '../records/refusal';
import type { Day } from '../records/scopes';

export class DayLocked extends Refusal {
  constructor(
    readonly shootId: string,
    title: string,
  ) {
    super('locked', `${title} is locked.`);
  }
}

export function refuseLocked({ shoot }: Partial<Day>): void {
  if (shoot?.status === 'locked') throw new DayLocked(shoot.id, shoot.title);
}
