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

export function lockOf({ shoot }: Partial<Day>): DayLocked | undefined {
  return shoot?.status === 'locked' ? new DayLocked(shoot.id, shoot.title) : undefined;
}
