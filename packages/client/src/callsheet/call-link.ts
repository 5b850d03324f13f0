import type { Client } from '../client';

/** The address of a person's page. Only the server can sign it, so this needs a connection. */
export async function callLink(client: Client, shootId: string, bookingId: string): Promise<string> {
  await client.flush();
  return (await client.api.get<{ url: string }>(`shoots/${shootId}/bookings/${bookingId}/call-link`)).url;
}
