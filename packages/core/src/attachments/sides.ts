import { deriveId } from '../records/ids';
import type { Day, Project } from '../records/scopes';
import { sidesOf, slugline } from '../scenes/script';
import type { Attachment } from './attachment';

export function sidesKey(day: Day, project: Project | undefined): string {
  const scenes = sidesOf(day, project).map(({ block, text }) => [slugline(block), text]);
  return deriveId(day.shoot.date, JSON.stringify(scenes));
}

export function attachedSides(day: Day): Attachment | undefined {
  return day.attachments.all().find((attachment) => attachment.sidesKey);
}

/** The attached sides, if the script or the schedule has changed since they were printed. */
export function outdatedSides(day: Day, project: Project | undefined): Attachment | undefined {
  const { status, calledOff } = day.shoot;
  const attached = project && status !== 'locked' && !calledOff ? attachedSides(day) : undefined;
  return attached && attached.sidesKey !== sidesKey(day, project) ? attached : undefined;
}
