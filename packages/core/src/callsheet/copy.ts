import type { z } from 'zod';
import type { Booking } from '../check-in/booking';
import { oneOf } from '../records/fields';
import { CallsheetNoteKind } from './notes';

export const CallsheetCopy = oneOf(['crew', 'client']).describe('The client’s copy leaves out the crew’s details.');
export type CallsheetCopy = z.infer<typeof CallsheetCopy>;

export const CALLSHEET_COPY_LABELS: Record<CallsheetCopy, string> = { crew: 'Crew’s copy', client: 'Client’s copy' };

export function copyFor({ isClient }: Booking): CallsheetCopy {
  return isClient ? 'client' : 'crew';
}

export function notesOn(copy: CallsheetCopy): CallsheetNoteKind[] {
  return CallsheetNoteKind.options.filter((kind) => copy === 'crew' || (kind !== 'departments' && kind !== 'radio'));
}
