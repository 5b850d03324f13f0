import type { Member, SignIn } from '@shootday/core';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database, WholeDatabase } from './database/database';
import type { Storage } from './files/storage';
import type { JobQueue } from './jobs/job-handler';
import type { Mailer } from './mail/mailer';
import type { Grants } from './members/grants';
import type { Keys } from './members/keys';
import type { Printer } from './pdf/printer';
import type { LookUpServices } from './places/look-up-services';
import type { PushServices } from './push/push-services';
import type { Samples } from './samples/samples';
import type { WorkspaceLog } from './sync/workspace-log';
import type { WorkspaceLogs } from './sync/workspace-logs';
import type { SmsProvider } from './texts/sms-provider';

export type Clock = () => number;

export interface ServerOptions {
  host: string;
  port: number;
  /** Where people reach the server, for links in mail and QR codes. No trailing slash. On a LAN it may change. */
  publicUrl: string;
  database: WholeDatabase;
  mailer: Mailer;
  /** Mail stays on this computer, and every screen that sends says so. */
  localMail: boolean;
  /** Without them, nothing is pushed. */
  push?: PushServices;
  /** The mailbox that bounces come back to. */
  imapUrl?: string;
  /** Without one, members send texts from their own phones. */
  sms?: SmsProvider;
  /** In segments, for all workspaces together. */
  dailyTextCap?: number;
  lookUps: LookUpServices;
  storage: Storage;
  keys: Keys;
  clock: Clock;
  /** The build's output: the two apps, page scripts, fonts and workers. */
  builtDir: string;
  /** Servers in one process can share a printer, which is slow to start. It is then the caller's to close. */
  printer?: Printer;
  samples?: Samples;
  logLevel: string;
}

export interface Services extends Omit<ServerOptions, 'database'> {
  database: Database;
  workspaceLogs: WorkspaceLogs;
  jobs: JobQueue;
  printer: Printer;
  log: FastifyBaseLogger;
}

/** Who is calling, and their workspace. */
export interface Caller {
  member: Member;
  workspaceLog: WorkspaceLog;
  signIn: SignIn;
  grants: Grants;
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
