import type {
  ActionResult,
  AnyRecord,
  CollectionIn,
  CollectionName,
  DeliveryStatus,
  Job,
  PersonalRecord,
  PushTarget,
  SignIn,
} from '@shootday/core';
import type { Binary, Collection, Db, MongoClient } from 'mongodb';
import type { GuestLink } from '../links/guest';

/** A record as stored. `shootId` is its scope, where it belongs to a shoot. */
export type RecordDocument = AnyRecord & {
  _id: string;
  workspaceId: string;
  shootId?: string;
  projectId?: string;
  version: number;
};

export const NOT_REMOVED = { removed: { $exists: false } };

/** Each workspace has one. */
export interface CounterDocument {
  _id: string;
  workspaceId: string;
  /** The records hold every action up to this version. Later ones are only in the log so far. */
  version: number;
  /** When a backup was last restored, in milliseconds. */
  epoch: string;
  /** The version that that backup had reached. */
  restoredAt?: number;
  /** For each upgrade, the last scope that it has reached. */
  upgrades?: Record<string, string>;
  /** For each collection, the version at which its records last changed shape. */
  upgradedAt?: Record<string, number>;
  /** Traces up to this version have been cut down to what the history shows. */
  trimmedTo?: number;
}

/** Each action has one. Both its id and its version are unique, so a repeat or a stale process cannot write. */
export interface LogDocument {
  _id: string;
  workspaceId: string;
  version: number;
  type: string;
  actorId: string;
  receivedAt: Date;
  /** The process that wrote it. */
  writer: string;
  /** The scopes that it changed. */
  scopes: string[];
  /** The ids of the people whom it is about, by which it is found when one is erased. */
  subjects?: string[];
  result: ActionResult;
  /** An applied action's `Trace`, as JSON. It must stay whole until the row's checkpoint. */
  trace?: string;
  /** What the checkpoint must write beyond the trace, as gzipped JSON. The checkpoint removes it. */
  pending?: Binary;
  /** For an action that came back after a restore: what it was, and the version that it first had. */
  sentBack?: { type: string; version: number };
  /** The actions that it took back. */
  undoes?: string[];
}

export interface JobDocument extends Job {
  _id: string;
  workspaceId: string;
  /** When a worker may next take it: its turn, the end of a lease, or a retry. */
  dueAt: Date;
  attempts: number;
  /** Its place among the jobs of its action. */
  position?: number;
  /** Its last attempt failed, and it waits for the next. */
  failed?: true;
  /** The operator chose not to send it after a restore. */
  discarded?: boolean;
}

/** A mail or text that has left, kept for a month so that a late report or a reply can find what it was about. */
export interface DeliveryDocument extends Pick<JobDocument, '_id' | 'workspaceId' | 'kind' | 'payload'> {
  channel: 'mail' | 'text';
  to: string;
  status: DeliveryStatus;
  /** Attempts at a text that the provider neither took nor refused, as far as we know. */
  unanswered?: number;
  createdAt: Date;
}

/** What a texted link stands for: a guest's link, not yet signed. */
export interface ShortLinkDocument extends GuestLink {
  _id: string;
  path: string;
  purpose: string;
  createdAt: Date;
}

export interface PushDeviceDocument {
  /** The sign-in's id. */
  _id: string;
  workspaceId: string;
  memberId: string;
  signIn: SignIn;
  /** The target's endpoint or token. */
  address: string;
  target: PushTarget;
  createdAt: Date;
}

/** An alert that a phone's own system will show at `dueAt`. */
export interface ScheduledAlert {
  workspaceId: string;
  shootId: string;
  deviceId: string;
  key: string;
  dueAt: number;
  /** The time that the app gave it, before any push moved it. */
  claimedFor: number;
}

export interface PushClaimDocument {
  _id: string;
  by: 'device' | 'server';
  scheduled?: ScheduledAlert | null;
  createdAt: Date;
}

export interface SignInDocument {
  purpose: 'sign-in' | 'workspace';
  email?: string;
  grants?: Record<string, string>;
  parentId?: string;
  codeHash?: string;
  linkHash: string;
  expiresAt: Date;
}

export interface LimitDocument {
  _id: string;
  used: number;
  expiresAt: Date;
}

export interface PresenceDocument {
  _id: string;
  workspaceId: string;
  memberId: string;
  lastHeardAt: string;
}

/** Only a workspace's own records are always up to date. Read any other through `workspaceLog.records`. */
export interface Database {
  client: MongoClient;
  db: Db;
  records: (name: CollectionIn<'workspace'>) => Collection<RecordDocument>;
  counters: Collection<CounterDocument>;
  log: Collection<LogDocument>;
  jobs: Collection<JobDocument>;
  deliveries: Collection<DeliveryDocument>;
  /** How far each mailbox has been read for bounces. */
  mailboxes: Collection<{ _id: string; lastUid: number }>;
  /** Which records were erased, and when. A restore leaves these, so that it can erase them again. */
  erasures: Collection<{ _id: string; workspaceId: string; at: Date; records: PersonalRecord[] }>;
  /** The numbers that have replied STOP. */
  optOuts: Collection<{ _id: string }>;
  shortLinks: Collection<ShortLinkDocument>;
  pushDevices: Collection<PushDeviceDocument>;
  pushClaims: Collection<PushClaimDocument>;
  signIns: Collection<SignInDocument>;
  limits: Collection<LimitDocument>;
  presence: Collection<PresenceDocument>;
  /** The API processes that are running. */
  servers: Collection<{ _id: string; heardAt: Date }>;
}

export interface WholeDatabase extends Database {
  records: (name: CollectionName) => Collection<RecordDocument>;
}
