import type { CallsheetCopy } from '@shootday/core';
import type { Client } from '../client';

/** The server's PDF, with all that this device has changed. */
export async function callsheetPdfUrl(client: Client, shootId: string, copy: CallsheetCopy): Promise<string> {
  await client.flush();
  return `${await client.api.signedUrl(`shoots/${shootId}/callsheet/pdf`)}?copy=${copy}`;
}
