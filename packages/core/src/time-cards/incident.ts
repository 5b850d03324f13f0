import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Id, Instant, Note, oneOf, recordFields } from '../records/fields';

export const IncidentFields = z.object({
  kind: oneOf(['injury', 'damage', 'safety', 'other']),
  note: Note.min(1, 'is required'),
});

export const Incident = IncidentFields.extend({ ...recordFields, at: Instant, notedBy: Id });
export type Incident = z.infer<typeof Incident>;

export const INCIDENT_KIND_LABELS: Record<Incident['kind'], string> = {
  injury: 'Injury',
  damage: 'Loss or damage',
  safety: 'Safety',
  other: 'Other',
};

export const incidents = defineCollection({ scope: 'shoot', noun: 'incident note', schema: Incident });
