import { Refusal } from '../records/refusal';

/** Raise it when a released record or action changes shape. Apps and servers talk only when theirs are equal. */
export const PROTOCOL = 1;
export const PROTOCOL_HEADER = 'x-protocol';

export function outdated({ app, server }: { app: number; server: number }): Refusal {
  return new Refusal('outdated', app > server ? 'The server needs an update.' : 'This app needs an update.');
}
