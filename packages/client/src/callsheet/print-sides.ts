import type { DocumentRef } from '@shootday/core';
import type { Client } from '../client';

/** The day's pages of the script as they stand now, as a file to attach. */
export async function printSides(client: Client, shootId: string): Promise<DocumentRef> {
  await client.flush();
  return client.files.addPdf(await client.api.getBytes(`shoots/${shootId}/sides/pdf`));
}
