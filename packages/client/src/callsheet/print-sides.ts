import { type ArgsOf, type Day, sidesKey } from '@shootday/core';
import type { Client } from '../client';

/** The day's pages of the script as they stand now, ready to attach. */
export async function printSides(client: Client, day: Day): Promise<ArgsOf<'attachment.add'>> {
  // Taken first, so that a change while they print leaves them marked as outdated.
  const key = sidesKey(day, client.project(day.shoot.projectId));
  await client.flush();
  const file = await client.files.addPdf(await client.api.getBytes(`shoots/${day.shoot.id}/sides/pdf`));
  return { id: client.newId(), name: 'Sides', file, sidesKey: key };
}
