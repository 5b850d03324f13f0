import { type DocumentRef, PDF } from '../files/file-ref';
import type { Day } from '../records/scopes';
import { count, isolate, line } from '../text';
import { type Attachment, isForEveryone } from './attachment';

export const ATTACHMENT_TEXT = {
  title: 'Attachments',
  about: 'Sides, a map or a risk assessment, as a PDF or an image. Each reaches people’s pages with the next send.',
  attach: 'Attach a file',
  attachSides: 'Attach this day’s sides',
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
