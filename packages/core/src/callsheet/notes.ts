import { z } from 'zod';
import { keysOf } from '../records';
import { defineCollection } from '../records/collection';
import { Note, oneOf, recordFields } from '../records/fields';

export const CALLSHEET_NOTE_LABELS = {
  weather: 'Weather',
  safety: 'Safety',
  general: 'Notes for everyone',
  departments: 'Department notes',
  radio: 'Radio channels',
  nextDay: 'Next day',
};
export const CallsheetNoteKind = oneOf(keysOf(CALLSHEET_NOTE_LABELS));
export type CallsheetNoteKind = z.infer<typeof CallsheetNoteKind>;

/** A part of the callsheet that someone types, where the rest comes from the plan. */
export const CallsheetNote = z.object({ ...recordFields, kind: CallsheetNoteKind, text: Note });

export const callsheetNotes = defineCollection({
  scope: 'shoot',
  noun: 'callsheet note',
  schema: CallsheetNote,
  duplicated: { part: 'Callsheet notes', fields: ['kind', 'text'] },
});
