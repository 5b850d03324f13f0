import { z } from 'zod';
import type { AnyRecord } from '../records/fields';
import { Id, Instant, textUpTo } from '../records/fields';
import type { CollectionName } from '../records/model-types';
import { REFUSAL_STATUS, type RefusalCode } from '../records/refusal';

export const WORKSPACE_HEADER = 'x-workspace-id';
export const SERVER_TIME_HEADER = 'x-server-time';
export const ZONE_TABLE_HEADER = 'x-zone-table';
export const MAX_ACTIONS_PER_REQUEST = 2000;
export const MAX_BYTES_PER_REQUEST = 12 * 1024 * 1024;
export const MAX_BYTES_PER_LIVE_MESSAGE = 64 * 1024;
/** A phone's first pull stops at this many shoots, and leaves out a longer address book. */
export const BRIEF_PULL_LENGTH = 200;
export const HEARTBEAT_MS = 25_000;

const Code = z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]);

export const ErrorReply = z.object({ code: Code, message: z.string(), reasons: z.array(z.string()).optional() });
export type ErrorReply = z.infer<typeof ErrorReply>;

export const ActionResult = ErrorReply.partial().extend({
  id: z.string(),
  status: z.enum(['applied', 'refused', 'held']),
  version: z.int().describe('A pull of the action’s scope at this version or later shows its effect.'),
});
export type ActionResult = z.infer<typeof ActionResult>;

/** What changed in one scope between two cursors. A pull answers with one, and the live socket sends them. */
export interface Delta {
  /** The cursor that it follows. Without one, it is the whole scope and replaces what the device holds. */
  from?: string;
  cursor: string;
  version: number;
  records: { [C in CollectionName]?: AnyRecord[] };
  removed: { [C in CollectionName]?: string[] };
  /** The applied actions that this range includes, so that a device stops replaying them. */
  settled: string[];
}

export type LiveMessage =
  | { type: 'deltas'; deltas: Record<string, Delta> }
  /** These scopes have changes that must be pulled. */
  | { type: 'stale'; scopes: string[] }
  /** The answer to `{actions}`. It follows the deltas that they caused. */
  | { type: 'results'; results: ActionResult[]; serverTime: number }
  | { type: 'heartbeat' };

/** What a device first says on the live socket: who it is, and the cursor of each scope that it wants to follow. */
export const LiveRequest = z.object({
  token: textUpTo(2000),
  protocol: z.int().optional(),
  workspaceId: Id.optional(),
  cursors: z.record(textUpTo(50), textUpTo(100).nullable()),
});
export type LiveRequest = z.infer<typeof LiveRequest>;

export const Presence = z.object({ members: z.array(z.object({ memberId: Id, lastHeardAt: Instant })) });
export type Presence = z.infer<typeof Presence>;
