import type { Envelope, SentBack, Trace } from '@shootday/core';

/** An action that the device's server records do not include yet. */
export interface Waiting {
  key: string;
  action: Envelope;
  summary: string;
  /** The scopes that it changed, less the shoots that the device does not follow. */
  scopes: string[];
  /** For an undo or a correction: what the earlier action did, since that one may have left the queue. */
  target?: Trace;
  /** Set once the server has applied it: the version that a pull must reach to include it. */
  version?: number;
  /** Set once the server has held it. */
  held?: true;
  /** Set when it is queued again after a restore. */
  sentBack?: SentBack;
}
