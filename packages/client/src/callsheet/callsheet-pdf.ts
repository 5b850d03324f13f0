import type { Client } from '../client';

/** The server's PDF, with all that this device has changed. */
export async function callsheetPdfUrl(client: Client, shootId: string): Promise<string> {
  await client.flush();
  return client.api.signedUrl(`shoots/${shootId}/callsheet/pdf`);
}
