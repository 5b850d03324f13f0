import { type Envelope, MAX_BYTES_PER_REQUEST, Refusal, type Step, toIso } from '@shootday/core';

/** It goes through JSON, so that the device runs exactly what the server will. */
export function envelopeOf({ type, args, shootId, projectId }: Step, id: string, at: number): Envelope {
  const json = JSON.stringify({ id, type, at: toIso(at), shootId, projectId, args });
  if (json.length > MAX_BYTES_PER_REQUEST / 3)
    throw new Refusal('too_large', 'That is too much for one change. Do it in smaller parts.');
  return JSON.parse(json);
}
