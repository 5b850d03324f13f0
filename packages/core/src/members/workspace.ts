import { z } from 'zod';
import { Country } from '../deliveries/phone-number';
import { FileRef } from '../files/file-ref';
import { defineCollection } from '../records/collection';
import { Currency, Flag, Instant, Name, oneOf, recordFields, TimeZone } from '../records/fields';

export const WorkspaceFields = z.object({
  name: Name,
  logo: FileRef.optional(),
  /** What a new shoot starts with. */
  timeZone: TimeZone,
  currency: Currency,
  paper: oneOf(['letter', 'a4']),
  country: Country.optional().describe('Where phone numbers that have no country code are.'),
  /** Paperwork and mail say 6:30 PM, not 18:30. Screens follow their device. */
  twelveHour: Flag.optional(),
  lookUps: Flag.optional().describe('Addresses and pins may be sent to the map and weather services.'),
});

export const WorkspaceSettings = WorkspaceFields.extend({
  ...recordFields,
  /** The server can send texts. Without that, members send them from their phones. */
  textProvider: z.literal(true).optional(),
  /** A device that hears of it writes its copy afresh, so that no erased value stays on its disk. */
  lastErasureAt: Instant.optional(),
});
export type WorkspaceSettings = z.infer<typeof WorkspaceSettings>;

export const workspaces = defineCollection({
  scope: 'workspace',
  noun: 'workspace',
  schema: WorkspaceSettings,
  root: 'settings',
  shooterSees: ['id', 'name', 'timeZone'],
});
