import { outdated, PROTOCOL } from '@shootday/core';

/** A script that names no protocol gets today's. */
export function requireProtocol(theirs: unknown = PROTOCOL): void {
  if (Number(theirs) !== PROTOCOL) throw outdated({ app: Number(theirs), server: PROTOCOL });
}
