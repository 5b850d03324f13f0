import { v4, v5 } from 'uuid';

const NAMESPACE = '6f1c2d0e-8a54-4c1b-9d37-5b0e7a3c9f42';

/** The same id on every device, so that a phone and the server agree on what an action made. */
export function deriveId(...parts: (string | number)[]): string {
  return v5(parts.join('/'), NAMESPACE);
}

/** An id from 16 random bytes, which the caller's platform supplies. */
export function idFromBytes(random: Uint8Array): string {
  return v4({ random });
}
