import { type DocumentRef, PDF } from '../files/file-ref';
import type { Day, Project } from '../records/scopes';
import { sidesOf } from '../scenes/script';
import { count, isolate, line } from '../text';
import { type Attachment, isForEveryone } from './attachment';
import { attachedSides, outdatedSides } from './sides';

export const ATTACHMENT_TEXT = {
  title: 'Attachments',
  about: 'Sides, a map or a risk assessment, as a PDF or an image. Each reaches people’s pages with the next send.',
  attach: 'Attach a file',
  attachSides: 'Attach this day’s sides',
  updateSides: 'Update the sides',
  outdatedSides: 'The script or the schedule has changed since the sides were attached.',
} as const;

/** "PDF · 1.2 MB". */
export function fileText({ contentType, size }: DocumentRef): string {
  return line(
    contentType === PDF ? 'PDF' : 'Image',
    size < 1e6 ? `${Math.ceil(size / 1e3)} KB` : `${(size / 1e6).toFixed(1)} MB`,
  );
}

export const extensionOf = (contentType: string): string => contentType.replace(/.*\//, '');

const MAX_NAMED = 3;

/** "For everyone" or "For Cast, Ana Reyes". */
export function audienceText(day: Day, attachment: Attachment): string {
  if (isForEveryone(attachment)) return 'For everyone';
  const people = attachment.bookingIds?.flatMap((id) => day.bookings.get(id)?.personName ?? []) ?? [];
  const named = people.length > MAX_NAMED ? [count(people.length, 'person', 'people')] : people.map(isolate);
  return `For ${[...(attachment.departments ?? []), ...named].join(', ') || 'nobody'}`;
}

/** A file's name without its extension. */
export function attachmentName(fileName: string): string {
  return (
    fileName
      .replace(/\.\w{2,4}$/, '')
      .slice(0, 200)
      .trim() || 'Attachment'
  );
}

/** What the button that prints the sides says. There is none while they are up to date, or no scene has a text. */
export function sidesLabel(day: Day, project: Project | undefined): string | undefined {
  if (sidesOf(day, project).length === 0) return undefined;
  if (!attachedSides(day)) return ATTACHMENT_TEXT.attachSides;
  return outdatedSides(day, project) && ATTACHMENT_TEXT.updateSides;
}
